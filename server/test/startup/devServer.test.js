import assert from 'node:assert/strict';

import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { createHttpServer } from '../../src/http/httpServer.js';
import { createLog } from '../../src/startup/log.js';
import { DEV_SERVER, createFirstDevEnvironment } from '../support/firstDev.js';
import { spawnServer } from '../support/serverProcess.js';

test('the first start makes its music folders before it looks at them', async t => {
  const { variables, remove } = await createFirstDevEnvironment();
  const dev = spawnServer(variables, { script: DEV_SERVER });
  t.after(() => dev.stop('SIGKILL').then(remove));
  await dev.printed(/Sign in as/);
  assert.equal((await fetch(`${await dev.url()}/api/health`)).status, 200);
  assert.doesNotMatch(dev.output(), /WARN.*(demo|sample)-music/);
});

test('a start may take minutes', async t => {
  const settings = { basePath: '' };
  const app = await createHttpServer({ settings, log: createLog('error') });
  t.mock.timers.enable({ apis: ['setTimeout'] });
  app.register(async () => {
    await new Promise(setImmediate);
    t.mock.timers.tick(10 * 60_000);
  });
  await assert.doesNotReject(app.ready());
});

/** Answers every login as a stock PostgreSQL answers the default one. */
async function refusingPostgres(t) {
  const fields = 'SFATAL\0C28P01\0Mpassword authentication failed\0\0';
  const refusal = Buffer.from(`E....${fields}`);
  refusal.writeUInt32BE(refusal.length - 1, 1);
  const server = createServer(socket =>
    socket.once('data', () => socket.end(refusal)).on('error', () => {}),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return `127.0.0.1:${server.address().port}`;
}

test('a refused default login is answered with the commands that the README gives', async t => {
  const dev = spawnServer(
    {
      DATABASE_URL: `postgres://postgres:postgres@${await refusingPostgres(t)}`,
    },
    { script: DEV_SERVER },
  );
  assert.equal(await dev.exited, 1);
  const readme = await readFile(new URL('../../../README.md', import.meta.url));
  for (const system of ['Ubuntu', 'Homebrew']) {
    const [, command] = new RegExp(`${system}: +(.+)`).exec(dev.output());
    assert.ok(readme.includes(command));
  }
});
