import { timeZone } from '../listening/historyApi.js';

export const recentsQuery = api => ({
  queryKey: ['recent-queues'],
  queryFn: async ({ signal }) =>
    (await api.get('/recent-queues', { signal })).recents,
  meta: {
    saved: true,
    changesWith: ['recentQueues', 'library', 'playlists', 'smartPlaylists'],
  },
});

export const sendRecent = (api, { kind, id, at, place }) =>
  api.post('/recent-queues', { kind, id, at, place });

export const fetchQueueTracks = async (api, id) =>
  (await api.get(`/recent-queues/${id}/tracks`)).tracks;

export const suggestionsQuery = api => ({
  queryKey: ['suggestions'],
  queryFn: ({ signal }) =>
    api.get('/suggestions', { query: { timeZone: timeZone() }, signal }),
  meta: {
    saved: true,
    changesWith: ['library', 'plays', 'likes', 'ratings', 'keepOuts'],
  },
});
