import { CODE_PAGES, looksGarbled, WESTERN } from '../text/codePages.js';
import { decodeText, detectEncoding } from '../text/decodeText.js';
import { hasRawBytes, systemPath } from './rawNames.js';

// Zip files and FAT disks have their names in the code pages of DOS.
const NAME_CODE_PAGES = [...CODE_PAGES, 'cp850'];

const spelledIn = (path, codePage) =>
  path.replace(/[^/]+/g, name =>
    hasRawBytes(name) ? decodeText(systemPath(name), codePage) : name,
  );

/** Returns a function that makes a path readable, in the code page that all of `paths` suggest. */
export function createPathReader(paths) {
  const names = new Set(
    paths.filter(hasRawBytes).flatMap(path => path.split('/')),
  );
  if (names.size === 0) {
    return path => path;
  }
  const sample = systemPath([...names].filter(hasRawBytes).join('\n'));
  const codePage = looksGarbledAsName(sample.toString('latin1'))
    ? detectEncoding(sample, NAME_CODE_PAGES)
    : WESTERN;
  return path => spelledIn(path, codePage);
}

// DOS has "ä", "à", "ô" and "ö" where Windows has punctuation.
const looksGarbledAsName = text =>
  looksGarbled(text) || /[\x80-\x91\x93-\x95\x97-\x9f]/.test(text);

export const readablePath = path => createPathReader([path])(path);

/** Every way that a playlist could spell a path. */
export const spellingsOf = path =>
  hasRawBytes(path)
    ? NAME_CODE_PAGES.map(codePage => spelledIn(path, codePage))
    : [path];
