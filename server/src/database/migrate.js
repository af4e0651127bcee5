import { readdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { StartupError } from '../startup/StartupError.js';
import { connectOrExplain } from './connectOrExplain.js';
import { requireSessions } from './requireSessions.js';

const MIGRATIONS_DIR = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const NO_PERMISSION = '42501';

// In any other encoding, a name in another script fails to save or is never found.
async function requireUtf8(client) {
  const { rows } = await client.query('show server_encoding');
  const encoding = rows[0].server_encoding;
  if (encoding !== 'UTF8') {
    throw new StartupError(
      `The database "${client.database}" holds text as ${encoding}, and Woodnote needs UTF8. Make one with "createdb --template template0 --encoding UTF8 --locale C.UTF-8 NAME", and name it in DATABASE_URL.`,
    );
  }
}

async function refuseNewerDatabase(client) {
  const { rows: tables } = await client.query(
    "select to_regclass('migrations') as name",
  );
  if (tables[0].name === null) {
    return;
  }
  const known = await readdir(MIGRATIONS_DIR);
  const { rows: applied } = await client.query('select name from migrations');
  const unknown = applied.find(({ name }) => !known.includes(`${name}.sql`));
  if (unknown) {
    throw new StartupError(
      `This database belongs to a newer version of Woodnote (it has the migration ${unknown.name}). Upgrade Woodnote, or restore a backup made with this version.`,
    );
  }
}

/** Brings the database up to date. Several processes may start at once. */
export function migrate(databaseUrl, log) {
  return connectOrExplain(databaseUrl, async client => {
    await requireSessions(client, databaseUrl);
    await requireUtf8(client);
    await refuseNewerDatabase(client);
    try {
      await runner({
        dbClient: client,
        dir: MIGRATIONS_DIR,
        migrationsTable: 'migrations',
        direction: 'up',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: message => log.debug(message),
      });
    } catch (error) {
      if (error.code !== NO_PERMISSION) {
        throw error;
      }
      throw new StartupError(
        `PostgreSQL says: ${error.message}. Woodnote's user must own its database: ALTER DATABASE "${client.database}" OWNER TO "${client.user}";`,
      );
    }
  });
}
