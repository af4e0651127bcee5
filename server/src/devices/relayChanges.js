import { SESSION_ENDED } from '../database/bus.js';
import { DATA_CHANGED } from '../database/notifyDevices.js';
import { findAudience } from './audienceQueries.js';

/** Passes what `notifyDevices` says in any process to the sockets of this one. */
export function relayChanges({ db, bus, sockets: { connections, logError } }) {
  const tell = ({ userId }, topic) =>
    connections
      .of({ userId })
      .forEach(({ send }) => send({ type: 'changed', topic }));
  let lastTurn = Promise.resolve();

  async function relay({ topic, audience }) {
    if (audience.userId) {
      tell(audience, topic);
    } else if (connections.all().length > 0) {
      (await findAudience(db, audience)).forEach(user => tell(user, topic));
    }
  }

  bus.subscribe(DATA_CHANGED, change => {
    // In turn, so that a burst of changes holds one database connection.
    lastTurn = lastTurn.then(() => relay(change)).catch(logError);
  });
  bus.subscribe(SESSION_ENDED, session => tell(session, 'sessions'));
}
