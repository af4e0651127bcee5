import { isUnreachable } from '../api/ApiError.js';
import { createEvents } from '../storage/events.js';
import { ownerPath } from '../storage/table.js';

const BATCH_SIZE = 200;
const RETRY_MS = 30_000;
const PLACE_DIGITS = 15;
const REFUSING_STATUSES = [400, 413, 422];

// A Wi-Fi login page may answer with these too, but then it counts as unreachable.
const isRefusal = error =>
  REFUSING_STATUSES.includes(error.status) && !isUnreachable(error);

/** Resolves once the server has dealt with every event. One that it refuses outright is given up. */
async function deliver(api, events) {
  try {
    const { accepted, duplicates, rejected } = await api.post('/events', {
      events,
    });
    if (accepted + duplicates + rejected !== events.length) {
      throw new Error('The answer is not a receipt for these events');
    }
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    if (events.length > 1) {
      const half = Math.ceil(events.length / 2);
      await deliver(api, events.slice(0, half));
      await deliver(api, events.slice(half));
    }
  }
}

/**
 * Play events wait here, saved, until the server has them. Each is a row of its own,
 * so recording one never reads or rewrites the rest, or those of another tab.
 */
export function createOutbox(listener) {
  const { platform, api, storage, reachability, toasts, signal } = listener;
  const { records, clock } = platform;
  const table = `${ownerPath(listener.server.get().id, listener.user.id)}/events-1`;
  const news = createEvents();
  // What a full device could not save is still sent, if the app stays open.
  const unsaved = new Map();
  let lastPlace = 0;
  let flushing = Promise.resolve();
  let isFlushQueued = false;
  let cancelRetry;

  /** The first of `count` new places. They rise with every event of any tab, even where the clock is set back. */
  function takePlaces(count) {
    const before = Math.max(
      lastPlace,
      Number(storage.read('outbox-place')) || 0,
    );
    const first = Math.max(Math.floor(clock.now()), before + 1);
    lastPlace = first + count - 1;
    storage.write('outbox-place', lastPlace);
    return first;
  }

  function rowOf({ positionMs = 0, atMs = clock.now(), ...fields }, place) {
    const id = platform.createId();
    const key = `${String(place).padStart(PLACE_DIGITS, '0')}-${id.slice(-8)}`;
    const at = new Date(atMs).toISOString();
    return [key, { id, ...fields, positionMs: Math.round(positionMs), at }];
  }

  /** Returns the first event's place in the order of sending. The others follow it, one apart. */
  function recordAll(events) {
    const first = takePlaces(events.length);
    const rows = events.map((event, index) => rowOf(event, first + index));
    records.write(table, rows).catch(() => {
      rows.forEach(([key, event]) => unsaved.set(key, event));
      toasts.show({ text: 'errors:storage_full' });
      flush();
    });
    flush();
    return first;
  }

  async function oldestWaiting() {
    const saved = await records.read(table, BATCH_SIZE).catch(() => []);
    return [...saved, ...unsaved]
      .sort(([first], [second]) => (first < second ? -1 : 1))
      .slice(0, BATCH_SIZE);
  }

  async function sendAll() {
    isFlushQueued = false;
    while (reachability.online.get() && !signal.aborted) {
      const batch = await oldestWaiting();
      if (batch.length === 0) {
        return;
      }
      // A damaged row reads as null.
      const events = batch.map(([, event]) => event).filter(Boolean);
      await deliver(api, events);
      if (!signal.aborted) {
        storage.write('outbox-delivered', parseInt(batch.at(-1)[0], 10));
        batch.forEach(([key]) => unsaved.delete(key));
        news.emit('delivered', events);
        await records.write(
          table,
          batch.map(([key]) => [key, null]),
        );
      }
    }
  }

  function retryLater(error) {
    cancelRetry?.();
    if (!isUnreachable(error) && !signal.aborted) {
      cancelRetry = clock.after(RETRY_MS, flush);
    }
  }

  /** Sends what waits, in order. It never rejects: what fails to go stays. */
  function flush() {
    if (!isFlushQueued) {
      isFlushQueued = true;
      flushing = flushing.then(sendAll).catch(retryLater);
    }
    return flushing;
  }

  reachability.online.subscribe(flush);
  signal.addEventListener('abort', () => cancelRetry?.());
  flush();

  return {
    flush,
    /** The place of the last event that the server is known to have. */
    deliveredPlace: () => Number(storage.read('outbox-delivered')) || 0,
    onDelivered: handler => news.on('delivered', handler),
    record: event => recordAll([event]),
    recordAll,
  };
}
