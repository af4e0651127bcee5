import {
  dayOf,
  isDay,
  spanAfter,
  spanAround,
  unitOf,
} from '../../protocol/calendar.js';
import { firstWeekday } from '../i18n/conventions.js';

const UNITS = ['week', 'month', 'year'];
export const PERIOD_KINDS = [...UNITS, 'all', 'custom'];

/** The day of a time, by this device's clock. */
export function localDay(time) {
  const date = new Date(time);
  return dayOf(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** The week, month or year that holds `day`, by this device's calendar. */
export const localSpan = (unit, day) =>
  spanAround(unit, day, 0, firstWeekday());

/** The `{ from, to }` in a screen's params, which anyone can type. */
export const daysInParams = ({ from, to }) =>
  isDay(from) && isDay(to) && from <= to ? { from, to } : undefined;

/** The `{ weekHour, hours }` in a screen's params: some hours of one weekday. */
export function hoursInParams(params) {
  const [weekHour, hours] = [params.weekHour, params.hours].map(Number);
  const fits =
    weekHour >= 0 &&
    weekHour < 7 * 24 &&
    hours > 0 &&
    (weekHour % 24) + hours <= 24;
  return fits && [weekHour, hours].every(Number.isInteger)
    ? { weekHour, hours }
    : undefined;
}

/** A period is `{ kind, from, to }`. All time has no `from`. Without params it is this month. */
export function periodInParams(params, today) {
  const { period } = params;
  const days = daysInParams(params);
  if (days) {
    const unit = unitOf(days);
    return {
      kind: period !== 'custom' && UNITS.includes(unit) ? unit : 'custom',
      ...days,
    };
  }
  if (period === 'all') {
    return { kind: period, to: today };
  }
  const kind = UNITS.includes(period) ? period : 'month';
  return { kind, ...localSpan(kind, today) };
}

/** A period under way is named without dates, so that an open or bookmarked page moves on with it. */
export function paramsOf({ kind, from, to }, today) {
  if (kind === 'custom') {
    return { period: kind, from, to };
  }
  return kind === 'all' || (from <= today && today <= to)
    ? { period: kind }
    : { from, to };
}

export const canStep = ({ kind }) => UNITS.includes(kind);

export const stepped = ({ kind, from }, later) => ({
  kind,
  ...spanAfter(kind, from, later),
});

/** The period of another kind around the end of this one. A custom one starts out as the same days. */
export function asKind(kind, period, today) {
  const to = period.to < today ? period.to : today;
  return UNITS.includes(kind)
    ? { kind, ...localSpan(kind, to) }
    : { kind, from: period.from < to ? period.from : to, to };
}
