import { useLayoutEffect, useRef } from 'react';
import { shiftBetween } from '../../../library/loadedRows.js';

/** Scrolls a list along with the rows in view when others come or go above them. At its top it stays put. */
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
      scroller.current.byLines(lines);
    }
  }, [scroller, rows, topPosition, columns, scrolled]);
}
