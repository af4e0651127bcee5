import { readFile, stat } from 'node:fs/promises';
import { diskTask } from '../../files/disks/diskTask.js';
import { musicFilePath } from '../../files/musicFiles.js';
import { isPicture, picturesIn } from '../../tags/picturesIn.js';
import { readRawTags } from '../../tags/readRawTags.js';
import { CoverTooLarge } from './CoverTooLarge.js';
import { systemPath } from '../../files/rawNames.js';

// It is copied several times on its way from the disk's process.
const MAX_FILE_MB = 30;

/** The bytes of a cover, from a picture file or from a track's tags. */
export async function readCover({ folderPath, path, embedded }) {
  const file = await musicFilePath(folderPath, path);
  if (embedded) {
    const [front] = picturesIn(await readRawTags(file));
    return { file, content: front.data };
  }
  if ((await stat(systemPath(file))).size > MAX_FILE_MB * 1e6) {
    throw new CoverTooLarge(`it is over ${MAX_FILE_MB} MB`);
  }
  const bytes = await readFile(systemPath(file));
  if (!isPicture(bytes)) {
    throw new Error('it is not a picture');
  }
  return { file, content: bytes };
}

export const READ_COVER = diskTask(import.meta.url, readCover, {
  errorTypes: [CoverTooLarge],
});
