/** The server's library. `kind` is tracks, albums, artists or genres. */
export const serverLibrary = api => ({
  name: 'server',
  page: (kind, query, signal) => api.get(`/${kind}`, { query, signal }),
  index: (kind, query, signal) => api.get(`/${kind}/index`, { query, signal }),
  one: (kind, id, signal) =>
    api.get(`/${kind}/${encodeURIComponent(id)}`, { signal }),
  search: (query, signal) => api.get('/search', { query, signal }),
});

export const fetchSummary = (api, signal) => api.get('/library', { signal });
export const startScan = api => api.post('/library/scan');
export const fetchFolders = (api, signal) =>
  api.get('/library/folders', { signal });
export const fetchProblems = (api, query, signal) =>
  api.get('/library/problems', { query, signal });
