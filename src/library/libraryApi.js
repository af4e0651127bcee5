export const lookUpTracks = (api, ids, signal) =>
  api.post('/tracks/lookup', { ids }, { signal });

/** The server's library. `kind` is one of its lists, such as tracks or albums. */
export const serverLibrary = api => ({
  name: 'server',
  canSort: () => true,
  canFilter: () => true,
  chips: (kind, query, signal) => api.get(`/${kind}/chips`, { query, signal }),
  page: (kind, query, signal) => api.get(`/${kind}`, { query, signal }),
  index: (kind, query, signal) => api.get(`/${kind}/index`, { query, signal }),
  one: (kind, id, signal) =>
    api.get(`/${kind}/${encodeURIComponent(id)}`, { signal }),
  soundAlikes: async (id, signal) =>
    (
      await api.get(`/artists/${encodeURIComponent(id)}/sound-alikes`, {
        signal,
      })
    ).artists,
  search: (query, signal) => api.get('/search', { query, signal }),
  lookUp: async (ids, signal) => (await lookUpTracks(api, ids, signal)).tracks,
  /** None for a playlist that is gone. */
  playlistTrackIds: (id, signal) =>
    api.get(`/playlists/${encodeURIComponent(id)}`, { signal }).then(
      ({ trackIds }) => trackIds,
      error => (error.status === 404 ? [] : Promise.reject(error)),
    ),
});

export const fetchSummary = (api, signal) => api.get('/library', { signal });
export const startScan = api => api.post('/library/scan');
export const fetchFolders = (api, signal) =>
  api.get('/library/folders', { signal });
export const fetchProblems = (api, query, signal) =>
  api.get('/library/problems', { query, signal });
export const fetchWithdrawn = api => api.get('/tracks/withdrawn');
