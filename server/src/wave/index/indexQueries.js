import sql from 'sql-template-tag';
import { joinAnalysis } from '../../library/trackQueries.js';
import { forEachPage } from '../cursorQueries.js';

// A snapshot says which transactions had ended at some moment: all below `next`, but for those `running`.
// The upper bound passes over rows restored from another server's backup, which bear its numbers.
const writtenSince = ({ next, running }) => sql`
  (changed_in >= ${next}::xid8 and changed_in < pg_snapshot_xmax(pg_current_snapshot()))
  or changed_in = any(${running}::xid8[])`;

const changedIds = snapshot => sql`
  select id from tracks where ${writtenSince(snapshot)}
  union all
  select track_id from track_analysis where ${writtenSince(snapshot)}`;

const hasChanged = (table, last) =>
  last
    ? sql`exists(select from ${table} where ${writtenSince(last)})`
    : sql`true`;

/** The snapshot of this moment, and what has changed since the `last`. */
export const findSnapshot = (db, last) =>
  db.row(sql`
    select pg_snapshot_xmax(pg_current_snapshot())::text as next,
      array(select pg_snapshot_xip(pg_current_snapshot())::text) as running,
      ${hasChanged(sql`tracks`, last)} as "tracksChanged",
      ${hasChanged(sql`track_analysis`, last)} as "analysisChanged"`);

/** With no snapshot, every track of the folders. With one, those changed anywhere, since a file can move between folders. */
export function forEachChangedPage(db, folderIds, snapshot, onRows) {
  const isInside = sql`t.folder_id = any(${folderIds}::bigint[])`;
  const query = sql`
    select t.id::integer, ${isInside} as "isInside", t.available and ${isInside} as available,
      t.album_id::integer as "albumId", t.artist_id::integer as "artistId",
      hashtext(t.artist_id || ' ' || coalesce(t.plain_sort, t.sort_title)) as song,
      case when ${isInside} then to_json(t.genres) else '[]' end as genres,
      to_json(nullif(t.tag_moods, '{}')) as moods,
      t.spoken, t.duration_ms as "durationMs", coalesce(an.bpm, t.tag_bpm) as bpm, an.features
    from tracks t
    ${joinAnalysis}
    where ${snapshot ? sql`t.id in (${changedIds(snapshot)})` : isInside}`;
  return db.transaction(tx => forEachPage(tx, query, onRows));
}
