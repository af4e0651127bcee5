import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline.js';
import { useListener } from '../../hooks/useServices.js';

/** "Add to playlist" for a track, an album or some `{ tracks }`; nothing while offline. */
export function usePlaylistActions(subject) {
  const { t } = useTranslation('playlists');
  const { library, sheets } = useListener();
  const online = useOnline();
  const findTracks = async () => subject.tracks ?? library.tracksOf(subject);
  const action = {
    key: 'addToPlaylist',
    icon: ListMusic,
    title: t('addTo'),
    onPress: () => sheets.open('addToPlaylist', { findTracks }),
  };
  return online && !subject.artist ? [action] : [];
}
