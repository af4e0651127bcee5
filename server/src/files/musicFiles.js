import { realpath } from 'node:fs/promises';
import path from 'node:path';
import { kindOfFile, mayBeVideo } from './fileKinds.js';
import { pathFromSystem, systemPath } from './rawNames.js';

const resolve = async file =>
  pathFromSystem(await realpath(systemPath(file), 'buffer'));

export const liesWithin = (directory, file) =>
  path.join(file, path.sep).startsWith(path.join(directory, path.sep));

/** A path, and each directory above it. */
export function withParents(file) {
  const parent = path.dirname(file);
  return parent === file ? [file] : [file, ...withParents(parent)];
}

/**
 * Whether a linked file may stand in for `link`. Audio may lie anywhere, since
 * the scan proves it to be music. Nothing proves that of a picture, a video or a text.
 */
export function mayFollowLink({ link, target, realRoot }) {
  const kind = kindOfFile(link);
  return (
    kind === kindOfFile(target) &&
    ((kind === 'audio' && !mayBeVideo(target)) ||
      liesWithin(realRoot, target) ||
      liesWithin(path.dirname(link), target))
  );
}

/**
 * The one way from a stored path to a file. Fails with the code `ENOENT` where
 * the file is gone, or has been swapped for a link to something else.
 */
export async function musicFilePath(folderPath, storedPath) {
  const file = path.join(folderPath, storedPath);
  const target = await resolve(file);
  if (target === file) {
    return file;
  }
  const [realRoot, realDirectory] = await Promise.all([
    resolve(folderPath),
    resolve(path.dirname(file)),
  ]);
  const link = path.join(realDirectory, path.basename(file));
  if (!mayFollowLink({ link, target, realRoot })) {
    throw Object.assign(new Error(`${file} links out of the music folder`), {
      code: 'ENOENT',
    });
  }
  return target;
}
