import { RELEASE_TYPES } from '../library.js';
import { MOODS } from '../wave.js';

const EQUALITY = ['is', 'isNot'];
const PRESENCE = ['isMissing', 'isPresent'];
const PARTS = ['contains', 'notContains', 'startsWith', 'endsWith'];
const RECENCY = ['inTheLast', 'notInTheLast'];

/** The operators that each type of field takes. */
export const OPERATORS = {
  text: [...EQUALITY, ...PARTS, ...PRESENCE],
  number: [...EQUALITY, 'gt', 'lt', 'inTheRange', ...PRESENCE],
  date: [...RECENCY, 'after', 'before', 'inTheRange', ...EQUALITY, ...PRESENCE],
  boolean: EQUALITY,
  choice: EQUALITY,
  folder: EQUALITY,
  id: EQUALITY,
  playlist: ['inPlaylist', 'notInPlaylist'],
};

/** Each of these takes exactly the tracks that its opposite leaves out, those without a value included. */
export const OPPOSITES = {
  isNot: 'is',
  notContains: 'contains',
  notInTheLast: 'inTheLast',
  notInPlaylist: 'inPlaylist',
  isMissing: 'isPresent',
};

export const WAVE_MOODS = MOODS.filter(mood => mood !== 'any');

const text = { type: 'text' };
const number = { type: 'number' };
const date = { type: 'date' };
const boolean = { type: 'boolean' };
const id = { type: 'id' };

/**
 * What a rule can ask of a track. `also` holds a field's other names in .nsp files. `topic` tells
 * of a change to it that is none to the library, and what is `heard` changes as analysis goes on.
 */
export const FIELDS = {
  title: text,
  artist: text,
  album: text,
  albumArtist: text,
  genre: text,
  composer: text,
  conductor: text,
  performer: text,
  work: text,
  movement: { ...text, also: ['movementName'] },
  label: { ...text, also: ['recordLabel'] },
  catalogNumber: text,
  edition: { ...text, also: ['albumVersion'] },
  discSubtitle: text,
  comment: text,
  mood: text,
  releaseType: { ...text, choices: RELEASE_TYPES, also: ['albumType'] },
  compilation: boolean,
  year: { ...number, also: ['releaseYear'] },
  originalYear: number,
  firstYear: number,
  date: { ...date, also: ['releaseDate'] },
  originalDate: date,
  trackNumber: number,
  discNumber: number,
  hasCoverArt: boolean,
  hasLyrics: boolean,
  spoken: boolean,

  duration: number,
  codec: text,
  fileType: text,
  lossless: boolean,
  bitRate: number,
  bitDepth: number,
  sampleRate: number,
  channels: number,
  size: number,
  filePath: text,
  folder: { type: 'folder' },
  dateAdded: date,
  dateModified: date,

  loved: { ...boolean, topic: 'likes', also: ['liked'] },
  dateLoved: { ...date, topic: 'likes' },
  albumLoved: { ...boolean, topic: 'likes' },
  artistLoved: { ...boolean, topic: 'likes' },
  rating: { ...number, topic: 'ratings' },
  dateRated: { ...date, topic: 'ratings' },
  albumRating: { ...number, topic: 'ratings' },
  playCount: { ...number, topic: 'plays' },
  skipCount: { ...number, topic: 'plays' },
  lastPlayed: { ...date, topic: 'plays' },
  // The format names a playlist as `{ inPlaylist: { id } }`.
  id: { type: 'playlist', topic: 'playlists' },

  waveMood: { type: 'choice', choices: WAVE_MOODS, heard: true },
  intensity: { ...number, heard: true },
  bpm: { ...number, heard: true, also: ['tempo'] },

  artistId: id,
  albumId: id,
  albumArtistId: id,
  musicFolderId: id,
};

/** `{ match: 'all' or 'any', members }` for a group, and undefined for a condition. */
export function groupOf(rule) {
  const match = ['all', 'any'].find(key => rule[key]);
  return match && { match, members: rule[match] };
}

/** The parts of a condition, `{ [operator]: { [field]: value } }`. */
export function partsOf(condition) {
  const [[operator, operand]] = Object.entries(condition);
  const [[field, value]] = Object.entries(operand);
  return { operator, field, value };
}

/** The parts of every condition, at any depth. */
export const conditionsIn = rule =>
  groupOf(rule)?.members.flatMap(conditionsIn) ?? [partsOf(rule)];

export const playlistIdsIn = rules => [
  ...new Set(
    conditionsIn(rules)
      .filter(({ field }) => FIELDS[field].type === 'playlist')
      .map(({ value }) => value),
  ),
];

/** `sort` is field names with commas, or "random". A minus turns one round, and `order: 'desc'` all. */
export const sortKeysOf = ({ sort, order }) =>
  (sort?.split(',') ?? []).map(key => ({
    field: key.replace('-', ''),
    descending: key.startsWith('-') !== (order === 'desc'),
  }));

/** The names of the fields that rules filter or sort by. */
export const fieldsIn = rules =>
  [...conditionsIn(rules), ...sortKeysOf(rules)]
    .map(({ field }) => field)
    .filter(field => field !== 'random');

/** The topics, besides the library, whose changes can alter what fits. */
export const topicsOf = rules => [
  ...new Set(fieldsIn(rules).flatMap(field => FIELDS[field].topic ?? [])),
];

export const usesMarks = rules =>
  topicsOf(rules).some(topic => topic !== 'playlists');

export const isLimited = ({ limit, limitPercent, offset }) =>
  Boolean(limit || limitPercent || offset);
