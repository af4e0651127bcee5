export const fetchHasEnded = async (api, code) =>
  (await api.get('/party/ended', { query: { code } })).hasEnded;
export const fetchChoices = (api, words, signal) =>
  api.get('/party/tracks', { query: { q: words }, signal });

// The rest answer with `{ party }`.
export const fetchParty = api => api.get('/party');
export const hostParty = api => api.post('/party');
export const endParty = api => api.delete('/party');
export const joinParty = (api, code) => api.post('/party/join', { code });
export const leaveParty = api => api.post('/party/leave');
export const addToParty = (api, trackId) =>
  api.postOnce('/party/queue', { trackId });
export const removeFromParty = (api, entryId) =>
  api.delete(`/party/queue/${entryId}`);
export const restoreToParty = (api, entryId) =>
  api.post(`/party/queue/${entryId}/restore`);
export const voteAtParty = (api, entryId, isFor) =>
  api[isFor ? 'put' : 'delete'](`/party/queue/${entryId}/vote`);
export const skipAtParty = (api, trackId) =>
  api.post('/party/skip', { trackId });
export const reportPlaying = (api, playing) =>
  api.put('/party/playing', playing);
