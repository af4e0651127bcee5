import { setMaxListeners } from 'node:events';
import { usesHomeNetwork } from '../startup/ownAddress.js';
import { createCasts } from './casts/casts.js';
import { keepDriving } from './casts/drivers.js';
import { createFinder } from './finder.js';
import { registerLinkRoutes } from './links/linkRoutes.js';
import { registerSpeakerRoutes } from './speakerRoutes.js';

export function registerSpeakers(api, serverContext) {
  const lifetime = new AbortController();
  const context = { ...serverContext, signal: lifetime.signal };
  // Every call to a speaker listens for the stop, and a house can have many speakers.
  setMaxListeners(0, lifetime.signal);
  api.addHook('preClose', async () => lifetime.abort());

  keepDriving(api, context);
  registerLinkRoutes(api, context);
  registerSpeakerRoutes(api, {
    ...context,
    casts: createCasts(context),
    lookForSpeakers: usesHomeNetwork(context.settings)
      ? createFinder(context)
      : null,
  });
}
