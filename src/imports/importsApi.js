import sumBy from 'lodash/sumBy.js';
import { GIGABYTE, IMPORT_MAX } from '../../protocol/imports.js';
import { ApiError, unlessGone } from '../api/ApiError.js';
import { fetchAllPages } from '../api/fetchAllPages.js';

const LIST_DEADLINE_MS = 120_000;

const wholeList = path => api =>
  fetchAllPages(query => api.get(path, { query }));

export const fetchImports = wholeList('/imports');

export const fetchItems = (api, id, query) =>
  api.get(`/imports/${id}/tracks`, { query });

// Reading an answer as text drops the byte-order mark, without which Excel garbles accents.
export const fetchMissingList = async (api, id) =>
  (
    await api.get(`/imports/${id}/missing.csv`, {
      asText: true,
      deadlineMs: LIST_DEADLINE_MS,
    })
  ).replace(/^\ufeff?/, '\ufeff');

/** Several files go as one ZIP, and so make one import. */
export async function uploadFiles(api, { filePicker, files, query, signal }) {
  if (sumBy(files, 'size') > IMPORT_MAX.uploadBytes) {
    throw new ApiError('upload_too_large', {
      values: { gigabytes: IMPORT_MAX.uploadBytes / GIGABYTE },
    });
  }
  const file = await filePicker.asOneFile(files).catch(cause => {
    throw new ApiError('upload_unreadable', { cause });
  });
  return api.post('/imports', undefined, {
    query,
    file,
    signal,
    deadlineMs: IMPORT_MAX.uploadMs,
  });
}

export const applyImport = (api, { id, ...choices }) =>
  api.post(`/imports/${id}/apply`, choices);

export const undoImport = (api, id) => api.post(`/imports/${id}/undo`, {});

export const removeImport = (api, id) =>
  api.delete(`/imports/${id}`).catch(unlessGone);

export const fetchFormerServer = async api =>
  (await api.get('/imports/server')).server;

export const nameFormerServer = (api, body) => api.put('/imports/server', body);

export const forgetFormerServer = api => api.delete('/imports/server');

export const readFormerServer = (api, login) =>
  api.post('/imports/server/read', login);

export const countTaggedTracks = async api =>
  (await api.get('/imports/tags')).tracks;

export const readTags = api => api.post('/imports/tags/read');

export const fetchNavidromeUsers = wholeList('/imports/navidrome-users');

/** `memberIds` has a member's id, or null, by the id of a Navidrome user. */
export async function handOver(api, memberIds) {
  for (const [id, memberId] of Object.entries(memberIds)) {
    await api.put(`/imports/navidrome-users/${id}`, { memberId });
  }
}

export const forgetNavidromeUsers = api =>
  api.delete('/imports/navidrome-users');
