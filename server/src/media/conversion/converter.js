import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '../../errors.js';
import { cacheName, openCacheFolder } from '../../files/cacheFolder.js';
import { COUNT_MP4_FRAMES, CUT_DIRECTLY } from './diskTasks.js';
import { createRunner } from './runner.js';
import { createSharedJobs } from './sharedJobs.js';

const BYTES_PER_MB = 1024 * 1024;
// Players and downloads drop a slow request and ask again; the retry should find the job alive.
const RETRY_GRACE_MS = 4000;

const isDiskFull = error =>
  /No space left|quota exceeded/i.test(`${error.message} ${error.log}`);

const noRoom = () =>
  new Refusal(507, 'no_room', 'The server has no room to convert this track');

/** The runner and the cache behind every conversion. `make` is handed the job's own demand. */
export function createConverter({ disks, ffmpegPath, settings, log }) {
  const jobs = createSharedJobs();
  const cache = openCacheFolder(
    path.join(settings.dataDir, 'conversions'),
    settings.conversionCacheMb * BYTES_PER_MB,
  );
  let warned = false;

  function warnOnce(error) {
    if (!warned) {
      warned = true;
      log.warn(
        `Conversions cannot be stored (${error.message}). Check that DATA_DIR has room and can be written.`,
      );
    }
  }

  /** A small conversion, as a Buffer. It plays even where it cannot be stored. */
  async function bytesOf(track, recipe, demand, make) {
    const name = cacheName(track, recipe);
    const stored = await cache.read(name);
    if (stored) {
      return stored;
    }
    async function convert(job) {
      const bytes = await make(job);
      cache.add(name, file => writeFile(file, bytes)).catch(warnOnce);
      return bytes;
    }
    // A listener who leaves has moved on, and waits for another segment.
    const graceMs = demand.purpose === 'download' ? RETRY_GRACE_MS : 0;
    return jobs.share(name, demand, convert, graceMs);
  }

  async function addFile(name, write) {
    try {
      await cache.add(name, write);
    } catch (error) {
      if (isDiskFull(error)) {
        await cache.clear();
      } else if (error.code !== 'ENOENT') {
        throw error;
      }
      // Once more, now that there is room or the deleted folder can be made again.
      await cache.add(name, write);
    }
  }

  function explainStorageFault(error) {
    if (isDiskFull(error) || error.syscall) {
      warnOnce(error);
      throw noRoom();
    }
    throw error;
  }

  /** A large conversion, which `make(path, job)` writes, as `{ file, handle }`. Close the handle. */
  async function openFile(track, recipe, demand, make) {
    const name = cacheName(track, recipe);
    const convert = job =>
      addFile(name, file => make(file, job)).catch(explainStorageFault);
    let handle = await cache.open(name);
    if (!handle) {
      await jobs.share(name, demand, convert, RETRY_GRACE_MS);
      handle = await cache.open(name);
    }
    if (!handle) {
      throw noRoom();
    }
    return { file: cache.pathOf(name), handle };
  }

  return {
    run: createRunner({ disks, ffmpegPath }),
    countMp4Frames: ({ folderPath, file }, decoded) =>
      disks.run(folderPath, COUNT_MP4_FRAMES, { file, decoded }),
    cutDirectly: ({ folderPath, file }, span) =>
      disks.run(folderPath, CUT_DIRECTLY, { file, span }),
    bytesOf,
    openFile,
    close() {
      jobs.stopAll();
      return cache.whenWritten();
    },
  };
}
