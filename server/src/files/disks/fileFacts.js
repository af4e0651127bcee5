import { realpath, stat } from 'node:fs/promises';
import { diskTask } from './diskTask.js';
import { musicFilePath } from '../musicFiles.js';
import { systemPath } from '../rawNames.js';

export const realPathOf = file => realpath(file);

export const findMusicFile = ({ folderPath, path }) =>
  musicFilePath(folderPath, path);

export const sizesOf = files =>
  Promise.all(
    files.map(
      async file => (await stat(systemPath(file)).catch(() => {}))?.size,
    ),
  );

export const REAL_PATH_OF = diskTask(import.meta.url, realPathOf);
export const FIND_MUSIC_FILE = diskTask(import.meta.url, findMusicFile);
export const SIZES_OF = diskTask(import.meta.url, sizesOf, { waits: 'long' });
