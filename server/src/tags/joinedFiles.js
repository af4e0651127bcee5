import { sampledPlaces } from './fingerprint.js';
import { isChained } from './oggPages.js';

// ISO 11172-3, 2.4.2.3, and ISO 13818-3 for the lower sample rates.
const LAYER_3_KBPS = {
  full: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  low: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};
const FULL_SAMPLE_RATES = [44_100, 48_000, 32_000];
const RATE_DIVISORS = [4, undefined, 2, 1];
const MONO = 3;
const SYNC = 0xff;
// Any bytes can pass for one frame, or even two.
const FRAMES_IN_A_ROW = 3;
const WINDOW_BYTES = 6000;

function mp3FrameAt(bytes, at) {
  if ((bytes[at + 1] & 0xe6) !== 0xe2) {
    return null;
  }
  const divisor = RATE_DIVISORS[(bytes[at + 1] >> 3) & 3];
  const sampleRate = FULL_SAMPLE_RATES[(bytes[at + 2] >> 2) & 3] / divisor;
  const kbps = LAYER_3_KBPS[divisor === 1 ? 'full' : 'low'][bytes[at + 2] >> 4];
  const samples = divisor === 1 ? 1152 : 576;
  const padding = (bytes[at + 2] >> 1) & 1;
  return {
    size: Math.floor((samples * kbps * 125) / sampleRate) + padding,
    sampleRate,
    channels: bytes[at + 3] >> 6 === MONO ? 1 : 2,
  };
}

// ISO 13818-7, 6.2. The rate and the channels are left as their codes.
const adtsFrameAt = (bytes, at) =>
  (bytes[at + 1] & 0xf6) === 0xf0
    ? {
        size:
          ((bytes[at + 3] & 3) << 11) |
          (bytes[at + 4] << 3) |
          (bytes[at + 5] >> 5),
        sampleRate: (bytes[at + 2] >> 2) & 15,
        channels: ((bytes[at + 2] & 1) << 2) | (bytes[at + 3] >> 6),
      }
    : null;

const FRAME_READERS = { mp3: mp3FrameAt, adts: adtsFrameAt };

const soundAlike = (one, other) =>
  one.sampleRate === other.sampleRate && one.channels === other.channels;

function firstFrameIn(bytes, frameAt) {
  function runAt(at, count) {
    const frame = bytes[at] === SYNC && frameAt(bytes, at);
    if (!(frame?.size > 0) || count === 1) {
      return frame?.size > 0 && frame;
    }
    const next = runAt(at + frame.size, count - 1);
    return next && soundAlike(frame, next) && frame;
  }
  for (
    let at = bytes.indexOf(SYNC);
    at >= 0;
    at = bytes.indexOf(SYNC, at + 1)
  ) {
    const frame = runAt(at, FRAMES_IN_A_ROW);
    if (frame) {
      return frame;
    }
  }
}

/**
 * Whether a file is several recordings end to end: a chained Ogg, or frames whose sample
 * rate or channels change. It looks only at bytes that a scan reads anyway.
 */
export function isJoinedFile(file, span, { container }) {
  const frameAt = FRAME_READERS[container];
  if (!frameAt) {
    return container === 'ogg' && isChained(file);
  }
  const { start, end } = span;
  return [
    start,
    sampledPlaces(span).middle,
    Math.max(start, end - WINDOW_BYTES),
  ]
    .map(at =>
      firstFrameIn(file.bytesAt(at, Math.min(WINDOW_BYTES, end - at)), frameAt),
    )
    .filter(Boolean)
    .some((frame, _, [first]) => !soundAlike(frame, first));
}
