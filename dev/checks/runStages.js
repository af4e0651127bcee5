import {
  availableParallelism,
  constants,
  getPriority,
  setPriority,
} from 'node:os';
import concurrently from 'concurrently';
import truncate from 'lodash/truncate.js';

// The server scans and analyses at a low priority, and stages at the usual one would starve that work.
const PRIORITY = constants.priority.PRIORITY_BELOW_NORMAL - 1;

/**
 * Runs shell commands side by side, one for each core, and prints each one's output in one piece.
 * Every one runs to its end. Resolves with whether they all passed.
 */
export async function runStages(commands) {
  setPriority(Math.max(getPriority(), PRIORITY));
  const { result } = concurrently(commands, {
    maxProcesses: availableParallelism(),
    group: true,
    prefix: 'none',
  });
  const ends = await result.catch(endsWithFailure => endsWithFailure);
  const stages = ends.map(({ command, exitCode, killed, timings }) => ({
    stage: truncate(command.command, { length: 40 }),
    seconds: Math.round(timings.durationSeconds),
    // One that Ctrl+C ended is given the exit code 0.
    passed: exitCode === 0 && !killed,
  }));
  console.table(stages);
  return stages.every(({ passed }) => passed);
}
