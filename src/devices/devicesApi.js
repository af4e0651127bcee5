export const renameDevice = (api, id, name) =>
  api.patch(`/devices/${id}`, { name });

export const requestTvCode = (api, name, signal) =>
  api.post('/auth/tv', { name }, { signal });
export const collectTvSession = (api, secret, signal) =>
  api.post('/auth/tv/collect', { secret }, { signal });
export const approveTv = (api, code) =>
  api.postOnce('/auth/tv/approve', { code });
