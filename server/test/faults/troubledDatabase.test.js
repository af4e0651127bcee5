import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { openDatabase } from '../../src/database/database.js';
import { migrate } from '../../src/database/migrate.js';
import { watchVitalSigns } from '../../src/database/vitalSigns.js';
import { scanned, writeMusic } from '../support/music.js';
import {
  needsOwnPostgres,
  startOwnPostgres,
  startPgBouncer,
} from '../support/ownPostgres.js';
import { needsProgram } from '../support/programs.js';
import { startTestServer, watchNothing } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';

// Only root could mount a small disk, so PostgreSQL is told to refuse new tracks and temporary files.
const FILL_DISK = [
  'create sequence refusals',
  `create function refuse() returns trigger language plpgsql as
     $$ begin perform nextval('refusals'); raise disk_full; end $$`,
  'create trigger full_disk before insert on tracks execute function refuse()',
  'alter system set temp_file_limit = 0',
  'select pg_reload_conf()',
];
const MAKE_ROOM = [
  'drop trigger full_disk on tracks',
  'alter system reset temp_file_limit',
  'select pg_reload_conf()',
];

describe('a database that is', needsOwnPostgres, () => {
  let musicDir, postgres, server, member, noteChange;

  before(async () => {
    musicDir = await mkdtemp(path.join(tmpdir(), 'woodnote-troubled-'));
    postgres = await startOwnPostgres();
    server = await startTestServer(
      {
        MUSIC_DIR: musicDir,
        DATABASE_URL: postgres.url,
      },
      {
        watchMusic({ onChange }) {
          noteChange = onChange;
          return watchNothing();
        },
      },
    );
    await scanned(server);
    member = await server.addUser();
  });
  after(async () => {
    await server?.close();
    await Promise.all([postgres.remove(), rm(musicDir, { recursive: true })]);
  });

  const statusOf = async route => (await member.get(`/api/${route}`)).status;
  const answers = (route, status) =>
    waitFor(async () => (await statusOf(route)) === status);

  async function runAll(statements) {
    for (const text of statements) {
      await server.db.run({ text });
    }
  }

  it('frozen gets health and other requests a 503, until it thaws', async () => {
    await answers('health', 200);
    postgres.freeze();
    const statuses = await Promise.all(['health', 'tracks'].map(statusOf));
    postgres.thaw();
    assert.deepEqual(statuses, [503, 503]);
    await answers('health', 200);
    await answers('tracks', 200);
  });

  it('full is unhealthy but readable, and its scan carries on once there is room', async () => {
    await runAll(FILL_DISK);
    await answers('health', 503);
    assert.equal(await statusOf('tracks'), 200);
    await writeMusic(musicDir, [{ path: 'new.wav' }]);
    await server.context.scanner.start();
    await waitFor(() =>
      server.db.run(sql`select from refusals where is_called`),
    );

    await runAll(MAKE_ROOM);
    await answers('health', 200);
    await scanned(server);
    assert.equal(await server.db.run(sql`select from tracks`), 1);
  });

  it('frozen while the music changes is given the change once it thaws', async () => {
    await writeMusic(musicDir, [{ path: 'Thaw/1.wav', title: 'Thaw' }]);
    postgres.freeze();
    noteChange();
    await answers('tracks', 503);
    // The second refusal comes well after the scan's request has been given up.
    await answers('health', 503);
    postgres.thaw();
    await waitFor(async () =>
      (await member.get('/api/tracks')).body.items?.some(
        ({ title }) => title === 'Thaw',
      ),
    );
  });

  it('busy is waited for, and healthy', async t => {
    const db = openDatabase(postgres.url, server.context.log);
    t.after(db.close);
    const taken = await Promise.all(
      Array.from({ length: db.pool.options.max }, () => db.pool.connect()),
    );
    await db.checkHealth();
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const answer = db.run(sql`select`);
    t.mock.timers.tick(14_000);
    t.mock.timers.reset();
    taken.forEach(client => client.release());
    assert.equal(await answer, 1);
  });

  it(
    'behind PgBouncer serves in session mode, and is refused in transaction mode',
    needsProgram('pgbouncer'),
    async t => {
      await assert.rejects(
        migrate(
          await startPgBouncer(t, postgres, 'transaction'),
          server.context.log,
        ),
        /pool_mode to session/,
      );
      await server.restart({
        DATABASE_URL: await startPgBouncer(t, postgres, 'session'),
      });
      assert.equal(await statusOf('tracks'), 200);
      assert.deepEqual(await server.db.row(sql`show jit`), { jit: 'off' });
    },
  );
});

it('takes a database for frozen only after a second unanswered question', async t => {
  let askedCount = 0;
  const mute = createServer(socket => {
    askedCount++;
    socket.destroy();
  });
  await once(mute.listen(0, '127.0.0.1'), 'listening');
  t.after(() => mute.close());
  await new Promise(onFrozen => {
    const url = `postgres://postgres@127.0.0.1:${mute.address().port}`;
    const vitalSigns = watchVitalSigns(url, onFrozen);
    t.after(vitalSigns.close);
    vitalSigns.follow(once(mute, 'close'));
  });
  assert.equal(askedCount, 2);
});
