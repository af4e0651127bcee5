import {
  listExtraFolders,
  moveFolder,
  saveMusicFolders,
} from './folderQueries.js';
import { shareOfFiles } from './shareOfFiles.js';

/**
 * Returns the folders that the settings name, as `{ id, kind, path }`. An extra folder
 * at a new path is known by its files, never by its name, since its members come with it.
 */
export async function openMusicFolders(db, settings) {
  const known = await listExtraFolders(db);
  const newDirs = new Set(
    settings.extraMusicDirs.filter(
      dir => !known.some(folder => folder.path === dir),
    ),
  );
  for (const departed of known.filter(
    folder => !settings.extraMusicDirs.includes(folder.path),
  )) {
    for (const dir of newDirs) {
      if ((await shareOfFiles(db, departed.id, dir)) > 0.5) {
        await moveFolder(db, departed.id, dir);
        newDirs.delete(dir);
        break;
      }
    }
  }
  return saveMusicFolders(db, settings);
}
