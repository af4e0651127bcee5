import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

/**
 * What is selected in a list of which only a part may be loaded. `rows` holds `{ item, position, isOn }`
 * by key, so that they stay selected when they move. `spans`, each `{ from, to }`, in order and apart,
 * stand for rows that were never loaded. A row in `rows` overrules its span.
 *
 * A `list` is `{ total, at(position), positionOf(item), read({ from, to }) }`.
 */
export const NO_PICKS = { rows: new Map(), spans: [] };

/** A playlist can hold a track twice. */
export const keyOf = item => item?.entryId ?? item?.id;

const isInSpans = (spans, position) =>
  spans.some(({ from, to }) => from <= position && position <= to);

export const isPicked = ({ rows, spans }, item, position) =>
  rows.get(keyOf(item))?.isOn ?? isInSpans(spans, position);

export const countOf = ({ rows, spans }) =>
  sumBy(spans, ({ from, to }) => to - from + 1) +
  sumBy(
    [...rows.values()],
    ({ position, isOn }) => isOn - isInSpans(spans, position),
  );

export function withToggled(picks, item, position) {
  const row = { item, position, isOn: !isPicked(picks, item, position) };
  return { ...picks, rows: new Map(picks.rows).set(keyOf(item), row) };
}

function withSpan({ rows, spans }, added) {
  const touches = ({ from, to }) => from <= added.to && added.from <= to;
  const joined = [added, ...spans.filter(touches)];
  const span = {
    from: Math.min(...joined.map(({ from }) => from)),
    to: Math.max(...joined.map(({ to }) => to)),
  };
  return {
    rows: new Map(
      [...rows].filter(([, { position }]) => !isInSpans([added], position)),
    ),
    spans: sortBy([span, ...spans.filter(other => !touches(other))], 'from'),
  };
}

/** Adds the rows from one position to another, in either order. */
export function withRange(picks, list, ...ends) {
  const [from, to] = sortBy(ends);
  const rows = new Map(picks.rows);
  for (let position = from; position <= to; position++) {
    const item = list.at(position);
    if (!item) {
      return withSpan(picks, { from, to });
    }
    rows.set(keyOf(item), { item, position, isOn: true });
  }
  return { ...picks, rows };
}

/** The picks once their list has changed, or loaded other rows. A row that has left it is let go. */
export function inChangedList({ rows, spans }, list, earlierTotal) {
  const isAll = spans[0]?.from === 0 && spans[0].to === earlierTotal - 1;
  // Nobody can tell which rows a shorter span now stands for.
  if (spans.length > 0 && !isAll && list.total !== earlierTotal) {
    return NO_PICKS;
  }
  const isUnloaded = position => position < list.total && !list.at(position);
  const kept = new Map();
  for (const [key, row] of rows) {
    const position = list.positionOf(row.item);
    if (position !== undefined) {
      kept.set(key, { ...row, position });
    } else if (isUnloaded(row.position)) {
      kept.set(key, row);
    }
  }
  return {
    rows: kept,
    spans: isAll ? [{ from: 0, to: list.total - 1 }] : spans,
  };
}

const inOrder = rows =>
  sortBy(
    rows.filter(({ isOn }) => isOn),
    'position',
  ).map(({ item }) => item);

/** The picked items in the list's order, or null where some have to be read first. */
export const loadedItems = ({ rows, spans }) =>
  spans.length > 0 ? null : inOrder([...rows.values()]);

export async function readItems({ rows, spans }, list) {
  const spanned = await Promise.all(
    spans.map(async span =>
      (await list.read(span)).map((item, index) => ({
        item,
        position: span.from + index,
        isOn: !rows.has(keyOf(item)),
      })),
    ),
  );
  return inOrder([...spanned.flat(), ...rows.values()]);
}

/** The `list` of items that are all loaded. */
export function listOfItems(items) {
  let positions;
  return {
    total: items.length,
    at: position => items[position],
    positionOf(item) {
      positions ??= new Map(items.map((each, at) => [keyOf(each), at]));
      return positions.get(keyOf(item));
    },
  };
}
