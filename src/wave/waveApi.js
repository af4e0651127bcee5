import pick from 'lodash/pick.js';
import { topicsOf } from '../../protocol/rules/fields.js';
import { WAVE_SETTING_VALUES } from '../../protocol/wave.js';

const seedOf = seed =>
  seed && { kind: seed.kind, id: seed.id, trackIds: seed.trackIds };

/** Without the `name` and `rulesName` that only label a wave. */
const choicesIn = settings =>
  pick(settings, [...Object.keys(WAVE_SETTING_VALUES), 'rules']);

export const requestWave = (api, { settings, seed, prepared }, signal) =>
  api.post(
    '/wave',
    { ...choicesIn(settings), seed: seedOf(seed), prepared },
    { signal },
  );

export const markWaveStarted = (api, waveId) =>
  api.post(`/wave/${waveId}/start`);

export const fetchNextBatch = (api, { waveId, cursor, droppedIds }, signal) =>
  api.get(`/wave/${waveId}/next`, {
    query: { cursor, dropped: droppedIds.join() || null },
    signal,
  });

export const fetchFeels = async (api, trackIds) =>
  (await api.post('/wave/feels', { trackIds })).items;

export const fetchSavedWaves = async (api, signal) =>
  (await api.get('/wave/saved', { signal })).items;

export const putSavedWave = (api, { id, name, settings }) =>
  api.put(`/wave/saved/${id}`, { name, settings: choicesIn(settings) });

export const deleteSavedWave = (api, { id }) => api.delete(`/wave/saved/${id}`);

export async function fetchLetIn(api) {
  const { items } = await api.get('/wave/default-keep-outs');
  return items.filter(({ letIn }) => letIn).map(({ kind }) => kind);
}

export const putLetIn = (api, { kind, letIn }) =>
  api.put(`/wave/default-keep-outs/${kind}`, { letIn });

/** Whether rules were refused because they name a playlist that is gone. */
export const isPlaylistGone = error => error?.status === 404;

export const fetchWithin = (api, question) =>
  api
    .post('/wave/within', question)
    .catch(error =>
      isPlaylistGone(error)
        ? { trackIds: [], asksFor: [] }
        : Promise.reject(error),
    );

/** What a wave's picks and their reasons depend on, apart from plays. */
export const TASTE_TOPICS = [
  'library',
  'likes',
  'ratings',
  'moods',
  'keepOuts',
];

/** What the choice of some rules depends on. A playlist that they name may be a smart one. */
export const topicsOfRules = rules => [
  'library',
  ...topicsOf(rules).flatMap(topic =>
    topic === 'playlists' ? [topic, 'smartPlaylists'] : topic,
  ),
];

export const topicsOfWave = ({ rules }) => [
  ...TASTE_TOPICS,
  ...(rules ? topicsOfRules(rules) : []),
];

const listeningQuery = (api, path, query) => ({
  queryKey: ['listening', path, query],
  queryFn: ({ signal }) => api.get(path, { query, signal }),
  // Every play changes these.
  staleTime: 0,
  meta: { changesWith: [...TASTE_TOPICS, 'plays'] },
});

export const fitQuery = (api, settings) => ({
  ...listeningQuery(api, '/wave/fit', {
    ...choicesIn(settings),
    rules: settings.rules && JSON.stringify(settings.rules),
  }),
  meta: { changesWith: [...topicsOfWave(settings), 'plays'] },
});

export const defaultKeepOutsQuery = api =>
  listeningQuery(api, '/wave/default-keep-outs');

export const keepOutsQuery = api => listeningQuery(api, '/wave/keep-outs');

export const finishRatesQuery = api =>
  listeningQuery(api, '/wave/finish-rates');

export const pickQuery = (api, trackId, waveId) => ({
  ...listeningQuery(api, `/tracks/${trackId}/pick`, { waveId }),
  // Reasons from an earlier visit may no longer be true.
  gcTime: 0,
});

export const tasteMapQuery = api => ({
  queryKey: ['library', 'taste-map'],
  queryFn: ({ signal }) => api.get('/taste-map', { signal }),
  meta: { changesWith: ['library'] },
});
