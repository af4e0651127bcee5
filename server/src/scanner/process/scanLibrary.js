import { PassThrough } from 'node:stream';
import {
  findDirectories,
  replaceListingProblems,
} from '../save/directoryQueries.js';
import {
  completeScan,
  findScanRequests,
  findUnsettledFolders,
  markSettled,
  withScanLock,
} from '../scanQueries.js';
import { findChanges } from '../walk/findChanges.js';
import { createProgress } from './progress.js';
import { createSpool } from './spool.js';
import { emptySpools } from './spoolQueries.js';

// Most scans find nothing changed, and loading this would be a tenth of their time.
const applyChanges = async (scan, changes) =>
  (await import('../save/applyChanges.js')).applyChanges(scan, changes);

async function saveProblems({ connection }, walks) {
  for (const { folder, problems } of walks) {
    await replaceListingProblems(connection, folder.id, problems);
  }
}

// With nothing known, nothing can have moved, so reading need not wait for the walk.
async function fillEmptyLibrary(scan) {
  const changed = new PassThrough({ objectMode: true });
  const [walks] = await Promise.all([
    findChanges({
      ...scan,
      knownDirectories: [],
      onChanged: directory => changed.write(directory),
    }).finally(() => changed.end()),
    applyChanges(scan, { changed, gone: [], revisited: [] }),
  ]);
  await saveProblems(scan, walks);
}

async function updateLibrary(scan, knownDirectories) {
  const found = createSpool(scan.db);
  const changedFolders = new Set();
  const walks = await findChanges({
    ...scan,
    knownDirectories,
    onChanged({ folder, ...directory }) {
      changedFolders.add(folder);
      const { length } = directory.files;
      return found.add({ folderId: folder.id, directory }, length);
    },
  });
  await saveProblems(scan, walks);
  const isInReach = folder => !folder.unavailableReason;
  const folders = [...changedFolders].filter(isInReach);
  const gone = walks.flatMap(walk => (isInReach(walk.folder) ? walk.gone : []));

  async function* changedWhere(isWanted) {
    for await (const { folderId, directory } of found) {
      const folder = folders.find(({ id }) => id === folderId);
      if (folder && isWanted(directory)) {
        yield { ...directory, folder };
      }
    }
  }

  if (folders.length + gone.length > 0) {
    await applyChanges(scan, {
      changed: changedWhere(() => true),
      revisited: changedWhere(({ id }) => id),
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
 * Resolves with the number of audio files in the directories that it saved.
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
      return 0;
    }
    const folders = musicFolders.map(folder => ({
      ...folder,
      ...requests.find(({ id }) => id === folder.id),
      ffmpegPath,
    }));
    const progress = createProgress({ db, folders, announceChange });
    const scan = { db, connection, workers, folders, progress };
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
    return progress.savedCount();
  });
