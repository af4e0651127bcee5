import { coalesce } from '../coalesce.js';
import { publish } from '../database/bus.js';
import { runPeriodically } from '../http/runPeriodically.js';
import { findPartyOf } from './partyQueries.js';
import { readParty } from './partyView.js';
import { POLL_LAPSE_MS } from './playbackQueries.js';

/** `{ partyId }`. Triggers send it too. */
const PARTY_CHANGED = 'party-changed';

export const announceParty = (tx, partyId) =>
  publish(tx, PARTY_CHANGED, { partyId });

const asMessage = party => JSON.stringify({ type: 'party', party });
const NO_PARTY = asMessage(null);

/** Sends each socket its user's party, when it connects and whenever that changes. */
export function sendPartyUpdates(api, { db, bus, sockets, basePath }) {
  const lastSent = new WeakMap();
  const changedIds = new Set();
  const polledIds = new Set();

  function sendIfNew(connection, partyId, text) {
    if (lastSent.get(connection)?.text !== text) {
      lastSent.set(connection, { partyId, text });
      connection.sendText(text);
    }
  }

  async function broadcast(partyId) {
    const { viewFor, restsOnPoll } = await readParty(db, partyId, basePath);
    for (const connection of sockets.connections.all()) {
      const view = viewFor(connection.caller);
      if (view) {
        sendIfNew(connection, partyId, asMessage(view));
      } else if (lastSent.get(connection)?.partyId === partyId) {
        sendIfNew(connection, null, NO_PARTY);
      }
    }
    if (restsOnPoll) {
      polledIds.add(partyId);
    } else {
      polledIds.delete(partyId);
    }
  }

  // One party after another, so that someone who changes parties hears of the new one last.
  const broadcastChanged = coalesce(async () => {
    for (const partyId of changedIds) {
      changedIds.delete(partyId);
      await broadcast(partyId).catch(sockets.logError);
    }
  }, sockets.logError);

  function noteChange({ partyId }) {
    changedIds.add(partyId);
    broadcastChanged();
  }

  bus.subscribe(PARTY_CHANGED, noteChange);
  // Nothing announces that a host's device has stopped asking.
  runPeriodically(api, POLL_LAPSE_MS, async () =>
    polledIds.forEach(partyId => noteChange({ partyId })),
  );
  sockets.onOpen(async connection => {
    const party = await findPartyOf(db, connection.caller);
    if (!lastSent.has(connection)) {
      lastSent.set(connection, { partyId: party?.id });
    }
    if (party) {
      noteChange({ partyId: party.id });
    } else if (!lastSent.get(connection).text) {
      sendIfNew(connection, null, NO_PARTY);
    }
  });
}
