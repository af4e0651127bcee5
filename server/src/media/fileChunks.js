import memoize from 'lodash/memoize.js';
import sumBy from 'lodash/sumBy.js';
import PQueue from 'p-queue';

const FIRST_READ_BYTES = 64 * 1024;
const READ_BYTES = 256 * 1024;

// Streams that are under way take turns, so that a new one's first read never queues behind them.
const laterReadsIn = memoize(() => new PQueue({ concurrency: 2 }));

/**
 * The bytes of an open file from `start` up to `end`; only a music file has a `folderPath`.
 * Chunks may share a buffer, so finish with one before taking the next.
 */
export async function* fileChunks({ read, folderPath }, start, end) {
  let position = start;

  async function readOn(maxLength) {
    const parts = await read(position, Math.min(maxLength, end - position));
    const length = sumBy(parts, 'length');
    if (length === 0 && position < end) {
      throw new Error('The file was cut short while it was being sent');
    }
    position += length;
    return parts;
  }

  yield* await readOn(FIRST_READ_BYTES);
  while (position < end) {
    yield* await laterReadsIn(folderPath).add(() => readOn(READ_BYTES));
  }
}
