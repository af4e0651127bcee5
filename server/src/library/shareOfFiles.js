import { stat } from 'node:fs/promises';
import path from 'node:path';
import { sampleFiles } from './folderQueries.js';

/** How much of a music folder lies in `directory`, from 0 to 1, going by a sample of its files. */
export async function shareOfFiles(db, folderId, directory) {
  const files = await sampleFiles(db, folderId);
  let found = 0;
  // One by one, so that a disk that hangs cannot hold every file thread.
  for (const file of files) {
    const stats = await stat(path.join(directory, file.path)).catch(() => null);
    found += Number(stats?.size === file.sizeBytes);
  }
  return found / Math.max(1, files.length);
}
