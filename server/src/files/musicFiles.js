import { realpath } from 'node:fs/promises';
import path from 'node:path';
import { kindOfFile } from './fileKinds.js';

export const liesWithin = (directory, file) =>
  path.join(file, path.sep).startsWith(path.join(directory, path.sep));

/** A path, and each directory above it. */
export function withParents(file) {
  const parent = path.dirname(file);
  return parent === file ? [file] : [file, ...withParents(parent)];
}

/**
 * Whether a linked file may stand in for `link`. Audio may lie anywhere, since
 * the scan proves it to be music. Nothing proves that of a picture or a text.
 */
export function mayFollowLink({ link, target, realRoot }) {
  const kind = kindOfFile(link);
  return (
    kind === kindOfFile(target) &&
    (kind === 'audio' ||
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
  const target = await realpath(file);
  if (target === file) {
    return file;
  }
  const [realRoot, realDirectory] = await Promise.all([
    realpath(folderPath),
    realpath(path.dirname(file)),
  ]);
  const link = path.join(realDirectory, path.basename(file));
  if (!mayFollowLink({ link, target, realRoot })) {
    throw Object.assign(new Error(`${file} links out of the music folder`), {
      code: 'ENOENT',
    });
  }
  return target;
}
