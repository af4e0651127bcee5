import { constants, getPriority, setPriority } from 'node:os';

/**
 * Lets requests go ahead of a process. All background work shares one level, since a lower one
 * would starve behind a scan. A priority that is lower already stays: only root may raise one.
 */
export const lowerPriority = (pid = process.pid) =>
  setPriority(
    pid,
    Math.max(getPriority(pid), constants.priority.PRIORITY_BELOW_NORMAL),
  );
