import meanBy from 'lodash/meanBy.js';

// [words in a genre's name, intensity, cheer, pulse]. Model-labelled, and used only until analysis.
const HINTS = [
  [/ambient|new age|drone|meditat|lullab|sleep/, 0.08, 0.6, 0.05],
  [/classical|piano|choral|chamber|baroque/, 0.18, 0.55, 0.1],
  [/chill|downtempo|lo-?fi|lounge|easy|bossa/, 0.25, 0.6, 0.4],
  [/folk|acoustic|songwriter/, 0.28, 0.6, 0.25],
  [/ballad|slowcore|sad|nocturne|fado|trip.?hop/, 0.3, 0.2, 0.25],
  [/jazz|soundtrack|score/, 0.35, 0.55, 0.2],
  [/blues/, 0.42, 0.35, 0.3],
  [/country|soul|r&b|reggae|gospel/, 0.5, 0.7, 0.4],
  [/pop|indie/, 0.6, 0.75, 0.5],
  [/hip.?hop|\brap/, 0.62, 0.45, 0.55],
  [/funk|disco|latin|salsa|\bska|afrobeat/, 0.68, 0.8, 0.6],
  [/electro/, 0.68, 0.45, 0.55],
  [/rock|alternative|grunge/, 0.75, 0.48, 0.35],
  [/dance|house|techno|trance|edm/, 0.8, 0.5, 0.7],
  [/metal|punk|hardcore|industrial|dubstep|drum.*bass/, 0.92, 0.35, 0.35],
];

/** What a track probably feels like, going by its genres' names, or null. */
export function feelOfGenres(names) {
  const words = names.join(' ').toLowerCase();
  const hints = HINTS.filter(([pattern]) => pattern.test(words));
  return hints.length === 0
    ? null
    : {
        intensity: meanBy(hints, 1),
        cheer: meanBy(hints, 2),
        pulse: meanBy(hints, 3),
      };
}
