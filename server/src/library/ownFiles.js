import { join } from 'node:path';
import { FIND_MUSIC_FILE } from '../files/disks/fileFacts.js';
import { withParents } from '../files/musicFiles.js';
import { findFolderAt } from './placeQueries.js';

/** Whether a link made since the last scan leads a stored path to a real `file` of another music folder. */
export async function isForeignFile(db, { folderPath, path }, file) {
  const isLinked = file !== join(folderPath, path);
  const folder = isLinked && (await findFolderAt(db, withParents(file)));
  return Boolean(folder) && folder.path !== folderPath;
}

/** Runs a disk task on the real `file` of a stored path. */
export async function readOwnFile({ db, disks }, task, input) {
  const file = await disks.run(input.folderPath, FIND_MUSIC_FILE, input);
  if (await isForeignFile(db, input, file)) {
    throw new Error('it links into another music folder');
  }
  return disks.run(input.folderPath, task, { ...input, file });
}
