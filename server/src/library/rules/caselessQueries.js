import sql, { join } from 'sql-template-tag';

const lowerLetter = letter =>
  letter === 'ς' ? 'σ' : [...letter.toLowerCase()][0];
const lowered = text => [...text].map(lowerLetter).join('');

/**
 * What `lower` does beyond ASCII depends on the database's locale, and is slow.
 * Only the letters of the `wanted` text can match, so only those are folded.
 */
function foldedFor(wanted, value) {
  const letters = [...new Set(wanted + wanted.toUpperCase())]
    .filter(letter => letter > '\x7f')
    .join('');
  const plain = sql`lower(${value} collate "C")`;
  return letters
    ? sql`case when octet_length(${value}) = length(${value}) then ${plain}
        else translate(lower(normalize(${value}) collate "C"), ${`${letters}ς`}, ${`${lowered(letters)}σ`}) end`
    : plain;
}

/** A test of whether a value is like any of the `texts`, each within `pattern(text)`, whatever the case. */
export const likeAny = (texts, pattern) => value => {
  const patterns = texts.map(text =>
    pattern(lowered(text).replace(/[\\%_]/g, '\\$&')),
  );
  return sql`${foldedFor(texts.join(''), value)} like any(array[${join(patterns)}])`;
};
