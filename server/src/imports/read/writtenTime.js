import { DAY_MS } from '../../../../protocol/calendar.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const WRITTEN =
  /^(?:[a-z]+day, )?(\w+)([-./, ]+)(\w+)[-./, ]+(\d+)[T, ]+(\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)? ?(?:z|utc|([+-]\d\d):?(\d\d))?$/i;

const monthNamed = name => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;

/** Each order in which three parts can be read as `[year, month, day]`. */
function datesOf(first, separator, second, third) {
  if (/^\d{4}$/.test(first)) {
    return { any: [first, second, third] };
  }
  if (monthNamed(first)) {
    return { any: [third, monthNamed(first), second] };
  }
  if (monthNamed(second) || separator.startsWith('.')) {
    return { any: [third, monthNamed(second) || second, first] };
  }
  return {
    dayFirst: [third, second, first],
    monthFirst: [third, first, second],
  };
}

function startOfDay(parts) {
  const [year, month, day] = parts.map(Number);
  const start = new Date(
    Date.UTC(year < 100 ? 2000 + year : year, month - 1, day),
  );
  return start.getUTCMonth() === month - 1 ? start.getTime() : NaN;
}

function timeOfDay([
  hour,
  minute,
  second = 0,
  half,
  zoneHours = '0',
  zoneMinutes = 0,
]) {
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const zone =
    60 * zoneHours + (zoneHours.startsWith('-') ? -1 : 1) * zoneMinutes;
  return ((60 * hours + Number(minute) - zone) * 60 + Number(second)) * 1000;
}

/**
 * A UTC time as an exporter or a spreadsheet writes it, as a list of `[order, Unix milliseconds]`: empty
 * if it is none, and with both `dayFirst` and `monthFirst` for one such as "05/03/2021 18:40".
 */
export function readingsOf(text) {
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    const seconds = Math.round((text.replace(',', '.') * DAY_MS) / 1000);
    return [['any', SPREADSHEET_EPOCH_MS + 1000 * seconds]];
  }
  const parts = WRITTEN.exec(text.replace(/\s/g, ' '));
  return Object.entries(parts ? datesOf(...parts.slice(1, 5)) : {})
    .map(([order, date]) => [
      order,
      startOfDay(date) + timeOfDay(parts.slice(5)),
    ])
    .filter(([, at]) => !Number.isNaN(at));
}
