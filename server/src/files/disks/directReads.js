import { open, statfs } from 'node:fs/promises';
import { createReader } from '../createReader.js';
import { isLocal } from '../fileSystems.js';
import { systemPath } from '../rawNames.js';

// Of Node's four file threads, the most that a failing local disk can hold.
let freeThreads = 2;

export const isOnLocalDisk = async file =>
  isLocal((await statfs(systemPath(file)).catch(() => null))?.type);

async function openAgain(file, { ino }) {
  const handle = await open(systemPath(file));
  const isSame = (await handle.stat()).ino === ino;
  return { handle, read: isSame ? createReader(handle) : null };
}

/**
 * Reads a file on a local disk in the server itself, for a fifth of the work of passing its bytes
 * between processes. `read` gives nothing where that cannot be done just now.
 */
export function openDirectly({ file, stats }) {
  let opening;
  return {
    async read(position, length) {
      if (freeThreads === 0) {
        return undefined;
      }
      freeThreads--;
      try {
        opening ??= openAgain(file, stats).catch(() => ({}));
        return await (await opening).read?.(position, length);
      } finally {
        freeThreads++;
      }
    },
    close: () => opening?.then(({ handle }) => handle?.close()).catch(() => {}),
  };
}
