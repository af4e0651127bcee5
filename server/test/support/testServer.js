import { startServer } from '../../src/server.js';
import { createLog } from '../../src/startup/log.js';
import { readSettings } from '../../src/startup/settings.js';
import { reservePort } from './reservePort.js';
import { createTestEnvironment } from './testEnvironment.js';
import { createTestPeople } from './testPeople.js';

// A scan that starts by itself would land anywhere among a test's changes to its files.
export const watchNothing = () => ({ matchesDisk: () => false, close() {} });

/** The real server, in this process. Call `close` when done. */
export async function startTestServer(
  variables,
  { watchMusic = watchNothing } = {},
) {
  const environment = await createTestEnvironment(variables);
  const PORT = await reservePort();
  const start = changes =>
    startServer({
      settings: readSettings({ ...environment.variables, PORT, ...changes }),
      log: createLog('error'),
      watchMusic,
    });
  let running = await start();
  const { url } = running;

  return {
    url,
    variables: environment.variables,
    routes: running.routes,
    get context() {
      return running.context;
    },
    get db() {
      return running.context.db;
    },
    ...createTestPeople(url, () => running.context.db),
    /** Starts again on the same database and port. */
    async restart(changes) {
      await running.close();
      running = await start(changes);
    },
    async close() {
      await running.close();
      await environment.remove();
    },
  };
}
