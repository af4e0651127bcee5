import { ownerPath } from '../storage/table.js';

/**
 * This listener's part of `platform.files`. Each attempt writes a folder of its own, so
 * clearing up after one never harms another, in this tab or the next.
 */
export function createFolders({ platform, server, user }) {
  const { files } = platform;
  const home = ownerPath(server.get().id, user.id);
  const unfinished = new Set();
  // A folder that cannot be deleted now is a stray, which the next tidy-up finds.
  const remove = folder => files.remove(`${home}/${folder}`).catch(() => null);

  return {
    pathOf: (folder, name) => `${home}/${folder}/${name}`,
    list: () => files.list(home),
    isUnfinished: folder => unfinished.has(folder),
    remove,

    /** Fetches every one of `parts`, then calls `onStored({ folder, bytes })`; or leaves nothing. */
    async fill(parts, { signal, onProgress = () => null, onStored }) {
      const folder = platform.createId();
      unfinished.add(folder);
      try {
        const bytes = await files.download(`${home}/${folder}`, parts, {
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
