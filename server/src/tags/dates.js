const YEAR = String.raw`(?<year>1\d{3}|20\d\d)`;
const MONTH = '(?<month>1[0-2]|0?[1-9])';
const DAY = String.raw`(?<day>3[01]|[12]\d|0?[1-9])`;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const MONTH_NAME = String.raw`\b(?<month>${MONTH_NAMES.join('|')})[a-z]*\.?`;

// The first that fits counts, so the day comes before the month where both could.
const PATTERNS = [
  `${YEAR}[-./年]${MONTH}(?:[-./月]${DAY})?`,
  `${DAY}[-./]${MONTH}[-./]${YEAR}`,
  `${MONTH}[-./](?:${DAY}[-./])?${YEAR}`,
  `${DAY}[. -]+${MONTH_NAME}[, -]+${YEAR}`,
  `${MONTH_NAME}(?: ${DAY})?,? ${YEAR}`,
  YEAR,
  String.raw`${YEAR}(?<month>0\d|1[0-2])(?:(?<day>[0-3]\d)(?:\d{4,6})?)?`,
  String.raw`\d{4}${YEAR}`,
].map(pattern => new RegExp(String.raw`(?<!\d)${pattern}(?!\d)`, 'i'));

/** Any usual date as "1959", "1959-08" or "1959-08-17". */
export function parseDate(text) {
  if (/^(1\d|20)\d\d$/.test(text)) {
    return text;
  }
  const written = text.normalize('NFKC');
  const pattern = PATTERNS.find(each => each.test(written));
  if (!pattern) {
    return undefined;
  }
  const { year, month = '', day } = pattern.exec(written).groups;
  const monthNumber =
    Number(month) || MONTH_NAMES.indexOf(month.toLowerCase()) + 1;
  const lastDay = new Date(Date.UTC(year, monthNumber, 0)).getUTCDate();
  return [year, monthNumber, monthNumber && day <= lastDay && Number(day)]
    .filter(Boolean)
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

export const yearOf = date => date && Number(date.slice(0, 4));
