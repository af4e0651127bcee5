import { BLOCK_SAMPLES } from './blocks.js';
import {
  FULL_SCALE,
  decibelsToPower,
  msToSamples,
  samplesToMs,
} from './signal.js';

const EXCERPT_SAMPLES =
  BLOCK_SAMPLES * Math.round(msToSamples(120_000) / BLOCK_SAMPLES);
// The absolute gate of ITU-R BS.1770.
const SILENCE = decibelsToPower(-70) * FULL_SCALE ** 2;
const SILENT_BLOCK = new Int16Array(BLOCK_SAMPLES);

/**
 * Keeps the first and the last two minutes of a track's sound, so that memory
 * does not grow with its length. An excerpt is `{ startMs, samples }`.
 */
export function createExcerptKeeper() {
  const kept = new Int16Array(2 * EXCERPT_SAMPLES);
  const opening = kept.subarray(0, EXCERPT_SAMPLES);
  const ring = kept.subarray(EXCERPT_SAMPLES);
  let leadingSilence = 0;
  let length = 0;
  // Silence counts as part of the sound only once more sound follows it.
  let silentBlocks = 0;

  function append(samples) {
    (length < EXCERPT_SAMPLES ? opening : ring).set(
      samples,
      length % EXCERPT_SAMPLES,
    );
    length += samples.length;
  }

  function add(samples, power) {
    if (power >= SILENCE) {
      for (; silentBlocks > 0; silentBlocks--) {
        append(SILENT_BLOCK);
      }
      append(samples);
    } else if (length > 0) {
      silentBlocks++;
    } else {
      leadingSilence += samples.length;
    }
  }

  /** None for silence, one where the whole track fits, else its opening and its ending. */
  function finish() {
    const startMs = samplesToMs(leadingSilence);
    if (length <= kept.length) {
      return length > 0 ? [{ startMs, samples: kept.subarray(0, length) }] : [];
    }
    const oldest = length % EXCERPT_SAMPLES;
    const newest = ring.slice(0, oldest);
    ring.copyWithin(0, oldest).set(newest, EXCERPT_SAMPLES - oldest);
    return [
      { startMs, samples: opening },
      {
        startMs: startMs + samplesToMs(length - EXCERPT_SAMPLES),
        samples: ring,
      },
    ];
  }

  return { add, finish };
}
