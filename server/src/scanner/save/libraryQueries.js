import sql from 'sql-template-tag';
import { updateRows } from './bulkQueries.js';

/** True for a track `t` under a directory that could not be listed: it may well still be there. */
export const isOutOfReach = sql`exists (
  select from scan_problems p
  where p.directory_id is null and p.folder_id = t.folder_id and starts_with(t.path, p.path || '/'))`;

const knownTracks = condition => sql`
  select t.id, t.folder_id as "folderId", f.kind = 'demo' as "isDemo", t.directory_id as "directoryId",
    t.path, t.available, t.audio_key as "audioKey", t.duration_ms as "durationMs",
    t.title, t.artist_name as "artistName", t.track_number as number, t.named_by_path as "namedByPath",
    (extract(epoch from t.added_at) * 1000)::float8 as "addedMs",
    t.album_id as "albumId", al.title as "albumTitle"
  from tracks t
  join albums al on al.id = t.album_id
  join music_folders f on f.id = t.folder_id
  where ${condition}
  order by t.available desc, t.id`;

/** The tracks that a file read in this scan could turn out to be. */
export const findLooseTracks = (db, directoryIds) =>
  db.rows(
    knownTracks(
      sql`(not t.available or t.directory_id = any(${directoryIds}::bigint[])) and not ${isOutOfReach}`,
    ),
  );

export const findAlbumTracks = (tx, albumIds) =>
  tx.rows(
    knownTracks(sql`t.available and t.album_id = any(${albumIds}::bigint[])`),
  );

/** Makes the directories' other tracks unavailable, and gives the albums that they were on. */
export async function retireTracksExcept(tx, directoryIds, keptIds) {
  const rows = await tx.rows(sql`
    update tracks set available = false
    where available and directory_id = any(${directoryIds}::bigint[]) and id <> all(${keptIds}::bigint[])
    returning album_id as id`);
  return rows.map(({ id }) => id);
}

/** These albums, their namesakes, and the albums with these keys. */
export const findNamesakeAlbums = (tx, { albumIds, keys }) =>
  tx.rows(sql`
    select id, group_key as key from albums
    where group_key = any(${keys}::text[] || array(select group_key from albums where id = any(${albumIds}::bigint[])))`);

export const retireAlbums = (tx, ids) =>
  tx.run(
    sql`update albums set available = false, artwork_id = null where available and id = any(${ids}::bigint[])`,
  );

export const removeArtworks = (tx, ids) =>
  tx.run(sql`delete from artworks where id = any(${ids}::bigint[])`);

export const updateTracks = (tx, rows) =>
  updateRows(
    tx,
    'tracks',
    rows,
    sql`, former_paths = array_remove(old.former_paths || old.path, given.path)`,
  );

export const findArtists = (tx, keys) =>
  tx.rows(
    sql`select id, name_key as key from artists where name_key = any(${keys}::text[])`,
  );
