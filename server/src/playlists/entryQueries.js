import sql from 'sql-template-tag';
import {
  artworkColumns,
  readableTrackPath,
  trackArtworkId,
  trackColumns,
  trackJoins,
} from '../library/trackQueries.js';
import { trackIsVisible } from '../library/visibilityQueries.js';

const COVERS_FROM_FIRST = 100;

const visibleEntries = (caller, playlistId) => sql`
  playlist_entries e join tracks t on t.id = e.track_id
  where e.playlist_id = ${playlistId} and ${trackIsVisible(caller)}`;

export const tallyEntries = (db, caller, playlistId) =>
  db.row(sql`
    select count(t.id)::integer as "trackCount", (count(*) - count(t.id))::integer as "unavailableCount",
      coalesce(sum(t.duration_ms), 0)::float8 as "durationMs"
    from playlist_entries e left join tracks t on t.id = e.track_id and ${trackIsVisible(caller)}
    where e.playlist_id = ${playlistId}`);

/** The first four different covers. */
export const findArtworks = (db, caller, playlistId) =>
  db.rows(sql`
    select ${artworkColumns}
    from (
      select e.position, t.album_id, t.artwork_id from ${visibleEntries(caller, playlistId)}
      order by e.position limit ${COVERS_FROM_FIRST}
    ) t
    join albums al on al.id = t.album_id join artworks art on art.id = ${trackArtworkId}
    group by art.id order by min(t.position) limit 4`);

export const findTrackIds = (db, caller, playlistId) =>
  db.row(sql`
    select coalesce(json_agg(t.id::text order by e.position), '[]') as "trackIds"
    from ${visibleEntries(caller, playlistId)}`);

/** Tracks with their `entryId`, in order, or shuffled by `seed`. */
export function listEntries(db, caller, playlistId, { offset, limit, seed }) {
  const order =
    seed === undefined ? sql`e.position` : sql`hashint8extended(e.id, ${seed})`;
  return db.rows(sql`
    select chosen.id as "entryId", ${trackColumns}
    from (
      select e.id, e.track_id, ${order} as place from ${visibleEntries(caller, playlistId)}
      order by place offset ${offset} limit ${limit}
    ) chosen
    join tracks t on t.id = chosen.track_id ${trackJoins(caller)}
    order by chosen.place`);
}

export const listEntryFiles = (db, caller, playlistId) =>
  db.rows(sql`
    select ${readableTrackPath} as path, t.title, t.artist_name as "artistName", t.duration_ms as "durationMs",
      t.start_second as "startSecond", t.end_second as "endSecond"
    from ${visibleEntries(caller, playlistId)} order by e.position`);
