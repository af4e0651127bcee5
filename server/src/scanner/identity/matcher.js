import { groupBy } from '../../groupBy.js';

const keyOf = ({ same }, track) => same.map(clue => clue(track)).join('\n');

/** Pairs files with known tracks by rules. Each track is given out once, the earliest listed first. */
export function createMatcher(knownTracks) {
  const free = new Set(knownTracks.toReversed());
  const indexes = new Map();

  function find(rule, file) {
    if (free.size === 0) {
      return undefined;
    }
    if (!indexes.has(rule)) {
      indexes.set(
        rule,
        groupBy(free, known => keyOf(rule, known)),
      );
    }
    const alike = indexes.get(rule).get(keyOf(rule, file)) ?? [];
    while (alike.length > 0 && !free.has(alike.at(-1))) {
      alike.pop();
    }
    return alike.findLast(known => free.has(known) && rule.when(known, file));
  }

  return {
    canMatch: (rules, file) => rules.some(rule => find(rule, file)),
    /** A map from each file that has a match to its track. */
    match(rules, files) {
      const matches = new Map();
      for (const rule of rules) {
        for (const file of files) {
          const known = !matches.has(file) && find(rule, file);
          if (known) {
            free.delete(known);
            matches.set(file, known);
          }
        }
      }
      return matches;
    },
  };
}
