import { PITCH_CLASSES, bestFit, standardised } from './chroma.js';
import { pitchOfPeak } from './partials.js';
import { best, mean } from './signal.js';
import { BIN_HZ } from './spectralShape.js';

const LOWEST_BIN = Math.round(55 / BIN_HZ);
const HIGHEST_BIN = Math.round(2000 / BIN_HZ);
// Finer than a semitone, for recordings that are not at concert pitch.
const OFFSETS = [-1, 0, 1];
const SLOTS_PER_SEMITONE = OFFSETS.length;
const SLOTS = 12 * SLOTS_PER_SEMITONE;

// How well each degree of the scale suits a key (Krumhansl and Kessler, 1982).
const MAJOR = standardised([
  6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88,
]);
const MINOR = standardised([
  6.33, 2.68, 3.52, 5.38, 2.6, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17,
]);

/** Gathers the pitches in a track's spectra, and tells major from minor. */
export function createTonalityMeter() {
  const slots = new Float64Array(SLOTS).fill(Number.EPSILON);

  function add(power) {
    for (let bin = LOWEST_BIN; bin <= HIGHEST_BIN; bin++) {
      if (power[bin] > power[bin - 1] && power[bin] > power[bin + 1]) {
        const slot = Math.round(SLOTS_PER_SEMITONE * pitchOfPeak(power, bin));
        slots[slot % SLOTS] += Math.sqrt(power[bin]);
      }
    }
  }

  function finish() {
    const slotAt = (pitch, offset) =>
      slots.at((pitch * SLOTS_PER_SEMITONE + offset) % SLOTS);
    const tuning = best(OFFSETS, offset =>
      mean(PITCH_CLASSES.map(pitch => slotAt(pitch, offset))),
    );
    const chroma = PITCH_CLASSES.map(pitch =>
      mean(OFFSETS.map(offset => slotAt(pitch, tuning + offset))),
    );
    const heard = standardised(chroma);
    return {
      majorness: bestFit(heard, MAJOR) - bestFit(heard, MINOR),
      chromaFlatness: Math.exp(mean(chroma.map(Math.log))) / mean(chroma),
    };
  }

  return { add, finish };
}
