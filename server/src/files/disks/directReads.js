import { open, statfs } from 'node:fs/promises';
import { createReader } from '../createReader.js';
import { systemPath } from '../rawNames.js';

// From linux/magic.h, and OpenZFS.
const LOCAL_FILE_SYSTEMS = Object.values({
  btrfs: 0x9123683e,
  exfat: 0x2011bab0,
  ext: 0xef53,
  f2fs: 0xf2f52010,
  fat: 0x4d44,
  overlay: 0x794c7630,
  tmpfs: 0x01021994,
  xfs: 0x58465342,
  zfs: 0x2fc12fc1,
});

// Of Node's four file threads, the most that a failing local disk can hold.
let freeThreads = 2;

export const isOnLocalDisk = async file =>
  LOCAL_FILE_SYSTEMS.includes(
    (await statfs(systemPath(file)).catch(() => null))?.type,
  );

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
