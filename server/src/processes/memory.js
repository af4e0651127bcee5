import { totalmem } from 'node:os';

/** The machine's memory, or its container's. */
export const MEMORY_GB =
  Math.min(totalmem(), process.constrainedMemory() || Infinity) / 2 ** 30;
