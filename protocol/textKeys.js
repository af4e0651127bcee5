import deburr from 'lodash/deburr.js';

// Both keep index entries far below PostgreSQL's size limit.
const SORT_KEY_MAX_CHARS = 100;
const WORD_MAX_CHARS = 40;
const NUMBER_WIDTH = 6;

/** Stands between the fields of a search text. */
export const FIELD_BREAK = ' | ';

// Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points.
// Other scripts' marks are part of their letters.
const ACCENTS = /(?=\p{M})[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/gu;
const LETTER_RUNS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const UNSPACED_RUN =
  /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;

// A Japanese keyboard types hiragana first.
const KATAKANA = /[ァ-ヶヽヾ]/g;
const asHiragana = kana => String.fromCharCode(kana.charCodeAt(0) - 0x60);

const firstChars = (text, count) =>
  text.length > count ? [...text].slice(0, count).join('') : text;

/** Lower case, without accents. */
export function fold(text) {
  if (/^[ -~]*$/.test(text)) {
    return text.toLowerCase();
  }
  const bare = text
    .replace(/[´ʼ]/g, "'")
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .normalize('NFC');
  return deburr(bare.toLowerCase())
    .replaceAll('ς', 'σ')
    .replace(KATAKANA, asHiragana);
}

// Scripts without spaces become overlapping pairs, so any part of a title is a word beginning.
function splitUnspaced(run) {
  return run.split(UNSPACED_RUN).flatMap((piece, index) => {
    if (index % 2 === 0) {
      return piece === '' ? [] : piece;
    }
    return [...piece].map((char, at, chars) => char + (chars[at + 1] ?? ''));
  });
}

/**
 * The space-separated terms of a text. Each has its `words`, and where
 * punctuation parts them ("AC/DC", "don't"), the `joined` spelling too.
 */
export function searchTerms(text) {
  const shorten = word => firstChars(word, WORD_MAX_CHARS);
  const chunks = fold(text).match(/[^\s|\p{Cc}]+/gu) ?? [];
  const terms = chunks
    .map(chunk => chunk.match(LETTER_RUNS))
    .filter(Boolean)
    .map(runs => ({
      words: runs.flatMap(splitUnspaced).map(shorten),
      joined: runs.length > 1 ? shorten(runs.join('')) : null,
    }));
  // A name such as "!!!" has only its symbols to be found by.
  return terms.length > 0
    ? terms
    : chunks.map(chunk => ({ words: [shorten(chunk)], joined: null }));
}

/** "The Beatles" also finds "Beatles". */
export const withoutArticle = terms =>
  terms.length > 1 && `${terms[0].words}` === 'the' ? terms.slice(1) : terms;

/** The pairs that arise when the parts of a Korean or Japanese name are run together. */
function pairsAcrossGaps(terms) {
  const words = terms.flatMap(term => term.words);
  return words
    .slice(1)
    .map((word, at) => [words[at], [...word][0]])
    .filter(pair =>
      pair.every(one => one.length === 1 && UNSPACED_RUN.test(one)),
    )
    .map(pair => pair.join(''));
}

const otherSpellings = (field, terms) => [
  ...terms.flatMap(term => term.joined ?? []),
  ...(UNSPACED_RUN.test(field) ? pairsAcrossGaps(terms) : []),
  ...(field.includes('&') ? ['and'] : []),
];

function spellingsOf(field) {
  // Most names are plain words, and a scan comes here for each of them.
  if (/^[a-z\d]+( [a-z\d]+)*$/i.test(field)) {
    return { words: field.toLowerCase(), others: [] };
  }
  const terms = searchTerms(field);
  return {
    words: terms.flatMap(term => term.words).join(' '),
    others: otherSpellings(field, terms),
  };
}

/** What a row is found by. Give its own name first, then its artists, then its album. */
export function searchText(...given) {
  const fields = [...new Set(given)].filter(Boolean).map(spellingsOf);
  return [
    ...fields.map(({ words }) => words),
    fields.flatMap(({ others }) => others).join(' '),
  ]
    .filter(Boolean)
    .join(FIELD_BREAK);
}

/** Orders names byte by byte, without case, accents, leading punctuation or "The", and 2 before 10. */
export function sortKey(name) {
  const folded = fold(name)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const key = folded
    .replace(/^[^\p{L}\p{N}]*(the\s+[^\p{L}\p{N}]*)?/u, '')
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
  // Names made of symbols come first, beside the numbers.
  return firstChars(key || `#${folded}`, SORT_KEY_MAX_CHARS);
}
