import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { searchText, sortKey } from '../../../protocol/textKeys.js';

const anyText = fc.string({ unit: 'binary', maxLength: 3000, size: 'max' });
const inByteOrder = (a, b) =>
  Buffer.compare(Buffer.from(sortKey(a)), Buffer.from(sortKey(b)));

test('names sort as on a record shelf', () => {
  const shelf = [
    '!!!',
    '2 Lanterns',
    '10 Lanterns',
    '"Almost"',
    'apple',
    'The Beacons',
    'Écluse',
    'Edge',
    'Łąka',
    'Theatre',
    'Зима',
    '雨',
  ];
  assert.deepEqual(shelf.toReversed().sort(inByteOrder), shelf);
});

test('every Unicode spelling of a name has the same keys', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      const [composed, decomposed] = ['NFC', 'NFD'].map(form =>
        name.normalize(form),
      );
      assert.equal(searchText(composed), searchText(decomposed));
      assert.equal(sortKey(composed), sortKey(decomposed));
    }),
    { seed: 11, numRuns: 300 },
  );
});

test('no name makes an empty word, or a key too long for an index', () => {
  fc.assert(
    fc.property(anyText, fc.string(), (title, artist) => {
      assert.ok(Buffer.byteLength(sortKey(title)) <= 400);
      for (const word of searchText(title, artist, 'Album').split(' ')) {
        assert.ok(word.length > 0 && Buffer.byteLength(word) <= 160);
      }
    }),
    { seed: 12, numRuns: 60 },
  );
});
