import sql from 'sql-template-tag';

export async function findDirectoriesWithPlaylists(tx, folderId) {
  const rows = await tx.rows(
    sql`select id from scanned_directories where folder_id = ${folderId} and has_playlists`,
  );
  return rows.map(({ id }) => id);
}

export const findTrackPaths = (tx, folderId) =>
  tx.rows(sql`
    select id, path, former_paths as "formerPaths", available
    from tracks where folder_id = ${folderId} order by id`);

/** Locks them, so that nobody's edit lands between this look and the import. */
export const lockImportedPlaylists = (tx, folderId) =>
  tx.rows(sql`
    select id, source_path as path, edited or deleted as "isTakenOver", unmatched_lines as "unmatchedLines",
      array(select track_id from playlist_entries where playlist_id = pl.id order by position) as "trackIds",
      exists (
        select from scan_problems p
        where p.folder_id = pl.source_folder_id and starts_with(pl.source_path || '/', p.path || '/')
      ) as "isUnreadable"
    from playlists pl where source_folder_id = ${folderId}
    order by source_path for update`);

/** Its id follows from its path, so that downloads of it carry on when a file that was away returns. */
export const addImportedPlaylist = (tx, { folderId, path, name }) =>
  tx.row(sql`
    with usual as (select left(encode(sha256(convert_to(${`${folderId}/${path}`}, 'utf8')), 'hex'), 32)::uuid as id)
    insert into playlists (id, name, source_folder_id, source_path, revision)
    select case when taken.id is null then id else gen_random_uuid() end, ${name}, ${folderId}, ${path}, 0
    from usual left join playlists taken using (id) returning id`);

export const setPlaylistSource = (tx, id, path) =>
  tx.run(sql`update playlists set source_path = ${path} where id = ${id}`);

export const fillPlaylist = (tx, id, { trackIds, unmatchedLines }) =>
  tx.run(sql`
    with emptied as (
      delete from playlist_entries where playlist_id = ${id}
    ), filled as (
      insert into playlist_entries (playlist_id, track_id, position)
      select ${id}::uuid, * from unnest(${trackIds}::bigint[]) with ordinality
    )
    update playlists set unmatched_lines = ${unmatchedLines}, revision = revision + 1, updated_at = now()
    where id = ${id}`);

export const removePlaylists = (tx, ids) =>
  tx.run(sql`delete from playlists where id = any(${ids}::uuid[])`);

export const findFirstOwner = db =>
  db.row(
    sql`select id from users where role = 'owner' order by created_at limit 1`,
  );
