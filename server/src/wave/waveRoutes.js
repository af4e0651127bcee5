import {
  DROPPED_TRACKS_MAX,
  FEELS_TRACKS_MAX,
  KEEP_OUT_KINDS,
  OFFLINE_WAVE_SIZE,
} from '../../../protocol/wave.js';
import {
  array,
  between,
  boolean,
  integer,
  libraryId,
  nothing,
  nullable,
  number,
  object,
  oneOf,
  string,
  uuid,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';
import { describeFit } from './fit.js';
import {
  batchFields,
  feelSchema,
  heldSettingsFields,
  seedSchema,
  settingsFields,
} from './waveSchemas.js';

const waveParams = object({ id: uuid });
const idList = {
  type: 'string',
  pattern: `^\\d{1,18}(,\\d{1,18}){0,${DROPPED_TRACKS_MAX - 1}}$`,
};

const seedKeptOut = {
  ...object(
    {},
    {
      by: object({
        id: string,
        kind: oneOf(KEEP_OUT_KINDS),
        target: string,
        name: string,
      }),
    },
  ),
  description:
    'Given if none of the seed may play: `by` which entry of the keep-outs, unless by one star or by the settings',
};

export function registerWaveRoutes(
  api,
  { db, waves, recommender, indexFor, accepted },
) {
  api.post('/wave', {
    schema: {
      summary: 'Start a wave, or prepare one ahead',
      body: object(
        {},
        {
          ...heldSettingsFields,
          seed: nullable(seedSchema),
          prepared: boolean,
        },
      ),
      response: {
        200: object({ id: string, ...batchFields }, { seedKeptOut }),
      },
    },
    async handler({
      caller,
      body: { seed = null, prepared = false, ...given },
    }) {
      const settings = await accepted(caller, given);
      return waves.create(caller, { settings, seed, prepared });
    },
  });

  api.post('/wave/:id/start', {
    schema: {
      summary: 'Say that a prepared wave has begun to play',
      params: waveParams,
      response: { 204: nothing },
    },
    async handler({ caller, params }, reply) {
      await waves.markPlaying(caller, params.id);
      return reply.code(204).send();
    },
  });

  api.get('/wave/:id/next', {
    schema: {
      summary: 'Get the next tracks of a wave, giving back any `dropped` ones',
      params: waveParams,
      querystring: object({}, { cursor: libraryId, dropped: idList }),
      response: { 200: object(batchFields) },
    },
    handler: ({ caller, params, query: { cursor, dropped } }) =>
      waves.next(caller, params.id, {
        cursor,
        droppedIds: dropped?.split(',') ?? [],
      }),
  });

  api.get('/wave/fit', {
    schema: {
      summary:
        'Count the tracks that fit a mood, activity, character and rules',
      querystring: object(
        {},
        {
          ...settingsFields,
          rules: { ...string, description: 'As JSON text' },
        },
      ),
      response: {
        200: object({
          fitting: integer,
          allowed: {
            ...integer,
            description: 'How many the wave can widen to',
          },
          total: integer,
          analysed: integer,
          artworkUrls: array(string),
        }),
      },
    },
    handler: async ({ caller, query }) =>
      describeFit({ db, recommender }, caller, await accepted(caller, query)),
  });

  api.get('/wave/offline', {
    schema: {
      summary: 'Choose tracks to download for the offline wave',
      querystring: object(
        {},
        {
          size: between({
            ...OFFLINE_WAVE_SIZE,
            default: OFFLINE_WAVE_SIZE.min,
          }),
        },
      ),
      response: {
        200: object({
          items: array(
            object({ track: trackSchema, score: number, feel: feelSchema }),
          ),
        }),
      },
    },
    handler: ({ caller, query }) => recommender.pickOffline(caller, query.size),
  });

  api.post('/wave/feels', {
    schema: {
      summary:
        'Get the feel of some tracks, to match them to a mood and an activity offline',
      body: object({
        trackIds: array(libraryId, { maxItems: FEELS_TRACKS_MAX }),
      }),
      response: {
        200: object({ items: array(object({ id: string, feel: feelSchema })) }),
      },
    },
    async handler({ caller, body }) {
      const { rowOf, has, feels } = await indexFor(caller);
      const ids = body.trackIds.filter(id => has(rowOf(id)));
      return { items: ids.map(id => ({ id, feel: feels.feelOf(rowOf(id)) })) };
    },
  });
}
