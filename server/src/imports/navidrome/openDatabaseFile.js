import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import maxBy from 'lodash/maxBy.js';
import sqlite from 'node-sqlite3-wasm';
import { badRequest } from '../../errors.js';

export const isSqlite = ({ head }) => head.indexOf('SQLite format 3\0') === 0;

export const isWriteAheadLog = ({ head }) =>
  ['377f0682', '377f0683'].includes(head.toString('hex', 0, 4));

/** Opens a copy of the database among `files`, with the recent changes that its -wal file holds. */
export async function openDatabaseFile(files, scratchDir) {
  // A ZIP of the whole data folder also holds backups, which are named by their date.
  const databases = files.filter(isSqlite);
  const main =
    databases.find(({ name }) => path.basename(name) === 'navidrome.db') ??
    maxBy(databases, 'name');
  if (!main) {
    throw badRequest(
      'A -wal file holds only recent changes. Choose it together with navidrome.db',
      'database_missing',
    );
  }
  const copy = path.join(scratchDir, 'navidrome.db');
  const log = files.find(({ name }) => name === `${main.name}-wal`);
  await writeFile(copy, main.bytes());
  await writeFile(`${copy}-wal`, log?.bytes() ?? '');
  const database = new sqlite.Database(copy, { fileMustExist: true });
  // The WebAssembly build has no shared memory, which a write-ahead log otherwise needs.
  database.exec('pragma locking_mode = exclusive');
  return database;
}
