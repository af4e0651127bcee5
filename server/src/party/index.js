import { repeatChore } from '../chores.js';
import { createParties } from './parties.js';
import { sendPartyNews } from './partyNews.js';
import { deleteIdleParties } from './partyQueries.js';
import { createPartyQueue } from './partyQueue.js';
import { registerPartyRoutes } from './partyRoutes.js';

const SWEEP_MS = 15 * 60 * 1000;

export function registerParty(api, context) {
  const parties = createParties(context);
  const queue = createPartyQueue({ ...context, parties });
  registerPartyRoutes(api, { ...context, parties, queue });
  sendPartyNews(context);

  repeatChore(api, SWEEP_MS, () => deleteIdleParties(context.db));
}
