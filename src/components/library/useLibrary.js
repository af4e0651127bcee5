import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { fetchSummary } from '../../library/libraryApi.js';
import { refreshMusic } from '../../library/refreshMusic.js';

const POLL_MS = { scanning: 1500, waiting: 4000, settled: 30_000 };

export const useLibrarySource = () => useStore(useListener().library.source);

export const useOnlyDownloads = () => useLibrarySource().name === 'downloads';

/** Analysis also reads as running while it waits for a worker that may never come. */
export const isUnderWay = (summary, job) =>
  summary?.[job].state === 'running' &&
  (job === 'scan' || summary[job].done > 0);

function pollMs({ state: { data } }) {
  if (isUnderWay(data, 'scan')) {
    return POLL_MS.scanning;
  }
  return data?.tracks === 0 || isUnderWay(data, 'analysis')
    ? POLL_MS.waiting
    : POLL_MS.settled;
}

/** The server's counts and jobs, kept current, and every query about its music with them. */
export function useLibrarySummary() {
  const { api } = useListener();
  return useQuery({
    queryKey: ['library-summary'],
    async queryFn({ client, queryKey, signal }) {
      const summary = await fetchSummary(api, signal);
      refreshMusic(client, client.getQueryData(queryKey) ?? summary, summary);
      return summary;
    },
    staleTime: POLL_MS.scanning,
    refetchInterval: pollMs,
    enabled: !useOnlyDownloads(),
    meta: { saved: true },
  });
}

/** One of `kind`: an album with its tracks, or an artist with their albums. */
export function useLibraryItem(kind, id) {
  const source = useLibrarySource();
  return useQuery({
    queryKey: ['library', source.name, kind, id],
    queryFn: ({ signal }) => source.one(kind, id, signal),
  });
}

const hasTracks = found => found.tracks.length > 0;

/** Each text has a query of its own, so a late answer never replaces a newer one. */
export function useSearch(query) {
  const source = useLibrarySource();
  return useQuery({
    queryKey: ['library', source.name, 'search', query],
    queryFn: ({ signal }) => source.search(query, signal),
    placeholderData: keepPreviousData,
    meta: { waitsForScan: hasTracks },
  });
}

/** The sort last chosen for the list called `name`; at first, the first of `sorts`. */
export function useSorting(name, sorts) {
  const saved = useListener().library.sorts;
  const chosen = useStore(saved, byList => byList[name]);
  return {
    sorts,
    sort: sorts.includes(chosen) ? chosen : sorts[0],
    choose: sort => saved.merge({ [name]: sort }),
  };
}
