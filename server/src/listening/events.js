import Ajv from 'ajv';
import { EVENT_KINDS } from '../../../protocol/events.js';
import {
  boolean,
  libraryId,
  nullable,
  number,
  object,
  oneOf,
  string,
} from '../http/schemas.js';
import { countEvents, findEventsPage, insertEvents } from './eventQueries.js';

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

export async function recordEvents(db, caller, entries) {
  const now = new Date();
  // Nothing happens after it is reported, whatever a device's clock says. Sorting
  // first keeps the order of the events that this pulls back to the same moment.
  const events = entries
    .filter(isEvent)
    .map(toEvent)
    .sort((first, second) => first.at - second.at)
    .map(event => (event.at > now ? { ...event, at: now } : event));
  const { known, accepted } = await insertEvents(db, caller, events);
  return {
    accepted,
    duplicates: known - accepted,
    rejected: entries.length - known,
  };
}

export async function listEvents(db, { userId }, { cursor, limit }) {
  const [rows, total] = await Promise.all([
    findEventsPage(db, userId, { cursor, limit: limit + 1 }),
    countEvents(db, userId),
  ]);
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? items.at(-1).arrival : null;
  return { items, nextCursor, total };
}
