import { STARS } from '../marks.js';

const is = field => value => ({ is: { [field]: value } });
const atLeast = field => stars => ({ inTheRange: { [field]: [stars, STARS] } });

const SHARED = {
  genre: is('genre'),
  decade: year => ({ inTheRange: { firstYear: [year, Number(year) + 9] } }),
  label: is('label'),
  releaseType: is('releaseType'),
  format: is('codec'),
  lossless: is('lossless'),
  mood: is('waveMood'),
};

/** A chip is `{ kind, value }`. For each list, the rule that a value of each kind stands for. */
export const CHIPS = {
  tracks: {
    ...SHARED,
    liked: is('loved'),
    rating: atLeast('rating'),
    unplayed: () => ({ is: { playCount: 0 } }),
  },
  albums: {
    ...SHARED,
    liked: is('albumLoved'),
    rating: atLeast('albumRating'),
  },
};

/** Chips of one kind widen a list, and chips of different kinds narrow it. A chip may bring its own `rule`. */
export function rulesOfChips(list, chips) {
  const kinds = [...new Set(chips.map(chip => chip.kind))];
  return {
    all: kinds.map(kind => {
      const any = chips
        .filter(chip => chip.kind === kind)
        .map(({ value, rule }) => rule ?? CHIPS[list][kind](value));
      return any.length > 1 ? { any } : any[0];
    }),
  };
}
