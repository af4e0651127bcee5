import path from 'node:path';
import { runCommand } from '../../server/src/startup/runCommand.js';
import { StartupError } from '../../server/src/startup/StartupError.js';
import { DEMO_PIECES } from './catalogue.js';
import { composeDemoMusic } from './composeDemoMusic.js';

await runCommand(async () => {
  const [folder, ...others] = process.argv.slice(2);
  if (!folder || folder.startsWith('-') || others.length > 0) {
    throw new StartupError('Usage: node dev/demoMusic/main.js FOLDER');
  }
  const dir = path.resolve(folder);
  await composeDemoMusic(dir).everything.catch(error => {
    throw error.syscall
      ? new StartupError(`Cannot write to ${dir}: ${error.message}`)
      : error;
  });
  console.log(`${DEMO_PIECES.length} demo pieces are in ${dir}`);
});
