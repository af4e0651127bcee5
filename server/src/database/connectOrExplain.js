import pg from 'pg';
import { StartupError } from '../startup/StartupError.js';

const OLDEST_POSTGRES = 150000;
const MAKE_A_USER =
  'To make that user: sudo -u postgres createuser --createdb --pwprompt woodnote';

function explain(error, { host, port, user, database }, loginAdvice) {
  const address = `${host}:${port}`;
  if (error.code === '3D000') {
    return `PostgreSQL at ${address} has no database "${database}". Create it (createdb -h ${host} -p ${port} -U ${user} ${database}), or name another in DATABASE_URL.`;
  }
  if (error.code?.startsWith('28') || /password/i.test(error.message)) {
    return `PostgreSQL at ${address} refused the user "${user}" (${error.message}). Put a working user and password in DATABASE_URL, like postgres://woodnote:password@${address}/woodnote\n${loginAdvice}`;
  }
  return `PostgreSQL did not answer at ${address} (${error.code ?? error.message}). Start it, or set DATABASE_URL, in the environment or in .env, to where it runs.`;
}

function createClient(connectionString) {
  try {
    return new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  } catch {
    throw new StartupError(
      'DATABASE_URL cannot be read. In a password, write # as %23, / as %2F and ? as %3F.',
    );
  }
}

/** Runs `work` on a connection of its own, or fails with what the person should do. */
export async function connectOrExplain(
  connectionString,
  work,
  loginAdvice = MAKE_A_USER,
) {
  const client = createClient(connectionString);
  try {
    await client.connect().catch(error => {
      throw new StartupError(explain(error, client, loginAdvice));
    });
    const { rows } = await client.query('show server_version_num');
    if (Number(rows[0].server_version_num) < OLDEST_POSTGRES) {
      throw new StartupError(
        `Woodnote needs PostgreSQL 15 or newer. Upgrade the one at ${client.host}:${client.port}.`,
      );
    }
    return await work(client);
  } finally {
    await client.end();
  }
}
