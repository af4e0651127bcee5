import { nameKey } from '../names.js';

const ARTISTS_PER_CREDIT = 20;
const CREDIT_MAX_CHARS = 500;
// "Ft." is a fort after an article or a linking word, and feet after a round number.
const FORT_OR_FEET = String.raw`(?<=(?:^| )(?:the|of|at|and|with|[&+]|\d+0)|,) ft\.`;
// Slashes, commas and ampersands are parts of too many real names to split at.
const SEPARATOR = new RegExp(
  String.raw`[;；] ?|\\\\|(?!${FORT_OR_FEET}) [([]?(?:feat\.|ft\.|featuring )| [([](?:feat|ft) `,
  'i',
);
// With a capital and no full stop, the word may well be part of a name.
const BARE_FEATURING = / (?:feat|ft) /;

export const VARIOUS_ARTISTS = 'Various Artists';
export const UNKNOWN_ARTIST = 'Unknown Artist';

function splitCredit(credit) {
  const names = credit
    .split(SEPARATOR)
    .flatMap(name => name.split(BARE_FEATURING));
  return names.length === 1
    ? names
    : names.map(name => name.replace(/^([^([]*)[)\]]$/, '$1').trim());
}

/**
 * The `text` to show for an artist tag's values, the `names` of the artists in
 * it, and the `key` of the first. `listed` is a tag that names them one by one.
 */
export function creditOf(values, listed = values) {
  const text = values.join(', ').slice(0, CREDIT_MAX_CHARS).toWellFormed();
  const names = listed.flatMap(splitCredit).filter(Boolean);
  if (/^(various( artists?)?|v[./]?a\.?)$/i.test(text)) {
    return wholeCredit(VARIOUS_ARTISTS);
  }
  return names.length > 0
    ? {
        text,
        names: names.slice(0, ARTISTS_PER_CREDIT),
        key: nameKey(names[0]),
      }
    : wholeCredit(text);
}

export const wholeCredit = name => ({
  text: name,
  names: [name],
  key: nameKey(name),
});
