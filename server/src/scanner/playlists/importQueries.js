import sql from 'sql-template-tag';
import { fetchInPages } from '../process/spoolQueries.js';

export async function findDirectoriesWithPlaylists(tx, folderId) {
  const rows = await tx.rows(
    sql`select id from scanned_directories where folder_id = ${folderId} and has_playlists`,
  );
  return rows.map(({ id }) => id);
}

/** Pages of the folder's tracks. A merged track's paths lead to whichever now has its history. */
export const findTrackPaths = (connection, folderId) =>
  fetchInPages(
    connection,
    sql`
      with recursive heirs as (
        select from_id, to_id from merges m
        where kind = 'track' and not exists (select from merges where kind = 'track' and from_id = m.to_id)
        union
        select m.from_id, heirs.to_id from heirs join merges m on m.kind = 'track' and m.to_id = heirs.from_id)
      select coalesce(to_id, t.id) as id, path, former_paths as "formerPaths", available,
        start_second as "startSecond", cue_path as "cuePath", position
      from tracks t left join heirs on from_id = t.id where folder_id = ${folderId} order by t.id`,
  );

/** The album of each of these tracks, where it has track numbers, with its `tracks` in play order. */
export const findAlbumsOpenedBy = (db, trackIds) =>
  db.rows(sql`
    select opener.id as "openerId", al.title, al.artist_name as "artistName", (
      select json_agg(json_build_object('id', id::text, 'disc', disc_number, 'path', path) order by position)
      from tracks where album_id = al.id and available) as tracks
    from tracks opener join albums al on al.id = opener.album_id
    where opener.id = any(${trackIds}::bigint[]) and opener.available and opener.track_number is not null`);

export const rememberSharing = (tx, folderId, paths) =>
  tx.run(sql`
    update playlists set once_shared = true
    where source_folder_id = ${folderId} and source_path = any(${paths}::text[]) and shared and not once_shared`);

/** Locks them, so that nobody's edit lands between this look and the import. */
export const lockImportedPlaylists = (tx, folderId) =>
  tx.rows(sql`
    select id, source_path as path, unmatched_lines as "unmatchedLines", rules, name,
      deleted_by_scan as "isHidden", edited or (deleted and not deleted_by_scan) as "isTakenOver",
      shared or once_shared as "wasShared",
      array(select track_id from playlist_entries where playlist_id = pl.id order by position) as "trackIds",
      exists (
        select from scan_problems p
        where p.folder_id = pl.source_folder_id and starts_with(pl.source_path || '/', p.path || '/')
      ) as "isUnreadable"
    from playlists pl where source_folder_id = ${folderId}
    order by source_path for update`);

export const addImportedPlaylist = (tx, { folderId, path, name }) =>
  tx.row(sql`
    insert into playlists (name, source_folder_id, source_path, revision)
    values (${name}, ${folderId}, ${path}, 0) returning id`);

export const setPlaylistSource = (tx, id, path) =>
  tx.run(sql`update playlists set source_path = ${path} where id = ${id}`);

export const fillPlaylist = (
  tx,
  id,
  { trackIds, unmatchedLines, rules = null, name = null },
) =>
  tx.run(sql`
    with emptied as (
      delete from playlist_entries where playlist_id = ${id}
    ), filled as (
      insert into playlist_entries (playlist_id, track_id, position)
      select ${id}::uuid, * from unnest(${trackIds}::bigint[]) with ordinality
    )
    update playlists set unmatched_lines = ${unmatchedLines}, rules = ${rules}, name = coalesce(${name}, name),
      revision = revision + 1, updated_at = now()
    where id = ${id}`);

/** A hidden playlist keeps its row, so its id and sharing return with its file. */
export const setPlaylistsHidden = (tx, ids, isHidden) =>
  tx.run(sql`
    update playlists set deleted = ${isHidden}, deleted_by_scan = ${isHidden}
    where id = any(${ids}::uuid[]) and deleted_by_scan <> ${isHidden}`);

/** A hidden playlist is not missing while its file is among the `paths`, as when that only repeats an album. */
export const noteMissingFiles = (tx, folderId, paths) => {
  const isMissing = sql`(deleted_by_scan and source_path <> all(${paths}::text[]))`;
  return tx.run(sql`
    update playlists set missing_since = case when ${isMissing} then now() end
    where source_folder_id = ${folderId} and ${isMissing} <> (missing_since is not null)`);
};

export const findFirstOwner = db =>
  db.row(
    sql`select id from users where role = 'owner' order by created_at limit 1`,
  );
