export const checkLink = (api, fields) => api.post('/auth/visit/check', fields);
export const signInAsVisitor = (api, fields) =>
  api.postOnce('/auth/visit', fields);
export const fetchOwnFolders = api => api.get('/party/folders');

// The host's. Each answers with `{ party }`.
export const letVisitorsIn = (api, folderIds) =>
  api.put('/party/visitors', { folderIds });
export const stopVisitors = api => api.delete('/party/visitors');
export const admitPerson = (api, { id }) =>
  api.post(`/party/people/${id}/admit`);
export const removePerson = (api, { id }) => api.delete(`/party/people/${id}`);
