import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy.js';
import { useMemo } from 'react';
import { useListener, useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import {
  fetchHistorySpan,
  historyTotalQuery,
} from '../../listening/historyApi.js';

/** What a selection needs to reach the plays beyond the loaded `pages`. */
export function useWholeHistory(query, pages) {
  const { api } = useListener();
  const isSelecting = useStore(useServices().selection.current, Boolean);
  const isPartial = Boolean(pages?.at(-1).nextCursor);
  const { data: total } = useQuery({
    ...historyTotalQuery(api, query),
    // Counting years of plays takes far longer than listing the latest.
    enabled: useIsFocused() && isPartial && isSelecting,
  });
  return useMemo(
    () =>
      isPartial && {
        // One row more than is loaded stands for the rest, and Select all grows to the count when it arrives.
        total: Math.max(total ?? 0, sumBy(pages, 'tracks.length') + 1),
        read: span => fetchHistorySpan(api, query, pages, span),
      },
    [api, query, pages, isPartial, total],
  );
}
