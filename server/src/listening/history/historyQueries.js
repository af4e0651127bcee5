import sql, { empty } from 'sql-template-tag';
import { eventsWithin, isPlay, localHour } from './periodQueries.js';
import { FIRST_WEEK_HOUR, WEEK_HOURS } from './periods.js';

function listens(caller, period, { weekHour, hours, skips }) {
  const inHours =
    weekHour === undefined
      ? empty
      : sql`and (${localHour(period)} + ${FIRST_WEEK_HOUR}) % ${WEEK_HOURS} between ${weekHour} and ${weekHour + hours - 1}`;
  return sql`${eventsWithin(caller, period)} ${inHours} and (${isPlay} or ${skips} and e.kind = 'skip')`;
}

/** Newest first, each with its `place`: its time in microseconds and its arrival. */
export function findListens(db, caller, period, { after, limit, ...filter }) {
  const older = after
    ? sql`and (e.at, e.arrival) < (timestamptz 'epoch' + ${after[0]}::bigint * interval '1 microsecond', ${after[1]}::bigint)`
    : empty;
  return db.rows(sql`
    select e.track_id as "trackId", e.at, e.kind = 'skip' as skipped, e.arrival,
      array[(extract(epoch from e.at) * 1000000)::bigint, e.arrival] as place
    ${listens(caller, period, filter)} ${older}
    order by e.at desc, e.arrival desc limit ${limit}`);
}

export async function countListens(db, caller, period, filter) {
  const { count } = await db.row(
    sql`select count(*)::integer ${listens(caller, period, filter)}`,
  );
  return count;
}
