import fc from 'fast-check';
import range from 'lodash/range.js';
import { loadedRows, shiftBetween } from '../../src/library/loadedRows.js';

const PAGE_ITEMS = 5;
const pageOf = (ids, offset, loadedAtMs, length = PAGE_ITEMS) => ({
  offset,
  loadedAtMs,
  page: {
    items: ids.slice(offset, offset + length).map(id => ({ id })),
    total: ids.length,
  },
});
const rowsOf = letters => loadedRows([pageOf([...letters], 0, 0, Infinity)]);

it('repeats no row, and shows the latest page whole, however the list changed between pages', () => {
  const moment = fc.tuple(fc.shuffledSubarray(range(20)), fc.nat());
  const moments = fc.uniqueArray(moment, {
    minLength: 1,
    maxLength: 4,
    selector: ([, atMs]) => atMs,
  });
  fc.assert(
    fc.property(moments, lists => {
      const pages = lists.map(([ids, atMs], number) =>
        pageOf(ids, number * PAGE_ITEMS, atMs),
      );
      const rows = loadedRows(pages);
      const shown = range(20).map(position => rows.at(position)?.item);
      const ids = shown.filter(Boolean).map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)]);

      const [{ offset, page }] = pages.sort(
        (one, other) => other.loadedAtMs - one.loadedAtMs,
      );
      expect(shown.slice(offset, offset + page.items.length)).toEqual(
        page.items,
      );
      expect(rows.total).toBe(page.total);
    }),
    { seed: 1 },
  );
});

it.each([
  ['rows join above', 'xyabcdefg', 2],
  ['rows leave above', 'cdefg', -2],
  ['a row leaves below', 'abcdeg', 0],
  ['the top row leaves', 'abcefg', -1],
  ['the top row is renamed', 'dabcefg', 0],
  ['all rows leave', 'xyz', 0],
])('follows the rows in view when %s', (_, after, shift) => {
  expect(shiftBetween(rowsOf('abcdefg'), rowsOf(after), 3)).toBe(shift);
});
