import sumBy from 'lodash/sumBy.js';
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
import { readEntries } from './entries.js';
import { listEvents, recordEvents } from './events.js';
import { recordMarks } from './marks.js';
import { recordMoodCorrections } from './moodCorrections.js';

const eventSchema = object({
  id: string,
  trackId: string,
  waveSessionId: nullable(string),
  kind: oneOf(EVENT_KINDS),
  positionMs: integer,
  at: time,
  teaches: boolean,
});

export function registerEventRoutes(api, { db, recordKeepOuts }) {
  api.post('/events', {
    schema: {
      summary: 'Record finishes, skips, likes, unlikes and other marks',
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
      const { events, marks, keepOuts, corrections } = readEntries(body.events);
      const counts = [
        await recordEvents(db, caller, events),
        await recordMarks(db, caller, marks),
        await recordKeepOuts(caller, keepOuts),
        await recordMoodCorrections(db, caller, corrections),
      ];
      const known = sumBy(counts, 'known');
      const accepted = sumBy(counts, 'accepted');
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
}
