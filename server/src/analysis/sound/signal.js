import FFT from 'fft.js';

/** All analysis works on one channel of 16-bit samples at this rate. */
export const SAMPLE_RATE = 22_050;
export const FULL_SCALE = 32_768;

export const samplesToMs = count => (1000 * count) / SAMPLE_RATE;
export const msToSamples = ms => Math.round((ms * SAMPLE_RATE) / 1000);
export const decibelsToPower = decibels => 10 ** (decibels / 10);

/** The mean of `values` from one index up to another, as far as they reach. */
export function mean(values, from = 0, to = values.length) {
  const first = Math.max(0, from);
  const end = Math.min(values.length, to);
  let sum = 0;
  for (let index = first; index < end; index++) {
    sum += values[index];
  }
  return end > first ? sum / (end - first) : 0;
}

export function meanSquare(values) {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index] * values[index];
  }
  return sum / Math.max(1, values.length);
}

/** The mean square of 16-bit samples. A loop that sees only one kind of array runs several times faster. */
export function powerOf(samples) {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) {
    sum += Math.imul(samples[index], samples[index]);
  }
  return sum / Math.max(1, samples.length);
}

/** The first of the `items` with the highest `score`. */
export function best(items, score) {
  const scores = items.map(score);
  return items[scores.indexOf(Math.max(...scores))];
}

/** `from`, `from + step` and so on, up to `to`. */
export const steps = (from, to, step = 1) =>
  Array.from(
    { length: Math.floor((to - from) / step + 1e-9) + 1 },
    (_, index) => from + index * step,
  );

/** Gives the power in each frequency bin of `size` samples. Each call overwrites the last result. */
export function createSpectrum(size) {
  const fft = new FFT(size);
  const hannWindow = Float64Array.from(
    { length: size },
    (_, index) => Math.sin((Math.PI * index) / size) ** 2 / FULL_SCALE,
  );
  const windowed = new Float64Array(size);
  const complex = new Float64Array(2 * size);
  const power = new Float64Array(size / 2);

  return (samples, start = 0) => {
    for (let index = 0; index < size; index++) {
      windowed[index] = samples[start + index] * hannWindow[index];
    }
    fft.realTransform(complex, windowed);
    for (let bin = 0; bin < power.length; bin++) {
      const real = complex[2 * bin];
      const imaginary = complex[2 * bin + 1];
      power[bin] = real * real + imaginary * imaginary;
    }
    return power;
  };
}
