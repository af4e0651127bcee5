import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { BUS_RECONNECTED, LIBRARY_CHANGED } from '../../database/bus.js';
import { DatabaseOutage } from '../../database/database.js';
import { locateFolder } from '../../library/musicFolders.js';
import { forkChild } from '../../processes/forkChild.js';
import { MEMORY_GB } from '../../processes/memory.js';
import { findFolderRevisions } from '../progressQueries.js';
import { refreshFolder } from '../resultQueries.js';
import { shareCores } from './shareCores.js';

/** For what sends no message: a retry falling due, a disk coming back, another worker's death. */
const LOOK_AGAIN_MS = 15_000;
const BATCH_MAIN = new URL('./batchMain.js', import.meta.url);
/** Its garbage dies young, and a small nursery on each thread frees the large arrays sooner. */
const BATCH_FLAGS = ['--max-semi-space-size=2'];
const CORE_SHARES = shareCores({
  cores: availableParallelism(),
  memoryGb: MEMORY_GB,
});

/**
 * Works through one batch of jobs in a process of its own, so that requests never
 * wait behind it and all of its memory returns afterwards.
 * `onReport` hears of each `trackId` that had its turn, and of any `problem`.
 */
function runBatchProcess(request, { signal, onReport }) {
  const child = forkChild(BATCH_MAIN, { signal, flags: BATCH_FLAGS });
  child.on('message', onReport).once('spawn', () => child.send(request));
  return new Promise((resolve, reject) =>
    child.on('close', resolve).on('error', reject),
  );
}

/** Analyses whatever waits, batch after batch, until it is closed. */
export function startAnalysisWorker({
  db,
  bus,
  log,
  settings,
  disks,
  ffmpegPath,
  progress,
}) {
  const refreshedRevisions = new Map();
  const missingFolderIds = new Set();
  const closing = new AbortController();
  let resting;

  async function locate(folder) {
    const path = await locateFolder({ db, disks, settings }, folder);
    if (path) {
      missingFolderIds.delete(folder.id);
    } else if (!missingFolderIds.has(folder.id)) {
      missingFolderIds.add(folder.id);
      log.warn(
        `Sound analysis cannot find the music that the server keeps in ${folder.path}. Check that it is mounted here, and named in MUSIC_DIR, EXTRA_MUSIC_DIRS or DEMO_MUSIC_DIR as on the server.`,
      );
    }
    return path;
  }

  async function followChanges({ id, revision }) {
    if (refreshedRevisions.get(id) !== revision) {
      await refreshFolder(db, id);
      refreshedRevisions.set(id, revision);
    }
  }

  async function findFoldersWithWork() {
    const folders = [];
    for (const folder of await findFolderRevisions(db)) {
      await followChanges(folder);
      const { waiting } = await progress.ofFolder(folder);
      if (waiting > 0) {
        folders.push({ id: folder.id, path: await locate(folder) });
      }
    }
    return folders.filter(({ path }) => path);
  }

  /** Resolves with the number of tracks that had their turn. */
  async function runBatch() {
    const folders = await findFoldersWithWork();
    let trackCount = 0;
    function onReport({ trackId, problem }) {
      if (problem) {
        log.warn(`Sound analysis failed. ${problem}`);
      }
      if (trackId) {
        trackCount++;
      }
    }
    if (folders.length > 0 && !closing.signal.aborted) {
      await Promise.all(
        CORE_SHARES.map(cores =>
          runBatchProcess(
            { databaseUrl: settings.databaseUrl, ffmpegPath, folders, cores },
            { signal: closing.signal, onReport },
          ),
        ),
      );
      progress.forget();
    }
    return trackCount;
  }

  function noteFailure(error) {
    const expected = closing.signal.aborted || error instanceof DatabaseOutage;
    log[expected ? 'debug' : 'error'](`Sound analysis paused. ${error.stack}`);
    return 0;
  }

  async function work() {
    while (!closing.signal.aborted) {
      resting = new AbortController();
      const trackCount = await runBatch().catch(noteFailure);
      if (trackCount > 0) {
        log.info(`Sound analysis finished a batch of ${trackCount}`);
      } else {
        await sleep(LOOK_AGAIN_MS, null, resting).catch(() => {});
      }
    }
  }

  const working = work();
  bus.subscribe(LIBRARY_CHANGED, () => resting.abort());
  bus.subscribe(BUS_RECONNECTED, () => resting.abort());

  return {
    close() {
      closing.abort();
      resting.abort();
      return working;
    },
  };
}
