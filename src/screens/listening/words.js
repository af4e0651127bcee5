import round from 'lodash/round.js';
import { addDays, unitOf } from '../../../protocol/calendar.js';
import { i18n } from '../../i18n/index.js';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const A_MONDAY = '2024-01-01';

/** A day of the calendar reads the same in every time zone. */
export const formatDay = (day, options) =>
  i18n.format(new Date(day), 'datetime', i18n.language, {
    ...options,
    timeZone: 'UTC',
  });

/** The short name of a chart's step, by its first day. */
export const STEP_FORMATS = {
  day: { month: 'short', day: 'numeric' },
  week: { month: 'short', day: 'numeric' },
  month: { month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
};

const SPAN_FORMATS = {
  day: { dateStyle: 'full' },
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
};

/** "2026", "March 2026" or "Mar 2 – Mar 8, 2026" */
export function spanName(t, { from, to }) {
  const format = SPAN_FORMATS[unitOf({ from, to })];
  if (format) {
    return formatDay(from, format);
  }
  const whole = { ...STEP_FORMATS.day, ...STEP_FORMATS.year };
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return t('listening:range', {
    from: formatDay(from, isOneYear ? STEP_FORMATS.day : whole),
    to: formatDay(to, whole),
  });
}

export const periodName = (t, period) =>
  period.kind === 'all' ? t('listening:period.all') : spanName(t, period);

/** `day` counts from 0 for Monday. */
export const weekdayName = (day, weekday = 'long') =>
  formatDay(addDays(A_MONDAY, day), { weekday });

export const hourName = hour => formatDay(hour * HOUR_MS, { hour: 'numeric' });

/** "Sunday, 9 AM – 10 AM" */
export const hoursName = (t, { weekHour, hours }) =>
  t('listening:hours.span', {
    weekday: weekdayName(Math.floor(weekHour / 24)),
    from: hourName(weekHour),
    to: hourName(weekHour + hours),
  });

/** A length as a `count` of the `unit` that suits `longestMs`. */
export function measure(lengthMs, longestMs = lengthMs) {
  return longestMs < HOUR_MS
    ? {
        unit: 'minutes',
        count: Math.max(Math.sign(lengthMs), round(lengthMs / MINUTE_MS)),
      }
    : {
        unit: 'hours',
        count: round(lengthMs / HOUR_MS, lengthMs < 10 * HOUR_MS ? 1 : 0),
      };
}

/** "612 hours", or as a `shortLength` "612 h". */
export function lengthName(t, lengthMs, words = 'length') {
  const { unit, count } = measure(lengthMs);
  return t(`listening:${words}.${unit}`, { count });
}

export const playsName = (t, count) => t('library:count.plays', { count });
