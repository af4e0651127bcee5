import { PAGE_SIZE } from '../../protocol/server.js';

/** A whole list. `fetchPage` is given the `{ cursor, limit }` of one page after another. */
export async function fetchAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: PAGE_SIZE.max });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
