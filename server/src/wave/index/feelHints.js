import deburr from 'lodash/deburr.js';
import meanBy from 'lodash/meanBy.js';

// What tags say of a feel, as [words, intensity, cheer, pulse]. The values are model-labelled.
const BY_GENRE = [
  [/ambient|new age|drone|meditat|lullab|sleep/, 0.08, 0.75, 0.05],
  [/classical|piano|choral|chamber|baroque/, 0.18, 0.55, 0.1],
  [/chill|downtempo|lo-?fi|lounge|easy|bossa/, 0.25, 0.7, 0.4],
  [/folk|acoustic|songwriter/, 0.28, 0.6, 0.25],
  [/ballad|slowcore|sad|nocturne|fado|trip.?hop/, 0.3, 0.2, 0.25],
  [/jazz|soundtrack|score/, 0.35, 0.55, 0.2],
  [/blues/, 0.42, 0.35, 0.3],
  [/country|soul|r&b|reggae|gospel/, 0.5, 0.7, 0.4],
  [/pop|indie/, 0.6, 0.75, 0.5],
  [/hip.?hop|\brap/, 0.62, 0.45, 0.55],
  [/funk|disco|latin|salsa|\bska|afrobeat/, 0.68, 0.8, 0.6],
  [/electro/, 0.68, 0.45, 0.55],
  [/rock|alternative|grunge/, 0.75, 0.45, 0.35],
  [/dance|house|techno|trance|edm/, 0.8, 0.5, 0.7],
  [/metal|punk|hardcore|industrial|dubstep|drum.*bass/, 0.92, 0.15, 0.35],
];

const beginningWith = stems => new RegExp(`\\b(${stems.replace(/\s+/g, '|')})`);

// In English, German, French and Spanish, without accents.
const BY_MOOD_TAG = [
  [
    `calm relax peace seren sooth gentle mellow chill dreamy quiet tranquil meditat laid.?back
     ruhig entspann sanft friedlich paisible detend doux relaj suave`,
    0.1,
    0.9,
    0.2,
  ],
  [
    `sad(ness)?\\b melanch?ol somb gloom mourn sorrow wistful depress plaintive elegiac bleak lonely
     bittersweet traurig wehmut schwermut trist`,
    0.15,
    0.1,
    0.2,
  ],
  [
    `happy upbeat cheer joy fun\\b playful sunny uplift carefree celebrat exuberant festiv party feel.?good
     frohlich heiter glucklich lustig heureu enjoue alegre feliz`,
    0.7,
    0.9,
    0.5,
  ],
  [
    `energ ag+res+i angry fierce fiery intens powerful driving hostile brutal rebell
     wutend kraftvoll puissant furieu enojad furios`,
    0.95,
    0.1,
    0.5,
  ],
].map(([stems, ...feel]) => [beginningWith(stems), ...feel]);

/** Some taggers write what a track is not, such as "Not happy" or "non_aggressive". */
const NEGATED = /^(not?|non|nicht|pas|low)\b/;

const meanFeel = hints => [1, 2, 3].map(column => meanBy(hints, column));

/** `[intensity, cheer, pulse]`, each NaN where the names say nothing. */
export function feelOfGenres(names) {
  const words = names.join(' ').toLowerCase();
  return meanFeel(BY_GENRE.filter(([pattern]) => pattern.test(words)));
}

/** A bit for each mood that a track's mood tags name. */
export function moodTagBits(tags) {
  const phrases = tags
    .flatMap(tag => deburr(tag).toLowerCase().split(/[;,/]/))
    .map(phrase => phrase.replaceAll('_', ' ').trim())
    .filter(phrase => !NEGATED.test(phrase));
  return BY_MOOD_TAG.reduce(
    (bits, [pattern], bit) =>
      bits | (phrases.some(phrase => pattern.test(phrase)) << bit),
    0,
  );
}

export const feelOfMoodTags = bits =>
  meanFeel(BY_MOOD_TAG.filter((_, bit) => bits & (1 << bit)));
