import { runStages } from './runStages.js';

process.exitCode = (await runStages(process.argv.slice(2))) ? 0 : 1;
