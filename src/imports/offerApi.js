export const fetchOffer = api => api.get('/imports/offer');

export const closeOffer = api => api.delete('/imports/offer');
