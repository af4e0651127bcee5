import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { filterOf } from '../../library/chips.js';
import { useLibrarySource } from '../library/useLibrary.js';

/** Moods wait for the wave's index of a library that has just changed, and must not hold up the rest. */
export const COUNTED_APART = 'mood';

/** What each chip would leave of a `list` that these `chips` narrow: those of one `kind`, or all not counted apart. */
export function useChipCounts(list, chips, kind) {
  const source = useLibrarySource();
  const query = {
    ...filterOf(list, chips),
    ...(kind ? { kind } : { except: COUNTED_APART }),
  };
  return useQuery({
    queryKey: ['library', source.name, list, 'chips', query],
    queryFn: ({ signal }) => source.chips(list, query, signal),
    select: ({ chips: counted }) => counted,
    placeholderData: keepPreviousData,
    meta: { changesWith: ['library', 'likes', 'ratings', 'plays'] },
  });
}

/** The chips that the words of a search name. */
export function useNamedChips(text) {
  const source = useLibrarySource();
  const { data } = useQuery({
    queryKey: ['library', source.name, 'search', 'chips', text],
    queryFn: ({ signal }) => source.chips('search', { q: text }, signal),
    enabled: source.name === 'server',
    meta: { changesWith: ['library'] },
  });
  return data?.chips ?? [];
}
