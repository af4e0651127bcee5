import { countEvents, findEventsPage, insertEvents } from './eventQueries.js';
import { readEvent } from './readEvent.js';

export async function recordEvents(db, caller, entries) {
  const now = new Date();
  // Nothing happens after it is reported, whatever a device's clock says. Sorting
  // first keeps the order of the events that this pulls back to the same moment.
  const events = entries
    .map(readEvent)
    .filter(Boolean)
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
