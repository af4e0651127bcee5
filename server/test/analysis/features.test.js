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

test('a feature that is not a number is never stored', () => {
  const features = { ...named(FEATURE_NAMES.map(() => 1)), flux: NaN };
  assert.throws(() => encodeFeatures(features), /flux is NaN/);
});
