/** Equal for names that differ only in case, width, unseen marks, or the style of quotes and dashes. */
export const nameKey = name =>
  /^[ -_a-~]*$/.test(name)
    ? name.toLowerCase()
    : name
        .replace(/[‘’`´]/g, "'")
        .replace(/\p{Cf}/gu, '')
        .normalize('NFKC')
        .trim()
        // By way of capitals, "ß" meets "ss", and Turkish "ı" and "İ" meet "i".
        .toUpperCase()
        .replaceAll('İ', 'I')
        .toLowerCase()
        .replace(/[“”]/g, '"')
        .replace(/\p{Pd}/gu, '-');

const wordsOf = name =>
  ` ${
    nameKey(name)
      .match(/[\p{L}\p{N}]+/gu)
      ?.join(' ') ?? name
  } `;

/** Whether the words of `name` are in `text`, whatever marks a file system took out of it. */
export const mentions = (text, name) =>
  name !== '' && wordsOf(text).includes(wordsOf(name));

const hasMixedCase = text => /\p{Lu}/u.test(text) && /\p{Ll}/u.test(text);

/** The most used of `[value, count]` pairs. A tie never depends on their order. */
export function mostUsed(counts) {
  const [best] = [...counts].sort(
    ([one, oneCount], [other, otherCount]) =>
      otherCount - oneCount ||
      hasMixedCase(other) - hasMixedCase(one) ||
      (one < other ? 1 : -1),
  );
  return best?.[0];
}

export function countEach(values) {
  const counts = new Map();
  for (const value of values.filter(Boolean)) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

/** The usual one among spellings or years; missing ones do not count. */
export const usual = values => mostUsed(countEach(values));
