import { useCallback, useImperativeHandle, useRef } from 'react';
import { usePagePadding } from '../../../hooks/useLayout.js';
import { useStore } from '../../../hooks/useStore.js';
import { TOUCH_SIZE } from '../../../theme/metrics.js';
import { PageList } from '../../ui/PageList.jsx';
import { DeferredRow } from './DeferredRow.jsx';
import { BlankRow } from '../SubjectRow.jsx';
import { usePositions } from './usePositions.js';

const SPARE_ROWS = 8;
const SEEN_AT_ONCE = { minimumViewTime: 0, itemVisiblePercentThreshold: 60 };
// Always the same element, so that React does not draw it again.
const BLANK_ROW = <BlankRow />;

/** Draws the `rows` of a PagedList, in one or more `columns`, and keeps `topPosition` true. */
export function PagedRows({
  ref,
  rows,
  topPosition,
  header,
  empty,
  blank = BLANK_ROW,
  columns = 1,
  columnGap = 0,
  renderItem,
}) {
  const padding = usePagePadding();
  const scroller = useRef(null);
  const hasRows = useStore(topPosition, position => position !== null);
  const positions = usePositions(rows.total, hasRows);
  const noteTop = useCallback(
    ({ viewableItems: [top] }) =>
      top && topPosition.set(top.index + columns - 1),
    [topPosition, columns],
  );

  const scrollTo = offset =>
    scroller.current.scrollToOffset({ offset, animated: false });
  const nearest = position =>
    Math.min(position, scroller.current.props.data.length - 1);

  useImperativeHandle(ref, () => ({
    toTop: () => scrollTo(0),
    // scrollToIndex draws five times to find its place. Only a grid needs that, whose tiles change height with the window.
    jumpTo(position) {
      const list = scroller.current;
      const index = nearest(position);
      if (columns > 1) {
        list.scrollToIndex({ index });
      } else {
        scrollTo(list.getFirstItemOffset() + list.getLayout(index).y);
      }
    },
    byLines(lines) {
      const list = scroller.current;
      const { height } = list.getLayout(nearest(topPosition.get()));
      scrollTo(list.getAbsoluteLastScrollOffset() + lines * height);
    },
  }));

  function renderPosition({ item: position }) {
    const item = rows.at(position)?.item;
    return (
      <DeferredRow position={position} blank={blank}>
        {item && renderItem(item, position)}
      </DeferredRow>
    );
  }

  return (
    <PageList
      ref={scroller}
      data={positions}
      numColumns={columns}
      renderItem={renderPosition}
      viewabilityConfig={SEEN_AT_ONCE}
      onViewableItemsChanged={noteTop}
      maxItemsInRecyclePool={SPARE_ROWS * columns}
      contentContainerStyle={{
        paddingRight: padding.paddingHorizontal - columnGap,
        // The last row clears the scroll controls.
        paddingBottom: padding.paddingBottom + TOUCH_SIZE,
      }}
      ListHeaderComponentStyle={{ paddingRight: columnGap }}
      ListHeaderComponent={header({ canJump: positions.length === rows.total })}
      ListEmptyComponent={empty}
    />
  );
}
