import { ownerPath } from '../storage/table.js';

/**
 * This listener's part of `platform.files`. Each attempt writes a folder of its own, so
 * clearing up after one never harms another, in this tab or the next.
 */
export function createFolders({ platform, root }) {
  const { files } = platform;
  const unfinished = new Set();
  // A folder that cannot be deleted now is an orphan, which the next cleanup finds.
  const remove = folder => files.remove(`${root}/${folder}`).catch(() => null);

  return {
    pathOf: (folder, name) => `${root}/${folder}/${name}`,
    list: () => files.list(root),
    isUnfinished: folder => unfinished.has(folder),
    remove,

    /** Fetches every one of `parts`, then calls `onStored({ folder, bytes })`; or leaves nothing. */
    async fill(parts, { signal, onProgress = () => null, onStored }) {
      const folder = platform.createId();
      unfinished.add(folder);
      try {
        const bytes = await files.download(`${root}/${folder}`, parts, {
          signal,
          onProgress,
        });
        await (signal.aborted ? remove(folder) : onStored({ folder, bytes }));
      } finally {
        unfinished.delete(folder);
      }
    },
  };
}

/** Deletes the downloads and unsent events of every user of a server, or of one of them. */
export function eraseSavedMusic({ files, records }, ...serverAndUserId) {
  const path = ownerPath(...serverAndUserId);
  return Promise.allSettled([records.clear(path), files.remove(path)]);
}
