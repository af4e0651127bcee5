export const ping = api => api.get('/ping');
export const logIn = (api, fields) => api.post('/auth/login', fields);
export const acceptInvite = (api, fields) =>
  api.postOnce('/auth/invite/accept', fields);
export const enterDemo = (api, fields) => api.post('/auth/demo', fields);
export const fetchSession = api => api.get('/auth/session');
export const logOut = api => api.post('/auth/logout');
export const resetPassword = (api, fields) =>
  api.postOnce('/auth/reset', fields);
