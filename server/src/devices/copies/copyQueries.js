import sql from 'sql-template-tag';
import {
  trackIsGiven,
  trackIsVisible,
  trackWasVisible,
} from '../../library/visibilityQueries.js';
import { entriesOf } from '../../playlists/entryQueries.js';

/** As runs of ids, since a folder's tracks are numbered mostly in a row. */
export const findWithdrawnRanges = (db, caller) =>
  db.rows(sql`
    select lower(ids) as "firstId", upper(ids) - 1 as "lastId"
    from unnest((
      select range_agg(int8range(t.id, t.id + 1))
      from once_visible_tracks seen join tracks t on t.id = seen.track_id
      where seen.user_id = ${caller.userId} and seen.withdrawn and not ${trackIsGiven(caller)}
    )) as ids`);

/**
 * For each track that the caller could ever see: whether they still can, like it, and find it in the playlist.
 * A track whose file is away counts as still in a smart one, whose rules say nothing of it, and in
 * one that `isGone`, which may return with it.
 */
export const findTrackStates = (db, caller, ids, playlist = { id: null }) =>
  db.rows(sql`
    select t.id, ${trackIsVisible(caller)} as available, coalesce(lk.liked, false) as liked,
      ${!playlist.isGone} and t.id in (select track_id from ${entriesOf(playlist)})
        or ${Boolean(playlist.rules || playlist.isGone)} and not ${trackIsVisible(caller)} as "inPlaylist"
    from tracks t left join likes lk on lk.track_id = t.id and lk.user_id = ${caller.userId}
    where t.id = any(${ids}::bigint[]) and ${trackWasVisible(caller)}`);
