import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { FILES_AHEAD, THREADS } from './threadCounts.js';

const STALL_MS = 30_000;
const STALLS_PER_FOLDER = 4;

const sharedCounts = length =>
  new Int32Array(new SharedArrayBuffer(4 * length));

/** So much of a music folder hangs that waiting for the rest is pointless. */
export class FolderStalled extends Error {}

/**
 * Threads that do all of a scan's disk work. A read from a dead network share
 * never returns, so a thread with no sign of life is given up and replaced.
 */
export function createWorkers({ stallMs = STALL_MS } = {}) {
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    name: 'runTask',
    minThreads: THREADS,
    maxThreads: THREADS,
    recordTiming: false,
    // Tag reading makes only short-lived garbage, and a larger nursery is no faster.
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
  const freeFetches = sharedCounts(1).fill(FILES_AHEAD * THREADS);
  const stalls = new WeakMap();
  // A queue for each task, so that reading takes turns with a long walk.
  const queues = {};

  async function runWatched(task, { folder, items, whenStalled }) {
    if (stalls.get(folder) >= STALLS_PER_FOLDER) {
      throw new FolderStalled();
    }
    const pulse = sharedCounts(2);
    const stall = new AbortController();
    let beatsSeen = 0;
    const watch = setInterval(() => {
      const beats = Atomics.load(pulse, 1);
      if (beats > 0 && beats === beatsSeen) {
        stall.abort();
      }
      beatsSeen = beats;
    }, stallMs);
    try {
      return await pool.run(
        { task, items, folder, pulse, freeFetches },
        { signal: stall.signal },
      );
    } catch (error) {
      if (!stall.signal.aborted) {
        throw error;
      }
    } finally {
      clearInterval(watch);
    }
    stalls.set(folder, (stalls.get(folder) ?? 0) + 1);
    const stuck = Atomics.load(pulse, 0);
    const others = await runWatched(task, {
      folder,
      items: items.toSpliced(stuck, 1),
      whenStalled,
    });
    return others.toSpliced(stuck, 0, whenStalled(items[stuck]));
  }

  return {
    /** The task's result for each of `items`, or `whenStalled(item)` for one that hangs. */
    map(task, job) {
      queues[task] ??= new PQueue({ concurrency: 2 * THREADS });
      return queues[task].add(() => runWatched(task, job));
    },
    close: () => pool.destroy(),
  };
}
