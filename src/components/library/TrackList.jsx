import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsComputer } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { LOADED_SORTS, sortTracks } from '../../library/sortTracks.js';
import { keyOf, listOfItems } from '../../selection/picks.js';
import {
  SelectableList,
  useSelectableList,
} from '../selection/useSelectableList.js';
import { LazyTable } from '../table/LazyTable.jsx';
import { PageList } from '../ui/PageList.jsx';
import { TrackRow } from './TrackRow.jsx';

const NONE = [];
const OWN_ORDER = { sort: 'own', reverse: false };
const LOAD_AHEAD_ROWS = 60;

const typeOf = row => row.type;
const keyOfRow = (row, index) =>
  `${row.type} ${row.key ?? keyOf(row.item) ?? index}`;

/** The sorting of a TrackList, which lasts until its page closes. Only a table has headings to change it. */
export function useColumnSorting() {
  const [chosen, setChosen] = useState(OWN_ORDER);
  const order = useIsComputer() ? chosen : OWN_ORDER;
  return useMemo(
    () => ({
      ...order,
      isOwn: order.sort === 'own' && !order.reverse,
      sorts: LOADED_SORTS,
      choose: sort =>
        setChosen({ sort, reverse: sort === order.sort && !order.reverse }),
    }),
    [order],
  );
}

/**
 * A page that ends in `tracks` with an order of their own, as rows or on a computer as a table. The rows
 * `above` them, each with a `type`, are drawn by `renderAbove`. `onPlay` gets the tracks as they are sorted,
 * and the index of one. `whole` adds to what selection/selection.js knows of the list, and must be memoized.
 * `groups` and `shownAs` are TrackTable's, and hold only in the tracks' own order.
 */
export function TrackList({
  tracks = NONE,
  whole,
  sorting: givenSorting,
  above = NONE,
  renderAbove,
  groups = NONE,
  shownAs,
  besideTable,
  onAlbum,
  withoutColumns,
  onPlay,
  onEndReached,
  ListFooterComponent: footer,
  ListEmptyComponent: empty,
  ...page
}) {
  const { marks } = useListener();
  const ownSorting = useColumnSorting();
  const sorting = givenSorting ?? ownSorting;
  const hasTable = useIsComputer() && tracks.length > 0;
  const sorted = useMemo(
    () => sortTracks(tracks, sorting, marks),
    [tracks, sorting, marks],
  );
  const list = useMemo(
    () => ({ kind: 'tracks', ...listOfItems(sorted), ...whole }),
    [sorted, whole],
  );
  const playFrom = useCallback(
    index => onPlay(sorted, index),
    [onPlay, sorted],
  );
  const rows = useMemo(
    () =>
      hasTable
        ? above
        : above.concat(
            sorted.map((item, index) => ({ type: 'track', item, index })),
          ),
    [hasTable, above, sorted],
  );

  function renderRow({ item: row }) {
    if (row.type !== 'track') {
      return renderAbove(row);
    }
    const { item, index } = row;
    return (
      <>
        {groups
          .filter(({ position }) => position === index)
          .map(({ heading }, place) => (
            <View key={place} style={styles.group}>
              {heading}
            </View>
          ))}
        <TrackRow
          track={item}
          index={index}
          shownAs={shownAs?.[item.id]}
          sort={sorting.sort}
          onAlbum={onAlbum}
          onPlay={playFrom}
        />
      </>
    );
  }

  const table = hasTable && (
    <LazyTable
      count={sorted.length}
      total={list.total}
      trackAt={list.at}
      sorting={sorting}
      {...(sorting.isOwn && { groups, shownAs })}
      withoutColumns={withoutColumns}
      onAlbum={onAlbum}
      onPlay={playFrom}
      onView={(first, last) =>
        last + LOAD_AHEAD_ROWS > sorted.length && onEndReached?.()
      }
    />
  );
  return (
    <SelectableList value={useSelectableList(list)}>
      <PageList
        data={rows}
        getItemType={typeOf}
        keyExtractor={keyOfRow}
        renderItem={renderRow}
        {...(!hasTable && { onEndReached, ListEmptyComponent: empty })}
        onEndReachedThreshold={3}
        ListFooterComponent={
          <>
            {table && (
              <View style={styles.columns}>
                <View style={styles.table}>{table}</View>
                {besideTable}
              </View>
            )}
            {footer}
          </>
        }
        {...page}
      />
    </SelectableList>
  );
}

const styles = StyleSheet.create({
  group: { minHeight: 20 },
  columns: { flexDirection: 'row', gap: 44 },
  table: { flex: 1 },
});
