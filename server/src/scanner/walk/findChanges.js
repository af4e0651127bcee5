import { groupBy } from '../../groupBy.js';
import { FolderStalled } from '../process/workers.js';
import { REASONS } from '../reasons.js';
import { loadPlaces } from './places.js';
import { walkFolder } from './walkFolder.js';

async function findRoots(workers, folders) {
  const roots = await workers.map('findRoot', {
    folder: {},
    items: folders.map(({ path }) => path),
    whenStalled: () => ({ reason: REASONS.stalled }),
  });
  folders.forEach((folder, at) =>
    Object.assign(folder, {
      realRoot: roots[at].realRoot ?? folder.path,
      unavailableReason: roots[at].reason,
    }),
  );
}

const asGone = (folder, { id, path }) => ({ id, folder, path, files: [] });

async function compareFolder(
  { workers, progress, snapshot, places, onChanged },
  folder,
  rows,
) {
  const unseen = new Map(rows.map(row => [row.path, row]));
  const current = rows.filter(({ isOutdated }) => !isOutdated);
  folder.isOutdated = current.length < rows.length;
  let audioCount = 0;
  const { problems, linked } = await walkFolder({
    workers,
    folder,
    signatures: new Map(current.map(row => [row.path, row.signature])),
    snapshot,
    isClosed: places.closedTo(folder),
    onDirectory(directory) {
      const id = unseen.get(directory.path)?.id;
      unseen.delete(directory.path);
      audioCount += directory.audioCount;
      progress.found(folder, directory);
      return directory.files && onChanged({ ...directory, id, folder });
    },
  }).catch(error => {
    if (error instanceof FolderStalled) {
      return { problems: [{ path: '', reason: REASONS.stalled }], linked: [] };
    }
    throw error;
  });
  // An unmounted share looks like an empty folder.
  const looksUnmounted = audioCount === 0 && unseen.size > 0;
  folder.unavailableReason =
    problems.find(({ path }) => path === '')?.reason ??
    (looksUnmounted ? REASONS.noMusic : undefined);
  await places.save(folder, { linked, problems });
  return {
    folder,
    problems: problems.filter(({ path }) => path !== ''),
    gone: [...unseen.values()].map(row => asGone(folder, row)),
  };
}

/**
 * Walks the music folders, handing each new or changed directory to
 * `onChanged`, and setting `unavailableReason` on a folder that is out of
 * reach. Gives each folder's `problems` and the directories that are `gone`.
 */
export async function findChanges({ folders, knownDirectories, ...scan }) {
  await findRoots(scan.workers, folders);
  const places = await loadPlaces(scan.db, folders);
  const known = groupBy(knownDirectories, ({ folderId }) => folderId);
  const walks = [];
  for (const folder of folders) {
    walks.push(
      folder.unavailableReason
        ? { folder, problems: [], gone: [] }
        : await compareFolder(
            { ...scan, places },
            folder,
            known.get(folder.id) ?? [],
          ),
    );
    known.delete(folder.id);
  }
  // A folder that left the settings may have come back under another path.
  const dropped = [...known].map(([id, rows]) => ({
    folder: { id },
    problems: [],
    gone: rows.map(row => asGone({ id }, row)),
  }));
  return [...walks, ...dropped];
}
