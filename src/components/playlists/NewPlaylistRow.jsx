import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { IconTile, Row } from '../ui/Row.jsx';

export function NewPlaylistRow({ onName }) {
  const { t } = useTranslation('playlists');
  const { sheets } = useServices();
  return (
    <Row
      title={t('new')}
      leading={<IconTile icon={Plus} size={50} />}
      onPress={() =>
        sheets.open('playlistName', {
          title: t('new'),
          verb: t('create'),
          onName,
        })
      }
    />
  );
}
