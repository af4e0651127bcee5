import { readDate, readNumber } from '../../../protocol/rules/values.js';
import { hasDecimalComma, writesDayFirst } from '../../i18n/conventions.js';
import { clockTime } from '../../i18n/durations.js';

const BYTES_IN_MB = 1e6;

/** "1,000" is a thousand, or in a language with a decimal comma "1.000" is. "3,5" and "3.5" are the same in any. */
export function typedNumber(typed) {
  const groupSigns = hasDecimalComma()
    ? /[.\s](?=\d{3}\b)/g
    : /[,'’\s](?=\d{3}\b)/g;
  return readNumber(typed.replace(groupSigns, '').replace(',', '.'));
}

const writeNumber = value =>
  String(value).replace('.', hasDecimalComma() ? ',' : '.');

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
    write: bytes => writeNumber(bytes / BYTES_IN_MB),
  },
};

/** A rule's number for what was typed in its field's unit, or undefined. */
export const readAmount = (field, typed) =>
  (UNITS[field]?.read ?? typedNumber)(typed);

export const writeAmount = (field, value) =>
  (UNITS[field]?.write ?? writeNumber)(value);

/** A date may start with its year, or with its day where the language writes it so. */
export const typedDate = typed =>
  readDate(
    typed
      .trim()
      .replace(/^(\d+)[-/. ]+(\d\d?)[-/. ]+(\d+)$/, (all, first, month, last) =>
        (writesDayFirst() && first.length <= 2
          ? [last, month, first]
          : [first, month, last]
        )
          .map(part => part.padStart(2, '0'))
          .join('-'),
      ),
  );
