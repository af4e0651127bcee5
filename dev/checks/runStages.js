import {
  availableParallelism,
  constants,
  getPriority,
  setPriority,
} from 'node:os';
import concurrently from 'concurrently';

// The server scans and analyses at a low priority, and stages at the usual one would starve that work.
const PRIORITY = constants.priority.PRIORITY_BELOW_NORMAL - 1;

/**
 * Runs shell commands side by side, one for each core, and prints each one's output in one piece.
 * Every one runs to its end. Resolves with whether they all passed.
 */
export function runStages(commands) {
  setPriority(Math.max(getPriority(), PRIORITY));
  const { result } = concurrently(commands, {
    maxProcesses: availableParallelism(),
    group: true,
    prefix: 'none',
    timings: true,
  });
  return result.then(
    // Stages ended by Ctrl+C count as passed there.
    ends => !ends.some(({ killed }) => killed),
    () => false,
  );
}
