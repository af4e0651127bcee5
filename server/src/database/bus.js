import { EventEmitter } from 'node:events';
import pg from 'pg';
import { CONNECTION_TIMEOUTS } from './connectionOptions.js';

const CHANNEL = 'woodnote';
const RECONNECT_MS = 500;

/** Heard in this process after an outage, during which messages were lost. */
export const BUS_RECONNECTED = 'bus-reconnected';
/** `{ folderId }`: tracks of that music folder were added, changed or lost. */
export const LIBRARY_CHANGED = 'library-changed';
/** `{ userId, sessionId }`, from a trigger on the sessions table. */
export const SESSION_ENDED = 'session-ended';
/** `{ userId }`, from a trigger on the table of app secrets. */
export const APP_SECRET_REVOKED = 'app-secret-revoked';
/** `{ userId }`: an owner has chosen other music folders for this member. */
export const FOLDERS_CHANGED = 'folders-changed';

/**
 * Sends a message to every server process, this one included; within a transaction,
 * only if that commits. PostgreSQL refuses 8,000 bytes or more, so send ids, not records.
 */
export const publish = (db, topic, message) =>
  db.run({
    text: 'select publish($1, $2)',
    values: [topic, JSON.stringify(message)],
  });

/** Hears what any process publishes, over LISTEN/NOTIFY. */
export async function openBus(connectionString, log) {
  const topics = new EventEmitter({ captureRejections: true });
  topics.on('error', error => log.error(error));
  let listener;
  let retry;
  let closed = false;

  async function listen() {
    listener = new pg.Client({ connectionString, ...CONNECTION_TIMEOUTS });
    listener.on('notification', ({ payload }) => {
      const { topic, message } = JSON.parse(payload);
      topics.emit(topic, message);
    });
    listener.on('error', error => log.debug(`Bus lost: ${error.message}`));
    listener.once('end', () => {
      retry = closed ? undefined : setTimeout(reconnect, RECONNECT_MS);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  const reconnect = () =>
    listen().then(
      () => {
        log.info('The database answers again');
        topics.emit(BUS_RECONNECTED);
      },
      () => listener.end(),
    );

  await listen();
  return {
    subscribe(topic, handler) {
      topics.on(topic, handler);
      return () => topics.off(topic, handler);
    },
    close() {
      closed = true;
      clearTimeout(retry);
      return listener.end();
    },
  };
}
