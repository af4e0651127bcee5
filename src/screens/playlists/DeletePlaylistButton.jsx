import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { useListener } from '../../hooks/useServices.js';

export function DeletePlaylistButton({ playlist, onDeleted }) {
  const { t } = useTranslation('playlists');
  const navigation = useNavigation();
  const { playlists, sheets } = useListener();
  const ask = () =>
    sheets.open('question', {
      question: t('deleteQuestion', { name: playlist.name }),
      detail: t('deleteDetail'),
      verb: t('deleteVerb'),
      async onConfirm() {
        await playlists.remove(playlist);
        onDeleted?.();
        navigation.popToTop();
      },
    });
  return (
    <IconButton
      icon={Trash}
      iconSize={20}
      tone="danger"
      label={t('delete')}
      onPress={ask}
    />
  );
}
