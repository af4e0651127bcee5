import Ajv from 'ajv';
import { EVENT_BATCH_MAX, EVENT_KINDS } from '../../../protocol/events.js';
import { PAGE_SIZE } from '../../../protocol/server.js';
import {
  array,
  boolean,
  integer,
  libraryId,
  nullable,
  number,
  object,
  oneOf,
  page,
  pageQuery,
  string,
  time,
} from '../http/schemas.js';
import { findRecentLikes } from './eventQueries.js';
import { listEvents, recordEvents } from './events.js';

const eventSchema = object({
  id: string,
  trackId: string,
  waveSessionId: nullable(string),
  kind: oneOf(EVENT_KINDS),
  positionMs: integer,
  at: time,
  teaches: boolean,
});

const ISO_TIME = String.raw`^\d{4}-\d\d-\d\d[Tt]\d\d:\d\d(:\d\d(\.\d+)?)?([Zz]|[+-]\d\d:?\d\d)$`;
const idFromDevice = { ...string, pattern: '^[ -~]{1,100}$' };

// Not part of the route's schema, which would refuse a whole batch for one bad entry.
const entrySchema = object(
  {
    id: idFromDevice,
    trackId: libraryId,
    kind: oneOf(EVENT_KINDS),
    at: { ...string, pattern: ISO_TIME },
  },
  {
    waveSessionId: nullable(idFromDevice),
    positionMs: nullable({ ...number, minimum: 0, maximum: 2 ** 31 - 1 }),
    teaches: nullable(boolean),
  },
);
const ajv = new Ajv({ removeAdditional: true });
const isEvent = entry =>
  ajv.validate(entrySchema, entry) && Date.parse(entry.at) >= 0;

const toEvent = entry => ({
  ...entry,
  at: new Date(entry.at),
  positionMs: Math.round(entry.positionMs ?? 0),
  teaches: entry.teaches ?? true,
});

export function registerEventRoutes(api, { db }) {
  api.post('/events', {
    schema: {
      summary: 'Record finishes, skips, likes and unlikes',
      body: object({ events: array({}, { maxItems: EVENT_BATCH_MAX }) }),
      response: {
        200: object({
          accepted: integer,
          duplicates: integer,
          rejected: integer,
        }),
      },
    },
    async handler({ caller, body }) {
      const events = body.events.filter(isEvent).map(toEvent);
      const { known, accepted } = await recordEvents(db, caller, events);
      const rejected = body.events.length - known;
      return { accepted, duplicates: known - accepted, rejected };
    },
  });

  api.get('/events', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'List your own events, newest first',
      querystring: object({}, { ...pageQuery, cursor: libraryId }),
      response: { 200: page(eventSchema) },
    },
    handler: ({ caller, query }) => listEvents(db, caller, query),
  });

  api.get('/likes/recent', {
    schema: {
      summary: `The last ${PAGE_SIZE.max} tracks that you liked or unliked, on any device`,
      response: {
        200: object({
          tracks: array(
            object({ id: string, albumId: string, liked: boolean }),
          ),
        }),
      },
    },
    handler: async ({ caller }) => ({
      tracks: await findRecentLikes(db, caller, PAGE_SIZE.max),
    }),
  });
}
