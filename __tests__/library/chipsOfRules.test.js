import fc from 'fast-check';
import { rulesOfChips } from '../../protocol/rules/chips.js';
import { readRules } from '../../protocol/rules/readRules.js';
import { chipKey } from '../../src/library/chips.js';
import { chipsOfRules, playlistChip } from '../../src/library/chipsOfRules.js';

const CHIPS = [
  ...Object.entries({
    genre: ['Jazz', 'Soul'],
    decade: [1970, '1990'],
    label: ['Lantern'],
    mood: ['calm'],
    lossless: ['false'],
    liked: ['true'],
    rating: ['4'],
  }).flatMap(([kind, values]) => values.map(value => ({ kind, value }))),
  playlistChip('00000000-0000-4000-8000-000000000001'),
];
const keysOf = chips => chips.map(chipKey).sort();

test('the rules of any chips give those chips back, also once the server has read them', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('tracks', 'albums'),
      fc.shuffledSubarray(CHIPS),
      (list, chips) => {
        const sent = rulesOfChips(list, chips);
        for (const rules of [sent, readRules(sent)]) {
          expect(keysOf(chipsOfRules(rules))).toEqual(keysOf(chips));
          expect(rulesOfChips('tracks', chipsOfRules(rules))).toEqual(rules);
        }
      },
    ),
    { seed: 1 },
  );
});

test('rules that no chip stands for are kept as they are', () => {
  const rules = {
    all: [
      { is: { genre: 'Jazz' } },
      { is: { genre: 'Live' } },
      { is: { loved: false } },
      { any: [{ gt: { bpm: 90 } }, { all: [] }] },
    ],
  };
  const chips = chipsOfRules(rules);
  expect(chips.filter(({ isCustom }) => isCustom)).toHaveLength(3);
  expect(rulesOfChips('tracks', chips)).toEqual(rules);
});
