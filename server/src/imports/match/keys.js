import { fold } from '../../../../protocol/textKeys.js';

// A note is what stands in brackets, or after a dash at the end.
const NOTES = /[([]([^()[\]]*)[)\]]|\s\p{Pd}\s((?:(?!\s\p{Pd}\s)[^()[\]])*)/gu;
const GUESTS = /^(feat|ft|featuring)\b/;
const TRAILING_GUESTS = /\s(feat\.?|ft\.?|featuring)\s(?:(?!\s-\s)[^([])*/;
const REMASTER =
  /^(\d{4} )?(- )?(digital(ly)? )?re-?master(ed)?( in|,)?( \d{4})?( version)?( \d{4})?$/;
const EDITION =
  /\b(re-?master(ed)?|deluxe|expanded|edition|anniversary|bonus|reissue|explicit)\b|^(single|ep)$/;
const OTHER_TAKE =
  /\b(live|unplugged|in concert|remix(es|ed)?|acoustic|demos?|instrumentals?|karaoke)\b/;
const JOINERS = /\s(and|feat\.?|ft\.?|featuring|with|x|vs\.?|\+)\s|&/g;
const COMMON_TITLE =
  /^(intro(duction)?|outro|interlude|prelude|overture|prologue|epilogue|finale|reprise|skit|untitled|(hidden|bonus)?track)?\d{0,2}$/;
const NUMERALS = ['one|i', 'two|ii', 'three|iii', 'four|iv', 'five|v'].map(
  words => new RegExp(`\\b(${words})\\b`, 'g'),
);

// "C# minor" is not "C minor", nor "1.1" "11". A name such as "!!!" has only its symbols.
const squeeze = folded =>
  folded
    .replaceAll('&', 'and')
    .replace(/(?<=\d)[\s.:/-]+(?=\d)/g, '+')
    .replace(/[^\p{L}\p{N}\p{M}#♯♭+]+/gu, '') || folded.trim();

const withoutNotes = (folded, isDropped) =>
  folded.replace(NOTES, (note, inBrackets, afterDash, at) =>
    at > 0 && isDropped((inBrackets ?? afterDash).trim()) ? ' ' : note,
  );

/** Equal for names that differ only in case, accents, spaces and punctuation. */
export const exactKey = name => squeeze(fold(name));

/** Equal for titles of one recording: without guests and remaster notes, but with "Live" or "Remix". */
export const recordingKey = title =>
  squeeze(
    withoutNotes(
      fold(title),
      note =>
        (GUESTS.test(note) && !OTHER_TAKE.test(note)) || REMASTER.test(note),
    ).replace(TRAILING_GUESTS, guests =>
      OTHER_TAKE.test(guests) ? guests : ' ',
    ),
  );

/** Equal for all versions of a song, and however its part is numbered. Enough only to ask. */
export const songKey = title =>
  squeeze(
    NUMERALS.reduce(
      (folded, numeral, index) => folded.replace(numeral, index + 1),
      withoutNotes(fold(title), () => true)
        .replace(TRAILING_GUESTS, ' ')
        .trim()
        .replace(/^the\s|\s(pt|part)\b/g, ' '),
    ),
  );

/** Equal for all editions of an album. */
export const albumKey = title =>
  squeeze(
    withoutNotes(
      fold(title),
      note => EDITION.test(note) && !OTHER_TAKE.test(note),
    ),
  );

const withoutArticle = folded => folded.replace(/^the\s|,\sthe$/g, '');

/** Two credits are one artist's if they share a key: all names however joined, or those before the guests. */
export function artistKeys(credit) {
  const folded = fold(credit).replace(/[()[\]]/g, ' ');
  const keyOf = names =>
    squeeze(withoutArticle(names.trim()).replace(JOINERS, ' ')) || credit;
  return [...new Set([folded, folded.replace(TRAILING_GUESTS, '')].map(keyOf))];
}

/** The key of each name in a credit. A band's name may fall apart too, so this alone makes no match. */
export const creditedKeys = credit =>
  fold(credit)
    .replace(JOINERS, ',')
    .split(/[,;/]/)
    .map(name => squeeze(withoutArticle(name.trim())))
    .filter(Boolean);

/** Whether an album's title says that its songs are not the usual recordings. */
export const holdsOtherTakes = album => OTHER_TAKE.test(fold(album));

/** Whether one artist may well have several songs with this `recordingKey`. */
export const isCommonTitle = key => COMMON_TITLE.test(key);
