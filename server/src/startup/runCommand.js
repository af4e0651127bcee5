import closeWithGrace from 'close-with-grace';
import { StartupError } from './StartupError.js';

/** Runs a shell entry point. A StartupError ends it with its message and no stack. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(
      error instanceof StartupError ? `\n${error.message}\n` : error,
    );
    process.exit(1);
  }
}

/** Closes `running`, which may still be starting, on Ctrl-C, a stop signal or an uncaught error, then exits. */
export function stopOnSignal(running, log) {
  closeWithGrace({ logger: log }, async ({ err, signal }) => {
    if (err) {
      log.error(err.stack);
    } else {
      log.info(`Stopping (${signal})`);
    }
    await (await running).close();
  });
}
