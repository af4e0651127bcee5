import { setMaxListeners } from 'node:events';
import { usesHomeNetwork } from '../startup/ownAddress.js';
import { createCasts } from './casts/casts.js';
import { keepDriving } from './casts/drivers.js';
import { createFinder } from './finder.js';
import { registerLinkRoutes } from './links/linkRoutes.js';
import { registerSpeakerRoutes } from './speakerRoutes.js';

export function registerSpeakers(api, { sendCover, sendStream, ...parts }) {
  const { db, log, settings } = parts;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  // Every call to a speaker listens for the stop, and a house can have many speakers.
  setMaxListeners(0, signal);
  api.addHook('preClose', async () => lifetime.abort());

  keepDriving(api, { ...parts, signal });
  registerLinkRoutes(api, { db, sendCover, sendStream });
  registerSpeakerRoutes(api, {
    db,
    casts: createCasts({ db, signal }),
    lookForSpeakers: usesHomeNetwork(settings)
      ? createFinder({ db, log, signal })
      : null,
  });
}
