import { genreKey } from '../../../../protocol/genreKey.js';
import { CHIP_NAMES } from './chipNames.js';

const NAME_WORDS_MAX = 6;

/** The `chips` by each name that they go by. "70s" is the decade of that name with the most tracks. */
export function chipsByName(chips) {
  const kinds = Object.keys(CHIP_NAMES);
  const weakestFirst = chips.toSorted(
    (a, b) =>
      kinds.indexOf(b.kind) - kinds.indexOf(a.kind) || a.count - b.count,
  );
  return new Map(
    weakestFirst.flatMap(({ kind, value }) =>
      CHIP_NAMES[kind](value).map(name => [genreKey(name), { kind, value }]),
    ),
  );
}

/** The chips that the words of a query name. "acid jazz" names one genre rather than two. */
export function chipsNamedIn(query, byName) {
  const words = query.split(/[\s,]+/).filter(Boolean);
  const named = new Map();
  for (let at = 0; at < words.length; at += 1) {
    for (let count = NAME_WORDS_MAX; count > 0; count -= 1) {
      const key = genreKey(words.slice(at, at + count).join(' '));
      const chip = key && byName.get(key);
      if (chip) {
        named.set(`${chip.kind} ${chip.value}`, chip);
        at += count - 1;
        break;
      }
    }
  }
  return [...named.values()];
}
