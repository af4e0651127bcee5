import { openDatabase } from '../../server/src/database/database.js';
import { createLog } from '../../server/src/startup/log.js';
import { reservePort } from '../../server/test/support/reservePort.js';
import { spawnServer } from '../../server/test/support/serverProcess.js';
import { createTestPeople } from '../../server/test/support/testPeople.js';
import { createTestEnvironment } from '../../server/test/support/testEnvironment.js';
import { whenIdle } from '../../server/test/support/whenIdle.js';

/**
 * The real server in a process of its own, serving the built app. Browsers
 * reach it at `origin`: plain http and not localhost, as on a home network.
 */
export async function hostServer(variables) {
  const environment = await createTestEnvironment(variables);
  const db = openDatabase(
    environment.variables.DATABASE_URL,
    createLog('error'),
  );
  const PORT = await reservePort();
  const launch = changes =>
    spawnServer({ ...environment.variables, PORT, ...changes });
  let running = launch();
  const url = await running.url();
  const people = createTestPeople(url, () => db);

  async function scannedFor(role) {
    const watcher = await people.addUser(role);
    await whenIdle(watcher, 'scan');
    await db.run({
      text: 'delete from users where id = $1',
      values: [watcher.user.id],
    });
  }

  return {
    ...people,
    url,
    origin: url.replace('127.0.0.1', 'woodnote.test'),
    db,
    variables: environment.variables,
    process: () => running,
    scanned: () => Promise.all(['member', 'guest'].map(scannedFor)),
    stop: signal => running.stop(signal),
    /** After `stop`: starts again on the same database and port. */
    async start(changes) {
      running = launch(changes);
      await running.url();
    },
    async close() {
      await Promise.all([running.stop(), db.close()]);
      await environment.remove();
    },
  };
}
