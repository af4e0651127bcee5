// Words that join or qualify genres without making them kin.
const EMPTY_WORDS = new Set(['and', 'the', 'music', 'new', 'post', 'classic']);
const SHARED_WORD_KINSHIP = 0.6;

export const wordsOfGenre = name =>
  (name.toLowerCase().match(/\p{L}{3,}/gu) ?? []).filter(
    word => !EMPTY_WORDS.has(word),
  );

/**
 * Gives, for a genre's code, its kinship with every genre by code: 1 with
 * itself, and less where names share a word, as "Indie Rock" and "Rock" do.
 */
export function createGenreKinship(names) {
  const words = names.map(name => wordsOfGenre(name ?? ''));
  const rows = Array(names.length).fill(null);

  function measure(code) {
    const row = Float32Array.from(words, otherWords =>
      otherWords.some(word => words[code].includes(word))
        ? SHARED_WORD_KINSHIP
        : 0,
    );
    row[code] = 1;
    return row;
  }

  return code => (rows[code] ??= measure(code));
}
