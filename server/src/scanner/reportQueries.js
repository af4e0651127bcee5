import sql from 'sql-template-tag';

const ownersFolders = sql`f.in_use and f.kind <> 'demo'`;

export const findFolderReports = db =>
  db.rows(sql`
    select f.id, f.kind, f.path, coalesce(total.tracks, 0) as "trackCount",
      (select count(*)::integer from folder_access where folder_id = f.id) as "memberCount",
      (select count(*)::integer from tracks where spare and folder_id = f.id) as "spareCount",
      scan.unavailable_reason is not null as unavailable,
      scan.unavailable_reason as "keptReason", scan.scanned_at as "scannedAt"
    from music_folders f
    left join folder_totals total on total.folder_id = f.id
    left join folder_scans scan on scan.folder_id = f.id
    where ${ownersFolders} order by f.id`);

const problems = sql`scan_problems p join music_folders f on f.id = p.folder_id where ${ownersFolders}`;

export async function countProblems(db) {
  const { total } = await db.row(
    sql`select count(*)::integer as total from ${problems}`,
  );
  return total;
}

export const findProblems = (db, { offset, limit }) =>
  db.rows(sql`
    select p.folder_id as "folderId", coalesce(p.readable_path, p.path) as path, p.reason from ${problems}
    order by p.folder_id, p.path offset ${offset} limit ${limit}`);
