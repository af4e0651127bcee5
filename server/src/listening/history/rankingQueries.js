import sql, { raw } from 'sql-template-tag';
import { trackCredits } from '../../library/trackQueries.js';
import { trackIsVisible } from '../../library/visibilityQueries.js';
import { isPlay, isWithin } from './periodQueries.js';

// A track's totals do not date a play that another app only reported, or that an import only counted.
const wasHeardBefore = (caller, { start }, tracks) => sql`exists (
  select from tracks t join play_totals pt on pt.user_id = ${caller.userId} and pt.track_id = t.id
  where ${tracks} and ${trackIsVisible(caller)} and (
    pt.first_heard_at < ${start}
    or exists (select from undated_plays u where u.track_id = t.id and u.user_id = pt.user_id and u.plays > 0)
    or exists (
      select from play_events e
      where e.track_id = t.id and e.user_id = pt.user_id and e.kind = 'play' and e.at < ${start}))
  offset 0)`;

const ranking = (table, order, limit) => sql`json_build_object(
  'total', (select count(*) from ${raw(table)}),
  'top', array(
    select json_build_object('id', id::text, 'plays', plays, 'durationMs', ms)
    from (select * from ${raw(table)} order by ${order}, id limit ${limit}) top order by ${order}, id))`;

const byPlays = sql`plays desc, ms desc`;
const byTime = sql`ms desc, plays desc`;
const sums = sql`sum(plays) as plays, sum(ms) as ms, bool_or(is_known) as is_known`;

/**
 * What was played in a period: `tracks`, `albums` and `artists`, and the `newAlbums` and `newArtists`
 * among them. Each is `{ total, top }`, with up to `limit` of `{ id, plays, durationMs }`.
 */
export const rankPlays = (db, caller, period, limit) =>
  db.row(sql`
    with played as (
      select t.id, t.album_id, t.artist_ids[:t.own_artists] as artist_ids,
        counted.plays, counted.plays::float8 * t.duration_ms as ms, pt.first_heard_at < ${period.start} as is_known
      from (
        select track_id, count(*)::integer as plays from play_events e
        where ${isWithin(caller, period)} and ${isPlay} group by 1) counted
      join tracks t on t.id = counted.track_id
      join play_totals pt on pt.user_id = ${caller.userId} and pt.track_id = t.id
      where ${trackIsVisible(caller)}
    ), by_album as (select album_id as id, ${sums} from played group by 1
    ), by_artist as (
      select id, ${sums} from (select unnest(artist_ids) as id, plays, ms, is_known from played) credited group by 1
    ), new_albums as (
      select * from by_album al
      where is_known is not true and not ${wasHeardBefore(caller, period, sql`t.album_id = al.id`)}
    ), new_artists as (
      select * from by_artist ar
      where is_known is not true and not ${wasHeardBefore(caller, period, trackCredits(sql`ar.id`))})
    select ${ranking('played', byPlays, limit)} as tracks,
      ${ranking('by_album', byTime, limit)} as albums,
      ${ranking('by_artist', byTime, limit)} as artists,
      ${ranking('new_albums', byPlays, limit)} as "newAlbums",
      ${ranking('new_artists', byPlays, limit)} as "newArtists"`);
