import { Socket } from 'node:net';
import pg from 'pg';
import { CONNECTION_TIMEOUTS } from './connectionOptions.js';
import { watchVitalSigns } from './vitalSigns.js';

const POOL_WAIT_MS = 30_000;
// A new connection plans each statement afresh, which takes several times as long as a search.
const CONNECTIONS_KEPT = 3;
const WARN_EVERY_MS = 60_000;
// SQLSTATEs for a lost connection, a deadlock, a full server and a shutdown.
const OUTAGE_STATES = /^(08|40P01|53|57P)/;

/** PostgreSQL did not answer; the same call may work in a moment. */
export class DatabaseOutage extends Error {
  constructor(cause) {
    super(`The database is not answering: ${cause.message || cause.code}`, {
      cause,
    });
  }
}

/** For work in the background. An outage is in the log already, once a minute. */
export const logUnlessOutage = (log, error) =>
  error instanceof DatabaseOutage || log.error(error);

/** Returns a function for `.catch` that makes an outage a DatabaseOutage, and tells the log. */
function createOutageMarker(log) {
  let warnedAtMs = 0;
  return function markOutage(error) {
    const answered =
      error instanceof pg.DatabaseError && !OUTAGE_STATES.test(error.code);
    if (answered || error instanceof TypeError) {
      throw error;
    }
    const outage = new DatabaseOutage(error);
    if (Date.now() - warnedAtMs > WARN_EVERY_MS) {
      warnedAtMs = Date.now();
      log.warn(outage.message);
    }
    throw outage;
  };
}

/** Passing a `name` prepares the statement, for hot queries whose text never varies. */
function queriesOn(client, watch) {
  const query = ({ text, values }, name) =>
    watch(client.query({ text, values, name }));
  return {
    rows: async (statement, name) => (await query(statement, name)).rows,
    row: async (statement, name) => (await query(statement, name)).rows[0],
    run: async (statement, name) => (await query(statement, name)).rowCount,
  };
}

// The pool hands its own limit to each client, but being busy is no outage, and not connecting is.
class PromptClient extends pg.Client {
  constructor(options) {
    super({ ...options, ...CONNECTION_TIMEOUTS });
  }
}

/** Statements are made with sql-template-tag. Ids (bigint) come back as strings. */
export function openDatabase(connectionString, log) {
  const markOutage = createOutageMarker(log);
  const sockets = new Set();
  const pool = new pg.Pool({
    connectionString,
    Client: PromptClient,
    min: CONNECTIONS_KEPT,
    connectionTimeoutMillis: POOL_WAIT_MS,
    stream() {
      const socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket;
    },
    // Compiling a query takes far longer than running any of ours. PgBouncer takes no start-up options.
    onConnect: client => client.query('set jit = off'),
  });
  // The pool replaces a broken connection; an unheard error event would end the process.
  const noteLoss = error =>
    log.debug(`Database connection lost: ${error.message}`);
  pool.on('error', noteLoss);
  pool.on('connect', client => client.on('error', noteLoss));

  const vitalSigns = watchVitalSigns(connectionString, () =>
    sockets.forEach(socket => socket.destroy()),
  );
  /** Makes an outage a DatabaseOutage. Wrap in it whatever is asked of `pool` or `client` directly. */
  const watch = answer => vitalSigns.follow(answer).catch(markOutage);

  /** Keeps one connection for the whole of `work`, as locks and COPY need. */
  async function withConnection(work) {
    const client = await watch(pool.connect());
    const connection = {
      ...queriesOn(client, watch),
      client,
      watch,
      transaction: steps => inTransaction(connection, steps),
    };
    try {
      return await work(connection);
    } finally {
      client.release();
    }
  }

  return {
    ...queriesOn(pool, watch),
    pool,
    watch,
    withConnection,
    transaction: steps =>
      withConnection(connection => connection.transaction(steps)),
    /** Fails with a DatabaseOutage unless the database answers and has room. */
    checkHealth: () => vitalSigns.checkRoom().catch(markOutage),
    close: () => pool.end().finally(vitalSigns.close),
  };
}

async function inTransaction(connection, steps) {
  // A rule that is handed a transaction joins it.
  const tx = { ...connection, transaction: inner => inner(tx) };
  await connection.run({ text: 'begin' });
  try {
    const result = await steps(tx);
    await connection.run({ text: 'commit' });
    return result;
  } catch (error) {
    await connection.run({ text: 'rollback' });
    throw error;
  }
}
