import {
  array,
  between,
  boolean,
  integer,
  nullable,
  object,
  oneOf,
  pageQuery,
  string,
  text,
  time,
} from '../../http/schemas.js';
import {
  albumSchema,
  artistSchema,
  trackSchema,
} from '../../library/librarySchemas.js';
import { createFigures } from './figures.js';
import { readHistory } from './history.js';

const day = { type: 'string', format: 'date' };
const periodQuery = {
  from: day,
  to: day,
  timeZone: { ...text(64), default: 'UTC' },
  limit: pageQuery.limit,
};

const playSums = { plays: integer, durationMs: integer };
const spanSums = {
  from: day,
  to: day,
  ...playSums,
  waveFinishes: integer,
  waveSkips: integer,
};
const ranked = subject => array(object({ ...subject, ...playSums }));

const listeningSchema = object({
  ...spanSums,
  waveLikes: integer,
  step: oneOf(['day', 'week', 'month', 'year']),
  steps: array(object(spanSums)),
  playsByHour: array(array(integer)),
  counts: object({
    tracks: integer,
    albums: integer,
    artists: integer,
    newAlbums: integer,
    newArtists: integer,
  }),
  topTracks: ranked({ track: trackSchema }),
  topAlbums: ranked({ album: albumSchema }),
  topArtists: ranked({ artist: artistSchema }),
  newAlbums: ranked({ album: albumSchema }),
  newArtists: ranked({ artist: artistSchema }),
  earlier: nullable(object(playSums)),
  firstDay: nullable(day),
  undatedPlays: integer,
});

const listenSchema = object({
  ...trackSchema.properties,
  entryId: string,
  playedAt: time,
  skipped: boolean,
});

export function registerHistoryRoutes(api, { db }) {
  const describeListening = createFigures(db);

  api.get('/listening', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Add up your own listening between two dates',
      querystring: object({}, periodQuery),
      response: { 200: listeningSchema },
    },
    handler: ({ caller, query }) => describeListening(caller, query),
  });

  api.get('/history', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'List your own plays with their times, newest first',
      querystring: object(
        {},
        {
          ...periodQuery,
          weekHour: between({ min: 0, max: 7 * 24 - 1 }),
          hours: between({ min: 1, max: 24, default: 1 }),
          skips: { ...boolean, default: false },
          withTotal: { ...boolean, default: false },
          cursor: { type: 'string', pattern: '^-?[0-9]{1,16}_[0-9]{1,18}$' },
        },
      ),
      response: {
        200: object({
          tracks: array(listenSchema),
          nextCursor: nullable(string),
          plays: nullable(integer),
          total: nullable(integer),
        }),
      },
    },
    handler: ({ caller, query }) => readHistory(db, caller, query),
  });
}
