import path from 'node:path';
import { SIZES_OF } from '../files/disks/fileFacts.js';
import {
  listExtraFolders,
  moveFolder,
  sampleFiles,
  saveMusicFolders,
} from './folderQueries.js';

/** How much of a music folder lies in `directory`, from 0 to 1, going by a sample of its files. */
async function shareOfFiles({ db, disks }, folderId, directory) {
  const files = await sampleFiles(db, folderId);
  const paths = files.map(file => path.join(directory, file.path));
  const sizes = await disks.run(directory, SIZES_OF, paths).catch(() => []);
  const found = files.filter((file, index) => file.sizeBytes === sizes[index]);
  return found.length / Math.max(1, files.length);
}

/**
 * Returns the folders that the settings name, as `{ id, kind, path }`. An extra folder
 * at a new path is known by its files, never by its name, since its members come with it.
 */
export async function openMusicFolders({ db, disks, settings }) {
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
      if ((await shareOfFiles({ db, disks }, departed.id, dir)) > 0.5) {
        await moveFolder(db, departed.id, dir);
        newDirs.delete(dir);
        break;
      }
    }
  }
  return saveMusicFolders(db, settings);
}

const candidatesFor = ({ kind }, { musicDir, demoMusicDir, extraMusicDirs }) =>
  ({ main: [musicDir], demo: [demoMusicDir], extra: extraMusicDirs })[
    kind
  ].filter(Boolean);

/**
 * Where this machine has a music folder, or null. It is known by its files, since
 * a second machine may mount it anywhere, and a share that is down looks empty.
 */
export async function locateFolder({ db, disks, settings }, folder) {
  let found = { directory: null, share: 0 };
  for (const directory of candidatesFor(folder, settings)) {
    const share = await shareOfFiles({ db, disks }, folder.id, directory);
    found = share > found.share ? { directory, share } : found;
  }
  return found.directory;
}
