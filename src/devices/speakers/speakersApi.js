export const listSpeakers = (api, options) => api.get('/speakers', options);
export const beginCast = (api, speakerId) => api.post('/casts', { speakerId });
export const readCast = (api, id) => api.get(`/casts/${id}`);
export const updateCast = (api, id, state) => api.put(`/casts/${id}`, state);
export const rejoinCast = (api, id) => api.post(`/casts/${id}/rejoin`);
export const leaveCast = (api, id) => api.delete(`/casts/${id}`);
