import {
  SAMPLE_RATE_HZ,
  radiansPerSample,
  samplesIn,
  silence,
} from './signal.js';

const HIGHEST_PARTIAL_HZ = 0.45 * SAMPLE_RATE_HZ;
// After this many decay times a partial is 70 dB down.
const AUDIBLE_DECAYS = 8;
const CYCLE_SAMPLES = 1024;
const VIBRATO_HZ = 5;
const VIBRATO_ONSET_SECONDS = 0.6;
const VIBRATO_BLOCK_SAMPLES = 64;

const audible = (partials, frequencyHz) =>
  partials.filter(({ ratio }) => ratio * frequencyHz < HIGHEST_PARTIAL_HZ);

/** Partials at 1, 2, 3… times the fundamental, each described by its number. */
export const harmonics = (count, describe) =>
  Array.from({ length: count }, (_, index) => ({
    ratio: index + 1,
    ...describe(index + 1),
  }));

/** Something struck or plucked: partials that each die away at their own rate. */
export function ring(frequencyHz, seconds, partials) {
  const samples = silence(seconds);
  for (const { ratio, level, decaySeconds } of audible(partials, frequencyHz)) {
    // A two-pole resonator gives a decaying sine with no call to Math.sin.
    const angle = radiansPerSample(ratio * frequencyHz);
    const damping = Math.exp(-1 / samplesIn(decaySeconds));
    const feedback = 2 * damping * Math.cos(angle);
    const count = samplesIn(Math.min(seconds, AUDIBLE_DECAYS * decaySeconds));
    let previous = 0;
    let current = level * Math.sin(angle);
    for (let index = 1; index < count; index++) {
      samples[index] += current;
      const next = feedback * current - damping * damping * previous;
      previous = current;
      current = next;
    }
  }
  return samples;
}

function oneCycle(partials) {
  const cycle = new Float32Array(CYCLE_SAMPLES + 1);
  for (const { ratio, level } of partials) {
    const angle = (2 * Math.PI * ratio) / CYCLE_SAMPLES;
    for (let index = 0; index < cycle.length; index++) {
      cycle[index] += level * Math.sin(angle * index);
    }
  }
  return cycle;
}

const vibratoAt = seconds =>
  Math.min(1, seconds / VIBRATO_ONSET_SECONDS) *
  Math.sin(2 * Math.PI * VIBRATO_HZ * seconds);

/** Something bowed or blown: a steady wave, with softer detuned doubles. */
export function sustain(frequencyHz, seconds, timbre) {
  const { partials, doublesCents = [], vibratoCents = 0 } = timbre;
  const cycle = oneCycle(audible(partials, frequencyHz));
  const plainStride = (frequencyHz * CYCLE_SAMPLES) / SAMPLE_RATE_HZ;
  const samples = silence(seconds);
  for (const detuneCents of [0, ...doublesCents]) {
    const level = detuneCents === 0 ? 1 : 0.35;
    let position = 0;
    let stride = 0;
    for (let index = 0; index < samples.length; index++) {
      if (index % VIBRATO_BLOCK_SAMPLES === 0) {
        const swayCents = vibratoCents * vibratoAt(index / SAMPLE_RATE_HZ);
        stride = plainStride * 2 ** ((detuneCents + swayCents) / 1200);
      }
      const whole = Math.floor(position);
      const slope = cycle[whole + 1] - cycle[whole];
      samples[index] += level * (cycle[whole] + slope * (position - whole));
      position += stride;
      if (position >= CYCLE_SAMPLES) {
        position -= CYCLE_SAMPLES;
      }
    }
  }
  return samples;
}
