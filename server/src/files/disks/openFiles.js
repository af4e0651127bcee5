import { open } from 'node:fs/promises';
import { musicFilePath } from '../musicFiles.js';
import { diskTask } from './diskTask.js';

// By an id that the server chooses, so that it can close a file whose opening it gave up on.
const openings = new Map();
let lastId = 0;

export async function openFile({ id, folderPath, path }) {
  const found = musicFilePath(folderPath, path);
  const opening = found.then(file => open(file));
  openings.set(id, opening);
  const { size, mtime, mtimeMs, ctimeMs, ino } = await (await opening).stat();
  return { file: await found, stats: { size, mtime, mtimeMs, ctimeMs, ino } };
}

export const readAt = async (handle, position, length) => {
  const room = Buffer.allocUnsafeSlow(length);
  const { bytesRead } = await handle.read(room, 0, length, position);
  return room.subarray(0, bytesRead);
};

export const readFile = async ({ id, position, length }) =>
  readAt(await openings.get(id), position, length);

export async function closeFile(id) {
  const opening = openings.get(id);
  openings.delete(id);
  await (await opening)?.close();
}

const OPEN = diskTask(import.meta.url, openFile, { waits: 'forWaking' });
const READ = diskTask(import.meta.url, readFile, { waits: 'forWaking' });
const READ_ON = diskTask(import.meta.url, readFile, { waits: 'long' });
const CLOSE = diskTask(import.meta.url, closeFile, { waits: 'long' });

/** Opens a stored path in its folder's process. `file` is where it really lies. Call `close`. */
export async function openMusicFile(disks, { folderPath, path }) {
  const { run, release } = disks.lease(folderPath);
  const id = ++lastId;
  let readCount = 0;
  const read = (position, length) =>
    run(readCount++ ? READ_ON : READ, { id, position, length });
  const close = () => run(CLOSE, id).then(release, release);
  try {
    const opened = await run(OPEN, { id, folderPath, path });
    return { ...opened, folderPath, read, close };
  } catch (error) {
    close();
    throw error;
  }
}
