import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import {
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { useSize } from '../../hooks/useSize.js';
import { useStore } from '../../hooks/useStore.js';
import { fitColumns, FOOT_CLEARANCE, ROW_HEIGHT } from './columns.js';
import { layOutLines } from './layOutLines.js';
import { TableHead } from './TableHead.jsx';
import { TableRow } from './TableRow.jsx';
import { useLinesInView } from './useLinesInView.js';
import { useTableCursor } from './useTableCursor.js';

const SPARE_ROWS = 8;
const BLANK_ROWS = 12;
const NONE = [];

const GroupRow = ({ group: { heading, line, lines, rowIndex }, columns }) => (
  <View
    role="row"
    aria-rowindex={rowIndex}
    style={[
      styles.group,
      { top: line * ROW_HEIGHT, height: lines * ROW_HEIGHT },
    ]}
  >
    <View role="gridcell" aria-colspan={columns.length}>
      {heading}
    </View>
  </View>
);

function useColumns(without, sort) {
  const hidden = useStore(useListener().library.hiddenColumns);
  const [{ width }, onLayout] = useSize();
  const columns = useMemo(
    () =>
      fitColumns({
        width: width || Infinity,
        hidden: [...hidden, ...without],
        sort,
      }),
    [width, hidden, without, sort],
  );
  return [columns, onLayout];
}

/**
 * Tracks on a computer, anywhere inside a view that scrolls and a SelectableList. It draws only the rows
 * in view, by itself: a FlashList cannot put its rows in a grid, or in order, for a screen reader.
 *
 * It has `count` rows, of a list of `total`, and blanks until that is known. `groups` are headings and gaps:
 * see layOutLines.js. `shownAs` has a `{ title, number }` for the ids of some tracks.
 * `onView` hears of the first and last position in view.
 */
export default function TrackTable({
  ref,
  count,
  total = count,
  trackAt,
  sorting,
  lastPressed,
  groups = NONE,
  shownAs,
  withoutColumns = NONE,
  onAlbum,
  onPlay,
  onView,
}) {
  const { t } = useTranslation('selection');
  const id = useId();
  const table = useRef(null);
  const [columns, onLayout] = useColumns(withoutColumns, sorting.sort);
  const { scroll, ...lines } = useLinesInView(table);
  const rowCount = count ?? BLANK_ROWS;
  const layout = useMemo(() => layOutLines(groups), [groups]);
  const { lineOf } = layout;
  const first = layout.positionAt(lines.first);
  const last = first + lines.count;

  const cursor = useTableCursor({
    table,
    count: count ?? 0,
    pageRows: lines.count,
    reveal: position => scroll.reveal(lineOf(position)),
    onPlay,
  });
  useImperativeHandle(ref, () => scroll);
  const reportView = useEffectEvent(() => onView?.(first, last));
  useEffect(() => {
    reportView();
  }, [first, last, count]);

  // The cursor's row stays in the page, for a screen reader to find.
  const positions = sortBy(
    union(range(first - SPARE_ROWS, last + SPARE_ROWS), [cursor.position]),
  ).filter(position => position >= 0 && position < rowCount);

  function renderRow(position) {
    const track = trackAt(position);
    return [
      ...layout
        .headingsAt(position)
        .map(group => (
          <GroupRow
            key={`group ${group.rowIndex}`}
            group={group}
            columns={columns}
          />
        )),
      <TableRow
        key={position}
        id={id + position}
        position={position}
        line={lineOf(position)}
        rowIndex={layout.rowIndexOf(position)}
        track={track}
        shownAs={shownAs?.[track?.id]}
        columns={columns}
        sort={sorting.sort}
        onAlbum={onAlbum}
        isStriped={position % 2 === 1 && groups.length === 0}
        hasCursor={cursor.isShown && position === cursor.position}
        onClick={cursor.onRowClick}
        onPlay={cursor.play}
      />,
    ];
  }

  return (
    <View
      ref={table}
      role="grid"
      aria-label={t('table.label')}
      aria-multiselectable
      aria-rowcount={count ? layout.rowIndexOf(total - 1) : -1}
      aria-activedescendant={count ? id + cursor.position : undefined}
      onLayout={onLayout}
      style={styles.table}
      {...cursor.tableProps}
    >
      <TableHead
        columns={columns}
        sorting={sorting}
        lastPressed={lastPressed}
        isOverRows={lines.isScrolled}
      />
      <View
        role="rowgroup"
        inert={!count}
        style={{ height: lineOf(rowCount) * ROW_HEIGHT }}
      >
        {positions.flatMap(renderRow)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers line up with the page's edge.
  table: { marginHorizontal: -8, marginBottom: FOOT_CLEARANCE },
  group: {
    position: 'absolute',
    left: 8,
    right: 8,
    justifyContent: 'flex-end',
  },
});
