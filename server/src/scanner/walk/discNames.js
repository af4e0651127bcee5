const NUMERALS = [
  'one two three four five six seven eight nine ten',
  'i ii iii iv v vi vii viii ix x',
  'a b c d e f g h',
].map(numerals => numerals.split(' '));

const numberOf = numeral =>
  Number(numeral) ||
  1 + Math.max(...NUMERALS.map(row => row.indexOf(numeral.toLowerCase())));

const numbered = (words, digits = 2) =>
  String.raw`(?:${words})[\s._#-]*(\d{1,${digits}}|(?<!\p{L})(?:${NUMERALS.flat().join('|')}))(?:\s*(?:of|/)\s*\d+)?`;

const DISC = 'cd|dis[ck]|disque|dysk|płyta|диск|ディスク';
// These words are in album titles too, so they count only as a whole name.
const MEDIUM = numbered(
  String.raw`side|seite|face|cara|lado|lato|disco|lp|(?:\d+"? )?vinyl|cassette|sacd|dvd|digital media`,
);
const DISC_PATTERNS = [
  String.raw`^${MEDIUM}$`,
  String.raw`^[[(]?${numbered(DISC, 3)}(?:$|[\s._:)\]-].*)`,
  // After a title, three digits are a catalogue number.
  String.raw`[\s,._:[(-]+${numbered(DISC)}(?:\s*[:-]\s[^()[\]]*)?[)\]]?(?=$| [([])`,
].map(pattern => new RegExp(pattern, 'iu'));

/** Splits "Title (Disc 2)" into `{ title, disc }`. The title of "CD2" is empty. */
export function splitDisc(name) {
  const composed = name.normalize('NFC');
  const match = DISC_PATTERNS.find(each => each.test(composed))?.exec(composed);
  const disc = match && numberOf(match[1]);
  return disc
    ? { title: composed.replace(match[0], ''), disc }
    : { title: name };
}

const COUNTED_PATTERNS = [
  String.raw`^${numbered('')}(?:(?:st|nd|rd|th|\.)? ?(?:cd|dis[ck]))?$`,
  String.raw`^${numbered('vol|volume|part|teil|side')}(?: - .+)?$`,
].map(pattern => new RegExp(pattern, 'iu'));

/** The 2 of a folder "2", "II" or "Vol. 2", which may be a disc of an album or an album itself. */
export function countIn(name) {
  const match = COUNTED_PATTERNS.find(each => each.test(name))?.exec(name);
  return match && numberOf(match[1]);
}

export const isBonusFolder = name =>
  /^(bonus|extras?)([ _-]*(cd|dis[ck]|dvd|ep|tracks?|material)(?![a-z]).*)?$/i.test(
    name,
  );

/**
 * Those of a directory's folders that may be discs without saying so. Counted
 * ones must run from one, and outnumber the rest: "19" and "21" are albums.
 */
export function possibleDiscs(names) {
  const bonus = names.filter(isBonusFolder);
  const counted = names.filter(countIn);
  const areDiscs =
    counted.length > Math.max(1, (names.length - bonus.length) / 2) &&
    counted.every(name => countIn(name) <= counted.length);
  return areDiscs ? [...counted, ...bonus] : bonus;
}
