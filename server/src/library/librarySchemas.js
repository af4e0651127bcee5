import { OUTLINE } from '../../../protocol/analysis.js';
import { EMPTY_REASONS, RELEASE_TYPES } from '../../../protocol/library.js';
import { RATING_PER_STAR, STARS } from '../../../protocol/marks.js';
import { INTEGER_MAX } from '../../../protocol/server.js';
import {
  array,
  between,
  boolean,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
  text,
  time,
} from '../http/schemas.js';

export const rating = between({
  min: RATING_PER_STAR,
  max: RATING_PER_STAR * STARS,
  multipleOf: RATING_PER_STAR,
  description: `${RATING_PER_STAR} for each star`,
});

const heldRating = nullable({
  ...integer,
  description: `${RATING_PER_STAR} for each star. An imported one may have half stars`,
});

export const markValues = {
  liked: boolean,
  rating: nullable(rating),
  resumeMs: nullable(
    between({ min: 0, max: INTEGER_MAX, description: 'Where it was left' }),
  ),
};

export const rulesText = {
  ...string,
  description:
    'JSON in the shape of an .nsp file, such as {"all":[{"is":{"genre":"Jazz"}}]}',
};

export const offset = between({ min: 0, max: INTEGER_MAX, default: 0 });

export const directoryPath = {
  ...text(4096),
  description: 'With musicFolderId: a directory in it, such as Kiln/Arcades',
};

const artistLinks = array(object({ id: string, name: string }));

export const trackSchema = object({
  id: string,
  title: string,
  artistId: string,
  artistName: string,
  albumId: string,
  albumTitle: string,
  albumArtistId: string,
  albumArtistName: string,
  credits: nullable({
    ...artistLinks,
    description:
      'Every artist of the track and of its album, where there are several',
  }),
  artworkUrl: nullable(string),
  discNumber: nullable(integer),
  trackNumber: nullable(integer),
  albumPosition: integer,
  work: nullable(string),
  movementNumber: nullable(integer),
  year: nullable(integer),
  originalYear: nullable(integer),
  genres: array(string),
  durationMs: integer,
  container: string,
  codec: string,
  lossless: boolean,
  sampleRate: nullable(integer),
  sizeBytes: integer,
  isExcerpt: {
    ...boolean,
    description:
      'A cue sheet cuts it from a longer file, of which `sizeBytes` is its share',
  },
  isJoined: {
    ...boolean,
    description:
      'Its file is several recordings end to end, so ask for it in a `format`',
  },
  trackGain: nullable(number),
  albumGain: nullable(number),
  trackPeakDb: nullable(number),
  albumPeakDb: nullable(number),
  bpm: nullable(number),
  bpmConfidence: nullable(number),
  introEndMs: nullable(integer),
  outroStartMs: nullable(integer),
  introBeatMs: nullable(integer),
  outroBeatMs: nullable(integer),
  soundAtStart: nullable(boolean),
  soundAtEnd: nullable(boolean),
  hasLyrics: boolean,
  spoken: boolean,
  addedAt: time,
  ...markValues,
  rating: heldRating,
  likedAt: nullable(time),
  playCount: integer,
  lastPlayedAt: nullable(time),
});

const date = nullable({
  ...string,
  description: 'As exact as its tag: 1959, 1959-08 or 1959-08-17',
});
const namedInTags = {
  sortName: nullable(string),
  musicBrainzId: nullable(string),
};
const releaseDetails = {
  ...namedInTags,
  artists: artistLinks,
  date,
  originalDate: date,
  labels: array(string),
  catalogNumbers: array(string),
};

const madeBy = {
  composers: array(string),
  conductors: array(string),
  performers: array(object({ name: string, role: nullable(string) })),
};
const albumTrackFields = {
  ...trackSchema.properties,
  composers: madeBy.composers,
  movement: nullable(string),
  bitRate: nullable({ ...integer, description: 'In kbit/s' }),
  bitDepth: nullable(integer),
};

export const trackDetailsSchema = object({
  ...albumTrackFields,
  ...releaseDetails,
  ...madeBy,
  path: { ...string, description: 'Within its music folder' },
  discSubtitle: nullable(string),
  moods: array(string),
  comment: nullable(string),
  channels: nullable(integer),
});

export const outlineSchema = object({
  levels: {
    ...array(integer),
    description: `The level in each of ${OUTLINE.parts} equal parts, from 0 for silence to ${OUTLINE.loudest} for the loudest. Empty until analysed`,
  },
});

export const lyricsSchema = object({
  lines: array(object({ timeMs: nullable(integer), text: string })),
});

const albumFields = {
  id: string,
  title: string,
  artistId: string,
  artistName: string,
  year: nullable(integer),
  originalYear: nullable(integer),
  releaseType: oneOf(RELEASE_TYPES),
  edition: nullable(string),
  addedAt: time,
  artworkUrl: nullable(string),
  liked: boolean,
  likedAt: nullable(time),
  rating: heldRating,
};
export const albumSchema = object(albumFields);
export const albumWithTracksSchema = object({
  ...albumFields,
  ...releaseDetails,
  discSubtitles: array(object({ number: integer, subtitle: string })),
  ...madeBy,
  moreByArtist: {
    ...array(albumSchema),
    description: 'The newest other releases of its first artist',
  },
  tracks: array(object(albumTrackFields)),
});

const artistFields = {
  id: string,
  name: string,
  trackCount: integer,
  artworkUrl: nullable(string),
  liked: boolean,
  likedAt: nullable(time),
};
export const artistSchema = object(artistFields);
export const artistWithAlbumsSchema = object({
  ...artistFields,
  ...namedInTags,
  biography: nullable(string),
  hasPicture: {
    ...boolean,
    description: 'False where `artworkUrl` is one of their covers',
  },
  genres: { ...array(string), description: 'The commonest first' },
  playCount: integer,
  albums: array(
    object({
      ...albumFields,
      own: { ...boolean, description: 'False where they only appear on it' },
    }),
  ),
});

export const artworkUrls = {
  ...array(string),
  description: 'Up to four covers, for a mosaic',
};

export const listedArtistSchema = object({
  ...artistFields,
  artworkUrls: {
    ...artworkUrls,
    description: 'Up to four of their covers, unless they have a picture',
  },
});

const tagFields = { name: string, trackCount: integer };
export const tagSchema = object(tagFields);
export const picturedTagSchema = object({ ...tagFields, artworkUrls });
export const workSchema = object({
  ...tagFields,
  recordingCount: { ...integer, description: 'The albums that it is on' },
});

export const indexSchema = object({
  initials: array(object({ label: string, offset: integer, count: integer })),
});

const jobSchema = object({
  state: oneOf(['idle', 'running']),
  done: integer,
  total: integer,
});
export const summarySchema = object({
  tracks: integer,
  albums: integer,
  artists: integer,
  genres: integer,
  composers: integer,
  revision: string,
  emptyReason: nullable(oneOf([...EMPTY_REASONS, null])),
  scan: jobSchema,
  analysis: object(jobSchema.properties, { remainingMs: integer }),
  ffmpeg: boolean,
});
