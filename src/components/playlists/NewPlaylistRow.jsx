import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconTile, Row } from '../ui/Row.jsx';
import { useNewPlaylist } from './useNewPlaylist.js';

export function NewPlaylistRow({ onName, coverSize = 50 }) {
  const { t } = useTranslation('playlists');
  return (
    <Row
      title={t('new')}
      leading={<IconTile icon={Plus} size={coverSize} />}
      onPress={useNewPlaylist(onName)}
    />
  );
}
