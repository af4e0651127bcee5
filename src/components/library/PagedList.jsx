import {
  useImperativeHandle,
  useMemo,
  useRef,
  useEffect,
  useEffectEvent,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShown } from '../../hooks/useIsShown.js';
import { usePagePadding } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { PageList } from '../ui/PageList.jsx';
import { QueryResult } from '../ui/QueryResult.jsx';
import { DeferredRow } from './DeferredRow.jsx';
import { NotDownloaded } from './EmptyLibrary.jsx';
import { ListToolbar } from './ListToolbar.jsx';
import { ScrollControls } from './ScrollControls.jsx';
import { BlankRow } from './SubjectRow.jsx';
import { useOnlyDownloads } from './useLibrary.js';
import { usePagedList } from './usePagedList.js';
import { usePositions } from './usePositions.js';
import { useScrollPosition } from './useScrollPosition.js';

const SPARE_ROWS = 8;
// Always the same element, so that React does not draw it again.
const BLANK_ROW = <BlankRow />;

/** Draws nothing. Refreshes an outdated list once nobody is looking at it. */
function RefreshUnseen({ onRefresh }) {
  const isShown = useIsShown();
  const refresh = useEffectEvent(onRefresh);
  useEffect(() => {
    if (!isShown) {
      refresh();
    }
  }, [isShown]);
  return null;
}

function SortedList({
  ref,
  kind,
  query,
  sorting,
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
  const { first, failed, locate, initials, hasNewMusic, refresh } =
    usePagedList(kind, query, nearPage);
  const total = first.data?.total;
  const positions = usePositions(total, hasRows);
  const canJump = initials && positions.length === total;
  const drawnHeader = useMemo(() => header?.(total), [header, total]);
  useImperativeHandle(ref, () => ({ query, locate }));

  function renderPosition({ item: position }) {
    const { page, index } = locate(position);
    const item = page?.items[index];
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

  const chooseInitial = async () =>
    sheets.open('initials', {
      initials: hasNewMusic ? await refresh() : initials,
      onChoose: jumpTo,
    });

  return (
    <View style={styles.fill}>
      {hasNewMusic && !scrolled && <RefreshUnseen onRefresh={refresh} />}
      {(scrolled || hasNewMusic) && (
        <ScrollControls
          topPosition={topPosition}
          initials={scrolled ? initials : undefined}
          onTop={scrolled && (() => scrollTo(0))}
          onJump={chooseInitial}
          onRetry={failed?.refetch}
          onRefresh={hasNewMusic && refresh}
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
            {total !== 0 && (
              <ListToolbar
                kind={kind}
                total={total}
                sorting={sorting}
                // Gone once out of sight, or a browser would scroll back to return its focus.
                onJump={canJump && !scrolled && chooseInitial}
              />
            )}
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
 * `header(total)` scrolls with it. A new filter or sort starts it again at the top.
 */
export function PagedList({ filter, empty, ...list }) {
  const onlyDownloads = useOnlyDownloads();
  const query = { ...filter, sort: list.sorting.sort };
  return (
    <SortedList
      key={JSON.stringify([query, onlyDownloads])}
      empty={onlyDownloads ? <NotDownloaded /> : empty}
      query={query}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
