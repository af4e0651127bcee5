import sql from 'sql-template-tag';

/**
 * Records the folders that the settings name, and returns them as
 * `{ id, kind, path }`. The main and demo folders keep their ids at any path.
 */
export function saveMusicFolders(
  db,
  { musicDir, demoMusicDir, extraMusicDirs },
) {
  return db.transaction(async tx => {
    await tx.run(sql`
      update music_folders
      set path = case kind when 'main' then ${musicDir} when 'demo' then ${demoMusicDir} else path end`);
    await tx.run(sql`
      insert into music_folders (kind, path)
      select 'extra', unnest(${extraMusicDirs}::text[])
      on conflict do nothing`);
    await tx.run(sql`
      update music_folders
      set in_use = path is not null and (kind <> 'extra' or path = any(${extraMusicDirs}))`);
    return tx.rows(
      sql`select id, kind, path from music_folders where in_use order by id`,
    );
  });
}

/** The id of the `main` or the `demo` folder. Both exist even while unset. */
export async function findFolderId(db, kind) {
  const { id } = await db.row(
    sql`select id from music_folders where kind = ${kind}`,
  );
  return id;
}

/** Why a caller has no tracks: one of EMPTY_REASONS. */
export async function findEmptyReason(db, { folderIds, role }) {
  const { reason } = await db.row(sql`
    select case
      when count(*) = 0 then 'noFolder'
      when bool_or(is_own and unavailable_reason is not null) then 'unreadable'
      when not bool_or(is_own) or (${role === 'owner'} and sum(tracks) > 0) then 'notShared'
      else 'noFiles' end as reason
    from (
      select id as folder_id, id = any(${folderIds}::bigint[]) as is_own from music_folders
      where in_use and (kind = 'demo') = ${role === 'guest'}
    ) folders
    left join folder_scans using (folder_id) left join folder_totals using (folder_id)`);
  return reason;
}

export const listExtraFolders = db =>
  db.rows(
    sql`select id, path from music_folders where kind = 'extra' order by id desc`,
  );

export const sampleFiles = (db, folderId) =>
  db.rows(sql`
    select path, coalesce(file_size_bytes, size_bytes)::float8 as "sizeBytes" from tracks
    where folder_id = ${folderId} order by available desc, hashint8(id) limit 40`);

export const moveFolder = (db, id, path) =>
  db.run(sql`update music_folders set path = ${path} where id = ${id}`);
