import { readdirSync } from 'node:fs';
import {
  hasRawBytes,
  pathFromSystem,
  systemPath,
} from '../../files/rawNames.js';

// Node puts U+FFFD for bytes that are not UTF-8.
const isExact = ({ name }) => !name.includes('\ufffd') && !hasRawBytes(name);

/** What a directory of a music folder holds, named as stored paths are. */
export function entriesAt({ realRoot }, path) {
  const list = encoding =>
    readdirSync(systemPath(`${realRoot}/${path}`), {
      withFileTypes: true,
      encoding,
    });
  const entries = list('utf8');
  return entries.every(isExact)
    ? entries
    : list('buffer').map(entry =>
        Object.assign(entry, { name: pathFromSystem(entry.name) }),
      );
}
