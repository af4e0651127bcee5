import { EVENT_BATCH_MAX, EVENT_KINDS } from '../../../protocol/events.js';
import {
  array,
  boolean,
  integer,
  libraryId,
  nullable,
  object,
  oneOf,
  page,
  pageQuery,
  string,
  time,
} from '../http/schemas.js';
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
    handler: ({ caller, body }) => recordEvents(db, caller, body.events),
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
}
