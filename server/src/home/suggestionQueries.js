import sql from 'sql-template-tag';
import { trackIsVisible } from '../library/visibilityQueries.js';
import { isPlay } from '../listening/history/periodQueries.js';

const FAVOURITE = { rating: 80, dislikedRating: 40, playsOfOneTrack: 5 };
const RECENT_PLAY_BONUS = 3;
const ALBUMS_WEIGHED = 2000;

/** Differs once plays from before `start` have come in, as from an import. */
export const findLastArrival = (db, { userId }, start) =>
  db.row(sql`
    select max(arrival) as arrival from play_events where user_id = ${userId} and at < ${start}`);

/**
 * The albums played most before `start`, one row for each artist and list of genres on them.
 * Plays from `recentFrom` on weigh more.
 */
export const findPlayedAlbums = (
  db,
  caller,
  { start, recentFrom, keptOutTrackIds },
) =>
  db.rows(sql`
    select t.album_id as "albumId", t.artist_id as "artistId", t.genres, sum(weight)::float8 as weight,
      (select artwork_id is null from albums where id = t.album_id) as "lacksCover"
    from (
      select track_id, plays as weight from play_totals where user_id = ${caller.userId}
      union all
      select track_id, case when at < ${start} then ${RECENT_PLAY_BONUS}::integer else -1 end
      from play_events e where user_id = ${caller.userId} and at >= ${recentFrom} and ${isPlay}
    ) played join tracks t on t.id = track_id
    where ${trackIsVisible(caller)} and not t.spoken and t.id <> all(${keptOutTrackIds}::bigint[])
    group by 1, 2, 3 having sum(weight) > 0 order by weight desc, 1, 2, 3 limit ${ALBUMS_WEIGHED}`);

/** Albums that the caller liked, rated well or kept playing, and has not played `since`: all, or those `among` some. */
export const findForgottenAlbums = (db, caller, { since, among }) =>
  db.rows(sql`
    select heard.album_id as "albumId", heard.artist_id as "artistId", heard.last_played_at as "lastPlayedAt",
      heard.plays::float8 as weight, (select genres from tracks where id = heard.track_id) as genres
    from (
      select t.album_id, min(t.id) as track_id, min(t.artist_id) as artist_id,
        sum(pt.plays) as plays, max(pt.last_played_at) as last_played_at,
        bool_or(pt.plays >= ${FAVOURITE.playsOfOneTrack} or l.liked) as has_favourite
      from play_totals pt join tracks t on t.id = pt.track_id
      left join likes l using (user_id, track_id)
      where pt.user_id = ${caller.userId} and ${trackIsVisible(caller)} and not t.spoken
        and ${among ? sql`t.album_id = any(${among}::bigint[])` : sql`true`}
      group by t.album_id
    ) heard
    left join album_likes l on l.user_id = ${caller.userId} and l.album_id = heard.album_id
    left join album_ratings r on r.user_id = ${caller.userId} and r.album_id = heard.album_id
    where heard.last_played_at < ${since} and (r.rating <= ${FAVOURITE.dislikedRating}) is not true
      and (heard.has_favourite or l.liked or r.rating >= ${FAVOURITE.rating})
    order by weight desc, 1 limit ${ALBUMS_WEIGHED}`);
