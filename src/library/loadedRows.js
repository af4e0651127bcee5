import sortBy from 'lodash/sortBy.js';

// Two music folders can have one name.
const keyOf = item =>
  item?.id ?? (item && [item.musicFolderId, item.name].join());

/**
 * The rows of a list's loaded pages, each `{ offset, page, loadedAtMs }`. Pages loaded on
 * either side of a change can hold the same item, which then shows only in the later one.
 */
export function loadedRows(pages) {
  const places = new Map();
  const positions = new Map();
  const oldestFirst = sortBy(
    pages.filter(({ page }) => page),
    'loadedAtMs',
  );
  for (const { offset, page } of oldestFirst) {
    page.items.forEach((item, index) => {
      places.delete(positions.get(keyOf(item)));
      places.set(offset + index, { item, page, offset, index });
      positions.set(keyOf(item), offset + index);
    });
  }
  return {
    total: pages[0].page && oldestFirst.at(-1).page.total,
    /** The `item` at a position, with its `page`, the page's `offset`, and its `index` there. */
    at: position => places.get(position),
    positionOf: item => positions.get(keyOf(item)),
  };
}

/** How far the rows from `top` on have moved. Two must agree, since a renamed one moves alone. */
export function shiftBetween(before, after, top) {
  const shiftAt = position =>
    after.positionOf(before.at(position)?.item) - position;
  for (let position = top; before.at(position); position++) {
    if (shiftAt(position) === shiftAt(position + 1)) {
      return shiftAt(position);
    }
  }
  return 0;
}
