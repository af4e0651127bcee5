import { useLayoutEffect, useRef } from 'react';
import { shiftBetween } from '../../library/loadedRows.js';

/** Scrolls a FlashList along with the rows in view when others come or go above them. At its top it stays put. */
export function useKeepPlace(
  scroller,
  { rows, topPosition, columns, scrolled },
) {
  const lastRows = useRef(rows);
  useLayoutEffect(() => {
    const shift = shiftBetween(lastRows.current, rows, topPosition.get());
    const lines = Math.trunc(shift / columns);
    lastRows.current = rows;
    if (scrolled && lines !== 0) {
      const list = scroller.current;
      const measured = Math.min(topPosition.get(), list.props.data.length - 1);
      list.scrollToOffset({
        offset:
          list.getAbsoluteLastScrollOffset() +
          lines * list.getLayout(measured).height,
        animated: false,
      });
    }
  }, [scroller, rows, topPosition, columns, scrolled]);
}
