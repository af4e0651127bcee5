import { useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { usePagePadding } from '../../hooks/useLayout.js';
import { LazyTable } from './LazyTable.jsx';

/** Draws a PagedList of tracks as a table, in place of PagedRows. */
export function PagedTable({
  ref,
  rows,
  isLoading,
  topPosition,
  header,
  empty,
  ...table
}) {
  const scroller = useRef(null);
  const scroll = useRef(null);
  useImperativeHandle(ref, () => ({
    toTop: () => scroller.current.scrollTo({ y: 0, animated: false }),
    jumpTo: position => scroll.current?.toLine(position),
    byLines: lines => scroll.current?.byLines(lines),
  }));
  return (
    <ScrollView ref={scroller} contentContainerStyle={usePagePadding()}>
      {header({ canJump: true })}
      {isLoading || rows.total > 0 ? (
        <LazyTable
          ref={scroll}
          count={rows.total}
          trackAt={position => rows.at(position)?.item}
          onView={topPosition.set}
          {...table}
        />
      ) : (
        empty
      )}
    </ScrollView>
  );
}
