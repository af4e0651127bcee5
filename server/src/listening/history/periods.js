import once from 'lodash/once.js';
import times from 'lodash/times.js';
import {
  DAY_LIMITS,
  addDays,
  dayOf,
  daysIn,
  isDay,
  spanAfter,
  unitOf,
} from '../../../../protocol/calendar.js';
import { badRequest } from '../../errors.js';
import { clockChanges, offsetsOf, startOfDay } from './timeZones.js';

export const WEEK_HOURS = 7 * 24;
/** Hours of the week count from 0 on Monday, and 1970 began on a Thursday. */
export const FIRST_WEEK_HOUR = 3 * 24;

/** The calendar of a listener in `timeZone`. */
export function calendarIn(timeZone) {
  const offsetAt = offsetsOf(timeZone);
  const dayAt = time => dayOf(Number(time) + offsetAt(time));

  /** Days, both included, with the instants at which they `start` and `end`, and the `clocks` between. */
  function periodOf({ from, to }) {
    const start = startOfDay(offsetAt, from);
    const end = startOfDay(offsetAt, addDays(to, 1));
    return {
      from,
      to,
      start,
      end,
      clocks: once(() =>
        clockChanges(offsetAt, start.getTime(), end.getTime()),
      ),
    };
  }

  return {
    dayAt,

    /** A period that a caller asked for. */
    read({ from = DAY_LIMITS.first, to = dayAt(Date.now()) }) {
      if (!isDay(from) || !isDay(to)) {
        throw badRequest(
          `Dates must be from ${DAY_LIMITS.first} to ${DAY_LIMITS.last}`,
        );
      }
      if (from > to) {
        throw badRequest('from must not be later than to');
      }
      return periodOf({ from, to });
    },

    /** The week, month or year before this one: only as much of it as has passed of this one. */
    before(period, now) {
      const unit = unitOf(period);
      if (!unit || now < period.start) {
        return null;
      }
      const earlier = periodOf(spanAfter(unit, period.from, -1));
      const asFar = new Date(
        Math.min(earlier.end, earlier.start.getTime() + (now - period.start)),
      );
      return now < period.end ? { ...earlier, end: asFar } : earlier;
    },
  };
}

/** What one bar of a period's chart stands for. */
export function stepOf(period) {
  const days = daysIn(period);
  if (days <= 182) {
    return days <= 31 ? 'day' : 'week';
  }
  return days <= 1000 ? 'month' : 'year';
}

/** A period's instants in so many equal parts. */
export function inParts(period, count) {
  const { start, end } = period;
  const edge = place =>
    new Date(start.getTime() + ((end - start) * place) / count);
  return times(count, place => ({
    ...period,
    start: edge(place),
    end: edge(place + 1),
  }));
}
