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

/** The items at the positions `from` to `to`. `fetchPage` is given an `{ offset, limit }`. */
export async function fetchSpan(fetchPage, { from, to }) {
  const items = [];
  for (let offset = from; offset <= to; offset += PAGE_SIZE.max) {
    const limit = Math.min(PAGE_SIZE.max, to - offset + 1);
    items.push(...(await fetchPage({ offset, limit })).items);
  }
  return items;
}
