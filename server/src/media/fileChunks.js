import PQueue from 'p-queue';

const FIRST_READ_BYTES = 64 * 1024;
const READ_BYTES = 256 * 1024;

// Streams that are under way take turns, so that a new one's first read never queues behind them.
const laterReads = new PQueue({ concurrency: 2 });

/**
 * The bytes of an open file from `start` up to `end`. Chunks share a buffer, so
 * finish with one before taking the next.
 */
export async function* fileChunks(handle, start, end) {
  let position = start;

  async function readInto(buffer) {
    const length = Math.min(buffer.length, end - position);
    const { bytesRead } = await handle.read(buffer, 0, length, position);
    if (bytesRead === 0 && length > 0) {
      throw new Error('The file was cut short while it was being sent');
    }
    position += bytesRead;
    return buffer.subarray(0, bytesRead);
  }

  yield await readInto(Buffer.allocUnsafeSlow(FIRST_READ_BYTES));
  const buffer = position < end && Buffer.allocUnsafeSlow(READ_BYTES);
  while (position < end) {
    yield await laterReads.add(() => readInto(buffer));
  }
}
