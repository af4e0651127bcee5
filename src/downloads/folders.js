import { ownerPath } from '../storage/table.js';

/**
 * This listener's part of `platform.files`. Each download writes a folder of its own, so
 * clearing up after one never harms another, in this tab or the next.
 */
export function createFolders({ platform, root }) {
  const { files } = platform;
  const unfinished = new Set();
  /** By track id, the `{ folder, version }` of each download that was cut off or stopped. */
  const interrupted = new Map();
  // A folder that cannot be deleted now is an orphan, which the next cleanup finds.
  function remove(folder) {
    unfinished.delete(folder);
    return files.remove(`${root}/${folder}`).catch(() => null);
  }

  function dropInterrupted(isUnwanted) {
    [...interrupted.keys()].filter(isUnwanted).forEach(trackId => {
      remove(interrupted.get(trackId).folder);
      interrupted.delete(trackId);
    });
  }

  function takeFolder({ trackId, version } = {}) {
    dropInterrupted(
      id => id === trackId && interrupted.get(id).version !== version,
    );
    const folder = interrupted.get(trackId)?.folder ?? platform.createId();
    interrupted.delete(trackId);
    unfinished.add(folder);
    return folder;
  }

  return {
    pathOf: (folder, name) => `${root}/${folder}/${name}`,
    list: () => files.list(root),
    isUnfinished: folder => unfinished.has(folder),
    remove,
    dropInterrupted,

    /**
     * Fetches every one of `parts`, then calls `onStored({ folder, bytes })`. A failure leaves nothing,
     * but after a cut, the next call with the same `resumeAs`, a `{ trackId, version }`, goes on from there.
     */
    async fill(parts, { resumeAs, onStored, ...options }) {
      const folder = takeFolder(resumeAs);
      const bytes = await files
        .download(`${root}/${folder}`, parts, options)
        .catch(async error => {
          if (resumeAs && error.code === 'cut_off') {
            interrupted.set(resumeAs.trackId, { ...resumeAs, folder });
          } else {
            await remove(folder);
          }
          throw error;
        });
      unfinished.delete(folder);
      await (options.signal.aborted
        ? remove(folder)
        : onStored({ folder, bytes }));
    },
  };
}

/** Deletes the downloads and unsent events of every user of a server, or of one of them. */
export function eraseSavedMusic({ files, records }, ...serverAndUserId) {
  const path = ownerPath(...serverAndUserId);
  return Promise.allSettled([records.clear(path), files.remove(path)]);
}
