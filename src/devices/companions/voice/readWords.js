import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { searchTerms } from '../../../../protocol/textKeys.js';
import {
  ANY_MUSIC,
  ANYTHING_BY,
  ASKING,
  CLOSING,
  FEEL_WORDS,
  FILLERS,
  KIND_FIRST,
  KIND_LAST,
  KIND_WORDS,
  LIKED,
  PADDING,
} from './vocabulary.js';

const ALL_FEEL_WORDS = Object.values(FEEL_WORDS).flatMap(Object.values).flat();

/** Without case, accents or punctuation. */
export const plainWords = text =>
  searchTerms(text).flatMap(({ words }) => words);

/** The wave or the likes, where the words describe music and name none. */
function described(text) {
  const words = text.replace(/\bwork(ing)? out\b/, 'workout').split(' ');
  const has = list => words.some(word => list.includes(word));
  const hasOnly = list =>
    words.every(word => [...list, ...ANY_MUSIC, ...FILLERS].includes(word));
  if (has(LIKED) && hasOnly([...LIKED, 'tracks'])) {
    return { kind: 'liked' };
  }
  const isWave =
    text === '' ||
    (has([...ANY_MUSIC, ...ALL_FEEL_WORDS]) && hasOnly(ALL_FEEL_WORDS));
  const item = pickBy(mapValues(FEEL_WORDS, named => findKey(named, has)));
  return (
    isWave && {
      kind: 'wave',
      item,
      // "Workout" may be a playlist too, and "Happy" a track.
      isCertain: words.includes('wave') || !has(ALL_FEEL_WORDS),
    }
  );
}

function withKind(text) {
  const [, firstWord, nameAfter] = KIND_FIRST.exec(text) ?? [];
  const [, nameBefore, lastWord] = KIND_LAST.exec(text) ?? [];
  return [
    { kind: KIND_WORDS.get(firstWord), name: nameAfter },
    { kind: KIND_WORDS.get(lastWord), name: nameBefore },
    {
      kind: ANYTHING_BY.test(text) && 'artist',
      name: text.replace(ANYTHING_BY, ''),
    },
  ].filter(({ kind }) => kind);
}

function withArtist(reading) {
  const [, name, artist] = /^(.+) by (.+)$/.exec(reading.name) ?? [];
  return name ? [reading, { ...reading, name, artist }] : [reading];
}

/**
 * The ways to understand a request. Each of `readings` is `{ name, kind?, artist? }`, the most
 * literal first, since a title can hold any word: "Play with Fire", "Stand by Me", "Song 2".
 */
export function readWords(words) {
  const whole = plainWords(words).join(' ');
  const request = whole.replace(CLOSING, '');
  const wanted = request.replace(ASKING, '');
  const readings = [
    ...[request, whole.replace(ASKING, '')].map(name => ({
      name,
      isLiteral: true,
    })),
    ...[
      { name: wanted },
      ...withKind(wanted),
      { name: wanted.replace(PADDING, '') },
    ].flatMap(withArtist),
  ];
  return {
    described: described(wanted),
    shuffle: ASKING.exec(request)?.[1] === 'shuffle',
    readings: uniqBy(readings, reading => JSON.stringify(reading)),
  };
}
