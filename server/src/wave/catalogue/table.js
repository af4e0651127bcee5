const GROWTH = 1.25;
const SPARE_ROWS = 32;

function grown(array, length) {
  const larger = new array.constructor(length);
  larger.set(array);
  return larger;
}

/**
 * Rows of numbers, found by a whole-number key such as an id. Each column is a
 * typed array, which takes a tenth of the memory of objects. A column is given
 * as its array type, or as `[type, width]` for several numbers a row.
 */
export function createTable(columnTypes) {
  const columns = Object.entries(columnTypes).map(([name, given]) => {
    const [Type, width = 1] = [given].flat();
    return { name, Type, width };
  });
  // Not a typed array: in a sparse one, a few keys out of a large library take little room.
  const rowsByKey = [];
  let capacity = 0;

  const table = {
    size: 0,
    ...Object.fromEntries(columns.map(({ name, Type }) => [name, new Type(0)])),

    /** -1 for a key without a row. */
    rowOf: key => rowsByKey[key] ?? -1,

    /** Adds a row of zeros if need be. That may replace the column arrays. */
    ensureRow(key) {
      rowsByKey[key] ??= table.size++;
      if (table.size > capacity) {
        capacity = Math.ceil(table.size * GROWTH) + SPARE_ROWS;
        for (const { name, width } of columns) {
          table[name] = grown(table[name], capacity * width);
        }
      }
      return rowsByKey[key];
    },
  };
  return table;
}
