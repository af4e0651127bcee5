import path from 'node:path';
import { cursorAfter } from '../http/shortList.js';
import {
  countProblems,
  findFolderReports,
  findProblems,
} from './reportQueries.js';

/** The main and extra music folders, and how their last scan went. */
export async function listFolders(db) {
  const folders = await findFolderReports(db);
  const items = folders.map(folder => ({
    ...folder,
    name: path.basename(folder.path) || folder.path,
  }));
  return { items, nextCursor: null, total: items.length };
}

// Paged by count, since a path can be longer than a cursor may be.
export async function listProblems(db, { limit, cursor = 0 }) {
  const offset = Number(cursor);
  const total = await countProblems(db);
  return {
    items: await findProblems(db, { offset, limit }),
    nextCursor: cursorAfter(offset + limit, total),
    total,
  };
}
