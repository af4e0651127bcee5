import { keepPreviousData } from '@tanstack/react-query';
import { filterOf } from '../../library/chips.js';
import { useLibraryQuery, useOnlyDownloads } from '../library/useLibrary.js';

/** Moods wait for the wave's index of a library that has just changed, and must not hold up the rest. */
export const COUNTED_APART = 'mood';

/** What each chip would leave of a `list` that these `chips` narrow: those of one `kind`, or all not counted apart. */
export function useChipCounts(list, chips, kind) {
  const query = {
    ...filterOf(list, chips),
    ...(kind ? { kind } : { except: COUNTED_APART }),
  };
  return useLibraryQuery({
    key: [list, 'chips', query],
    ask: (source, signal) => source.chips(list, query, signal),
    select: ({ chips: counted }) => counted,
    placeholderData: keepPreviousData,
    meta: { changesWith: ['library', 'likes', 'ratings', 'plays'] },
  });
}

/** The chips that the words of a search name. */
export function useNamedChips(text) {
  const { data } = useLibraryQuery({
    key: ['search', 'chips', text],
    ask: (source, signal) => source.chips('search', { q: text }, signal),
    enabled: !useOnlyDownloads(),
    meta: { changesWith: ['library'] },
  });
  return data?.chips ?? [];
}
