import { CONTRAST_BAND_COUNT, MFCC_COUNT } from '../features.js';
import { BLOCK_SAMPLES } from './blocks.js';
import { SAMPLE_RATE, decibelsToPower, mean, steps } from './signal.js';

export const BIN_HZ = SAMPLE_RATE / BLOCK_SAMPLES;

// Below this share of the whole, a band holds only what the encoder left there.
const FLOOR = decibelsToPower(-70);

const MEL_BAND_COUNT = 32;
const hzToMel = hz => 1127 * Math.log1p(hz / 700);
const melToHz = mel => 700 * Math.expm1(mel / 1127);
const MEL_EDGES = steps(0, MEL_BAND_COUNT).map(edge =>
  Math.round(melToHz((hzToMel(10_000) * edge) / MEL_BAND_COUNT) / BIN_HZ),
);
const COSINES = steps(1, MFCC_COUNT).map(order =>
  steps(0.5, MEL_BAND_COUNT).map(band =>
    Math.cos((Math.PI * order * band) / MEL_BAND_COUNT),
  ),
);
const OCTAVE_EDGES = steps(0, CONTRAST_BAND_COUNT).map(octave =>
  Math.round((100 * 2 ** octave) / BIN_HZ),
);

/** The spectrum's centre of gravity, and its spread around it, in hertz. */
export function centreAndWidth(magnitudes) {
  let total = Number.EPSILON;
  let moment = 0;
  let squareMoment = 0;
  for (let bin = 0; bin < magnitudes.length; bin++) {
    total += magnitudes[bin];
    moment += magnitudes[bin] * bin;
    squareMoment += magnitudes[bin] * bin * bin;
  }
  const centre = moment / total;
  const variance = Math.max(0, squareMoment / total - centre ** 2);
  return [centre * BIN_HZ, Math.sqrt(variance) * BIN_HZ];
}

/** Each mel band's share of the power. */
export function melShares(power) {
  const bands = MEL_EDGES.slice(1).map(
    (end, band) => mean(power, MEL_EDGES[band], end) + Number.EPSILON,
  );
  const total = mean(bands) * bands.length;
  return bands.map(band => band / total + FLOOR);
}

/** Near 0 for a tone and 1 for white noise. */
export function entropy(shares) {
  // By power, the bass alone would decide.
  const amplitudes = shares.map(Math.sqrt);
  const total = mean(amplitudes) * amplitudes.length;
  const surprise = amplitudes.reduce(
    (sum, amplitude) => sum + amplitude * Math.log(total / amplitude),
    0,
  );
  return surprise / total / Math.log(shares.length);
}

export function mfccs(shares) {
  const levels = shares.map(Math.log);
  return COSINES.map(cosine =>
    levels.reduce((sum, level, band) => sum + level * cosine[band], 0),
  );
}

/** How far each octave's peak stands above its floor, in decibels. */
export function contrasts(magnitudes) {
  return OCTAVE_EDGES.slice(1).map((end, octave) => {
    const start = OCTAVE_EDGES[octave];
    let peak = 0;
    // A mean of roots follows the valleys, and needs no sorting as a median would.
    let roots = 0;
    for (let bin = start; bin < end; bin++) {
      peak = Math.max(peak, magnitudes[bin]);
      roots += Math.sqrt(magnitudes[bin]);
    }
    return peak > 0 ? 20 * Math.log10(peak / (roots / (end - start)) ** 2) : 0;
  });
}

/** 0 for two spectra of one shape, 1 for two that share no frequency. */
export function shapeDistance(first, second) {
  let shared = 0;
  let firstPower = 0;
  let secondPower = 0;
  for (let bin = 0; bin < first.length; bin++) {
    shared += first[bin] * second[bin];
    firstPower += first[bin] * first[bin];
    secondPower += second[bin] * second[bin];
  }
  const scale = Math.sqrt(firstPower * secondPower);
  return scale > Number.EPSILON ? 1 - shared / scale : 0;
}
