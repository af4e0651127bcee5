import { useTranslation } from 'react-i18next';
import { useLink } from '../../hooks/useLink.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { Row } from '../ui/Row.jsx';
import { PlaylistCover } from './PlaylistCover.jsx';

/** "Shared" on one's own shared playlist, and its owner on another's. */
export function useSharingLabel({ shared, ownerId, ownerName }) {
  const { t } = useTranslation('playlists');
  const { user } = useListener();
  return (
    shared &&
    (ownerId === user.id ? t('sharedMark') : t('by', { name: ownerName }))
  );
}

/** With nothing to play, "0 tracks" would read as empty. */
export const trackCounts = (t, { trackCount, unavailableCount }) => [
  (trackCount > 0 || !unavailableCount) &&
    t('library:count.tracks', { count: trackCount }),
  unavailableCount > 0 &&
    t('playlists:unavailable', { count: unavailableCount }),
];

export function usePlaylistCaption(playlist) {
  const { t } = useTranslation();
  return joinFacts(
    playlist.rules && t('playlists:smartMark'),
    useSharingLabel(playlist),
    ...trackCounts(t, playlist),
  );
}

/** Props for a control that leads to a playlist, and has its actions behind a long press. */
export function usePlaylistLink(playlist) {
  const { sheets } = useListener();
  return {
    ...useLink('Playlist', { id: playlist.id }),
    onLongPress: () => sheets.open('actions', { playlist }),
  };
}

/** Opens the playlist, unless given another `onPress`. */
export function PlaylistRow({ playlist, coverSize = 50, onPress, ...row }) {
  const link = usePlaylistLink(playlist);
  return (
    <Row
      lines={1}
      title={playlist.name}
      caption={usePlaylistCaption(playlist)}
      leading={<PlaylistCover playlist={playlist} size={coverSize} />}
      {...(onPress ? { onPress } : link)}
      {...row}
    />
  );
}
