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

// A label's code and its "CD06", as in "[LTR CD6]", "(Loft CD06)", "LTR-CD06" and "- LTR CD06".
const CATALOGUE_NUMBER = new RegExp(
  [
    String.raw`[([{](?:[^()[\]{}]* )?(?!\d+CD|BONUS|DELUXE|EDITION|LIVE|OST)\d*[A-Z]{2,}[ ._-]CD[ .-]?\d+`,
    String.raw`[([{](?![^()[\]{}]*(?:Bonus|Box|Deluxe|Edition|Live|Remaster))[^()[\]{}]*\w[ ._-]CD[ .-]?\d\d`,
    String.raw` (?!OST)[A-Z]{2,}-CD-?\d\d`,
    String.raw` - (?!OST)[A-Z]{2,5} CD\d\d`,
  ].join('|'),
  'g',
);

/** Splits "Title (Disc 2)" into `{ title, disc }`. The title of "CD2" is empty. */
export function splitDisc(name) {
  const composed = name.normalize('NFC');
  const pattern = DISC_PATTERNS.find(each => each.test(composed));
  const match = pattern?.exec(
    composed.replace(CATALOGUE_NUMBER, code => 'x'.repeat(code.length)),
  );
  const disc = match && numberOf(match[1]);
  if (!disc) {
    return { title: name };
  }
  // "Title (Deluxe CD2)" keeps its closing bracket.
  const { length } = match[0].replace(/^([^([]+)[)\]]$/, '$1');
  const rest = composed.slice(match.index + length);
  return { title: composed.slice(0, match.index) + rest, disc };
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

/** Whether a disc's name could be an album's too, as "II" and "LP2" can, but not "02" or "Side B". */
export const couldBeTitle = name =>
  /^lp ?\d$/i.test(name) ||
  (Boolean(countIn(name)) && !/^0|side|cd|dis[ck]/i.test(name));

const BONUS = String.raw`b[oôó]nus(?:ow[ay])?|extras?|zusatz|бонус(?:ный)?|ボーナス|特典|보너스`;
const BONUS_MEDIUM = `${DISC}|disco|dvd|ep|lp|skiva|levy|디스크`;
const BONUS_DISC = String.raw`(?:(?:${BONUS})[ _・-]*(?:(?:live|remix|audio) )?(?:${BONUS_MEDIUM})|(?:${BONUS_MEDIUM})[ _-]*(?:${BONUS}))(?!\p{L})`;
const BONUS_FOLDER = new RegExp(
  String.raw`^(?:${BONUS_DISC}|(?:${BONUS})(?:$|[ _-]*(?:tracks?|material)(?!\p{L})))`,
  'iu',
);
const HAS_BONUS = new RegExp(BONUS, 'iu');
const BONUS_NOTE = new RegExp(
  [
    String.raw` ?[([（【](?:(?:[^()[\]]* )?${BONUS_DISC}(?! edition| version)[^()[\]]*|bonus)[)\]）】]`,
    String.raw`[ ,:_+–-]+${BONUS_DISC}(?:\s*[:-]\s[^()[\]]*)?(?=$| [([])`,
  ].join('|'),
  'iu',
);

export const mentionsBonus = title => HAS_BONUS.test(title);

export const isBonusFolder = name => BONUS_FOLDER.test(name.normalize('NFC'));

/** The "Title" of "Title (Bonus Disc)" or "Title - CD bonus". */
export const withoutBonusDisc = title =>
  (mentionsBonus(title) && title.replace(BONUS_NOTE, '')) || title;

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
