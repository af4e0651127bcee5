const GROWTH = 1.25;
const SPARE_ROWS = 32;

/** A new typed array that begins with the `values`. */
export function arrayFrom(Type, length, values = []) {
  const array = new Type(length);
  array.set(values);
  return array;
}

/**
 * Rows of numbers, found by a whole-number key such as an id. Each column is a
 * typed array, which takes a tenth of the memory of objects. A column is given
 * as its array type, or as `[type, width]` for several numbers a row.
 */
export function createTable(columnTypes) {
  const columns = Object.entries(columnTypes).map(entry => entry.flat());
  // Not a typed array: in a sparse one, a few keys out of a large library take little room.
  const rowsByKey = [];
  let capacity = 0;

  const table = {
    size: 0,
    ...Object.fromEntries(columns.map(([name, Type]) => [name, new Type(0)])),

    /** -1 for a key without a row. */
    rowOf: key => rowsByKey[key] ?? -1,

    /** Adds a row of zeros if need be. That may replace the column arrays. */
    ensureRow(key) {
      rowsByKey[key] ??= table.size++;
      if (table.size > capacity) {
        capacity = Math.ceil(table.size * GROWTH) + SPARE_ROWS;
        for (const [name, Type, width = 1] of columns) {
          table[name] = arrayFrom(Type, capacity * width, table[name]);
        }
      }
      return rowsByKey[key];
    },
  };
  return table;
}

/** Groups rows by a column such as the album id, with a counting sort. */
export function groupRows(rows, column) {
  let keyCount = 1;
  for (let at = 0; at < rows.length; at++) {
    keyCount = Math.max(keyCount, column[rows[at]] + 1);
  }
  const starts = new Int32Array(keyCount + 1);
  for (let at = 0; at < rows.length; at++) {
    starts[column[rows[at]] + 1] += 1;
  }
  const keys = [];
  for (let key = 0; key < keyCount; key++) {
    if (starts[key + 1] > 0) {
      keys.push(key);
    }
    starts[key + 1] += starts[key];
  }
  const sorted = new Int32Array(rows.length);
  const filled = starts.slice();
  for (let at = 0; at < rows.length; at++) {
    sorted[filled[column[rows[at]]]++] = rows[at];
  }
  return {
    keys,
    rowsOf: key => sorted.subarray(starts[key] ?? 0, starts[key + 1] ?? 0),
  };
}
