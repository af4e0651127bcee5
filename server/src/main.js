import { warnOfMissingCodecs } from './ffmpeg/missingCodecs.js';
import { warnIfCoversCannotBeScaled } from './library/artwork/loadScaler.js';
import { startServer } from './server.js';
import { createLog } from './startup/log.js';
import { runCommand, stopOnSignal } from './startup/runCommand.js';
import { readEnvironment, readSettings } from './startup/settings.js';

await runCommand(async () => {
  const log = createLog();
  const settings = readSettings(readEnvironment());
  const starting = startServer({ settings, log });
  // Before it says that it is running, or a prompt signal would kill it uncleanly.
  stopOnSignal(starting, log);
  await starting;
  await warnOfMissingCodecs(settings, log);
  await warnIfCoversCannotBeScaled(log);
});
