import { PAGE_SIZE } from '../../protocol/server.js';
import { unlessGone } from '../api/ApiError.js';

const pathOf = id => `/playlists/${encodeURIComponent(id)}`;
const BRIEF = { trackIds: false };

/** The server's playlists. An entry is a Track with an `entryId`. */
export const serverPlaylists = api => ({
  list: async signal =>
    (
      await api.get('/playlists', {
        query: { ...BRIEF, limit: PAGE_SIZE.max },
        signal,
      })
    ).items,
  one: (id, signal) => api.get(pathOf(id), { query: BRIEF, signal }),
  entries: (id, query, signal) =>
    api.get(`${pathOf(id)}/entries`, { query, signal }),
  preview: (rules, signal) =>
    api.get('/playlists/preview', { query: { rules }, signal }),
  asM3u8: id => api.get(`${pathOf(id)}/m3u8`, { asText: true }),
  create: fields => api.postOnce('/playlists', fields),
  copy: id => api.postOnce(`${pathOf(id)}/copy`),
  change: (id, fields) => api.patch(pathOf(id), fields),
  remove: id => api.delete(pathOf(id)).catch(unlessGone),
  addEntries: (id, fields) => api.postOnce(`${pathOf(id)}/entries`, fields),
  moveEntry: (id, entryId, afterEntryId) =>
    api.patch(`${pathOf(id)}/entries/${entryId}`, { afterEntryId }),
  removeEntries: (id, entryIds) =>
    api.postOnce(`${pathOf(id)}/entries/remove`, { entryIds }),
});
