import {
  array,
  boolean,
  integer,
  nullable,
  object,
  oneOf,
  string,
} from '../http/schemas.js';
import { trackSchema } from './librarySchemas.js';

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
