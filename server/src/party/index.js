import { runPeriodically } from '../http/runPeriodically.js';
import { registerChoiceRoutes } from './choiceRoutes.js';
import { createParties } from './parties.js';
import { sendPartyUpdates } from './partyUpdates.js';
import { deleteIdleParties } from './partyQueries.js';
import { createPartyQueue } from './partyQueue.js';
import { registerPartyRoutes } from './partyRoutes.js';
import { registerVisitorRoutes } from './visitors/visitorRoutes.js';

const SWEEP_MS = 15 * 60 * 1000;

export function registerParty(
  api,
  { db, bus, settings: { basePath }, sockets, mediaKeys, match },
) {
  const parties = createParties({ db, basePath });
  const queue = createPartyQueue({ db, sockets });
  registerPartyRoutes(api, { db, parties, queue });
  registerChoiceRoutes(api, { db, match });
  registerVisitorRoutes(api, { db, parties, mediaKeys });
  sendPartyUpdates(api, { db, bus, sockets, basePath });
  runPeriodically(api, SWEEP_MS, () => deleteIdleParties(db));
}
