import { realpathSync } from 'node:fs';
import { lowerPriority } from '../../lowerPriority.js';
import { reasonForError } from '../reasons.js';
import { listDirectory } from '../walk/listDirectory.js';

const HEARTBEAT_MS = 200;
const URGENT_READS = 100;
// On Linux, the id of the process would mean its main thread, which all others wait for.
const THIS_THREAD = 0;

// Files are read in blocks too large for the default pool, and allocating each alone is slow.
Buffer.poolSize = 512 * 1024;

let readCount = 0;

// A few new files should show at once, but a long scan must give way to requests.
function lowerPriorityOnceBusy({ length }) {
  if (readCount >= URGENT_READS) {
    lowerPriority(THIS_THREAD);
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
  async readFile(job) {
    lowerPriorityOnceBusy(job.items);
    const { createFileReader } = await import('../read/fileReader.js');
    const { createReadAhead } = await import('../read/readAhead.js');
    return createFileReader(createReadAhead(job));
  },
};

/** Runs in a worker thread. `pulse` is shared memory: the item in hand, and a count of signs of life. */
export async function runTask({ task, pulse, ...job }) {
  const { items, folder } = job;
  const heartbeat = () => Atomics.add(pulse, 1, 1);
  // Waiting for ffmpeg is a sign of life, since that has its own time limit. Waiting for the disk is none.
  let isSilent = false;
  function whileSilent(answer) {
    isSilent = true;
    return answer.finally(() => (isSilent = false));
  }
  // The watch begins with the first beat, so slow loading is never blamed on a file.
  const handle = await TASKS[task]({ ...job, whileSilent });
  const timer = setInterval(() => isSilent || heartbeat(), HEARTBEAT_MS);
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
