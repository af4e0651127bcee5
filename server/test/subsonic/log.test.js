import assert from 'node:assert/strict';
import { it } from 'node:test';
import { openDatabase } from '../../src/database/database.js';
import { createLog } from '../../src/startup/log.js';
import { spawnServer } from '../support/serverProcess.js';
import { createTestEnvironment } from '../support/testEnvironment.js';
import { createTestPeople } from '../support/testPeople.js';
import { connectApp } from './connectApp.js';

it('logs no URL, whether a request works, is refused or hits a fault', async t => {
  const { variables, remove } = await createTestEnvironment();
  const server = spawnServer(variables);
  const db = openDatabase(variables.DATABASE_URL, createLog('error'));
  t.after(() => Promise.all([server.stop(), db.close()]).then(remove));
  const url = await server.url();
  const { addUser, nobody } = createTestPeople(url, () => db);
  const { secret } = await connectApp({ url }, await addUser());

  await db.run({ text: 'drop table saved_queue_entries' });
  for (const endpoint of ['ping', 'stream', '%zz', 'getPlayQueue']) {
    await nobody.get(`/rest/${endpoint}?apiKey=${secret}`);
  }
  await server.printed(/saved_queue_entries.* does not exist/);
  assert.ok(!server.output().includes(secret), server.output());
});
