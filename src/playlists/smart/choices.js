import { FIELDS, OPERATORS } from '../../../protocol/rules/fields.js';

/** The fields that the editor offers, under their headings. */
export const FIELD_GROUPS = {
  music:
    'genre artist album title firstYear label releaseType composer duration',
  listening:
    'loved rating playCount lastPlayed skipCount dateAdded id dateLoved dateRated albumLoved albumRating artistLoved',
  sound: 'waveMood intensity bpm',
  file: 'codec lossless bitRate bitDepth sampleRate channels folder filePath fileType size dateModified',
  tags: 'albumArtist conductor performer work movement year originalYear date originalDate edition catalogNumber compilation mood comment trackNumber discNumber discSubtitle hasLyrics hasCoverArt spoken',
};

/** The orders that it offers, as values of `sort`. */
export const ORDERS =
  'shelf random title album -firstYear firstYear -dateAdded dateAdded -playCount playCount -lastPlayed lastPlayed -rating -dateLoved intensity -intensity bpm -bpm duration -duration'.split(
    ' ',
  );

/** How many days each unit of "in the last" stands for. */
export const DAYS_IN = { days: 1, weeks: 7, months: 30, years: 365 };

export const hasStars = field => ['rating', 'albumRating'].includes(field);

export function operatorsOf(field) {
  const { type, choices } = FIELDS[field];
  if (hasStars(field)) {
    return ['atLeast', 'is', 'lt', 'isMissing', 'isPresent'];
  }
  if (type === 'number') {
    return ['gt', 'lt', 'inTheRange', 'is', 'isNot', 'isMissing', 'isPresent'];
  }
  return type === 'boolean' ? ['is'] : OPERATORS[choices ? 'choice' : type];
}

const CONTROLS = {
  boolean: 'truth',
  choice: 'choice',
  date: 'date',
  number: 'number',
  playlist: 'playlist',
};

/** The kind of control that a condition's value is given with. */
export function controlOf({ field, operator }) {
  const { type, choices } = FIELDS[field];
  if (['isMissing', 'isPresent'].includes(operator)) {
    return 'none';
  }
  if (['inTheLast', 'notInTheLast'].includes(operator)) {
    return 'days';
  }
  if (hasStars(field) && operator !== 'inTheRange') {
    return 'stars';
  }
  const isChosen = choices && ['is', 'isNot'].includes(operator);
  return isChosen ? 'choice' : (CONTROLS[type] ?? 'names');
}
