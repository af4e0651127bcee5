import { keepPreviousData, useQuery } from '@tanstack/react-query';
import union from 'lodash/union.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { fetchSummary } from '../../library/libraryApi.js';

const PROGRESS_EVERY_MS = { scan: 1500, analysis: 4000, waiting: 30_000 };

export const useLibrarySource = () => useStore(useListener().library.source);

export const useOnlyDownloads = () => useLibrarySource().name === 'downloads';

/** Analysis also reads as running while it waits for a worker that may never come. */
export const isUnderWay = (summary, job) =>
  summary?.[job].state === 'running' &&
  (job === 'scan' || summary[job].done > 0);

function progressEveryMs({ state: { data } }) {
  const job = ['scan', 'analysis'].find(each => isUnderWay(data, each));
  return job
    ? PROGRESS_EVERY_MS[job]
    : data?.analysis.state === 'running' && PROGRESS_EVERY_MS.waiting;
}

/** The server's counts and jobs. A job's progress is asked for, since sending it would wake every phone for hours. */
export function useLibrarySummary() {
  const { api } = useListener();
  return useQuery({
    queryKey: ['library-summary'],
    queryFn: ({ signal }) => fetchSummary(api, signal),
    refetchInterval: progressEveryMs,
    enabled: !useOnlyDownloads(),
    meta: { saved: true, changesWith: ['library', 'scan'] },
  });
}

/** One of `kind`: an album with its tracks, or an artist with their albums. */
export function useLibraryItem(kind, id) {
  const source = useLibrarySource();
  return useQuery({
    queryKey: ['library', source.name, kind, id],
    queryFn: ({ signal }) => source.one(kind, id, signal),
    meta: {
      changesWith: kind === 'artists' ? ['library', 'plays'] : ['library'],
    },
  });
}

/** Each text has a query of its own, so a late answer never replaces a newer one. */
export function useSearch(query) {
  const source = useLibrarySource();
  return useQuery({
    queryKey: ['library', source.name, 'search', query],
    queryFn: ({ signal }) => source.search(query, signal),
    placeholderData: keepPreviousData,
    meta: { changesWith: ['library', 'playlists'] },
  });
}

const REVERSED = '-';
const TRACK_SORTS = [
  'title',
  'artist',
  'album',
  'year',
  'added',
  'rating',
  'plays',
  'length',
];

/**
 * The order last chosen for the list called `name`, or else the first of `allSorts`, among those
 * that work now. Choosing the same sort again turns it round.
 */
export function useSorting(name, allSorts) {
  const sorts = allSorts.filter(useLibrarySource().canSort);
  const saved = useListener().library.sorts;
  const chosen = useStore(saved, byList => byList[name]);
  const sort =
    sorts.find(each => [each, REVERSED + each].includes(chosen)) ?? sorts[0];
  const reverse = chosen === REVERSED + sort;
  return {
    sorts,
    lacksSome: sorts.length < allSorts.length,
    sort,
    reverse,
    choose: next =>
      saved.merge({
        [name]: next === sort && !reverse ? REVERSED + next : next,
      }),
  };
}

/** A useSorting with every order of tracks, behind those that suit the list best. */
export const useTrackSorting = (name, ...first) =>
  useSorting(name, union(first, TRACK_SORTS));

/** What a sorting adds to the query of a list. */
export const orderOf = ({ sort, reverse }) => ({
  sort,
  ...(reverse && { reverse }),
});
