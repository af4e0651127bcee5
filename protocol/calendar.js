// Days of the calendar, as text such as "2026-03-29". They belong to no time zone, and sort as text.

export const DAY_MS = 86_400_000;

/** The days that listening can be asked about. */
export const DAY_LIMITS = { first: '1970-01-01', last: '2099-12-31' };

/** The day on which an instant falls in UTC. */
export const dayOf = ms => new Date(ms).toISOString().slice(0, 10);

/** Whether it exists, unlike 30 February, and is within the limits. */
export const isDay = text =>
  text >= DAY_LIMITS.first &&
  text <= DAY_LIMITS.last &&
  new Date(text).toJSON()?.slice(0, 10) === text;

export const addDays = (day, count) => dayOf(Date.parse(day) + count * DAY_MS);

/** Both ends count. */
export const daysIn = ({ from, to }) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

/** From 1 for Monday to 7 for Sunday. */
export const weekdayOf = day => new Date(day).getUTCDay() || 7;

const STARTS = {
  day: (day, later) => addDays(day, later),
  week: (day, later, firstWeekday = 1) =>
    addDays(day, 7 * later - ((weekdayOf(day) - firstWeekday + 7) % 7)),
  month: (day, later) =>
    dayOf(Date.UTC(day.slice(0, 4), day.slice(5, 7) - 1 + later)),
  year: (day, later) => `${Number(day.slice(0, 4)) + later}-01-01`,
};

/** The `{ from, to }` of the day, week, month or year that holds `day`, or of the one so many `later`. A week starts on Monday, unless given its `firstWeekday`. */
export const spanAround = (unit, day, later = 0, firstWeekday) => ({
  from: STARTS[unit](day, later, firstWeekday),
  to: addDays(STARTS[unit](day, later + 1, firstWeekday), -1),
});

/** The unit that lies so many `later` than the one which starts on `from`. */
export const spanAfter = (unit, from, later) =>
  spanAround(unit, from, later, weekdayOf(from));

/** `day`, `week`, `month` or `year`, if the span is exactly one. Any seven days are a week. */
export const unitOf = ({ from, to }) =>
  Object.keys(STARTS).find(unit => {
    const whole = spanAfter(unit, from, 0);
    return whole.from === from && whole.to === to;
  });

/** A span cut at the start of each such unit. */
export function splitSpan({ from, to }, unit) {
  const parts = [];
  for (let day = from; day <= to; day = STARTS[unit](day, 1)) {
    const { to: last } = spanAround(unit, day);
    parts.push({ from: day, to: last < to ? last : to });
  }
  return parts;
}
