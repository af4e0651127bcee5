import range from 'lodash/range.js';
import { useEffect, useMemo, useState } from 'react';
import { PAGE_ITEMS } from './usePagedList.js';

const PART_ROWS = 25_000;
// Long enough for the first screen of rows to fill in.
const PAUSE_MS = 100;

/**
 * The data for a FlashList of `total` rows. It guesses the height of rows until it `hasRows`
 * measured, and lays out all that it is given at once, so the rest join later and in parts.
 */
export function usePositions(total = 0, hasRows) {
  const [most, setMost] = useState(PAGE_ITEMS);
  const shouldGrow = hasRows && most < total;
  useEffect(() => {
    if (shouldGrow) {
      const timer = setTimeout(() => setMost(most + PART_ROWS), PAUSE_MS);
      return () => clearTimeout(timer);
    }
  }, [shouldGrow, most]);
  const length = Math.min(total, most);
  return useMemo(() => range(length), [length]);
}
