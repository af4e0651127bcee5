import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';

// Rows count from 1, and the first holds the columns' headings.
const FIRST_ROW_INDEX = 2;

/**
 * Where a table's rows lie among its `groups`, which are in order. Each `{ position, lines, heading }` comes
 * before the track at that position and is as high as that many tracks. Without a heading it is a gap, and no row.
 */
export function layOutLines(groups) {
  const added = [{ lines: 0, rows: 0 }];
  const placed = groups.map((group, at) => {
    const { lines, rows } = added[at];
    added.push({
      lines: lines + group.lines,
      rows: rows + (group.heading ? 1 : 0),
    });
    return {
      ...group,
      line: group.position + lines,
      rowIndex: FIRST_ROW_INDEX + group.position + rows,
    };
  });
  const addedUpTo = (field, value) =>
    added[sortedLastIndexBy(placed, { [field]: value }, field)];
  return {
    lineOf: position => position + addedUpTo('position', position).lines,
    rowIndexOf: position =>
      FIRST_ROW_INDEX + position + addedUpTo('position', position).rows,
    positionAt: line =>
      Math.max(0, Math.floor(line - addedUpTo('line', line).lines)),
    headingsAt: position =>
      placed.filter(group => group.position === position && group.heading),
  };
}
