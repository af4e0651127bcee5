import { withoutExtension } from '../../files/fileKinds.js';
import { nameKey } from '../names.js';
import { nameOf } from '../storedPaths.js';

const NUMBERED =
  /^[([#]?(?:(?<disc>\d{1,2})[-.](?=\d\d(?!\d)))?(?<side>[A-Ha-h])?(?<digits>\d{1,3})(?:(?<mark>[ .]?[-–_)\]]+ ?|\.(?!\d) ?| \. )| |$)(?<title>.*)/;
// "CD2 - 03", "d2t03" and "Track 03", each with more to follow.
const WORDY_DISC =
  /^(?:cd|dis[ck]|d(?=\d+t)) ?(\d{1,2})(?:[ ._-]+|t)(?=\d\d(?!\d))/i;
const WORDY_TRACK = /^track ?(?=\d{1,3}[ ._-]+\D)/i;
const BEFORE_LONE_NUMBER = /^\D.*? [-–] (?=\d\d [-–] )/;
const DASH = / [-–] /;

export const readable = name =>
  (name.includes(' ') ? name : name.replaceAll('_', ' '))
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const stemOf = path => readable(withoutExtension(nameOf(path)));

const numbersIn = name =>
  NUMBERED.exec(name.replace(WORDY_DISC, '$1-').replace(WORDY_TRACK, ''))
    ?.groups;

/**
 * Whether a folder's files are mostly numbered, whether they count "101", "102",
 * "201" by disc, and the `prefix` that all have ahead of their numbers.
 */
export function numberingOf(paths) {
  const stems = paths.map(stemOf);
  const numbered = stems.filter(stem => stem.split(DASH).some(numbersIn));
  const [prefix = ''] = BEFORE_LONE_NUMBER.exec(stems[0]) ?? [];
  const isNumbered = numbered.length > Math.max(1, stems.length / 2);
  const isShared = isNumbered && stems.every(stem => stem.startsWith(prefix));
  const isByDisc =
    stems.every(stem => /^[1-9](?!00)[0-3]\d(?!\d)/.test(stem)) &&
    stems.some(stem => stem.startsWith('01', 1));
  return { isNumbered, isByDisc, prefix: isShared ? prefix : '' };
}

/** What stands before and after the first dash of "Artist - Album", or nothing. */
export const aroundDash = text => /^(.+?) [-–] (.+)/.exec(text)?.slice(1) ?? [];

export function withoutPrefixes(text, names) {
  const [first, rest] = aroundDash(text);
  return first && names.some(name => name && nameKey(name) === nameKey(first))
    ? withoutPrefixes(rest, names)
    : text;
}

/**
 * The `{ title, disc, side, number }` in a file's name. "99 Kites" is a title,
 * unless the files around it are numbered too.
 */
export function namesInFile(path, { numbering, artist, album }) {
  const bare = text => withoutPrefixes(text, [artist, album]);
  const name =
    bare(stemOf(path).slice(numbering.prefix.length)) || nameOf(path);
  const { disc, side, digits, mark, title } = numbersIn(name) ?? {};
  const standsAlone = !side && (/ $/.test(mark) || /^0./.test(digits));
  if (!digits || !(numbering.isNumbered || standsAlone)) {
    const number = Number(/^track ?(\d{1,3})$/i.exec(name)?.[1]) || undefined;
    return { title: name, number };
  }
  return {
    title: bare(title) || name,
    disc: Number(numbering.isByDisc ? digits[0] : disc) || undefined,
    side: side?.toUpperCase(),
    number: Number(digits.slice(numbering.isByDisc ? 1 : 0)) || undefined,
  };
}
