import path from 'node:path';
import { cursorAfter, singlePage } from '../http/shortList.js';
import { describeReason } from './reasons.js';
import {
  countProblems,
  findFolderReports,
  findProblems,
} from './reportQueries.js';

/** The main and extra music folders, and how their last scan went. */
export async function listFolders(db) {
  const folders = await findFolderReports(db);
  const items = folders.map(({ keptReason, ...folder }) => {
    const why = keptReason ? describeReason(keptReason) : { reason: null };
    return {
      ...folder,
      name: path.basename(folder.path) || folder.path,
      unavailableReason: why.reason,
      unavailableCode: why.code,
      unavailableDetail: why.detail,
    };
  });
  return singlePage(items);
}

// Paged by count, since a path can be longer than a cursor may be.
export async function listProblems(db, { limit, cursor = 0 }) {
  const offset = Number(cursor);
  const total = await countProblems(db);
  const problems = await findProblems(db, { offset, limit });
  return {
    items: problems.map(one => ({ ...one, ...describeReason(one.reason) })),
    nextCursor: cursorAfter(offset + limit, total),
    total,
  };
}
