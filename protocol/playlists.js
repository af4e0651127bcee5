import { nameProblem } from './nameProblem.js';

export const PLAYLIST_NAME_MAX = 100;
export const PLAYLIST_TRACKS_MAX = 20_000;
export const GUEST_PLAYLIST_TRACKS_MAX = 500;
export const PLAYLISTS_MAX = { member: 1000, guest: 20 };

export const tidyPlaylistName = typed =>
  typed
    .normalize('NFC')
    .replace(/[\r\n\t]+/g, ' ')
    .trim();

export const playlistNameProblem = typed =>
  nameProblem(tidyPlaylistName(typed), PLAYLIST_NAME_MAX);
