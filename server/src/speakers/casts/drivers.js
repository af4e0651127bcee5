import { randomUUID } from 'node:crypto';
import { BUS_RECONNECTED } from '../../database/bus.js';
import { coalesce } from '../../coalesce.js';
import { logUnlessOutage } from '../../database/database.js';
import { releaseSpeakers } from '../speakerQueries.js';
import { listSpeakersInUse } from './castQueries.js';

/** `{ speakerId }`: a cast to it has begun, ended, or has a new command. */
export const CAST_CHANGED = 'cast-changed';
const RETRY_AFTER_FAULT_MS = 2000;

/** Keeps polling each speaker in use. A cast lives in the database, so it outlasts a restart. */
export function keepDriving(api, parts) {
  const { db, bus, log, signal } = parts;
  const logError = error => signal.aborted || logUnlessOutage(log, error);
  const driverId = randomUUID();
  const ownPort = () => api.server.address().port;
  const timers = new Map();
  const polls = new Map();
  let driver;

  async function pollAndWait(speakerId) {
    let waitMs = RETRY_AFTER_FAULT_MS;
    clearTimeout(timers.get(speakerId));
    try {
      driver ??= import('./driveSpeaker.js').then(({ createDriver }) =>
        createDriver({ ...parts, driverId, ownPort }),
      );
      const poll = await driver;
      waitMs = await poll(speakerId);
    } finally {
      if (waitMs !== null) {
        timers.set(speakerId, setTimeout(wake, waitMs, speakerId));
      }
    }
  }

  const wake = coalesce(async speakerId => {
    if (api.server.listening && !signal.aborted) {
      polls.set(speakerId, pollAndWait(speakerId));
      await polls.get(speakerId);
    }
  }, logError);

  const wakeAll = () =>
    listSpeakersInUse(db).then(ids => ids.forEach(id => wake(id)), logError);

  bus.subscribe(CAST_CHANGED, ({ speakerId }) => wake(speakerId));
  bus.subscribe(BUS_RECONNECTED, wakeAll);
  api.addHook('onListen', async () => wakeAll());
  api.addHook('preClose', async () => {
    await Promise.allSettled(polls.values());
    timers.forEach(timer => clearTimeout(timer));
    if (polls.size > 0) {
      await releaseSpeakers(db, [...polls.keys()], driverId).catch(logError);
    }
  });
}
