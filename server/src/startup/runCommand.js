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
