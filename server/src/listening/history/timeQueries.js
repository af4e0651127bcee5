import sql from 'sql-template-tag';
import { trackIsVisible } from '../../library/visibilityQueries.js';
import {
  eventsWithin,
  hourOfWeek,
  isPlay,
  localHour,
} from './periodQueries.js';

const inWave = sql`e.wave_session_id is not null`;

/** The sums of each `day` since 1970 and of each `weekHour` that has any. A row has one of the two. */
export const sumByTime = (db, caller, period) =>
  db.rows(sql`
    with hours as (
      select ${localHour(period)} as hour,
        count(*) filter (where ${isPlay}) as plays,
        sum(t.duration_ms) filter (where ${isPlay})::float8 as duration_ms,
        count(*) filter (where ${inWave} and e.kind = 'finish') as finishes,
        count(*) filter (where ${inWave} and e.kind = 'skip') as skips
      ${eventsWithin(caller, period)} group by 1)
    select hour / 24 as day, ${hourOfWeek(sql`hour`)} as "weekHour",
      sum(plays)::integer as plays, coalesce(sum(duration_ms), 0) as "durationMs",
      sum(finishes)::integer as "waveFinishes", sum(skips)::integer as "waveSkips"
    from hours group by grouping sets ((1), (2))`);

export const sumPlays = (db, caller, period) =>
  db.row(sql`
    select count(*)::integer as plays, coalesce(sum(t.duration_ms), 0)::float8 as "durationMs"
    ${eventsWithin(caller, period)} and ${isPlay}`);

/** Picks that were liked while the wave played them, and still are. */
export async function countWaveLikes(db, caller, period) {
  const { likes } = await db.row(sql`
    select count(distinct t.id)::integer as likes
    ${eventsWithin(caller, period)} and e.kind = 'like' and ${inWave}
      and exists (select from likes l where l.user_id = e.user_id and l.track_id = t.id and l.liked)`);
  return likes;
}

export const findFirstPlay = (db, caller, period) =>
  db.row(
    sql`select e.at ${eventsWithin(caller, period)} and ${isPlay} order by e.at limit 1`,
  );

export async function countUndatedPlays(db, caller) {
  const { plays } = await db.row(sql`
    select coalesce(sum(u.plays), 0)::float8 as plays from undated_plays u join tracks t on t.id = u.track_id
    where u.user_id = ${caller.userId} and ${trackIsVisible(caller)}`);
  return plays;
}
