// Enough for these instruments, and a quarter less work than 44.1 kHz.
export const SAMPLE_RATE_HZ = 32000;

export const samplesIn = seconds => Math.round(seconds * SAMPLE_RATE_HZ);
export const silence = seconds => new Float32Array(samplesIn(seconds));
export const gainOf = decibels => 10 ** (decibels / 20);
export const radiansPerSample = frequencyHz =>
  (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;

/** Samples a function of time in seconds. */
export const trace = (seconds, valueAt) =>
  silence(seconds).map((_, index) => valueAt(index / SAMPLE_RATE_HZ));

export function lowPass(samples, cutoffHz) {
  const pull = 1 - Math.exp(-radiansPerSample(cutoffHz));
  const smoothed = new Float32Array(samples.length);
  let level = 0;
  for (let index = 0; index < samples.length; index++) {
    level += pull * (samples[index] - level);
    smoothed[index] = level;
  }
  return smoothed;
}

export const highPass = (samples, cutoffHz) =>
  addInto(samples.slice(), lowPass(samples, cutoffHz), -1);

// The rest change their first argument, and return it.

export function addInto(target, source, gain, offset = 0) {
  const count = Math.min(source.length, target.length - offset);
  for (let index = 0; index < count; index++) {
    target[offset + index] += gain * source[index];
  }
  return target;
}

export function fadeIn(samples, seconds) {
  const count = samplesIn(seconds);
  for (let index = 0; index < Math.min(count, samples.length); index++) {
    samples[index] *= index / count;
  }
  return samples;
}

export function fadeOut(samples, seconds) {
  const count = Math.min(samplesIn(seconds), samples.length);
  for (let fromEnd = 0; fromEnd < count; fromEnd++) {
    const share = fromEnd / count;
    samples[samples.length - 1 - fromEnd] *= share * share;
  }
  return samples;
}
