import {
  array,
  integer,
  libraryId,
  nullable,
  number,
  object,
  oneOf,
  string,
  text,
  time,
} from '../../http/schemas.js';
import { trackSchema } from '../../library/librarySchemas.js';
import { describeMap } from '../map/tasteMap.js';
import { feelSchema } from '../waveSchemas.js';
import { countRecentPlays } from './explainQueries.js';
import { explainTrack } from './explainTrack.js';
import { REASON_KINDS } from './reasonText.js';

const FINISH_RATE_DAYS = 30;

const point = { x: number, y: number };
const dot = { trackId: string, ...point };
const plays = object({ finishes: integer, skips: integer });
const reasonSchema = object(
  { kind: oneOf(REASON_KINDS) },
  {
    count: number,
    name: string,
    lastAt: time,
    seedKind: string,
    setting: string,
    value: string,
    basis: string,
    feel: feelSchema,
  },
);

export function registerExplainRoutes(api, { db, indexFor, recommender }) {
  api.get('/tracks/:id/pick', {
    schema: {
      summary: 'Say why the wave picked a track',
      params: object({ id: libraryId }),
      querystring: object({}, { waveId: text(100) }),
      response: {
        200: object({
          ...dot,
          neighbors: array(object({ ...dot, track: trackSchema })),
          reasons: array(string),
          details: array(reasonSchema),
        }),
      },
    },
    handler: ({ caller, params, query }) =>
      explainTrack({ db, recommender }, caller, params.id, query.waveId),
  });

  api.get('/taste-map', {
    schema: {
      summary: 'Get the dots and named regions of your library',
      response: {
        200: object({
          dots: array(object(dot)),
          regions: array(
            object({
              key: string,
              name: nullable(string),
              ...point,
              radius: number,
            }),
          ),
          total: integer,
        }),
      },
    },
    handler: async ({ caller }) =>
      describeMap(db, caller, await indexFor(caller)),
  });

  api.get('/wave/finish-rates', {
    schema: {
      summary:
        'Count your recent finishes and skips, in the wave and outside it',
      response: {
        200: object({ days: integer, wave: plays, elsewhere: plays }),
      },
    },
    handler: async ({ caller }) => ({
      days: FINISH_RATE_DAYS,
      ...(await countRecentPlays(db, caller.userId, FINISH_RATE_DAYS)),
    }),
  });
}
