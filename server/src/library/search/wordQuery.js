import { searchTerms, withoutArticle } from '../../../../protocol/textKeys.js';

// More words cannot narrow a result much further, and each costs an index look-up.
const MAX_TERMS = 12;

// These build the text of a PostgreSQL tsquery.
export const wholeWord = word => `'${word.replace(/['\\]/g, '$&$&')}'`;
export const wordStart = word => `${wholeWord(word)}:*`;
export const allOf = parts => `(${parts.join(' & ')})`;
export const anyOf = parts => `(${parts.join(' | ')})`;

export const queryTerms = query => searchTerms(query).slice(0, MAX_TERMS);

/** Matches a term in either of its spellings, with `match` as `wholeWord` or `wordStart`. */
export function matchTerm({ words, joined }, match) {
  const apart = allOf(words.map(match));
  return joined ? anyOf([apart, match(joined)]) : apart;
}

/** What a row `must` match to be found, and what ranks it: matching all that was `typed`, `wholly`, or its name `partly`. */
export function wordQuery(terms) {
  const starts = terms.map(term => matchTerm(term, wordStart));
  return {
    must: allOf(starts.slice(-withoutArticle(terms).length)),
    typed: allOf(starts),
    wholly: allOf(terms.map(term => matchTerm(term, wholeWord))),
    partly: anyOf(starts),
  };
}
