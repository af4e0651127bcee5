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

/** A playlist's entries `e`. Those of a smart one are its `chosenIds`, and have their tracks' ids. */
export const entriesOf = ({ id, chosenIds }) =>
  chosenIds
    ? sql`(select id, id as track_id, position
        from unnest(${chosenIds}::bigint[]) with ordinality as chosen (id, position)) e`
    : sql`(select * from playlist_entries where playlist_id = ${id}) e`;

const visibleEntries = (caller, playlist) => sql`
  ${entriesOf(playlist)} join tracks t on t.id = e.track_id where ${trackIsVisible(caller)}`;

export const tallyEntries = (db, caller, playlist) =>
  db.row(sql`
    select count(t.id)::integer as "trackCount", (count(*) - count(t.id))::integer as "unavailableCount",
      coalesce(sum(t.duration_ms), 0)::float8 as "durationMs"
    from ${entriesOf(playlist)} left join tracks t on t.id = e.track_id and ${trackIsVisible(caller)}`);

export const measureEntries = (db, caller, playlist) =>
  db.row(sql`
    select count(*)::integer as "artistCount", coalesce(sum(tracks), 0)::integer as "trackCount",
      coalesce(sum(duration_ms), 0)::float8 as "durationMs", coalesce(sum(size_bytes), 0)::float8 as "sizeBytes"
    from (
      select count(*) as tracks, sum(duration_ms) as duration_ms, sum(size_bytes) as size_bytes
      from ${visibleEntries(caller, playlist)} group by artist_id
    ) by_artist`);

/** The first four different covers. */
export const findArtworks = (db, caller, playlist) =>
  db.rows(sql`
    select ${artworkColumns}
    from (
      select e.position, t.album_id, t.artwork_id from ${visibleEntries(caller, playlist)}
      order by e.position limit ${COVERS_FROM_FIRST}
    ) t
    join albums al on al.id = t.album_id join artworks art on art.id = ${trackArtworkId}
    group by art.id order by min(t.position) limit 4`);

export const findTrackIds = (db, caller, playlist) =>
  db.row(sql`
    select coalesce(json_agg(t.id::text order by e.position), '[]') as "trackIds"
    from ${visibleEntries(caller, playlist)}`);

/** Tracks with their `entryId`, in order, or shuffled by `seed`. */
export function listEntries(db, caller, playlist, { offset, limit, seed }) {
  const order =
    seed === undefined ? sql`e.position` : sql`hashint8extended(e.id, ${seed})`;
  return db.rows(sql`
    select chosen.id as "entryId", ${trackColumns}
    from (
      select e.id, e.track_id, ${order} as place from ${visibleEntries(caller, playlist)}
      order by place offset ${offset} limit ${limit}
    ) chosen
    join tracks t on t.id = chosen.track_id ${trackJoins(caller)}
    order by chosen.place`);
}

export const listEntryFiles = (db, caller, playlist) =>
  db.rows(sql`
    select ${readableTrackPath} as path, t.title, t.artist_name as "artistName", t.duration_ms as "durationMs",
      t.start_second as "startSecond", t.end_second as "endSecond"
    from ${visibleEntries(caller, playlist)} order by e.position`);
