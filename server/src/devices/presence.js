import { CLOSE_CODES, HEARTBEAT_MS } from '../../../protocol/socket.js';
import { runPeriodically } from '../http/runPeriodically.js';
import { BUS_RECONNECTED, publish } from '../database/bus.js';
import { boolean } from '../http/schemas.js';
import { playingSchema } from './deviceSchemas.js';
import {
  deleteSocket,
  deleteStaleSockets,
  findOnlineDevices,
  saveSocket,
  touchSockets,
} from './presenceQueries.js';
import { coalesce } from '../coalesce.js';

/** `{ userId, left? }` */
const DEVICES_CHANGED = 'devices-changed';
/** A row this old belongs to a process that has died. */
const STALE_AFTER_MS = 2.5 * HEARTBEAT_MS;

/** Whoever holds a TV's remote is not shown what its owner plays elsewhere. */
const seenBy = ({ sharedScreen, sessionId }, devices) =>
  devices.filter(({ id }) => !sharedScreen || id === sessionId);

/** Which devices are online and what they play. Each socket is told whenever its user's list changes. */
export function trackPresence(api, { db, bus, sockets }) {
  const { connections, logError } = sockets;
  const announce = (userId, left) =>
    publish(db, DEVICES_CHANGED, { userId, left });
  const announceLeft = (rows, isReconnecting) =>
    Promise.all(
      rows.map(({ userId, address }) =>
        announce(userId, { address, isReconnecting }),
      ),
    );

  const sendList = coalesce(async userId => {
    const devices = await findOnlineDevices(db, userId);
    for (const { send, caller } of connections.of({ userId })) {
      send({ type: 'devices', devices: seenBy(caller, devices) });
    }
  }, logError);

  async function show(connection) {
    if (!(await saveSocket(db, connection))) {
      connection.close(CLOSE_CODES.signInNeeded);
    }
    await announce(connection.caller.userId);
  }

  /** Also catches a session that ran out, and a row that another process took for stale. */
  async function keepFresh() {
    const held = connections.all();
    const touched = await touchSockets(
      db,
      held.map(({ address }) => address),
    );
    for (const connection of held) {
      if (!touched.has(connection.address) && connection.isOpen()) {
        await show(connection);
      }
    }
    await announceLeft(await deleteStaleSockets(db, STALE_AFTER_MS));
  }

  // A device whose server stops, or that has a new socket, is not gone: its music plays on.
  const remove = async ({ caller, address }, isReconnecting) =>
    announceLeft(
      await deleteSocket(db, { ...caller, address }),
      isReconnecting,
    );

  // A device that connects again names its last socket, which may not be known to be dead yet.
  sockets.onOpen(async (connection, address) => {
    const { caller } = connection;
    await show(connection);
    if (address) {
      await remove({ caller, address }, true);
      connections.of({ ...caller, address }).forEach(({ close }) => close());
    }
  });
  sockets.onEnd(remove);
  sockets.onMessage(
    'status',
    { fields: { inFront: boolean, playing: playingSchema } },
    (connection, status) => show(Object.assign(connection, { status })),
  );

  bus.subscribe(DEVICES_CHANGED, ({ userId, left }) => {
    const listeners = connections.of({ userId });
    if (left) {
      listeners.forEach(({ send }) => send({ type: 'left', ...left }));
    }
    if (listeners.length > 0) {
      sendList(userId);
    }
  });
  // Messages were lost. Connecting again tells each device how things stand.
  bus.subscribe(BUS_RECONNECTED, () =>
    connections.all().forEach(({ close }) => close(CLOSE_CODES.tryLater)),
  );
  runPeriodically(api, HEARTBEAT_MS, keepFresh);

  return {
    announce,
    devicesOf: async caller =>
      seenBy(caller, await findOnlineDevices(db, caller.userId)),
  };
}
