import { shareOfFiles } from '../../library/shareOfFiles.js';

const candidatesFor = ({ kind }, { musicDir, demoMusicDir, extraMusicDirs }) =>
  ({ main: [musicDir], demo: [demoMusicDir], extra: extraMusicDirs })[
    kind
  ].filter(Boolean);

/**
 * Where this machine has a music folder, or null. It is known by its files, since
 * a second machine may mount it anywhere, and a share that is down looks empty.
 */
export async function locateFolder(db, settings, folder) {
  let found = { directory: null, share: 0 };
  for (const directory of candidatesFor(folder, settings)) {
    const share = await shareOfFiles(db, folder.id, directory);
    found = share > found.share ? { directory, share } : found;
  }
  return found.directory;
}
