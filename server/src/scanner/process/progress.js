import { saveProgress } from '../scanQueries.js';

const REPORT_EVERY_MS = 500;

/**
 * Counts each folder's audio files, and tells the server processes. Every
 * notice of a change empties their caches, so notices are gathered.
 */
export function createProgress({ db, folders, announceChange }) {
  const counts = new Map(folders.map(({ id }) => [id, { done: 0, total: 0 }]));
  const changedFolderIds = new Set();
  let savedCount = 0;
  let reporting = Promise.resolve();

  async function send(connection) {
    for (const [folderId, count] of counts) {
      await saveProgress(connection, folderId, count);
    }
    for (const folderId of [...changedFolderIds]) {
      changedFolderIds.delete(folderId);
      await announceChange(folderId);
    }
  }
  function report(connection) {
    const next = () => send(connection);
    return (reporting = reporting.then(next, next));
  }
  // An outage that loses a report also ends the scan, which is where it is told.
  const timer = setInterval(() => report(db).catch(() => {}), REPORT_EVERY_MS);

  return {
    found(folder, { audioCount, files }) {
      const count = counts.get(folder.id);
      count.total += audioCount;
      count.done += files ? 0 : audioCount;
    },
    saved({ folder, audioCount }) {
      changedFolderIds.add(folder.id);
      if (audioCount > 0) {
        counts.get(folder.id).done += audioCount;
        savedCount += audioCount;
      }
    },
    changed: folderId => changedFolderIds.add(folderId),
    savedCount: () => savedCount,
    report,
    stop: () => clearInterval(timer),
  };
}
