import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { fetchSummary } from '../../library/libraryApi.js';

const PROGRESS_EVERY_MS = { scan: 1500, analysis: 4000, waiting: 30_000 };

export const useLibrarySource = () => useStore(useListener().library.source);

export const useOnlyDownloads = () => useLibrarySource().name === 'downloads';

/** A query that `ask`s the source in use. The server's answers and the downloads' are kept apart. */
export function useLibraryQuery({ key, ask, ...options }) {
  const source = useLibrarySource();
  return useQuery({
    queryKey: ['library', source.name, ...key],
    queryFn: ({ signal }) => ask(source, signal),
    ...options,
  });
}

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
  return useLibraryQuery({
    key: [kind, id],
    ask: (source, signal) => source.one(kind, id, signal),
    meta: {
      changesWith: kind === 'artists' ? ['library', 'plays'] : ['library'],
    },
  });
}

/** Each text has a query of its own, so a late answer never replaces a newer one. */
export function useSearch(query) {
  return useLibraryQuery({
    key: ['search', query],
    ask: (source, signal) => source.search(query, signal),
    placeholderData: keepPreviousData,
    meta: { changesWith: ['library', 'playlists'] },
  });
}
