import { availableParallelism } from 'node:os';
import { CONVERT } from './diskTasks.js';
import { createLane } from './lane.js';

const CORES = availableParallelism();
// A piece takes well under a second, and the app gives up on a request after 15.
const STALL_MS = { piece: 12_000, whole: 60_000 };

/**
 * Bounds how many ffmpeg processes convert at once. Each lane has places of its
 * own, so a piece that someone is waiting to hear never queues behind a whole
 * file or a download. A `demand` is `{ userId, folderPath, purpose, signal }`.
 */
export function createRunner({ disks, ffmpegPath }) {
  const lanes = {
    piece: createLane(Math.max(2, CORES)),
    whole: createLane(Math.ceil(CORES / 2)),
    download: createLane(Math.ceil(CORES / 2)),
  };

  return function run({ whole = false, ...options }, demand) {
    const lowPriority = demand.purpose === 'download';
    const size = whole ? 'whole' : 'piece';
    const stallMs = STALL_MS[lowPriority ? 'whole' : size];
    const input = { ...options, ffmpegPath, lowPriority, stallMs };
    return lanes[lowPriority ? 'download' : size](demand, () =>
      disks.run(demand.folderPath, CONVERT, input, demand.signal),
    );
  };
}
