import { mentions, nameKey } from '../names.js';
import { childPath, nameOf, parentOf } from '../storedPaths.js';
import {
  couldBeTitle,
  countIn,
  isBonusFolder,
  splitDisc,
} from '../walk/discNames.js';
import { namesInFolders } from './namesInFolders.js';
import { withoutPrefixes } from './pathNames.js';

const EDITION = / [([].*/;

const tagsOf = ([file]) => file.reading.tags;

function homeByName(folder, taggedAlbum = '') {
  const name = nameOf(folder);
  const parent = parentOf(folder);
  const { title, disc } = splitDisc(name);
  // "LP1" and "Vol. 2" are also what some albums are called.
  if (!disc || (title === '' && nameKey(name) === nameKey(taggedAlbum))) {
    const isWithinAlbum =
      countIn(name) && mentions(nameOf(parent), taggedAlbum);
    return { home: folder, disc: isWithinAlbum ? countIn(name) : undefined };
  }
  const { artist } = namesInFolders(parent);
  const parentIsAlbum =
    title === '' ||
    (artist && mentions(nameOf(parent), withoutPrefixes(title, [artist])));
  return { home: parentIsAlbum ? parent : childPath(parent, title), disc };
}

function isCountedDisc(path, subfolder, { album, disc }) {
  if (album) {
    return (
      disc === countIn(subfolder) ||
      mentions(nameOf(path), splitDisc(album).title.replace(EDITION, ''))
    );
  }
  // With no artist further up, "Ash/Vol. 2" is an album by Ash.
  return /^\d/.test(subfolder) || Boolean(namesInFolders(path).artist);
}

/** "II" is an album where its parent lies among artists, and is not called "Artist - Title". */
const isUntaggedAlbum = (path, subfolder, [file]) =>
  file.inArtistFolder &&
  !file.reading.tags.album &&
  couldBeTitle(subfolder) &&
  !namesInFolders(nameOf(path)).artist;

/**
 * For each `[subfolder, files]` of a directory, the `home` of its album, which
 * disc folders share, and its `disc`. Bonus folders come after the other discs.
 */
export function albumHomes(path, subfolders) {
  const areCountedDiscs = subfolders.every(
    ([name, files]) =>
      !countIn(name) || isCountedDisc(path, name, tagsOf(files)),
  );
  const homes = subfolders.map(([name, files]) => {
    if (isUntaggedAlbum(path, name, files)) {
      return { home: childPath(path, name) };
    }
    return areCountedDiscs && countIn(name)
      ? { home: path, disc: countIn(name) }
      : homeByName(childPath(path, name), tagsOf(files).album);
  });
  let lastDisc = subfolders
    .flatMap(([, files], at) =>
      homes[at].home === path
        ? files.map(({ reading }) => homes[at].disc ?? reading.tags.disc ?? 1)
        : [],
    )
    .reduce((highest, disc) => Math.max(highest, disc), 0);
  return subfolders.map(([name], at) =>
    lastDisc > 0 && isBonusFolder(name)
      ? { home: path, disc: (lastDisc += 1) }
      : homes[at],
  );
}
