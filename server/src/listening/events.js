import { countEvents, findEventsPage, insertEvents } from './eventQueries.js';

/** Each event is `{ id, trackId, kind, positionMs, at, teaches, waveSessionId? }`. Its id makes it count once. */
export function recordEvents(db, caller, events) {
  const now = new Date();
  // Nothing happens after it is reported, whatever a device's clock says. Sorting
  // first keeps the order of the events that this pulls back to the same moment.
  const inOrder = events
    .toSorted((first, second) => first.at - second.at)
    .map(event => (event.at > now ? { ...event, at: now } : event));
  return insertEvents(db, caller, inOrder);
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
