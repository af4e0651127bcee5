import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';
import { PURPOSES } from '../../../../protocol/media.js';
import { runFfmpeg } from '../../ffmpeg/runFfmpeg.js';

const CORES = availableParallelism();
// A piece takes well under a second, and the app gives up on a request after 15.
const STALL_MS = { piece: 12_000, whole: 60_000 };

/**
 * Bounds how many ffmpeg processes convert at once. Each lane has places of its
 * own, so a piece that someone is waiting to hear never queues behind a whole
 * file or a download. A `demand` is `{ purpose, signal }`.
 */
export function createRunner(ffmpegPath) {
  const lanes = {
    piece: new PQueue({ concurrency: Math.max(2, CORES) }),
    whole: new PQueue({ concurrency: Math.ceil(CORES / 2) }),
    download: new PQueue({ concurrency: Math.ceil(CORES / 2) }),
  };

  return function run({ whole = false, ...options }, { purpose, signal }) {
    const lowPriority = purpose === 'download';
    const size = whole ? 'whole' : 'piece';
    const stallMs = STALL_MS[lowPriority ? 'whole' : size];
    return lanes[lowPriority ? 'download' : size].add(
      () => runFfmpeg(ffmpegPath, { ...options, signal, lowPriority, stallMs }),
      { signal, priority: -PURPOSES.indexOf(purpose) },
    );
  };
}
