export const MFCC_COUNT = 12;
const MFCC_SPREAD_COUNT = 6;
export const CONTRAST_BAND_COUNT = 6;

/** `numbered('mfcc', 1, 3)` is mfcc1, mfcc2 and mfcc3. */
const numbered = (name, first, count) =>
  Array.from({ length: count }, (_, index) => `${name}${first + index}`);

/** What the stored vector holds, in order. docs/internals/analysis.md explains each value. */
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

/** The `features` column as numbers, in the order of FEATURE_NAMES. Pass `into` to fill a row of a larger table. */
export function decodeFeatures(
  bytes,
  into = new Float32Array(FEATURE_NAMES.length),
) {
  for (let index = 0; index < FEATURE_NAMES.length; index++) {
    into[index] = bytes.readFloatLE(index * FLOAT_BYTES);
  }
  return into;
}
