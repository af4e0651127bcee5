export const IMPORT_STATES = [
  'reading',
  'ready',
  'applying',
  'applied',
  'undone',
  'failed',
];

/** What a listener can choose to bring. */
export const IMPORT_KINDS = ['plays', 'likes', 'ratings', 'playlists'];

export const VERDICTS = ['matched', 'unsure', 'missing'];

/** Why a track is unsure: what differs from its closest one, or that `several` fit equally. */
export const DOUBTS = ['artist', 'title', 'length', 'album', 'several'];

export const GIGABYTE = 1024 ** 3;

export const IMPORT_MAX = {
  uploadBytes: GIGABYTE,
  uploadMs: 60 * 60_000,
  unpackedBytes: 2 * GIGABYTE,
  files: 5000,
  /** The text of one record, such as a playlist, which a parser holds whole. */
  recordMegabytes: 100,
  tracks: 500_000,
  listens: 2_000_000,
  playlistEntries: 1_000_000,
  /** Imports of one listener that are being read at once. */
  reading: 5,
};
