import escapeRegExp from 'lodash/escapeRegExp.js';
import { allOf, anyOf, matchTerm, wholeWord, wordStart } from './wordQuery.js';

// One slip in anything shorter leaves too little to go by.
const MIN_QUERY_CHARS = 4;
const MIN_WORD_CHARS = 3;
const MAX_RESPELLINGS = 40;

/** A pattern for `word` with one letter wrong, missing or extra, or two swapped. */
function oneSlipFrom(word) {
  const letters = [...word].map(escapeRegExp);
  const variants = letters.flatMap((letter, at) => [
    letters.toSpliced(at, 1, `.?(?:${letter})?`),
    letters.toSpliced(at, 2, letters[at + 1], letter),
  ]);
  return [...variants, [...letters, '.']]
    .map(variant => variant.join(''))
    .join('|');
}

const numbersIn = words =>
  words
    .join(' ')
    .match(/\p{N}+/gu)
    ?.join();

// Whoever types 1975 does not mean 1972.
const keepsNumbers = (typed, mended) =>
  [undefined, numbersIn(mended)].includes(numbersIn(typed));

/** The words that may have been meant: whole ones, then the shortest that only begin so. */
function respell(word, vocabulary) {
  if (word.length < MIN_WORD_CHARS) {
    return { whole: [], all: [] };
  }
  const slip = oneSlipFrom(word);
  const found = (
    vocabulary.match(new RegExp(`^(?:${slip}).*`, 'gmu')) ?? []
  ).filter(one => keepsNumbers([word], [one]));
  const wholeSlip = new RegExp(`^(?:${slip})$`, 'u');
  const whole = found.filter(one => wholeSlip.test(one));
  const shortestFirst = found.sort((a, b) => a.length - b.length);
  return {
    whole,
    all: [...new Set([...whole, ...shortestFirst.slice(0, MAX_RESPELLINGS)])],
  };
}

const spelling = term => term.joined ?? term.words.join(' ');

/** Each way to mend one term, or two neighbours, as `{ at, span, must, wholly }`. */
function mendings(terms, at, vocabulary) {
  const isWord = word => vocabulary.includes(`\n${word}\n`);
  const asWords = (span, words) => ({
    at,
    span,
    must: allOf(words.map(wordStart)),
    wholly: allOf(words.map(wholeWord)),
  });
  const word = spelling(terms[at]);
  const { whole, all } = respell(word, vocabulary);
  const respelled = all.length > 0 && {
    at,
    span: 1,
    must: anyOf(all.map(wholeWord)),
    wholly: anyOf([word, ...whole].map(wholeWord)),
  };
  const pair = terms.slice(at, at + 2).map(spelling);
  const withNext = pair.length > 1 && pair.join('');
  const parted = Array.from(word, (_, cut) => [
    word.slice(0, cut),
    word.slice(cut),
  ]).filter(halves => keepsNumbers([word], halves) && halves.every(isWord));
  return [
    respelled,
    withNext &&
      keepsNumbers(pair, [withNext]) &&
      isWord(withNext) &&
      asWords(2, [withNext]),
    ...parted.map(halves => asWords(1, halves)),
  ].filter(Boolean);
}

/**
 * The word query for `terms` with one typo put right, a missing or stray space
 * included, or null if there is none. `vocabulary` has a line break round each word.
 */
export function fuzzyQuery(terms, vocabulary) {
  const unknown = terms.flatMap((term, at) =>
    term.words.every(word => vocabulary.includes(`\n${word}`)) ? [] : at,
  );
  const covers = ({ at, span }) =>
    unknown.every(place => place >= at && place < at + span);
  const ways = terms
    .flatMap((_, at) =>
      covers({ at, span: 2 }) ? mendings(terms, at, vocabulary) : [],
    )
    .filter(covers);
  if (ways.length === 0) {
    return null;
  }
  const mended = (part, match) => {
    const typed = terms.map(term => matchTerm(term, match));
    return ways.map(way => typed.toSpliced(way.at, way.span, way[part]));
  };
  const starts = mended('must', wordStart);
  const must = anyOf(starts.map(allOf));
  return {
    must,
    typed: must,
    wholly: anyOf(mended('wholly', wholeWord).map(allOf)),
    partly: anyOf([...new Set(starts.flat())]),
  };
}

export const mayHoldTypo = terms =>
  terms.map(spelling).join('').length >= MIN_QUERY_CHARS;
