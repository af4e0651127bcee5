import { genreKey } from '../../../../protocol/genreKey.js';

// Words that join or qualify genres without relating them.
const STOP_WORDS = new Set(['and', 'the', 'music', 'new', 'post', 'classic']);

export const wordsOfGenre = name =>
  (name?.toLowerCase().match(/\p{L}{3,}/gu) ?? []).filter(
    word => !STOP_WORDS.has(word),
  );

/** Gives each genre a code, from 1 up, and each list of genres a number. */
export function createGenres() {
  const codesByKey = new Map();
  const listNumbers = new Map();
  const names = [null];
  const lists = [];

  function ensureCode(name) {
    const key = genreKey(name);
    if (!codesByKey.has(key)) {
      codesByKey.set(key, names.length);
    }
    names[codesByKey.get(key)] = name;
    return codesByKey.get(key);
  }

  return {
    names,
    lists,
    codeOf: key => codesByKey.get(key),
    ensureList(listedNames) {
      const joined = listedNames.join('\n');
      if (!listNumbers.has(joined)) {
        listNumbers.set(joined, lists.push(listedNames.map(ensureCode)) - 1);
      }
      return listNumbers.get(joined);
    },
  };
}
