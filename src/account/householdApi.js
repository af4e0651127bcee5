import { PAGE_SIZE } from '../../protocol/server.js';
import { unlessGone } from '../api/ApiError.js';

const itemsAt = path => async api =>
  (await api.get(path, { query: { limit: PAGE_SIZE.max } })).items;

export const fetchMembers = itemsAt('/members');
export const changeMember = (api, id, fields) =>
  api.patch(`/members/${id}`, fields);
export const removeMember = (api, id, query) =>
  api.delete(`/members/${id}`, { query }).catch(unlessGone);
export const issueReset = (api, id) => api.postOnce(`/members/${id}/reset`);

export const fetchInvites = itemsAt('/invites');
export const createInvite = (api, fields) => api.postOnce('/invites', fields);
export const revokeInvite = (api, code) => api.delete(`/invites/${code}`);

export const fetchSignedInDevices = itemsAt('/account/sessions');
export const signDeviceOut = (api, id) =>
  api.delete(`/account/sessions/${id}`).catch(unlessGone);
export const changePassword = (api, fields) =>
  api.postOnce('/account/password', fields);

export const fetchAppSecrets = itemsAt('/app-secrets');
export const createAppSecret = (api, name) =>
  api.postOnce('/app-secrets', { name });
export const revokeAppSecret = (api, id) =>
  api.delete(`/app-secrets/${id}`).catch(unlessGone);

// Years of listening take a small server minutes to send.
const EXPORT_DEADLINE_MS = 10 * 60_000;
export const fetchExport = api =>
  api.get('/account/export', { asText: true, deadlineMs: EXPORT_DEADLINE_MS });
