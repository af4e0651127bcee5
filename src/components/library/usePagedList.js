import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { ALPHABETICAL_SORTS } from '../../../protocol/browsing.js';
import { useLibrarySource } from './useLibrary.js';

export const PAGE_ITEMS = 100;
// Pages that were scrolled past are soon dropped, so memory stays flat in a long list.
const KEEP_PAGE_MS = 30_000;
const MIN_INDEXED_ITEMS = 20;

export const pageOf = position => Math.floor(position / PAGE_ITEMS);

const isPersonal = query => query.liked || query.played;
const topicsOf = ({ liked, played }) =>
  ['library', liked && 'likes', played && 'plays'].filter(Boolean);

function pageQuery(source, kind, query) {
  const personal = isPersonal(query);
  return {
    queryKey: [personal ? 'listening' : 'library', source.name, kind, query],
    queryFn: ({ signal }) => source.page(kind, query, signal),
    ...(query.offset > 0 && { gcTime: KEEP_PAGE_MS }),
    ...(personal && { staleTime: 0 }),
  };
}

/** `saved` keeps the server's answer on the device, to show at once at the next start. */
export function useFirstPage(kind, query, { saved } = {}) {
  const source = useLibrarySource();
  return useQuery({
    ...pageQuery(source, kind, query),
    meta: {
      saved: saved && source.name === 'server',
      changesWith: topicsOf(query),
    },
  });
}

/** Whether a query was marked as outdated, and is not being fetched again. */
function useIsOutdated(queryKey) {
  const client = useQueryClient();
  return useSyncExternalStore(client.getQueryCache().subscribe, () => {
    const { isInvalidated, status, fetchStatus } =
      client.getQueryState(queryKey) ?? {};
    return status === 'success' && fetchStatus === 'idle' && isInvalidated;
  });
}

function listQuery(source, kind, query) {
  return {
    ...pageQuery(source, kind, query),
    meta: { changesWith: topicsOf(query) },
  };
}

function indexQuery(source, kind, query) {
  const whole = listQuery(source, kind, query);
  return {
    ...whole,
    queryKey: [...whole.queryKey, 'index'],
    queryFn: ({ signal }) => source.index(kind, query, signal),
  };
}

/**
 * A list of any length, of which only the first page and those round `nearPage` are loaded.
 * Once it has rows, new music joins it only by `refresh`.
 */
export function usePagedList(kind, query, nearPage) {
  const source = useLibrarySource();
  const client = useQueryClient();
  const numbers = [
    0,
    ...[nearPage, nearPage + 1, nearPage - 1].filter(number => number > 0),
  ];
  const queries = numbers.map(number =>
    listQuery(source, kind, {
      ...query,
      offset: number * PAGE_ITEMS,
      limit: PAGE_ITEMS,
    }),
  );
  const pages = useQueries({ queries });
  const isIndexed =
    pages[0].data?.total >= MIN_INDEXED_ITEMS &&
    ALPHABETICAL_SORTS.includes(query.sort);
  const index = indexQuery(source, kind, query);
  const { initials } = useQuery({ ...index, enabled: isIndexed }).data ?? {};
  return {
    first: pages[0],
    /** Where each initial begins, for an alphabetical list that is long enough to need it. */
    initials: isIndexed ? initials : undefined,
    hasNewMusic: useIsOutdated(queries[0].queryKey),
    /** Resolves with the new `initials`. */
    async refresh() {
      const { queryKey } = pageQuery(source, kind, query);
      await client.invalidateQueries({ queryKey });
      return client.getQueryData(index.queryKey)?.initials;
    },
    failed: pages.find(page => page.isLoadingError),
    /** Where the item at `position` is: its `page` if that is loaded, the page's `offset`, and its `index` there. */
    locate(position) {
      const number = pageOf(position);
      return {
        page: pages[numbers.indexOf(number)]?.data,
        offset: number * PAGE_ITEMS,
        index: position % PAGE_ITEMS,
      };
    },
  };
}
