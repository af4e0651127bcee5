import { isRefusal, isUnreachable } from '../api/ApiError.js';
import { createEvents } from '../storage/events.js';
import { deletions } from '../storage/table.js';

const BATCH_SIZE = 200;
const RETRY_MS = 30_000;
const SEQUENCE_DIGITS = 15;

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
 * Listening events, such as skips and likes, wait here, saved, until the server has them. Each is
 * a row of its own, so recording one never reads or rewrites the rest, or those of another tab.
 */
export function createOutbox({
  platform,
  api,
  storage,
  tables,
  reachability,
  toasts,
  signal,
}) {
  const { clock } = platform;
  const table = tables.onDisk('events-1');
  const emitter = createEvents();
  // What a full device could not save is still sent, if the app stays open.
  const unsaved = new Map();
  let lastSequence = 0;
  let flushing = Promise.resolve();
  let isFlushQueued = false;
  let cancelRetry;

  /** The first of `count` new sequence numbers. They rise with every event of any tab, even where the clock is set back. */
  function nextSequence(count) {
    const before = Math.max(
      lastSequence,
      Number(storage.read('outbox-place')) || 0,
    );
    const first = Math.max(Math.floor(clock.now()), before + 1);
    lastSequence = first + count - 1;
    storage.write('outbox-place', lastSequence);
    return first;
  }

  function rowOf({ positionMs = 0, atMs = clock.now(), ...fields }, sequence) {
    const id = platform.createId();
    const key = `${String(sequence).padStart(SEQUENCE_DIGITS, '0')}-${id.slice(-8)}`;
    const at = new Date(atMs).toISOString();
    return [key, { id, ...fields, positionMs: Math.round(positionMs), at }];
  }

  /** Returns the first event's sequence number. The others follow it, one apart. */
  function recordAll(events) {
    const first = nextSequence(events.length);
    const rows = events.map((event, index) => rowOf(event, first + index));
    table.write(rows).catch(() => {
      rows.forEach(([key, event]) => unsaved.set(key, event));
      toasts.show({ text: 'errors:storage_full' });
      flush();
    });
    flush();
    return first;
  }

  async function oldestWaiting() {
    const saved = await table.read(BATCH_SIZE).catch(() => []);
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
        emitter.emit('delivered', events);
        await table.write(deletions(batch.map(([key]) => key)));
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
    /** The sequence number of the last event that the server is known to have. */
    deliveredSequence: () => Number(storage.read('outbox-delivered')) || 0,
    onDelivered: handler => emitter.on('delivered', handler),
    record: event => recordAll([event]),
    recordAll,
  };
}
