import sql from 'sql-template-tag';

const SCAN_LOCK = sql`hashtext('woodnote scan')`;

export const requestScan = (db, folderIds) =>
  db.run(sql`
    insert into folder_scans (folder_id) select unnest(${folderIds}::bigint[]) order by 1
    on conflict (folder_id) do update set
      requested = folder_scans.requested + 1,
      done = case when folder_scans.requested > folder_scans.completed then folder_scans.done else 0 end`);

export const findScanStatus = (db, folderIds) =>
  db.row(
    sql`
      select case when bool_or(requested > completed) then 'running' else 'idle' end as state,
        coalesce(sum(done), 0)::integer as done, coalesce(sum(total), 0)::integer as total
      from folder_scans join music_folders f on f.id = folder_id
      where f.in_use and folder_id = any(${folderIds}::bigint[])`,
    'scan-status',
  );

export const findScanRequests = (db, folderIds) =>
  db.rows(sql`
    select folder_id as id, requested, completed, requested > completed as "isWanted",
      first_scanned_at is null as "isNew", unsettled as "isUnsettled"
    from folder_scans where folder_id = any(${folderIds}::bigint[])`);

export async function isAnyoneScanning(db) {
  const { free } = await db.row(
    sql`select pg_try_advisory_xact_lock(${SCAN_LOCK}) as free`,
  );
  return !free;
}

/** All of a scan's writing uses the connection that holds the lock, so neither outlives the other. */
export const withScanLock = (db, work) =>
  db.withConnection(async connection => {
    await connection.run(sql`select pg_advisory_lock(${SCAN_LOCK})`);
    try {
      // Whatever a crash loses of a scan, the next one finds again.
      await connection.run(sql`set synchronous_commit = off`);
      return await work(connection);
    } finally {
      await connection.run(sql`select pg_advisory_unlock(${SCAN_LOCK})`);
    }
  });

export const saveProgress = (db, folderId, { done, total }) =>
  db.run(
    sql`update folder_scans set done = ${done}, total = ${total} where folder_id = ${folderId}`,
  );

export const markUnsettled = (db, folderId) =>
  db.run(
    sql`update folder_scans set unsettled = true where folder_id = ${folderId}`,
  );

export const findUnsettledFolders = db =>
  db.rows(sql`
    select f.id, f.kind, f.in_use as "isInUse"
    from folder_scans join music_folders f on f.id = folder_id where unsettled`);

export const markSettled = (db, folderId) =>
  db.run(
    sql`update folder_scans set unsettled = false where folder_id = ${folderId}`,
  );

export const completeScan = (
  db,
  { id, requested, unavailableReason = null, isUnchanged = false },
) =>
  db.run(sql`
    update folder_scans set completed = greatest(completed, ${requested}), unavailable_reason = ${unavailableReason},
      done = case when ${isUnchanged} then total else done end,
      scanned_at = case when ${unavailableReason}::text is null then now() else scanned_at end,
      first_scanned_at = coalesce(first_scanned_at, case when ${unavailableReason}::text is null then now() end)
    where folder_id = ${id}`);

/** Enough new tracks to change how PostgreSQL should plan. */
export const MANY_TRACKS = 1000;

/** Until PostgreSQL knows that most rows are visible, it sorts a whole table for each page of a list. */
export const sampleVisibility = db =>
  db.run(
    sql`analyze (skip_locked) tracks (folder_id, available), albums (folder_id, available)`,
  );

/** Autovacuum would take a minute to notice, and until then lists and search would be planned badly. */
export const tidyTables = db =>
  db.run(sql`vacuum analyze tracks, albums, artists, artworks, artist_totals`);
