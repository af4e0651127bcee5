import sql from 'sql-template-tag';
import { forEachPage } from '../cursorQueries.js';

// A mark says which transactions had ended at some moment: all below `next`, but for those `running`.
// The upper bound passes over rows restored from another server's backup, which bear its numbers.
const writtenSince = ({ next, running }) => sql`
  (changed_in >= ${next}::xid8 and changed_in < pg_snapshot_xmax(pg_current_snapshot()))
  or changed_in = any(${running}::xid8[])`;

const changedIds = mark => sql`
  select id from tracks where ${writtenSince(mark)}
  union all
  select track_id from track_analysis where ${writtenSince(mark)}`;

/** The mark of this moment, and whether any track has `changed` since the last one. */
export const findMark = (db, lastMark) =>
  db.row(sql`
    select pg_snapshot_xmax(pg_current_snapshot())::text as next,
      array(select pg_snapshot_xip(pg_current_snapshot())::text) as running,
      ${lastMark ? sql`exists(${changedIds(lastMark)})` : sql`true`} as changed`);

const isInside = folderIds => sql`t.folder_id = any(${folderIds}::bigint[])`;

const tracksWhere = (folderIds, condition, isOffered = sql`true`) => sql`
  select t.id::integer, ${isInside(folderIds)} as "isInside", t.available and ${isOffered} as available,
    t.album_id::integer as "albumId", t.artist_id::integer as "artistId",
    hashtext(t.artist_id || ' ' || t.sort_title) as song, to_json(t.genres) as genres,
    t.duration_ms as "durationMs", coalesce(an.bpm, t.tag_bpm) as bpm, an.features
  from tracks t
  left join track_analysis an on an.track_id = t.id and an.audio_key = t.audio_key and ${isOffered}
  where ${condition}`;

/** With no mark, every track of the folders. With one, those changed anywhere, since a file can move between folders. */
export function forEachChangedPage(db, folderIds, mark, onRows) {
  const condition = mark
    ? sql`t.id in (${changedIds(mark)})`
    : isInside(folderIds);
  return forEachPage(db, tracksWhere(folderIds, condition), onRows);
}

/**
 * Every `step`th track of the caller's folders, the `trackIds`, the liked ones and those of the `lastEvents`.
 * The rest of their history comes as unavailable: its plays count, but it need not be surveyed.
 */
export function forEachSampledPage(
  db,
  { userId, folderIds },
  { step, trackIds, lastEvents },
  onRows,
) {
  const heard = sql`select track_id from play_events where user_id = ${userId}`;
  const isSampled = sql`(t.id % ${step} = 0 or t.id = any(${trackIds}::bigint[]) or t.id in (
    select track_id from likes where user_id = ${userId} and liked
    union (${heard} order by at desc limit ${lastEvents})))`;
  const condition = sql`${isInside(folderIds)} and t.id = any(array(
    select generate_series(0, (select max(id) from tracks), ${step}::bigint)
    union select unnest(${trackIds}::bigint[]) union ${heard}))`;
  return forEachPage(db, tracksWhere(folderIds, condition, isSampled), onRows);
}
