// Long results come as one JSON array for each column, which is read many times faster than rows are.
import sql from 'sql-template-tag';
import { trackIsVisible } from '../../library/visibilityQueries.js';
import { eventsWithin, isPlay, isWithin, localHour } from './periodQueries.js';

const column = value => sql`coalesce(json_agg(${value}), '[]')`;

export const findTrackColumns = (db, caller) =>
  db.row(sql`
    select ${column(sql`t.id`)} as ids, ${column(sql`t.duration_ms`)} as "durationsMs",
      ${column(sql`t.album_id`)} as "albumIds", ${column(sql`t.artist_ids[1]`)} as "artistIds",
      ${column(sql`case when t.own_artists > 1 then t.artist_ids[2:t.own_artists] end`)} as "guestIds"
    from tracks t where ${trackIsVisible(caller)}`);

const playEvents = (caller, period) =>
  sql`from play_events e where ${isWithin(caller, period)} and ${isPlay}`;

/** The track and the local hour of each play in a period, whether or not the caller can still see it. */
export const findPlayColumns = (db, caller, period) =>
  db.row(sql`
    select ${column(sql`e.track_id`)} as "trackIds", ${column(localHour(period))} as hours
    ${playEvents(caller, period)}`);

export const findPlayedIds = async (db, caller, period) =>
  (
    await db.row(
      sql`select ${column(sql`e.track_id`)} as ids ${playEvents(caller, period)}`,
    )
  ).ids;

/** A track's totals do not date a play that another app only reported, or that an import only counted. */
export async function findHeardBefore(db, { userId }, { start }) {
  const { ids } = await db.row(sql`
    select ${column(sql`track_id`)} as ids from (
      select track_id from play_totals where user_id = ${userId} and first_heard_at < ${start}
      union all select distinct track_id from play_events where user_id = ${userId} and kind = 'play' and at < ${start}
      union all select track_id from undated_plays where user_id = ${userId} and plays > 0) heard`);
  return ids;
}

const waveEvents = (caller, period) =>
  sql`from play_events e where ${isWithin(caller, period)} and e.wave_session_id is not null`;

/** For each local `day` since 1970 on which the wave played. */
export const countWavePicks = (db, caller, period) =>
  db.rows(sql`
    select ${localHour(period)} / 24 as day,
      count(*) filter (where e.kind = 'finish')::integer as "waveFinishes",
      count(*) filter (where e.kind = 'skip')::integer as "waveSkips"
    ${waveEvents(caller, period)} group by 1`);

/** Picks that were liked while the wave played them, and still are. */
export async function countWaveLikes(db, caller, period) {
  const { likes } = await db.row(sql`
    select count(*)::integer as likes from likes
    where user_id = ${caller.userId} and liked
      and track_id in (select e.track_id ${waveEvents(caller, period)} and e.kind = 'like')`);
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
