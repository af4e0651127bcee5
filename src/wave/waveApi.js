const seedOf = seed =>
  seed && { kind: seed.kind, id: seed.id, trackIds: seed.trackIds };

export const requestWave = (api, { settings, seed, prepared }, signal) =>
  api.post('/wave', { ...settings, seed: seedOf(seed), prepared }, { signal });

export const markWaveStarted = (api, waveId) =>
  api.post(`/wave/${waveId}/start`);

export const fetchNextBatch = (api, { waveId, cursor, droppedIds }, signal) =>
  api.get(`/wave/${waveId}/next`, {
    query: { cursor, dropped: droppedIds.join() || null },
    signal,
  });

export const addKeepOut = (api, { kind, id }) =>
  api.post('/wave/keep-outs', { kind, target: id });

export const removeKeepOut = (api, { id }) =>
  api.delete(`/wave/keep-outs/${id}`);

/** What a wave's picks and their reasons depend on, apart from plays. */
export const TASTE_TOPICS = ['library', 'likes', 'keepOuts'];

const listeningQuery = (api, path, query) => ({
  queryKey: ['listening', path, query],
  queryFn: ({ signal }) => api.get(path, { query, signal }),
  // Every play changes these.
  staleTime: 0,
  meta: { changesWith: [...TASTE_TOPICS, 'plays'] },
});

export const fitQuery = (api, settings) =>
  listeningQuery(api, '/wave/fit', settings);

export const keepOutsQuery = api => listeningQuery(api, '/wave/keep-outs');

export const finishRatesQuery = api =>
  listeningQuery(api, '/wave/finish-rates');

export const pickQuery = (api, trackId, waveId) =>
  listeningQuery(api, `/tracks/${trackId}/pick`, { waveId });

export const tasteMapQuery = api => ({
  queryKey: ['library', 'taste-map'],
  queryFn: ({ signal }) => api.get('/taste-map', { signal }),
  meta: { changesWith: ['library'] },
});
