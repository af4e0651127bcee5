import { badRequest, notFound } from '../../errors.js';

/** An answer is built in memory. Apps take a shortened page for the last, so a longer one is refused. */
export const PAGE_ITEMS_MAX = 20_000;

/** The caller, with only the folders that `musicFolderId` names. Some apps send -1 for all. */
export function inChosenFolders({ caller, params }) {
  const chosen = params
    .numbers('musicFolderId')
    .filter(id => id > 0)
    .map(String);
  if (!chosen.every(id => caller.folderIds.includes(id))) {
    throw notFound('Music folder');
  }
  return chosen.length > 0 ? { ...caller, folderIds: chosen } : caller;
}

/** The ids that `find({ offset, limit })` gives for a page. */
export async function wholePage({ offset = 0, limit }, find) {
  const ids =
    limit > 0
      ? await find({ offset, limit: Math.min(limit, PAGE_ITEMS_MAX + 1) })
      : [];
  if (ids.length > PAGE_ITEMS_MAX) {
    throw badRequest(`Ask for at most ${PAGE_ITEMS_MAX} items at a time`);
  }
  return ids;
}

export const idsOnPage = (paging, caller, list, page) =>
  wholePage(page, range => paging.idsAt(caller, list, range));
