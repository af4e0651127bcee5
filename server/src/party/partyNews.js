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
export function sendPartyNews({ db, bus, sockets, basePath }) {
  const lastTold = new WeakMap();
  const changedIds = new Set();

  function tell(connection, partyId, text) {
    if (lastTold.get(connection)?.text !== text) {
      lastTold.set(connection, { partyId, text });
      connection.sendText(text);
    }
  }

  async function tellOf(partyId) {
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
        tell(connection, partyId, texts[viewNameFor(caller, views)]);
      } else if (lastTold.get(connection)?.partyId === partyId) {
        tell(connection, null, NO_PARTY);
      }
    }
  }

  // One party after another, so that someone who changes parties hears of the new one last.
  const tellOfChanged = coalesce(async () => {
    for (const partyId of changedIds) {
      changedIds.delete(partyId);
      await tellOf(partyId).catch(sockets.logError);
    }
  }, sockets.logError);

  function noteChange({ partyId }) {
    changedIds.add(partyId);
    tellOfChanged();
  }

  bus.subscribe(PARTY_CHANGED, noteChange);
  sockets.onOpen(async connection => {
    const party = await findPartyOf(db, connection.caller);
    if (!lastTold.has(connection)) {
      lastTold.set(connection, { partyId: party?.id });
    }
    if (party) {
      noteChange({ partyId: party.id });
    } else if (!lastTold.get(connection).text) {
      tell(connection, null, NO_PARTY);
    }
  });
}
