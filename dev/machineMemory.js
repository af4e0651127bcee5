import { totalmem } from 'node:os';
import { getHeapStatistics } from 'node:v8';

/** What there is to work with. Node gives its heap half of a small machine or container, or what NODE_OPTIONS allows. */
export const MEMORY_GB =
  Math.min(totalmem(), 2 * getHeapStatistics().heap_size_limit) / 2 ** 30;
