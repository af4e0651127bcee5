import { hash } from 'node:crypto';
import { audioSpan } from './audioSpan.js';
import { mp3Seconds } from './mp3Length.js';
import { readOggTail } from './oggTail.js';

const SAMPLE_BYTES = 2048;
const OGG_SAMPLE_BYTES = 65_536;
const LOWEST_BITRATE = 6000;

const digest = (...samples) =>
  hash('sha1', Buffer.concat(samples)).slice(0, 20);

// Measured from the end, because some tag editors rewrite the first frame.
// The end alone is often silence, so a second sample comes from the middle.
function fingerprintOf(file, { start, end }) {
  const length = Math.max(2, end - start);
  const reach = 2 ** Math.floor(Math.log2(length * 0.7));
  const sampleBytes = Math.min(SAMPLE_BYTES, reach);
  return digest(
    file.bytesAt(end - reach, sampleBytes),
    file.bytesAt(end - sampleBytes, sampleBytes),
  );
}

function secondsOf(file, span, format) {
  if (format.container === 'mp3') {
    return mp3Seconds(file, span, format);
  }
  // An unfinished download has its header, and zeros where the first frame should be.
  const isHollow =
    format.container === 'flac' && file.textAt(span.start, 1) !== '\xff';
  return isHollow ? undefined : format.seconds;
}

function measure(file, format) {
  if (format.container === 'ogg') {
    const { sound, seconds } = readOggTail(file, format);
    const fingerprint = digest(sound.subarray(-OGG_SAMPLE_BYTES));
    return { fingerprint, seconds, bytes: file.fileInfo.size };
  }
  const span = audioSpan(file, format.container);
  return {
    fingerprint: fingerprintOf(file, span),
    seconds: secondsOf(file, span, format),
    bytes: span.end - span.start,
  };
}

/**
 * A `fingerprint` of the encoded sound that no change of tags alters, and its
 * length in `seconds` where that is certain.
 */
export function measureSound(file, format) {
  const { fingerprint, seconds, bytes } = measure(file, format);
  // Cut-off files and radio recordings claim more time than their bytes can hold.
  const isPossible = (bytes * 8) / seconds > LOWEST_BITRATE;
  return { fingerprint, seconds: isPossible ? seconds : undefined };
}
