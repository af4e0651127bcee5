import { realpath, stat } from 'node:fs/promises';
import { diskTask } from './diskTask.js';

export const realPathOf = file => realpath(file);

export const sizesOf = files =>
  Promise.all(
    files.map(async file => (await stat(file).catch(() => {}))?.size),
  );

export const REAL_PATH_OF = diskTask(import.meta.url, realPathOf);
export const SIZES_OF = diskTask(import.meta.url, sizesOf, { waits: 'long' });
