export const ping = (api, options) => api.get('/ping', options);
export const logIn = (api, fields) => api.post('/auth/login', fields);
export const checkInvite = (api, code) =>
  api.post('/auth/invite/check', { code });
export const acceptInvite = (api, fields) =>
  api.postOnce('/auth/invite/accept', fields);
export const enterDemo = (api, fields) => api.post('/auth/demo', fields);
export const fetchSession = api => api.get('/auth/session');
export const logOut = api => api.post('/auth/logout');
export const checkReset = (api, code) =>
  api.post('/auth/reset/check', { code });
export const resetPassword = (api, fields) =>
  api.postOnce('/auth/reset', fields);
