import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

export const TITLE_LEADING = 1.06;
const SMALLEST = 24;
// Chinese, Japanese and Korean letters are square, and a line can break after any of them.
const SQUARE = /[\u2e80-\uffff]/;
const WORDS = /[\u2e80-\uffff]|[^\s\u2e80-\uffff]+\s?/g;

/** A little more than the letter's width, as a share of the font size. */
function letterEms(letter) {
  if (SQUARE.test(letter)) {
    return 1;
  }
  if (/[\sijlI.,:']/.test(letter)) {
    return 0.26;
  }
  if (/[mw]/i.test(letter)) {
    return 0.88;
  }
  return letter === letter.toLowerCase() ? 0.54 : 0.7;
}

/** Infinite if a word is longer than a line. */
function countLines(wordsEms, lineEms) {
  let lines = 1;
  let used = 0;
  for (const ems of wordsEms) {
    const wraps = used + ems > lineEms;
    lines += Number(wraps);
    used = wraps ? ems : used + ems;
  }
  return Math.max(...wordsEms) > lineEms ? Infinity : lines;
}

/** The font size, up to `largest`, at which a title fits a box with none of its words broken. */
export function titleSize(title, { width, height, largest }) {
  const words = title.match(WORDS) ?? [];
  const wordsEms = words.map(word => sumBy([...word], letterEms));
  const fits = size =>
    countLines(wordsEms, width / size) * size * TITLE_LEADING <= height;
  return range(largest, SMALLEST, -2).find(fits) ?? SMALLEST;
}
