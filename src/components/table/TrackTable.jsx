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
import { GroupHeading } from '../ui/Text.jsx';
import { fitColumns, FOOT_CLEARANCE, ROW_HEIGHT } from './columns.js';
import { TableHead } from './TableHead.jsx';
import { TableRow } from './TableRow.jsx';
import { useLinesInView } from './useLinesInView.js';
import { useTableCursor } from './useTableCursor.js';

const SPARE_ROWS = 8;
const BLANK_ROWS = 12;
const NONE = [];

const GroupRow = ({ title, line, columns }) => (
  <View
    role="row"
    aria-rowindex={line + 2}
    style={[styles.group, { top: line * ROW_HEIGHT }]}
  >
    <View role="gridcell" aria-colspan={columns.length}>
      <GroupHeading lines={1}>{title}</GroupHeading>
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
 * It has `count` rows, of a list of `total`, and blanks until that is known. `groups` are headings, each
 * `{ position, title }`. `onView` hears of the first and last position in view.
 */
export default function TrackTable({
  ref,
  count,
  total = count,
  trackAt,
  sorting,
  lastPressed,
  groups = NONE,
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
  const lineOf = at => at + groups.filter(each => each.position <= at).length;
  const first =
    lines.first -
    groups.filter(each => lineOf(each.position) <= lines.first).length;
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
    const line = lineOf(position);
    const group = groups.find(each => each.position === position);
    return [
      group && (
        <GroupRow
          key={`group ${position}`}
          title={group.title}
          line={line - 1}
          columns={columns}
        />
      ),
      <TableRow
        key={position}
        id={id + position}
        position={position}
        line={line}
        track={trackAt(position)}
        columns={columns}
        sort={sorting.sort}
        onAlbum={onAlbum}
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
      aria-rowcount={count ? total + groups.length + 1 : -1}
      aria-activedescendant={count ? id + cursor.position : undefined}
      onLayout={onLayout}
      style={styles.table}
      {...cursor.tableProps}
    >
      <TableHead
        columns={columns}
        sorting={sorting}
        lastPressed={lastPressed}
      />
      <View
        role="rowgroup"
        inert={!count}
        style={{ height: (rowCount + groups.length) * ROW_HEIGHT }}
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
    height: ROW_HEIGHT,
    paddingBottom: 3,
    justifyContent: 'flex-end',
  },
});
