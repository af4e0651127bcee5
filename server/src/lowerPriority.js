import { constants, getPriority, setPriority } from 'node:os';

/** Lets requests go ahead of this work. A priority that is lower already stays, since only root may raise one. */
export const lowerPriority = () =>
  setPriority(
    Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
  );
