import { object, pageQuery } from './schemas.js';

/** The query of a list whose cursor is just a count of what came before. */
export const shortListFields = {
  ...pageQuery,
  cursor: { type: 'string', pattern: '^[0-9]{1,9}$' },
};
export const shortListQuery = object({}, shortListFields);

export const cursorAfter = (count, total) =>
  count < total ? String(count) : null;

/** One page of a list that is short enough to load whole. */
export function pageOf(items, { limit, cursor = 0 }) {
  const end = Number(cursor) + limit;
  return {
    items: items.slice(Number(cursor), end),
    nextCursor: cursorAfter(end, items.length),
    total: items.length,
  };
}

/** A list that is never cut into pages. */
export const singlePage = items => pageOf(items, { limit: items.length });
