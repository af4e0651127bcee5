import { startServer } from './server.js';
import { readEnvironment } from './startup/environment.js';
import { createLog } from './startup/log.js';
import { runCommand } from './startup/runCommand.js';
import { readSettings } from './startup/settings.js';
import { stopOnSignal } from './startup/stopOnSignal.js';

await runCommand(async () => {
  const log = createLog();
  const settings = readSettings(readEnvironment());
  const starting = startServer({ settings, log });
  // Before it says that it is running, or a prompt signal would kill it uncleanly.
  stopOnSignal(starting, log);
  await starting;
});
