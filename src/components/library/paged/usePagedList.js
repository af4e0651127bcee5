import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ALPHABETICAL_SORTS } from '../../../../protocol/browsing.js';
import { topicsOf as topicsOfRules } from '../../../../protocol/rules/fields.js';
import { loadedRows } from '../../../library/loadedRows.js';
import { useLibrarySource } from '../useLibrary.js';

export const PAGE_ITEMS = 100;
// Pages that were scrolled past are soon dropped, so memory stays flat in a long list.
const KEEP_PAGE_MS = 30_000;
const MIN_INDEXED_ITEMS = 20;

export const pageOf = position => Math.floor(position / PAGE_ITEMS);

const ruleTopics = ({ rules }) =>
  rules ? topicsOfRules(JSON.parse(rules)) : [];
const isPersonal = query =>
  query.liked || query.played || ruleTopics(query).length > 0;
const SORT_TOPICS = { rating: 'ratings', plays: 'plays' };
const topicsOf = query =>
  [
    'library',
    query.liked && 'likes',
    query.played && 'plays',
    SORT_TOPICS[query.sort],
    ...ruleTopics(query),
  ].filter(Boolean);

function pageQuery(source, kind, query) {
  const personal = isPersonal(query);
  return {
    queryKey: [personal ? 'listening' : 'library', source.name, kind, query],
    queryFn: ({ signal }) => source.page(kind, query, signal),
    meta: { changesWith: topicsOf(query) },
    ...(query.offset > 0 && { gcTime: KEEP_PAGE_MS }),
  };
}

/** `saved` keeps the server's answer on the device, to show at once at the next start. */
export function useFirstPage(kind, query, { saved } = {}) {
  const source = useLibrarySource();
  const { meta, ...options } = pageQuery(source, kind, query);
  return useQuery({
    ...options,
    meta: { ...meta, saved: saved && source.name === 'server' },
  });
}

/** The `{ total }` of a list, and for tracks their `durationMs`, once known. */
export const useTally = (kind, filter) =>
  useFirstPage(kind, { ...filter, limit: 1 }).data;

function indexQuery(source, kind, query) {
  const whole = pageQuery(source, kind, query);
  return {
    ...whole,
    queryKey: [...whole.queryKey, 'index'],
    queryFn: ({ signal }) => source.index(kind, query, signal),
  };
}

/** Pages that are fetched again replace the old ones together, so that rows move once. */
function useRows(offsets, pages) {
  const version = [offsets, pages.map(page => page.dataUpdatedAt)].join();
  const read = () => ({
    version,
    ...loadedRows(
      pages.map(({ data, dataUpdatedAt }, index) => ({
        offset: offsets[index],
        page: data,
        loadedAtMs: dataUpdatedAt,
      })),
    ),
  });
  const [rows, setRows] = useState(read);
  const isWaiting = rows.total > 0 && pages.some(page => page.isRefetching);
  if (rows.version !== version && !isWaiting) {
    setRows(read());
  }
  return rows;
}

/** A list of any length, of which only the first page and those round `nearPage` are loaded. */
export function usePagedList(kind, query, nearPage) {
  const source = useLibrarySource();
  const offsets = [
    0,
    ...[nearPage, nearPage + 1, nearPage - 1].filter(number => number > 0),
  ].map(number => number * PAGE_ITEMS);
  const pages = useQueries({
    queries: offsets.map(offset =>
      pageQuery(source, kind, { ...query, offset, limit: PAGE_ITEMS }),
    ),
  });
  const rows = useRows(offsets, pages);
  const isIndexed =
    rows.total >= MIN_INDEXED_ITEMS && ALPHABETICAL_SORTS.includes(query.sort);
  const index = useQuery({
    ...indexQuery(source, kind, query),
    enabled: isIndexed,
  });
  return {
    rows,
    first: pages[0],
    /** Where each initial begins, for an alphabetical list that is long enough to need it. */
    initials: isIndexed ? index.data?.initials : undefined,
    failed: pages.find(page => page.isLoadingError),
  };
}
