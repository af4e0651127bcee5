import { repeatChore } from '../chores.js';
import { registerAccountRoutes } from './accountRoutes.js';
import { limitGuests } from './guests.js';
import { registerInviteRoutes } from './inviteRoutes.js';
import { registerMemberRoutes } from './memberRoutes.js';
import { registerSignInRoutes } from './signInRoutes.js';
import { deleteExpired } from './userQueries.js';

const SWEEP_EVERY_MS = 10 * 60 * 1000;

export function registerAccounts(api, context) {
  limitGuests(api, context);
  registerSignInRoutes(api, context);
  registerAccountRoutes(api, context);
  registerInviteRoutes(api, context);
  registerMemberRoutes(api, context);

  repeatChore(api, SWEEP_EVERY_MS, () => deleteExpired(context.db));
}
