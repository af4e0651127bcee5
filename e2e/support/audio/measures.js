import { SAMPLE_RATE } from '../../../server/test/media/testSignals.js';

const FULL_TURN = 2 * Math.PI;

export const decibels = ratio => 20 * Math.log10(ratio);

export const between = (samples, fromSecond, toSecond) =>
  samples.subarray(
    Math.round(fromSecond * SAMPLE_RATE),
    Math.round(toSecond * SAMPLE_RATE),
  );

export const peakOf = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export const rootMeanSquare = samples =>
  Math.sqrt(
    samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
  );

/** The `level` and `phase` of one frequency, through a Hann window. */
export function toneIn(samples, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  samples.forEach((sample, index) => {
    const weight = 1 - Math.cos((FULL_TURN * index) / samples.length);
    const angle = (FULL_TURN * frequencyHz * index) / SAMPLE_RATE;
    real += sample * weight * Math.cos(angle);
    imaginary -= sample * weight * Math.sin(angle);
  });
  return {
    level: (2 * Math.hypot(real, imaginary)) / samples.length,
    phase: Math.atan2(imaginary, real),
  };
}

/** How far from `frequencyHz` the strongest tone within two semitones lies. */
export function centsOff(samples, frequencyHz) {
  const candidates = Array.from({ length: 201 }, (_, step) => {
    const cents = 2 * step - 200;
    return { cents, ...toneIn(samples, frequencyHz * 2 ** (cents / 1200)) };
  });
  return candidates.sort((first, second) => second.level - first.level)[0]
    .cents;
}

/** How sharply the wave bends at each frame: tiny for a low tone, large at a click. */
export const bends = samples =>
  samples
    .subarray(2)
    .map((sample, index) => sample - 2 * samples[index + 1] + samples[index]);

/** The time in milliseconds at which the sharpest sound sets in. */
export function attackMs(samples) {
  const sharpness = bends(samples);
  const threshold = peakOf(sharpness) / 2;
  const frame = sharpness.findIndex(bend => Math.abs(bend) > threshold);
  return (frame * 1000) / SAMPLE_RATE;
}

export const eventsNamed = (events, ...names) =>
  events.filter(({ event }) => names.includes(event));
