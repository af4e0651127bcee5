import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { FOOT_CLEARANCE, HEAD_HEIGHT, ROW_HEIGHT } from './columns.js';

/** Which lines of the `table` can be seen under its headings: the `first`, and their `count`. `scroll` moves to others. */
export function useLinesInView(table) {
  const { page } = useServices().platform;
  const viewport = useRef(null);
  const [first, setFirst] = useState(0);
  const [count, setCount] = useState(0);
  const [isScrolled, setScrolled] = useState(false);

  useLayoutEffect(() => {
    viewport.current = page.viewportOf(table.current);
    return viewport.current.watch(({ top, height }) => {
      setFirst(Math.max(0, Math.round(top / ROW_HEIGHT)));
      setScrolled(top > 0);
      setCount(Math.ceil(height / ROW_HEIGHT));
    });
  }, [page, table]);

  const scroll = useMemo(
    () => ({
      byLines: lines => viewport.current.scrollBy(lines * ROW_HEIGHT),
      toLine(line) {
        const { read, scrollBy } = viewport.current;
        scrollBy(line * ROW_HEIGHT - read().top);
      },
      /** Moves no further than it takes to show the line. */
      reveal(line) {
        const { read, scrollBy } = viewport.current;
        const { top, height } = read();
        const toTop = line * ROW_HEIGHT - top;
        const room = height - HEAD_HEIGHT - ROW_HEIGHT - FOOT_CLEARANCE;
        scrollBy(Math.min(toTop, Math.max(0, toTop - room)));
      },
    }),
    [],
  );
  return { first, count, isScrolled, scroll };
}
