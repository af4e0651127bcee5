import { best, mean, meanSquare, steps } from './signal.js';
import { BIN_HZ } from './spectralShape.js';

const LOWEST_A_HZ = 27.5;
const LOWEST_BIN = Math.round(55 / BIN_HZ);
const HIGHEST_BIN = Math.round(2000 / BIN_HZ);
const PITCH_CLASSES = steps(0, 11);
// Finer than a semitone, for recordings that are not at concert pitch.
const OFFSETS = [-1, 0, 1];
const SLOTS_PER_SEMITONE = OFFSETS.length;
const SLOTS = 12 * SLOTS_PER_SEMITONE;

// How well each degree of the scale suits a key (Krumhansl and Kessler, 1982).
const MAJOR = [
  6.35, 2.23, 3.48, 2.33, 4.38, 4.09, 2.52, 5.19, 2.39, 3.66, 2.29, 2.88,
];
const MINOR = [
  6.33, 2.68, 3.52, 5.38, 2.6, 3.53, 2.54, 4.75, 3.98, 2.69, 3.34, 3.17,
];

function standardised(values) {
  const average = mean(values);
  const centred = values.map(value => value - average);
  const spread = Math.sqrt(meanSquare(centred)) || 1;
  return centred.map(value => value / spread);
}

/** The correlation of `chroma` with a profile, in the key where it is highest. */
function bestKeyFit(chroma, profile) {
  const heard = standardised(chroma);
  const expected = standardised(profile);
  const fitIn = tonic =>
    mean(expected.map((value, degree) => value * heard[(tonic + degree) % 12]));
  return Math.max(...PITCH_CLASSES.map(fitIn));
}

/** Where a peak lies between its neighbours, by a parabola through their logarithms. */
function peakHz(power, bin) {
  const below = Math.log(power[bin - 1] / power[bin]);
  const above = Math.log(power[bin + 1] / power[bin]);
  return (bin + (below - above) / (2 * (below + above))) * BIN_HZ;
}

/** Gathers the pitches in a track's spectra, and tells major from minor. */
export function createTonalityMeter() {
  const slots = new Float64Array(SLOTS).fill(Number.EPSILON);

  function add(power) {
    for (let bin = LOWEST_BIN; bin <= HIGHEST_BIN; bin++) {
      if (power[bin] > power[bin - 1] && power[bin] > power[bin + 1]) {
        const slot = Math.round(
          SLOTS * Math.log2(peakHz(power, bin) / LOWEST_A_HZ),
        );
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
    return {
      majorness: bestKeyFit(chroma, MAJOR) - bestKeyFit(chroma, MINOR),
      chromaFlatness: Math.exp(mean(chroma.map(Math.log))) / mean(chroma),
    };
  }

  return { add, finish };
}
