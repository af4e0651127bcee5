import { open } from 'node:fs/promises';
import { createReader } from '../createReader.js';
import { musicFilePath } from '../musicFiles.js';
import { isOnLocalDisk, openDirectly } from './directReads.js';
import { diskTask } from './diskTask.js';
import { systemPath } from '../rawNames.js';

// By an id that the server chooses, so that it can close a file whose opening it gave up on.
const openings = new Map();
const isLocalDevice = new Map();
let lastId = 0;

async function openHandle(folderPath, path) {
  const file = await musicFilePath(folderPath, path);
  const handle = await open(systemPath(file));
  return { file, handle, read: createReader(handle) };
}

export async function openFile({ id, folderPath, path }) {
  openings.set(id, openHandle(folderPath, path));
  const { file, handle } = await openings.get(id);
  const { size, mtime, mtimeMs, ctimeMs, ino, dev } = await handle.stat();
  if (!isLocalDevice.has(dev)) {
    isLocalDevice.set(dev, await isOnLocalDisk(file));
  }
  return {
    file,
    isLocal: isLocalDevice.get(dev),
    stats: { size, mtime, mtimeMs, ctimeMs, ino },
  };
}

export const readFile = async ({ id, position, length }) =>
  (await openings.get(id)).read(position, length);

export async function closeFile(id) {
  const opening = openings.get(id);
  openings.delete(id);
  await (await opening)?.handle.close();
}

const OPEN = diskTask(import.meta.url, openFile, { waits: 'forWaking' });
const READ = diskTask(import.meta.url, readFile, { waits: 'forWaking' });
const READ_ON = diskTask(import.meta.url, readFile, { waits: 'long' });
const CLOSE = diskTask(import.meta.url, closeFile, { waits: 'long' });

/** Opens a stored path in its folder's process. `file` is where it really lies. Call `close`. */
export async function openMusicFile(disks, { folderPath, path }) {
  const { run, release } = disks.lease(folderPath);
  const id = ++lastId;
  const closeThere = () => run(CLOSE, id).then(release, release);
  const { isLocal, ...opened } = await run(OPEN, {
    id,
    folderPath,
    path,
  }).catch(error => {
    closeThere();
    throw error;
  });
  const direct = isLocal ? openDirectly(opened) : null;
  let readCount = 0;

  return {
    ...opened,
    folderPath,
    async read(position, length) {
      if (readCount++ === 0) {
        return run(READ, { id, position, length });
      }
      const bytes = await direct?.read(position, length);
      return bytes ? [bytes] : run(READ_ON, { id, position, length });
    },
    close() {
      direct?.close();
      closeThere();
    },
  };
}
