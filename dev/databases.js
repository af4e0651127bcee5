import { randomBytes } from 'node:crypto';
import { connectOrExplain } from '../server/src/database/connectOrExplain.js';
import { readEnvironment } from '../server/src/startup/environment.js';
import { readSettings } from '../server/src/startup/settings.js';
import { StartupError } from '../server/src/startup/StartupError.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/woodnote';
const ALREADY_EXISTS = '42P04';
const NO_PERMISSION = '42501';

function givenAddress() {
  const DATABASE_URL =
    readEnvironment().DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  const { databaseUrl } = readSettings({ DATABASE_URL });
  // Not `new URL`, which refuses the socket form postgres://user@/name.
  const [, server, name, options] = /^(\w+:\/\/[^/?]*)\/?([^?]*)(.*)$/.exec(
    databaseUrl,
  );
  return {
    name: name || 'woodnote',
    urlOf: other => `${server}/${other}${options}`,
  };
}

const administer = work =>
  connectOrExplain(givenAddress().urlOf('postgres'), work);

async function createDatabase(name, options = "encoding 'UTF8'") {
  await administer(client =>
    client
      .query(
        `create database ${client.escapeIdentifier(name)} template template0 ${options}`,
      )
      .catch(error => {
        if (error.code === NO_PERMISSION) {
          throw new StartupError(
            `The user "${client.user}" may not create the database ${name}. Allow it with: ALTER ROLE "${client.user}" CREATEDB;`,
          );
        }
        if (error.code !== ALREADY_EXISTS) {
          throw error;
        }
      }),
  );
  return givenAddress().urlOf(name);
}

// "with (force)" fails for a plain user whenever autovacuum happens to be at work there.
const dropDatabase = name =>
  administer(async client => {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await client.query(`drop database ${name}`);
  });

/** A database beside the one in DATABASE_URL, so that test logins never reach a real one. */
export const ensureDevDatabase = () =>
  createDatabase(`${givenAddress().name}_dev`);

export async function createThrowAwayDatabase(options) {
  const name = `woodnote_test_${randomBytes(6).toString('hex')}`;
  return {
    url: await createDatabase(name, options),
    drop: () => dropDatabase(name),
  };
}
