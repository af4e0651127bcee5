import { readFile, stat } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
import { diskTask } from '../../files/disks/diskTask.js';
import { systemPath } from '../../files/rawNames.js';
import { isPicture, picturesIn } from '../../tags/picturesIn.js';
import { readRawTags } from '../../tags/readRawTags.js';
import { CoverTooLarge } from './CoverTooLarge.js';
import { loadScaler } from './loadScaler.js';

export const DRAWN_AT_ONCE = 2;
const MAX_FILE_MB = 30;

// One whose opening the server gave up on is never drawn, and drops out.
const opened = new LRUCache({ max: 2 * DRAWN_AT_ONCE });

async function readCover({ file, embedded }) {
  if (embedded) {
    const [front] = picturesIn(await readRawTags(file));
    return front.data;
  }
  if ((await stat(systemPath(file))).size > MAX_FILE_MB * 1e6) {
    throw new CoverTooLarge(`it is over ${MAX_FILE_MB} MB`);
  }
  const bytes = await readFile(systemPath(file));
  if (!isPicture(bytes)) {
    throw new Error('it is not a picture');
  }
  return bytes;
}

/** Reads a picture file or a track's tags. It is a task of its own, so that slow drawing is not taken for a silent disk. */
export async function openCover({ name, ...source }) {
  opened.set(name, await readCover(source));
}

/** The opened cover as `scaleCover` gives it. A large one gives null and stays open, unless it is drawn `alone`. */
export async function drawCover({ name, ...wanted }) {
  const original = opened.get(name);
  opened.delete(name);
  const scaleCover = await loadScaler();
  if (!scaleCover && wanted.as === 'colour') {
    throw new Error('its colour cannot be found without sharp');
  }
  const picture = scaleCover ? await scaleCover(original, wanted) : original;
  if (!picture) {
    opened.set(name, original);
  }
  return picture;
}

const errorTypes = [CoverTooLarge];
export const OPEN_COVER = diskTask(import.meta.url, openCover, { errorTypes });
export const DRAW_COVER = diskTask(import.meta.url, drawCover, {
  waits: 'long',
  errorTypes,
});
