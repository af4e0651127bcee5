import { StartupError } from '../startup/StartupError.js';
import { REAL_PATH_OF } from './disks/fileFacts.js';
import { openMusicDisks } from './disks/musicDisks.js';
import { liesWithin } from './musicFiles.js';

async function realPaths(folders, log) {
  // Its own, so that a server with many folders does not start with a process for each.
  const disks = openMusicDisks(log);
  const realPath = folder =>
    disks.run(folder, REAL_PATH_OF, folder).catch(() => folder);
  return Promise.all(folders.map(realPath)).finally(disks.close);
}

/** A folder inside another would show its tracks to the members of both. */
export async function refuseOverlap(
  { musicDir, extraMusicDirs, demoMusicDir },
  log,
) {
  const folders = [musicDir, ...extraMusicDirs, demoMusicDir].filter(Boolean);
  const real = folders.length > 1 ? await realPaths(folders, log) : [];
  real.forEach((outer, outerIndex) => {
    const innerIndex = real.findIndex(
      (inner, index) => index !== outerIndex && liesWithin(outer, inner),
    );
    if (innerIndex >= 0) {
      throw new StartupError(
        `Music folders may not overlap, but ${folders[innerIndex]} is, or lies inside, ${folders[outerIndex]}. Check MUSIC_DIR, EXTRA_MUSIC_DIRS and DEMO_MUSIC_DIR.`,
      );
    }
  });
}
