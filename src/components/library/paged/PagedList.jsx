import { useDeferredValue, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchSpan } from '../../../api/fetchAllPages.js';
import { useServices } from '../../../hooks/useServices.js';
import {
  SelectableList,
  useSelectableList,
} from '../../selection/useSelectableList.js';
import { QueryResult } from '../../ui/QueryResult.jsx';
import { EmptyList } from '../EmptyLibrary.jsx';
import { ListToolbar } from '../ListToolbar.jsx';
import { orderOf } from '../useSorting.js';
import { PagedRows } from './PagedRows.jsx';
import { ScrollControls } from './ScrollControls.jsx';
import { useKeepPlace } from './useKeepPlace.js';
import { useLibrarySource, useOnlyDownloads } from '../useLibrary.js';
import { usePagedList } from './usePagedList.js';
import { useScrollPosition } from './useScrollPosition.js';

const SELECTABLE_KINDS = ['tracks', 'albums'];

function useSelectableRows({ kind, query, context, rows, durationMs }) {
  const source = useLibrarySource();
  const list = {
    kind,
    total: rows.total ?? 0,
    at: position => rows.at(position)?.item,
    positionOf: rows.positionOf,
    read: span =>
      fetchSpan(place => source.page(kind, { ...query, ...place }), span),
    ...(kind === 'tracks' && { query, context, durationMs }),
  };
  return useSelectableList(list, { main: SELECTABLE_KINDS.includes(kind) });
}

function SortedList({
  ref,
  kind,
  query,
  context,
  toolbar,
  header,
  empty,
  loading,
  Rows = PagedRows,
  ...layout
}) {
  const { sheets } = useServices();
  const { sorting, columns = 1 } = layout;
  const scroller = useRef(null);
  const { topPosition, nearPage, scrolled } = useScrollPosition(columns);
  const { first, failed, rows, initials } = usePagedList(kind, query, nearPage);
  const { total } = rows;
  const durationMs = first.data?.durationMs;
  const handle = useSelectableRows({ kind, query, context, rows, durationMs });
  const drawnHeader = useMemo(() => header?.(total), [header, total]);
  useKeepPlace(scroller, { rows, topPosition, columns, scrolled });
  useImperativeHandle(ref, () => ({ query, rows }));

  const chooseInitial = () =>
    sheets.open('initials', {
      initials,
      onChoose: position => scroller.current.jumpTo(position),
    });

  const drawTop = ({ canJump }) => (
    <>
      {drawnHeader}
      <ListToolbar
        kind={kind}
        total={total}
        sorting={sorting}
        // Gone once out of sight, or a browser would scroll back to return its focus.
        onJump={initials && canJump && !scrolled && chooseInitial}
        {...toolbar}
      />
    </>
  );

  return (
    <View style={styles.fill}>
      {scrolled && (
        <ScrollControls
          topPosition={topPosition}
          initials={initials}
          onTop={() => scroller.current.toTop()}
          onJump={chooseInitial}
          onRetry={failed?.refetch}
        />
      )}
      <SelectableList value={handle}>
        <Rows
          ref={scroller}
          rows={rows}
          isLoading={first.isPending}
          topPosition={topPosition}
          header={drawTop}
          empty={
            <QueryResult query={first} loading={loading}>
              {() => empty}
            </QueryResult>
          }
          {...layout}
        />
      </SelectableList>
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
  // The list is drawn after the page around it, in slices, so that opening it is no long task.
  const isDue = useDeferredValue(true, false);
  return (
    isDue && (
      <SortedList
        key={JSON.stringify([query, onlyDownloads])}
        empty={<EmptyList offline={emptyOffline}>{empty}</EmptyList>}
        query={query}
        {...list}
      />
    )
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
