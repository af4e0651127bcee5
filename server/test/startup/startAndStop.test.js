import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, before, describe, it } from 'node:test';
import { createThrowAwayDatabase } from '../../../dev/databases.js';
import { connectOrExplain } from '../../src/database/connectOrExplain.js';
import { createApiCaller } from '../support/apiCaller.js';
import { childrenOf, isRunning } from '../support/processes.js';
import { spawnServer } from '../support/serverProcess.js';
import { createTestEnvironment } from '../support/testEnvironment.js';
import { waitFor } from '../support/waitFor.js';

const INVITE_LINK = /(http:\/\/127\.0\.0\.1:\d+)\/invite\/(\w+)\n/;

describe('starting and stopping', () => {
  let environment;
  let otherProgram;
  before(async () => {
    environment = await createTestEnvironment(
      {},
      { createDatabase: createThrowAwayDatabase },
    );
    otherProgram = createServer(socket => socket.resetAndDestroy()).listen(
      0,
      '127.0.0.1',
    );
    await once(otherProgram, 'listening');
  });
  after(() => {
    otherProgram.close();
    return environment.remove();
  });

  function start(t, changes) {
    const server = spawnServer({ ...environment.variables, ...changes });
    t.after(() => server.stop('SIGKILL'));
    return server;
  }

  async function assertRefusesToStart(server, advice) {
    assert.equal(await server.exited, 1);
    assert.match(server.output(), advice);
    assert.doesNotMatch(server.output(), /\n\s+at /);
  }

  it('says what to do where its port is taken, and changes nothing for the server that has it', async t => {
    const running = start(t, { MUSIC_DIR: environment.variables.DATA_DIR });
    const [, url, code] = await running.printed(INVITE_LINK);
    await assertRefusesToStart(
      start(t, { PORT: new URL(url).port }),
      /Cannot listen.*PORT/,
    );
    const { rows } = await connectOrExplain(
      environment.variables.DATABASE_URL,
      client =>
        client.query(
          'select kind, code from music_folders, invites where in_use',
        ),
    );
    assert.deepEqual(rows, [{ kind: 'main', code }]);
  });

  it('prints a single-use owner invite at each start, until there is an owner', async t => {
    const first = start(t);
    const [, , staleCode] = await first.printed(INVITE_LINK);
    assert.equal(await first.stop(), 0);

    const second = start(t);
    const [, url, code] = await second.printed(INVITE_LINK);
    const nobody = createApiCaller(url);
    const accept = (typed, username) =>
      nobody.post('/api/auth/invite/accept', {
        code: typed,
        username,
        password: 'long enough',
      });
    assert.equal(
      (await accept(staleCode, 'early')).body.error.message,
      'Invite no longer valid',
    );
    const retyped = ` ${code.slice(0, 4)} ${code.slice(4).toLowerCase()} `;
    assert.equal((await accept(retyped, 'first')).body.user.role, 'owner');
    assert.equal((await accept(code, 'second')).status, 410);
    const { id } = (await nobody.get('/api/ping')).body;
    await second.stop();

    const third = start(t);
    assert.equal(
      (await createApiCaller(await third.url()).get('/api/ping')).body.id,
      id,
    );
    assert.equal(await third.stop('SIGINT'), 0);
    assert.doesNotMatch(third.output(), /invite/);
  });

  for (const signal of ['SIGTERM', 'SIGKILL']) {
    it(`leaves no process behind after ${signal}`, async t => {
      const server = start(t, { MUSIC_DIR: environment.variables.DATA_DIR });
      await server.url();
      const children = childrenOf(server.pid);
      assert.notDeepEqual(children, []);
      await server.stop(signal);
      await waitFor(() => !children.some(isRunning));
    });
  }

  it('runs without ffmpeg, and says what is missing', async t => {
    const server = start(t, { FFMPEG_PATH: 'no-such-ffmpeg' });
    const { body } = await createApiCaller(await server.url()).get('/api/ping');
    assert.equal(body.converts, false);
    assert.match(server.output(), /Install ffmpeg/);
  });

  it('says what to do without a database address', t =>
    assertRefusesToStart(
      start(t, { DATABASE_URL: '' }),
      /DATABASE_URL is not set/,
    ));

  it('names the address, and not the password, where PostgreSQL does not answer', async t => {
    const address = `127.0.0.1:${otherProgram.address().port}`;
    const server = start(t, {
      DATABASE_URL: `postgres://me:hush-hush@${address}/woodnote`,
    });
    await assertRefusesToStart(
      server,
      new RegExp(`did not answer at ${address}.*Start it`),
    );
    assert.doesNotMatch(server.output(), /hush/);
  });

  it('gives a command that makes a missing database with the same login', t =>
    assertRefusesToStart(
      start(t, {
        DATABASE_URL: environment.variables.DATABASE_URL.replace(
          /(\?|$)/,
          '_missing$1',
        ),
      }),
      /createdb -h \S+ -p \d+ -U \S+ \w+_missing/,
    ));

  it('refuses a database that is not UTF-8', async t => {
    const latin = await createThrowAwayDatabase("encoding 'LATIN1' locale 'C'");
    t.after(latin.drop);
    await assertRefusesToStart(
      start(t, { DATABASE_URL: latin.url }),
      /holds text as LATIN1.*createdb/,
    );
  });

  it('refuses a database from a newer version', async t => {
    await connectOrExplain(environment.variables.DATABASE_URL, client =>
      client.query(
        "insert into migrations (name, run_on) values ('20990101000000000_future', now())",
      ),
    );
    await assertRefusesToStart(start(t), /newer version of Woodnote/);
  });
});
