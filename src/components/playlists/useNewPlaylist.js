import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';

/** Asks for the name of a new playlist. Without an `onName` of its own, it makes an empty one and opens it. */
export function useNewPlaylist(onName) {
  const { t } = useTranslation('playlists');
  const navigation = useNavigation();
  const { playlists, sheets } = useListener();
  async function createEmpty(name) {
    const { id } = await playlists.create(name, []);
    navigation.navigate('Playlist', { id });
  }
  return () =>
    sheets.open('playlistName', {
      title: t('new'),
      verb: t('create'),
      onName: onName ?? createEmpty,
    });
}
