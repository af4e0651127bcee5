import { availableParallelism } from 'node:os';
import { MEMORY_GB } from '../../processes/memory.js';

/** The threads that list directories and read tags. Each costs about 50 MB. */
export const THREADS = Math.min(
  availableParallelism(),
  Math.ceil(MEMORY_GB),
  4,
);

/** On a slow disk, how many files each of them has Node's file threads fetch at once. */
export const FILES_AHEAD = 16;
