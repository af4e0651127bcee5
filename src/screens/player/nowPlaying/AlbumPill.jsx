import { useNavigation } from '@react-navigation/native';
import Disc from 'lucide-react-native/icons/disc-3';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button.jsx';
import { usePlayerState } from '../../../hooks/usePlayer.js';

/** Leads to the track's album. In the wave, "How it was picked" has its place. */
export function AlbumPill({ track, style }) {
  const { t } = useTranslation('player');
  const navigation = useNavigation();
  const isFromWave = usePlayerState(state => state.current?.source === 'wave');
  if (isFromWave) {
    return null;
  }
  return (
    <Button
      compact
      kind="quiet"
      icon={Disc}
      title={t('showAlbum')}
      onPress={() => navigation.navigate('Album', { id: track.albumId })}
      style={style}
    />
  );
}
