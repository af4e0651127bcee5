import { readDate, readNumber } from '../../../protocol/rules/values.js';
import { clockTime } from '../../i18n/durations.js';

const BYTES_IN_MB = 1e6;

/** "1,000" is a thousand, and "3,5" three and a half. */
export const typedNumber = typed =>
  readNumber(typed.replace(/[,\s](?=\d{3}\b)/g, '').replace(',', '.'));

/** "4" is minutes, and so is the start of "4:30". */
function typedSeconds(typed) {
  const parts = typed.split(':').map(typedNumber);
  const seconds = parts.reduce((sum, part) => sum * 60 + part, 0);
  return readNumber(parts.length === 1 ? seconds * 60 : seconds);
}

const UNITS = {
  duration: { read: typedSeconds, write: seconds => clockTime(seconds * 1000) },
  size: {
    read: typed => readNumber(Math.round(typedNumber(typed) * BYTES_IN_MB)),
    write: bytes => `${bytes / BYTES_IN_MB}`,
  },
};

/** A rule's number for what was typed in its field's unit, or undefined. */
export const readAmount = (field, typed) =>
  (UNITS[field]?.read ?? typedNumber)(typed);

export const writeAmount = (field, value) =>
  (UNITS[field]?.write ?? String)(value);

/** Only a date that starts with its year is beyond doubt. */
export const typedDate = typed =>
  readDate(
    typed
      .trim()
      .replace(
        /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/,
        (all, year, month, day) =>
          `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
      ),
  );
