import { PassThrough } from 'node:stream';
import {
  findDirectories,
  hasUnfinishedDirectories,
  replaceListingProblems,
} from '../save/directoryQueries.js';
import {
  completeScan,
  findScanRequests,
  findUnsettledFolders,
  markSettled,
  withScanLock,
} from '../scanQueries.js';
import { takeSnapshot } from '../snapshot/takeSnapshot.js';
import { findChanges } from '../walk/findChanges.js';
import { createProgress } from './progress.js';
import { createSpool } from './spool.js';
import { emptySpools } from './spoolQueries.js';

const isInReach = folder => !folder.unavailableReason;

// Most scans find nothing changed, and loading this would be a tenth of their time.
const applyChanges = async (scan, changes) =>
  (await import('../save/applyChanges.js')).applyChanges(scan, changes);

async function saveProblems({ connection }, walks) {
  for (const { folder, problems } of walks) {
    await replaceListingProblems(connection, folder.id, problems);
  }
}

function createDirectorySpool({ db, folders }) {
  const spool = createSpool(db);
  return {
    add: ({ folder, ...directory }) =>
      spool.add({ folderId: folder.id, directory }, directory.files.length),
    async *where(isWanted) {
      for await (const { folderId, directory } of spool) {
        const folder = folders.find(({ id }) => id === folderId);
        if (isInReach(folder) && isWanted(directory)) {
          yield { ...directory, folder };
        }
      }
    },
  };
}

// With nothing known, nothing can have moved, so reading need not wait for the walk.
async function fillEmptyLibrary(scan) {
  const next = new PassThrough({ objectMode: true });
  // The walk is many times faster than reading, so its lead can be the whole library.
  const later = createDirectorySpool(scan);
  async function* changed() {
    yield* next;
    yield* later.where(() => true);
  }
  const [walks] = await Promise.all([
    findChanges({
      ...scan,
      knownDirectories: [],
      onChanged: directory =>
        next.writableNeedDrain ? later.add(directory) : next.write(directory),
    }).finally(() => next.end()),
    applyChanges(scan, { changed: changed(), gone: [], revisited: [] }),
  ]);
  await saveProblems(scan, walks);
}

async function updateLibrary(scan, knownDirectories) {
  const found = createDirectorySpool(scan);
  const changedFolders = new Set();
  const walks = await findChanges({
    ...scan,
    knownDirectories,
    onChanged(directory) {
      changedFolders.add(directory.folder);
      return found.add(directory);
    },
  });
  await saveProblems(scan, walks);
  const gone = walks.flatMap(walk => (isInReach(walk.folder) ? walk.gone : []));
  if ([...changedFolders].some(isInReach) || gone.length > 0) {
    await applyChanges(scan, {
      changed: found.where(() => true),
      revisited: found.where(({ id }) => id),
      gone,
    });
  }
}

async function settle({ connection, progress }) {
  const unsettled = await findUnsettledFolders(connection);
  if (unsettled.length > 0) {
    const { settleLibrary } = await import('../settle/settleLibrary.js');
    await settleLibrary(
      connection,
      unsettled.filter(({ isInUse }) => isInUse),
    );
  }
  unsettled.forEach(({ id }) => progress.changed(id));
  await progress.report(connection);
  for (const { id } of unsettled) {
    await markSettled(connection, id);
  }
}

/**
 * One scan of all the music folders, since a file can move from one to another.
 * Resolves with the `savedCount` of audio files in the directories that it saved,
 * and a `snapshot` if only a change on the disks could give the next scan work.
 */
export const scanLibrary = ({
  db,
  workers,
  announceChange,
  musicFolders,
  ffmpegPath,
}) =>
  withScanLock(db, async connection => {
    const requests = await findScanRequests(
      connection,
      musicFolders.map(({ id }) => id),
    );
    if (!requests.some(({ isWanted }) => isWanted)) {
      return { savedCount: 0 };
    }
    const folders = musicFolders.map(folder => ({
      ...folder,
      ...requests.find(({ id }) => id === folder.id),
      ffmpegPath,
    }));
    const progress = createProgress({ db, folders, announceChange });
    const snapshot = takeSnapshot();
    const scan = { db, connection, workers, folders, progress, snapshot };
    try {
      // A scan that was cut short leaves its pages behind.
      await emptySpools(connection);
      const known = await findDirectories(connection);
      await (known.length > 0
        ? updateLibrary(scan, known)
        : fillEmptyLibrary(scan));
      await settle(scan);
      await emptySpools(connection);
    } finally {
      progress.stop();
    }
    for (const folder of folders) {
      await completeScan(connection, folder);
    }
    const isFinal =
      folders.every(isInReach) && !(await hasUnfinishedDirectories(connection));
    return {
      savedCount: progress.savedCount(),
      snapshot: isFinal ? snapshot.finish(folders) : undefined,
    };
  });
