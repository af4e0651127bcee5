/** Covers are served at these widths in pixels, and no others. */
export const ARTWORK_SIZES = [128, 384, 1024];

export const SEARCH_MIN_CHARS = 2;

/** In the order of an artist's page. */
export const RELEASE_TYPES = [
  'album',
  'ep',
  'single',
  'live',
  'compilation',
  'soundtrack',
  'remix',
  'other',
];

/** Why a library has no tracks: no folder is set, one cannot be read, none is given to the user, or it holds none. */
export const EMPTY_REASONS = ['noFolder', 'unreadable', 'notShared', 'noFiles'];

export const VARIOUS_ARTISTS = 'Various Artists';
export const UNKNOWN_ARTIST = 'Unknown Artist';
export const UNKNOWN_ALBUM = 'Unknown Album';
export const HIDDEN_TRACK_TITLE = 'Hidden Track';
export const namesNobody = artistName =>
  [VARIOUS_ARTISTS, UNKNOWN_ARTIST].includes(artistName);

/** One more than a shelf holds, so that the app knows when to offer them all. */
export const MORE_BY_ARTIST_MAX = 13;
