import sumBy from 'lodash/sumBy.js';

export const ROW_HEIGHT = 32;
export const HEAD_HEIGHT = 34;
/** The selection's bar, and the scroll controls above it, float over this much of a page's foot. */
export const FOOT_CLEARANCE = 128;

/** `width` is the least that a column needs, and `grow` its share of the rest. Its heading offers the first of `sorts` that the list has. */
const COLUMNS = [
  { name: 'lead', width: 40, sorts: ['own'] },
  { name: 'title', width: 170, grow: 3, sorts: ['title'] },
  { name: 'time', width: 146, sorts: ['time'] },
  { name: 'artist', width: 130, grow: 1, sorts: ['trackArtist', 'artist'] },
  { name: 'album', width: 130, grow: 1, sorts: ['album'] },
  { name: 'genre', width: 110, grow: 0.5, sorts: [] },
  { name: 'year', width: 64, atEnd: true, sorts: ['year'] },
  { name: 'added', width: 112, atEnd: true, sorts: ['added'] },
  { name: 'played', width: 118, atEnd: true, sorts: ['played'] },
  { name: 'plays', width: 72, atEnd: true, sorts: ['plays'] },
  { name: 'rating', width: 116, indent: 20, sorts: ['rating'] },
  { name: 'liked', width: 32, sorts: [] },
  { name: 'length', width: 82, atEnd: true, sorts: ['length'] },
  { name: 'more', width: 34, sorts: [] },
];

/** In the order in which a narrow table gives them up. */
const DISPENSABLE = [
  'genre',
  'added',
  'played',
  'plays',
  'year',
  'album',
  'rating',
  'liked',
  'artist',
];

export const OPTIONAL_COLUMNS = COLUMNS.map(({ name }) => name).filter(name =>
  DISPENSABLE.includes(name),
);

/** The columns that are not `hidden` and fit in `width`. The one that the list is sorted by always shows. */
export function fitColumns({ width, hidden, sort }) {
  const without = (columns, names) =>
    columns.filter(
      ({ name, sorts }) => sorts.includes(sort) || !names.includes(name),
    );
  return DISPENSABLE.reduce(
    (columns, name) =>
      sumBy(columns, 'width') > width ? without(columns, [name]) : columns,
    // Only the tracks of History have a time.
    without(COLUMNS, [...hidden, 'time']),
  );
}

const ICON_COLUMNS = ['lead', 'liked', 'more'];

/** The style of each column's cells, by its name. */
export const CELL_STYLES = Object.fromEntries(
  COLUMNS.map(({ name, width, grow = 0, atEnd, indent = 6 }) => [
    name,
    {
      width,
      flexGrow: grow,
      flexDirection: 'row',
      alignItems: 'center',
      ...(ICON_COLUMNS.includes(name)
        ? { justifyContent: 'center' }
        : {
            justifyContent: atEnd ? 'flex-end' : 'flex-start',
            paddingLeft: indent,
            paddingRight: 6,
            gap: 7,
          }),
    },
  ]),
);
