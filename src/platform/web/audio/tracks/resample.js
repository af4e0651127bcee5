import memoize from 'lodash/memoize.js';
import { FRAMES_PER_SECOND } from '../units.js';

const TAPS = 64;
const TAPS_BEFORE = TAPS / 2 - 1;
const BLACKMAN_HARRIS = [0.35875, 0.48829, 0.14128, 0.01168];

const greatestDivisor = (first, second) =>
  second === 0 ? first : greatestDivisor(second, first % second);

const sinc = place =>
  place === 0 ? 1 : Math.sin(Math.PI * place) / (Math.PI * place);

const taper = distance =>
  BLACKMAN_HARRIS.reduce(
    (sum, weight, term) =>
      sum + weight * Math.cos((2 * Math.PI * term * distance) / TAPS),
    0,
  );

/** One windowed-sinc kernel for each place between two input frames where an output frame can fall. */
const kernelsFor = memoize(sampleRate => {
  const divisor = greatestDivisor(sampleRate, FRAMES_PER_SECOND);
  const phases = FRAMES_PER_SECOND / divisor;
  const cutoff = Math.min(1, FRAMES_PER_SECOND / sampleRate);
  const weights = new Float32Array(phases * TAPS).map((_, index) => {
    const phase = Math.floor(index / TAPS);
    const distance = (index % TAPS) - TAPS_BEFORE - phase / phases;
    return cutoff * sinc(cutoff * distance) * taper(distance);
  });
  return { phases, step: sampleRate / divisor, weights };
});

/** Past either end the wave is mirrored through its last point. Silence there would click at a join. */
function excerpt(samples, from, to) {
  if (from >= 0 && to <= samples.length) {
    return samples.subarray(from, to);
  }
  return new Float32Array(to - from).map((_, offset) => {
    const index = from + offset;
    const edge = Math.max(0, Math.min(samples.length - 1, index));
    return 2 * samples[edge] - (samples[2 * edge - index] ?? samples[edge]);
  });
}

/**
 * Fills `output` with frames at the mix rate, from `fromFrame` on, where frame
 * 0 falls on `samples[origin]`. Any two calls join exactly, which is not so of
 * the browser's own resampling.
 */
export function resample({ samples, sampleRate, origin }, fromFrame, output) {
  if (sampleRate === FRAMES_PER_SECOND) {
    const from = origin + fromFrame;
    output.set(samples.subarray(from, from + output.length));
    return;
  }
  const { phases, step, weights } = kernelsFor(sampleRate);
  const inputFrame = frame => Math.floor((frame * step) / phases);
  const first = inputFrame(fromFrame);
  const input = excerpt(
    samples,
    origin + first - TAPS_BEFORE,
    origin + inputFrame(fromFrame + output.length) + TAPS,
  );
  for (let index = 0; index < output.length; index++) {
    const inputStart = inputFrame(fromFrame + index) - first;
    const kernelStart = (((fromFrame + index) * step) % phases) * TAPS;
    let sum = 0;
    for (let tap = 0; tap < TAPS; tap++) {
      sum += input[inputStart + tap] * weights[kernelStart + tap];
    }
    output[index] = sum;
  }
}
