export const BLOCK_SAMPLES = 4096;

/** Cuts a stream of bytes into blocks of samples. Each overwrites the one before, and the last may be short. */
export function createBlockCutter(onBlock) {
  const bytes = new Uint8Array(BLOCK_SAMPLES * Int16Array.BYTES_PER_ELEMENT);
  let filled = 0;

  function flush() {
    if (filled > 0) {
      onBlock(new Int16Array(bytes.buffer, 0, filled >> 1));
      filled = 0;
    }
  }

  function add(chunk) {
    for (let taken = 0; taken < chunk.length;) {
      const copied = chunk.copy(bytes, filled, taken);
      taken += copied;
      filled += copied;
      if (filled === bytes.length) {
        flush();
      }
    }
  }

  return { add, flush };
}
