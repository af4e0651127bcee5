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
