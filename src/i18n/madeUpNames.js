import {
  HIDDEN_TRACK_TITLE,
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST,
  VARIOUS_ARTISTS,
} from '../../protocol/library.js';

/** The key in library.json of each name that the server stores where the files give none, once for listeners of every language. */
export const MADE_UP_NAMES = new Map([
  [HIDDEN_TRACK_TITLE, 'madeUp.hiddenTrack'],
  [UNKNOWN_ALBUM, 'madeUp.unknownAlbum'],
  [UNKNOWN_ARTIST, 'madeUp.unknownArtist'],
  [VARIOUS_ARTISTS, 'madeUp.variousArtists'],
]);
