import { genreKey } from '../../../../protocol/genreKey.js';

const NAME_WORDS_MAX = 6;
const DECADE_WORDS =
  'noughties tens twenties thirties forties fifties sixties seventies eighties nineties'.split(
    ' ',
  );

/** What people type for a chip of each kind. Where two share a name, the earlier kind has it. */
const NAMES = {
  decade: year => [
    `${year}s`,
    `${year}s`.slice(-3),
    DECADE_WORDS[(year % 100) / 10],
  ],
  genre: name => [name],
  format: codec => [codec],
  lossless: () => ['lossless'],
  mood: mood => [mood],
  liked: () => ['liked', 'loved', 'favourites', 'favorites'],
  rating: stars => [`${stars} star`, `${stars} stars`],
  unplayed: () => ['unplayed', 'never played'],
  releaseType: type => [type, `${type}s`],
  label: name => [name, name.replace(/ (records|recordings)$/i, '')],
};

/** The `chips` by each name that they go by. "70s" is the decade of that name with the most tracks. */
export function chipsByName(chips) {
  const kinds = Object.keys(NAMES);
  const weakestFirst = chips.toSorted(
    (a, b) =>
      kinds.indexOf(b.kind) - kinds.indexOf(a.kind) || a.count - b.count,
  );
  return new Map(
    weakestFirst.flatMap(({ kind, value }) =>
      NAMES[kind](value).map(name => [genreKey(name), { kind, value }]),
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
