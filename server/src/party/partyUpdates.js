import mapValues from 'lodash/mapValues.js';
import { coalesce } from '../coalesce.js';
import { findPartyOf } from './partyQueries.js';
import { readParty, viewNameFor } from './partyView.js';
import { findPeople } from './viewQueries.js';

/** `{ partyId }`. A trigger sends it too. */
export const PARTY_CHANGED = 'party-changed';

const asMessage = party => JSON.stringify({ type: 'party', party });
const NO_PARTY = asMessage(null);

/** Sends each socket its user's party, when it connects and whenever that changes. */
export function sendPartyUpdates({ db, bus, sockets, basePath }) {
  const lastSent = new WeakMap();
  const changedIds = new Set();

  function sendIfNew(connection, partyId, text) {
    if (lastSent.get(connection)?.text !== text) {
      lastSent.set(connection, { partyId, text });
      connection.sendText(text);
    }
  }

  async function broadcast(partyId) {
    const [views, people] = await Promise.all([
      readParty(db, partyId, basePath),
      findPeople(db, partyId),
    ]);
    const texts = mapValues(views, asMessage);
    const userIds = new Set(views && people.map(({ userId }) => userId));
    const isThere = ({ userId, sharedScreen }) =>
      userIds.has(userId) &&
      (!sharedScreen || userId === views.forRoom.host.id);
    for (const connection of sockets.connections.all()) {
      const { caller } = connection;
      if (isThere(caller)) {
        sendIfNew(connection, partyId, texts[viewNameFor(caller, views)]);
      } else if (lastSent.get(connection)?.partyId === partyId) {
        sendIfNew(connection, null, NO_PARTY);
      }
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
