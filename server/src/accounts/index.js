import { runPeriodically } from '../http/runPeriodically.js';
import { registerAccountRoutes } from './accountRoutes.js';
import { registerExportRoutes } from './exportRoutes.js';
import { limitGuests } from './guests.js';
import { registerInviteRoutes } from './inviteRoutes.js';
import { registerMemberRoutes } from './memberRoutes.js';
import { registerSignInRoutes } from './signInRoutes.js';
import { deleteExpired } from './userQueries.js';

const SWEEP_EVERY_MS = 10 * 60 * 1000;

export function registerAccounts(
  api,
  { db, settings, mediaKeys, ruleResolver },
) {
  limitGuests(api, { db });
  registerSignInRoutes(api, { db, settings, mediaKeys });
  registerAccountRoutes(api, { db });
  registerExportRoutes(api, { db, ruleResolver });
  registerInviteRoutes(api, { db });
  registerMemberRoutes(api, { db });

  runPeriodically(api, SWEEP_EVERY_MS, () => deleteExpired(db));
}
