import { randomBytes } from 'node:crypto';
import { connectOrExplain } from '../server/src/database/connectOrExplain.js';
import { migrate } from '../server/src/database/migrate.js';
import { createLog } from '../server/src/startup/log.js';
import {
  readEnvironment,
  readSettings,
} from '../server/src/startup/settings.js';
import { StartupError } from '../server/src/startup/StartupError.js';
import { contentKey } from './contentKey.js';

const DEFAULT_LOGIN = 'postgres://postgres:postgres@';
const DEFAULT_DATABASE_URL = `${DEFAULT_LOGIN}localhost:5432/woodnote`;
const ALLOW_DEFAULT_LOGIN = `Or, on a machine used only for development, allow the default login:
  Debian, Ubuntu: sudo -u postgres psql -c "alter user postgres password 'postgres'"
  Homebrew:       createuser --createdb postgres`;
const ALREADY_EXISTS = '42P04';
const NO_PERMISSION = '42501';
const NO_SUCH_DATABASE = '3D000';
const TEMPLATE_PREFIX = 'woodnote_template_';
// Checkouts on different branches may share one PostgreSQL.
const TEMPLATES_KEPT = 8;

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

function administer(work) {
  const url = givenAddress().urlOf('postgres');
  const advice = url.startsWith(DEFAULT_LOGIN)
    ? ALLOW_DEFAULT_LOGIN
    : undefined;
  return connectOrExplain(url, work, advice);
}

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
export const dropDatabase = name =>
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

const throwAwayName = () => `woodnote_test_${randomBytes(6).toString('hex')}`;

/** An empty database. */
export async function createThrowAwayDatabase(options) {
  const name = throwAwayName();
  return {
    url: await createDatabase(name, options),
    drop: () => dropDatabase(name),
  };
}

async function ensureTemplate(client, template) {
  // Held until the connection ends, so that runs which start together migrate once.
  await client.query('select pg_advisory_lock(hashtext($1))', [
    TEMPLATE_PREFIX,
  ]);
  const { rows: newestFirst } = await client.query(
    `select datname as name from pg_database
     where starts_with(datname, $1) and pg_get_userbyid(datdba) = current_user
     order by oid desc`,
    [TEMPLATE_PREFIX],
  );
  if (newestFirst.some(({ name }) => name === template)) {
    return;
  }
  for (const { name } of newestFirst.slice(TEMPLATES_KEPT - 1)) {
    await client.query(`drop database ${name}`);
  }
  // It gets its name last, so that nobody copies a half-made one.
  const draft = throwAwayName();
  const url = await createDatabase(draft);
  await migrate(url, createLog('error')).catch(async error => {
    await dropDatabase(draft);
    throw error;
  });
  await client.query(`alter database ${draft} allow_connections false`);
  await client.query(`alter database ${draft} rename to ${template}`);
}

/** A throw-away database with today's tables, copied from a template that is migrated once. */
export const createMigratedDatabase = () =>
  administer(async client => {
    // Only its owner may copy a database, so each user has a template of their own.
    const {
      rows: [user],
    } = await client.query(
      'select oid from pg_roles where rolname = current_user',
    );
    const template = `${TEMPLATE_PREFIX}${user.oid}_${contentKey(['server/migrations', 'server/src/database/migrate.js'])}`;
    const name = throwAwayName();
    const copy = () =>
      client.query(`create database ${name} template ${template}`);
    await copy().catch(async error => {
      if (![NO_SUCH_DATABASE, NO_PERMISSION].includes(error.code)) {
        throw error;
      }
      await ensureTemplate(client, template);
      await copy();
    });
    const url = givenAddress().urlOf(name);
    // A migration draws the server's id, and apps would take two copies for one server.
    await connectOrExplain(url, own =>
      own.query('update server_identity set id = default'),
    );
    return { url, drop: () => dropDatabase(name) };
  });
