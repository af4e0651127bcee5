import { isBlank } from './blankText.js';

export const PLAYLIST_NAME_MAX = 100;
export const PLAYLIST_TRACKS_MAX = 20_000;
export const GUEST_PLAYLIST_TRACKS_MAX = 500;
export const PLAYLISTS_MAX = { member: 1000, guest: 20 };

export const tidyPlaylistName = typed =>
  typed
    .normalize('NFC')
    .replace(/[\r\n\t]+/g, ' ')
    .trim();

/** The error code for a name that a playlist cannot have, or undefined. */
export function playlistNameProblem(typed) {
  if (isBlank(typed)) {
    return 'name_missing';
  }
  const { length } = [...tidyPlaylistName(typed)];
  return length > PLAYLIST_NAME_MAX ? 'name_too_long' : undefined;
}
