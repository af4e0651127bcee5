export const TEXT_MAX_CHARS = 500;
const LIST_MAX = 50;
const NUMBER_MAX = 1e12;
const DAYS_MAX = 36_500;

const DATE =
  /^(\d{4}-\d\d-\d\d)([T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)?)?$/;

/** The `from` and `until` of a day or an instant, `until` left out. Without a zone it is local. */
export function spanOf(date) {
  const isDay = date.length === 10;
  const from = new Date(isDay ? `${date}T00:00:00` : date.replace(' ', 'T'));
  const until = new Date(from.getTime() + 1);
  if (isDay) {
    until.setHours(24, 0, 0, 0);
  }
  return { from, until };
}

export function readDate(value) {
  const day = typeof value === 'string' && DATE.exec(value)?.[1];
  // Date reads 30 February as a day in March.
  const exists = day >= '1000' && new Date(day).toJSON()?.startsWith(day);
  return exists && spanOf(value).from.toJSON() ? value : undefined;
}

function readText(value) {
  const isText = typeof value === 'string' || Number.isFinite(value);
  const text = isText && String(value).normalize('NFC');
  return isText && text.length <= TEXT_MAX_CHARS && !/[\0\p{Cs}]/u.test(text)
    ? text
    : undefined;
}

// Files written by hand often quote their numbers and truths.
export function readNumber(value) {
  const number =
    typeof value === 'string' && value.trim() ? Number(value) : value;
  return Number.isFinite(number) && Math.abs(number) <= NUMBER_MAX
    ? number
    : undefined;
}

const lowerText = value => readText(value)?.toLowerCase();
const readBoolean = value =>
  [true, false].find(one => one === value || `${one}` === lowerText(value));
const matching = pattern => value => pattern.exec(lowerText(value) ?? '')?.[0];

function readDays(value) {
  const days = readNumber(value);
  return days >= 0 && days <= DAYS_MAX ? days : undefined;
}

function readEach(values, read, { min, max }) {
  const fits =
    Array.isArray(values) && values.length >= min && values.length <= max;
  const all = fits && values.map(read);
  return fits && !all.includes(undefined) ? all : undefined;
}

const rangeOf = ({ read, wanted }) => ({
  read: value => readEach(value, read, { min: 2, max: 2 }),
  wanted: `a list of two, each ${wanted}`,
});

const oneOrSeveral = ({ read, wanted }) => ({
  read: value =>
    read(value) ?? readEach(value, read, { min: 1, max: LIST_MAX }),
  wanted: `${wanted}, or a list of up to ${LIST_MAX}`,
});

const truth = { read: readBoolean, wanted: 'true or false' };
const days = { read: readDays, wanted: `0 to ${DAYS_MAX} days` };
const text = oneOrSeveral({
  read: readText,
  wanted: `a text of at most ${TEXT_MAX_CHARS} characters`,
});

const BY_OPERATOR = {
  isMissing: truth,
  isPresent: truth,
  inTheLast: days,
  notInTheLast: days,
};
const BY_TYPE = {
  text,
  folder: text,
  number: { read: readNumber, wanted: 'a number' },
  date: { read: readDate, wanted: 'a date such as 2024-12-31' },
  boolean: truth,
  id: oneOrSeveral({ read: matching(/^[1-9]\d{0,17}$/), wanted: 'an id' }),
  playlist: { read: lowerText, wanted: 'the id of a playlist' },
};

const choiceAmong = choices =>
  oneOrSeveral({
    read: value => choices.find(choice => choice === lowerText(value)),
    wanted: `one of ${choices.join(', ')}`,
  });

/** How to `read` a condition's value, which gives undefined for any but the `wanted` kind. */
export function valueReader({ type, choices }, operator) {
  const one = BY_TYPE[type] ?? choiceAmong(choices);
  return (
    BY_OPERATOR[operator] ?? (operator === 'inTheRange' ? rangeOf(one) : one)
  );
}
