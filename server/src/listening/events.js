import { notifyDevices } from '../database/notifyDevices.js';
import { countEvents, findEventsPage, insertEvents } from './eventQueries.js';
import { inOrderUntil } from './inOrderUntil.js';

const TOPICS = {
  play: 'plays',
  finish: 'plays',
  skip: 'plays',
  like: 'likes',
  unlike: 'likes',
};

/**
 * Each event is `{ id, trackId, kind, positionMs, at, teaches, waveSessionId?, mood?, addsPlay? }`. Its id makes it
 * count once. The kind `play` only counts a play, and a finish counts one too unless `addsPlay` is false.
 */
export async function recordEvents(db, caller, events) {
  const now = new Date();
  const counts = await insertEvents(db, caller, inOrderUntil(now, events), now);
  for (const topic of new Set(events.map(({ kind }) => TOPICS[kind]))) {
    await notifyDevices(db, topic, caller);
  }
  return counts;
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
