import sql from 'sql-template-tag';
import { trackIsVisible } from '../../library/visibilityQueries.js';

export const isPlay = sql`is_play(e.kind, e.adds_play)`;

/** True for the caller's own events `e` of a period. */
export const isWithin = ({ userId }, { start, end }) =>
  sql`e.user_id = ${userId} and e.at >= ${start} and e.at < ${end}`;

/** A `from` and the start of a `where`: those events, with the tracks `t` that the caller can see. */
export const eventsWithin = (caller, period) => sql`
  from play_events e join tracks t on t.id = e.track_id
  where ${isWithin(caller, period)} and ${trackIsVisible(caller)}`;

/** The hour of an event `e` on the listener's own clocks, counted from the start of 1970. */
export function localHour(period) {
  const clocks = period.clocks();
  const starts = clocks.map(({ sinceMs }) => new Date(sinceMs));
  const offsets = clocks.map(({ offsetMs }) => offsetMs / 1000);
  const offset = sql`(${offsets}::float8[])[width_bucket(e.at, ${starts}::timestamptz[])]`;
  return sql`floor((date_part('epoch', e.at) + ${offset}) / 3600)::integer`;
}
