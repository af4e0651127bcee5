import {
  array,
  boolean,
  integer,
  nullable,
  number,
  object,
  oneOf,
  string,
} from '../http/schemas.js';

export const trackSchema = object({
  id: string,
  title: string,
  artistId: string,
  artistName: string,
  albumId: string,
  albumTitle: string,
  albumArtistId: string,
  albumArtistName: string,
  artworkUrl: nullable(string),
  discNumber: nullable(integer),
  trackNumber: nullable(integer),
  albumPosition: integer,
  year: nullable(integer),
  genres: array(string),
  durationMs: integer,
  container: string,
  codec: string,
  lossless: boolean,
  sampleRate: nullable(integer),
  sizeBytes: integer,
  trackGain: nullable(number),
  albumGain: nullable(number),
  bpm: nullable(number),
  bpmConfidence: nullable(number),
  introEndMs: nullable(integer),
  outroStartMs: nullable(integer),
  introBeatMs: nullable(integer),
  outroBeatMs: nullable(integer),
  soundAtStart: nullable(boolean),
  soundAtEnd: nullable(boolean),
  hasLyrics: boolean,
  liked: boolean,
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
  artworkUrl: nullable(string),
};
export const albumSchema = object(albumFields);
export const albumWithTracksSchema = object({
  ...albumFields,
  tracks: array(trackSchema),
});

const artistFields = {
  id: string,
  name: string,
  trackCount: integer,
  artworkUrl: nullable(string),
};
export const artistSchema = object(artistFields);
export const artistWithAlbumsSchema = object({
  ...artistFields,
  albums: array(albumSchema),
});

export const genreSchema = object({ name: string, trackCount: integer });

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
  revision: string,
  scan: jobSchema,
  analysis: jobSchema,
  ffmpeg: boolean,
});
