export const MFCC_COUNT = 12;
const MFCC_SPREAD_COUNT = 6;
export const CONTRAST_BAND_COUNT = 6;
const RANGE_COUNT = 4;

/** `numbered('mfcc', 1, 3)` is mfcc1, mfcc2 and mfcc3. */
const numbered = (name, first, count) =>
  Array.from({ length: count }, (_, index) => `${name}${first + index}`);

/**
 * What the stored vector holds, in order. docs/internals/analysis.md explains each value.
 * New ones go at the end, so that older vectors and stored taste maps still read.
 */
export const FEATURE_NAMES = [
  'tempo',
  'pulse',
  'majorness',
  'chromaFlatness',
  'loudness',
  'loudnessSpread',
  'attack',
  'zeroCrossings',
  'brightness',
  'brightnessSpread',
  'bandwidth',
  'flux',
  'fluxSpread',
  'entropy',
  ...numbered('mfcc', 1, MFCC_COUNT),
  ...numbered('mfccSpread', 1, MFCC_SPREAD_COUNT),
  ...numbered('contrast', 0, CONTRAST_BAND_COUNT),
  'partials',
  'partialsSpread',
  'pitchWidth',
  'pitchSpread',
  'inTune',
  'chordClarity',
  'majorChords',
  'chordChange',
  'keyFocus',
  'semitones',
  'tritones',
  'fifths',
  ...['flutter', 'throb', 'swell', 'punch', 'loop'].flatMap(name =>
    numbered(name, 0, RANGE_COUNT),
  ),
  'halfBeats',
  'triplets',
  'barPattern',
];

const FLOAT_BYTES = Float32Array.BYTES_PER_ELEMENT;

/** Packs `{ tempo, pulse, … }` for the `features` column. */
export function encodeFeatures(features) {
  const bytes = Buffer.alloc(FEATURE_NAMES.length * FLOAT_BYTES);
  FEATURE_NAMES.forEach((name, index) => {
    // One NaN would spoil the mean and spread of the whole library.
    if (!Number.isFinite(features[name])) {
      throw new RangeError(`The feature ${name} is ${features[name]}.`);
    }
    bytes.writeFloatLE(features[name], index * FLOAT_BYTES);
  });
  return bytes;
}

/**
 * The `features` column as numbers, in the order of FEATURE_NAMES, with NaN for those
 * that an older analysis lacks. Pass `into` to fill a row of a larger table.
 */
export function decodeFeatures(
  bytes,
  into = new Float32Array(FEATURE_NAMES.length),
) {
  const stored = bytes.length / FLOAT_BYTES;
  for (let index = 0; index < stored; index++) {
    into[index] = bytes.readFloatLE(index * FLOAT_BYTES);
  }
  return into.fill(NaN, stored);
}
