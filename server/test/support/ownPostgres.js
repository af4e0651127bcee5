import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import which from 'which';
import { connectOrExplain } from '../../src/database/connectOrExplain.js';
import { childrenOf } from './processes.js';
import { needsProgram } from './programs.js';
import { reservePort } from './reservePort.js';
import { waitFor } from './waitFor.js';

// Debian keeps the server's programs off the path.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const program = name =>
  which.sync(name, { nothrow: true }) ??
  (existsSync(DEBIAN_VERSIONS)
    ? path.join(
        DEBIAN_VERSIONS,
        readdirSync(DEBIAN_VERSIONS).at(-1),
        'bin',
        name,
      )
    : name);

export const needsOwnPostgres = needsProgram(program('initdb'));

/** Options that run a program in a new folder. PostgreSQL and PgBouncer refuse to run as root. */
async function inNewFolder() {
  const cwd = await mkdtemp(path.join(tmpdir(), 'woodnote-postgres-'));
  if (process.getuid() !== 0) {
    return { cwd };
  }
  const [uid, gid] = ['-u', '-g'].map(flag =>
    Number(execFileSync('id', [flag, 'nobody'])),
  );
  await chown(cwd, uid, gid);
  return { cwd, uid, gid };
}

const urlAt = port => `postgres://postgres@127.0.0.1:${port}/postgres`;

/** Resolves once the program takes connections. */
async function serve(command, args, { port, ...place }) {
  const child = spawn(command, args, { ...place, stdio: 'ignore' });
  const exited = once(child, 'exit');
  await waitFor(() =>
    connectOrExplain(urlAt(port), () => true).catch(() => false),
  );
  return {
    pid: child.pid,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

/** A PostgreSQL server of one test's own, with an empty database. Call `remove` when done. */
export async function startOwnPostgres() {
  const place = await inNewFolder();
  const port = await reservePort();
  await promisify(execFile)(
    program('initdb'),
    '-D . -U postgres -A trust -E UTF8 --no-locale --no-sync'.split(' '),
    place,
  );
  const options = `-D . -p ${port} -h 127.0.0.1 --unix_socket_directories= -F`;
  let running;
  let frozenPids = [];

  async function start() {
    running = await serve(program('postgres'), options.split(' '), {
      ...place,
      port,
    });
  }

  function thaw() {
    frozenPids.forEach(pid => process.kill(pid, 'SIGCONT'));
    frozenPids = [];
  }

  await start();
  return {
    url: urlAt(port),
    start,
    /** As `pg_ctl stop` does, or with `SIGQUIT` as a crash does. */
    stop: (signal = 'SIGINT') => running.stop(signal),
    /** As when its machine hangs: connections stay open, and nothing answers. */
    freeze() {
      process.kill(running.pid, 'SIGSTOP');
      frozenPids = [...childrenOf(running.pid), running.pid];
      frozenPids.forEach(pid => process.kill(pid, 'SIGSTOP'));
    },
    thaw,
    async remove() {
      thaw();
      await running.stop('SIGQUIT');
      await rm(place.cwd, { recursive: true });
    },
  };
}

/** A PgBouncer in front of such a server, until the test `t` ends. Gives its address. */
export async function startPgBouncer(t, postgres, poolMode) {
  const place = await inNewFolder();
  const port = await reservePort();
  const settings = [
    '[databases]',
    `postgres = host=127.0.0.1 port=${new URL(postgres.url).port} user=postgres`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    `pool_mode = ${poolMode}`,
  ];
  await writeFile(path.join(place.cwd, 'settings.ini'), settings.join('\n'));
  const { stop } = await serve('pgbouncer', ['settings.ini'], {
    ...place,
    port,
  });
  t.after(async () => {
    await stop('SIGKILL');
    await rm(place.cwd, { recursive: true });
  });
  return urlAt(port);
}
