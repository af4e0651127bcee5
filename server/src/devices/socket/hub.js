import {
  CLOSE_CODES,
  SOCKETS_PER_SESSION,
} from '../../../../protocol/socket.js';
import { callerForToken } from '../../accounts/sessions.js';
import { SESSION_ENDED } from '../../database/bus.js';
import { logUnlessOutage } from '../../database/database.js';
import { text, uuid } from '../../http/schemas.js';
import { createConnections } from './connections.js';
import { serveSocket } from './serveSocket.js';
import { createDelivery } from './delivery.js';
import { createMessageTypes } from './messageTypes.js';
import { acceptSockets } from './upgrades.js';

/** The socket, as the areas that talk over it see it. */
export function openHub(api, { db, bus, log, basePath }) {
  const connections = createConnections();
  const signInMessages = createMessageTypes();
  const messages = createMessageTypes();
  // A party's visitors only listen.
  const visitorMessages = createMessageTypes();
  const openSteps = [];
  const endSteps = [];
  let isStopping = false;
  const logError = error => isStopping || logUnlessOutage(log, error);

  async function signIn(connection, { token, replaces }) {
    const caller = await callerForToken(db, token);
    if (!caller) {
      connection.close(CLOSE_CODES.signInNeeded);
    } else if (connections.of(caller).length >= SOCKETS_PER_SESSION) {
      connection.close(CLOSE_CODES.tooMany);
    } else {
      // Only what never changes: a role or a folder can be taken away while the socket is open.
      const { userId, sessionId, sharedScreen } = caller;
      connection.caller = { userId, sessionId, sharedScreen };
      connection.accepted =
        caller.role === 'visitor' ? visitorMessages : messages;
      connections.add(connection);
      connection.send({ type: 'welcome', address: connection.address });
      await Promise.all(openSteps.map(step => step(connection, replaces)));
    }
  }
  signInMessages.define(
    'hello',
    { fields: { token: text(200) }, optional: { replaces: uuid } },
    signIn,
  );

  const handlers = {
    logError,
    onMessage: (connection, data) =>
      (connection.accepted ?? signInMessages).dispatch(connection, data),
    onEnd(connection) {
      connections.remove(connection);
      return Promise.all(endSteps.map(step => step(connection, isStopping)));
    },
  };
  api.addHook('preClose', async () => {
    isStopping = true;
    // Now, while there is still a database through which to tell the other processes.
    await Promise.allSettled(connections.all().map(handlers.onEnd));
  });
  acceptSockets(api, basePath, socket => serveSocket(socket, handlers));
  bus.subscribe(SESSION_ENDED, session =>
    connections
      .of(session)
      .forEach(connection => connection.close(CLOSE_CODES.signInNeeded)),
  );

  return {
    ...createDelivery({ db, bus, connections, logError }),
    connections,
    logError,
    onMessage: messages.define,
    onOpen: step => openSteps.push(step),
    onEnd: step => endSteps.push(step),
  };
}
