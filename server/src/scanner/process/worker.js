import { realpathSync } from 'node:fs';
import { lowerPriority } from '../../lowerPriority.js';
import { reasonForError } from '../reasons.js';
import { listDirectory } from '../walk/listDirectory.js';

const HEARTBEAT_MS = 200;
const URGENT_READS = 100;

// Files are read in blocks too large for the default pool, and allocating each alone is slow.
Buffer.poolSize = 512 * 1024;

let readCount = 0;

// A few new files should show at once, but a long scan must give way to requests.
function lowerPriorityOnceBusy({ length }) {
  if (readCount >= URGENT_READS) {
    lowerPriority();
  }
  readCount += length;
}

function findRoot(path) {
  try {
    return { realRoot: realpathSync.native(path) };
  } catch (error) {
    return { reason: reasonForError(error) };
  }
}

// A scan that finds nothing changed never loads the tag reader.
const TASKS = {
  findRoot: () => findRoot,
  listDirectory: () => listDirectory,
  async readFile(items) {
    lowerPriorityOnceBusy(items);
    return (await import('../read/fileReader.js')).createFileReader();
  },
};

/** Runs in a worker thread. `pulse` is shared memory: the item in hand, and a count of signs of life. */
export async function runTask({ task, items, folder, pulse }) {
  const heartbeat = () => Atomics.add(pulse, 1, 1);
  // The watch begins with the first beat, so slow loading is never blamed on a file.
  const handle = await TASKS[task](items);
  const timer = setInterval(heartbeat, HEARTBEAT_MS);
  try {
    const results = [];
    for (const item of items) {
      Atomics.store(pulse, 0, results.length);
      heartbeat();
      results.push(await handle(item, folder, heartbeat));
    }
    return results;
  } finally {
    clearInterval(timer);
  }
}
