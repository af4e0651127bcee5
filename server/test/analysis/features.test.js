import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  FEATURE_NAMES,
  decodeFeatures,
  encodeFeatures,
} from '../../src/analysis/features.js';

const named = values =>
  Object.fromEntries(FEATURE_NAMES.map((name, index) => [name, values[index]]));

test('a stored feature vector reads back in the order of its names', () => {
  const vectors = fc.float32Array({
    minLength: FEATURE_NAMES.length,
    maxLength: FEATURE_NAMES.length,
    noNaN: true,
    noDefaultInfinity: true,
  });
  fc.assert(
    fc.property(vectors, values => {
      assert.deepEqual(decodeFeatures(encodeFeatures(named(values))), values);
    }),
    { seed: 1 },
  );
});

test('the 38 values of release 0.1.0 keep their places, and the rest read as unknown', () => {
  const stored = encodeFeatures(named(FEATURE_NAMES.map((_, at) => at)));
  const read = named(decodeFeatures(stored.subarray(0, 4 * 38)));
  assert.deepEqual([read.tempo, read.mfcc1, read.contrast5], [0, 14, 37]);
  assert.ok(Object.values(read).slice(38).every(Number.isNaN));
});

test('a feature that is not a number is never stored', () => {
  const features = { ...named(FEATURE_NAMES.map(() => 1)), flux: NaN };
  assert.throws(() => encodeFeatures(features), /flux is NaN/);
});
