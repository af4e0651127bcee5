import sql from 'sql-template-tag';
import { readablePath } from '../../files/readableNames.js';
import { READER_VERSION } from '../readerVersion.js';
import { insertRows } from './bulkQueries.js';

const columns = sql`id, folder_id as "folderId", path, reader_version < ${READER_VERSION} as "isOutdated"`;

export const findDirectories = db =>
  db.rows(sql`select ${columns}, signature from scanned_directories`);

/** Directories with their `files` as they were last read. */
export async function findDirectoryFiles(db, ids) {
  if (ids.length === 0) {
    return [];
  }
  const rows = await db.rows(sql`
    select ${columns}, files from scanned_directories where id = any(${ids}::bigint[])`);
  return rows.map(({ folderId, files, ...directory }) => ({
    ...directory,
    folder: { id: folderId },
    files: JSON.parse(files),
  }));
}

/** Whether any directory is to be read again even if it does not change. */
export async function hasUnfinishedDirectories(db) {
  const count = await db.run(
    sql`select from scanned_directories where signature is null limit 1`,
  );
  return count > 0;
}

export const clearSignatures = (db, ids) =>
  db.run(
    sql`update scanned_directories set signature = null where id = any(${ids}::bigint[])`,
  );

export const forgetDirectories = (tx, ids) =>
  tx.run(sql`
    with problems as (delete from scan_problems where directory_id = any(${ids}::bigint[]))
    delete from scanned_directories where id = any(${ids}::bigint[])`);

export const replaceListingProblems = (db, folderId, problems) =>
  db.transaction(async tx => {
    await tx.run(
      sql`delete from scan_problems where folder_id = ${folderId} and directory_id is null`,
    );
    await insertRows(
      tx,
      'scan_problems',
      problems.map(({ path, reason }) => ({
        folder_id: folderId,
        path,
        readable_path: readablePath(path),
        reason,
      })),
    );
  });
