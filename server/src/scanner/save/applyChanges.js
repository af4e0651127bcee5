import { Readable } from 'node:stream';
import { albumParts } from '../albums/albumParts.js';
import {
  openRecogniser,
  rememberReplacedFiles,
} from '../identity/recogniser.js';
import { FolderStalled } from '../process/workers.js';
import { readDirectories } from '../read/readDirectories.js';
import { REASONS } from '../reasons.js';
import {
  MANY_TRACKS,
  markUnsettled,
  sampleVisibility,
} from '../scanQueries.js';
import { clearSignatures, findDirectoryFiles } from './directoryQueries.js';
import { saveDirectories } from './saveDirectories.js';

// Small at first, so that there is something to play at once.
const FIRST_BATCH_FILES = 25;
const BATCH_FILES = 800;
const BATCHES_READ_AHEAD = 3;

async function* inBatches(directories) {
  let limit = FIRST_BATCH_FILES;
  let batch = [];
  let fileCount = 0;
  for await (const directory of directories) {
    const isFull = fileCount >= limit;
    if (isFull || (batch[0] && batch[0].folder.id !== directory.folder.id)) {
      yield batch;
      [batch, fileCount, limit] = [[], 0, Math.min(2 * limit, BATCH_FILES)];
    }
    batch.push(directory);
    fileCount += Math.max(1, directory.files.length);
  }
  if (batch.length > 0) {
    yield batch;
  }
}

async function readBatch({ db, workers }, batch) {
  const [{ folder }] = batch;
  const earlier = await findDirectoryFiles(
    db,
    batch.flatMap(({ id }) => id ?? []),
  );
  try {
    await readDirectories({ workers, folder, directories: batch, earlier });
    batch.forEach(directory => (directory.parts = albumParts(directory)));
    return batch;
  } catch (error) {
    if (!(error instanceof FolderStalled)) {
      throw error;
    }
    folder.unavailableReason = REASONS.stalled;
    return [];
  }
}

// Tracks may now leave these directories, so an interrupted scan must return to all of them.
async function* markedUnfinished(connection, directories) {
  for await (const batch of inBatches(directories)) {
    await clearSignatures(
      connection,
      batch.map(({ id }) => id),
    );
    yield batch;
  }
}

/**
 * Reads and saves the `changed` directories, which may still be arriving, then retires the
 * `gone` ones. `revisited` are the changed ones that were known before. It holds a few batches at a time.
 */
export async function applyChanges(scan, { changed, gone, revisited }) {
  const { connection, progress } = scan;
  const goneIds = gone.map(({ id }) => id);
  await clearSignatures(connection, goneIds);
  const recogniser = await openRecogniser(scan, {
    revisited: markedUnfinished(connection, revisited),
    goneIds,
  });
  const unsettledIds = new Set();
  const nowMs = Date.now();

  async function save(directories) {
    const folderId = directories[0].folder.id;
    if (!unsettledIds.has(folderId)) {
      await markUnsettled(connection, folderId);
      unsettledIds.add(folderId);
    }
    await connection.transaction(async tx => {
      await rememberReplacedFiles(tx, directories);
      await saveDirectories(tx, directories, nowMs);
    });
    const wereFew = progress.savedCount() < MANY_TRACKS;
    directories.forEach(progress.saved);
    if (wereFew && progress.savedCount() >= MANY_TRACKS) {
      await sampleVisibility(connection);
    }
  }

  const batches = Readable.from(inBatches(changed), { highWaterMark: 1 }).map(
    batch => readBatch(scan, batch),
    { concurrency: BATCHES_READ_AHEAD },
  );
  for await (const batch of batches) {
    const ready = await recogniser.recogniseCertain(batch);
    if (ready.length > 0) {
      await save(ready);
    }
  }
  const emptied = gone
    .filter(({ folder }) => !folder.unavailableReason)
    .map(directory => ({ ...directory, parts: [] }));
  for (const directories of [recogniser.recogniseLikely(), emptied]) {
    for await (const batch of inBatches(directories)) {
      await save(batch);
    }
  }
}
