import { hash } from 'node:crypto';
import { lastOggSound } from './oggPages.js';

const SAMPLE_BYTES = 2048;
const OGG_SAMPLE_BYTES = 65_536;

const digest = (...samples) =>
  hash('sha1', Buffer.concat(samples)).slice(0, 20);

// Measured from the end, because some tag editors rewrite the first frame.
// The end alone is often silence, so a second sample comes from the middle.
export function sampledPlaces({ start, end }) {
  const length = Math.max(2, end - start);
  const reach = 2 ** Math.floor(Math.log2(length * 0.7));
  return { middle: end - reach, sampleBytes: Math.min(SAMPLE_BYTES, reach) };
}

function digestSpan(file, span) {
  const { middle, sampleBytes } = sampledPlaces(span);
  return digest(
    file.bytesAt(middle, sampleBytes),
    file.bytesAt(span.end - sampleBytes, sampleBytes),
  );
}

/** A digest of the encoded sound that no change of tags alters. Saved tracks are known by it. */
export const fingerprintSound = (file, span, { container }) =>
  container === 'ogg'
    ? digest(lastOggSound(file).subarray(-OGG_SAMPLE_BYTES))
    : digestSpan(file, span);
