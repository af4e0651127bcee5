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
