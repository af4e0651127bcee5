import { PAGE_SIZE } from '../../protocol/server.js';

export const timeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

function ownQuery(api, path, given) {
  const query = { ...given, timeZone: timeZone() };
  return {
    queryKey: ['history', path, query],
    queryFn: ({ signal, pageParam: cursor }) =>
      api.get(path, { query: { ...query, cursor }, signal }),
  };
}

/** What the plays `from` one day `to` another add up to, with `limit` entries in each ranking. */
export const figuresQuery = (api, query) => ({
  ...ownQuery(api, '/listening', query),
  meta: { changesWith: ['plays', 'likes', 'library'] },
});

export const historyQuery = (api, query) => ({
  ...ownQuery(api, '/history', query),
  initialPageParam: null,
  getNextPageParam: page => page.nextCursor,
  meta: { changesWith: ['plays', 'library'] },
});

export const historyTotalQuery = (api, query) => ({
  ...ownQuery(api, '/history', { ...query, withTotal: true, limit: 1 }),
  select: ({ total }) => total,
  meta: { changesWith: ['plays', 'library'] },
});

/** The plays at the positions `from` to `to` of a history whose first `pages` are loaded. */
export async function fetchHistorySpan(api, query, pages, { from, to }) {
  const { queryFn } = historyQuery(api, { ...query, limit: PAGE_SIZE.max });
  const tracks = pages.flatMap(page => page.tracks);
  let page = pages.at(-1);
  while (page.nextCursor && tracks.length <= to) {
    page = await queryFn({ pageParam: page.nextCursor });
    tracks.push(...page.tracks);
  }
  return tracks.slice(from, to + 1);
}
