import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagePadding } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { PageList } from '../ui/PageList.jsx';
import { QueryResult } from '../ui/QueryResult.jsx';
import { DeferredRow } from './DeferredRow.jsx';
import { EmptyList } from './EmptyLibrary.jsx';
import { ListToolbar } from './ListToolbar.jsx';
import { ScrollControls } from './ScrollControls.jsx';
import { BlankRow } from './SubjectRow.jsx';
import { useKeepPlace } from './useKeepPlace.js';
import { orderOf, useOnlyDownloads } from './useLibrary.js';
import { usePagedList } from './usePagedList.js';
import { usePositions } from './usePositions.js';
import { useScrollPosition } from './useScrollPosition.js';

const SPARE_ROWS = 8;
// Always the same element, so that React does not draw it again.
const BLANK_ROW = <BlankRow />;

function SortedList({
  ref,
  kind,
  query,
  sorting,
  toolbar,
  header,
  empty,
  loading,
  blank = BLANK_ROW,
  columns = 1,
  columnGap = 0,
  renderItem,
}) {
  const { sheets } = useServices();
  const padding = usePagePadding();
  const scroller = useRef(null);
  const { topPosition, nearPage, hasRows, scrolled, listProps } =
    useScrollPosition(columns);
  const { first, failed, rows, initials } = usePagedList(kind, query, nearPage);
  const { total } = rows;
  const positions = usePositions(total, hasRows);
  const canJump = initials && positions.length === total;
  const drawnHeader = useMemo(() => header?.(total), [header, total]);
  useKeepPlace(scroller, { rows, topPosition, columns, scrolled });
  useImperativeHandle(ref, () => ({ query, rows }));

  function renderPosition({ item: position }) {
    const item = rows.at(position)?.item;
    return (
      <DeferredRow position={position} blank={blank}>
        {item && renderItem(item, position)}
      </DeferredRow>
    );
  }

  const scrollTo = offset =>
    scroller.current.scrollToOffset({ offset, animated: false });

  // scrollToIndex draws five times to find its place. Only a grid needs that, whose tiles change height with the window.
  function jumpTo(position) {
    const list = scroller.current;
    const index = Math.min(position, list.props.data.length - 1);
    if (columns > 1) {
      list.scrollToIndex({ index });
    } else {
      scrollTo(list.getFirstItemOffset() + list.getLayout(index).y);
    }
  }

  const chooseInitial = () =>
    sheets.open('initials', { initials, onChoose: jumpTo });

  return (
    <View style={styles.fill}>
      {scrolled && (
        <ScrollControls
          topPosition={topPosition}
          initials={initials}
          onTop={() => scrollTo(0)}
          onJump={chooseInitial}
          onRetry={failed?.refetch}
        />
      )}
      <PageList
        ref={scroller}
        data={positions}
        numColumns={columns}
        renderItem={renderPosition}
        {...listProps}
        maxItemsInRecyclePool={SPARE_ROWS * columns}
        contentContainerStyle={{
          paddingRight: padding.paddingHorizontal - columnGap,
          // The last row clears the scroll controls.
          paddingBottom: padding.paddingBottom + TOUCH_SIZE,
        }}
        ListHeaderComponentStyle={{ paddingRight: columnGap }}
        ListHeaderComponent={
          <>
            {drawnHeader}
            <ListToolbar
              kind={kind}
              total={total}
              sorting={sorting}
              // Gone once out of sight, or a browser would scroll back to return its focus.
              onJump={canJump && !scrolled && chooseInitial}
              {...toolbar}
            />
          </>
        }
        ListEmptyComponent={
          <QueryResult query={first} loading={loading}>
            {() => empty}
          </QueryResult>
        }
      />
    </View>
  );
}

/**
 * A library list of any length that can be scrolled to any place, and loads only what is near.
 * `header(total)` scrolls with it, and `toolbar` adds to its ListToolbar.
 * A new filter or sort starts it again at the top.
 */
export function PagedList({ filter, empty, emptyOffline, ...list }) {
  const onlyDownloads = useOnlyDownloads();
  const query = { ...filter, ...orderOf(list.sorting) };
  return (
    <SortedList
      key={JSON.stringify([query, onlyDownloads])}
      empty={<EmptyList offline={emptyOffline}>{empty}</EmptyList>}
      query={query}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
