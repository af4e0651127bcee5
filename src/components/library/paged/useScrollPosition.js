import debounce from 'lodash/debounce.js';
import { startTransition, useEffect, useState } from 'react';
import { useStore } from '../../../hooks/useStore.js';
import { createStore } from '../../../storage/store.js';
import { pageOf } from './usePagedList.js';

const SCROLLED_FROM_ROW = 2;
// Pages that a dragged scroll bar flies past are not fetched.
const SETTLE_MS = 100;

/** Follows a list that sets `topPosition`. That is a store, so that a scroll redraws little. */
export function useScrollPosition(columns) {
  const [topPosition] = useState(() => createStore(null));
  const [nearPage, setNearPage] = useState(0);

  useEffect(() => {
    // As a transition, so that turning the rows left behind into blanks holds up no frame.
    const moveTo = page => startTransition(() => setNearPage(page));
    const settleOn = debounce(moveTo, SETTLE_MS, { leading: true });
    return topPosition.subscribe((now, before) => {
      if (pageOf(now) !== pageOf(before)) {
        settleOn(pageOf(now));
      }
    });
  }, [topPosition]);

  return {
    topPosition,
    nearPage,
    scrolled: useStore(
      topPosition,
      position => position >= SCROLLED_FROM_ROW * columns,
    ),
  };
}
