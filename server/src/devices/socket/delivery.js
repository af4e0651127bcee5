import { publish } from '../../database/bus.js';
import { findLargeMessage, insertLargeMessage } from './largeMessageQueries.js';

const DELIVERY = 'socket-delivery';
// Leaves room in NOTIFY's 8,000 bytes for the envelope.
const NOTIFIED_MAX_BYTES = 7000;

/** Gets a message to a user's sockets, whichever process holds them and however large it is. */
export function createDelivery({ db, bus, connections, logError }) {
  let lastArrival = Promise.resolve();

  function sendHere({ audience, body, watchMs }) {
    for (const connection of connections.of(audience)) {
      connection.sendText(body);
      if (watchMs) {
        connection.watchClosely(watchMs);
      }
    }
  }

  async function receive({ bodyId, ...delivery }) {
    const { body } = bodyId ? await findLargeMessage(db, bodyId) : delivery;
    sendHere({ ...delivery, body });
  }

  bus.subscribe(DELIVERY, delivery => {
    if (connections.of(delivery.audience).length > 0) {
      // A small message must not overtake a large one that is still being fetched.
      lastArrival = lastArrival.then(() => receive(delivery)).catch(logError);
    }
  });

  return {
    /** For `watchMs`, a receiver that drops off the network is noticed within seconds. */
    async deliver({ userId, sessionId, address }, message, { watchMs } = {}) {
      const audience = { userId, sessionId, address };
      const body = JSON.stringify(message);
      if (address && connections.of(audience).length > 0) {
        sendHere({ audience, body, watchMs });
        return;
      }
      const content =
        Buffer.byteLength(JSON.stringify(body)) > NOTIFIED_MAX_BYTES
          ? await insertLargeMessage(db, body)
          : { body };
      await publish(db, DELIVERY, { audience, watchMs, ...content });
    },
  };
}
