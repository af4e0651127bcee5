import { randomUUID } from 'node:crypto';
import { forOwnDevices, forOwner } from '../answers.js';

export const rows = [
  { route: 'GET /api/imports/server', answers: forOwnDevices(200) },
  {
    route: 'PUT /api/imports/server',
    request: () => ({ body: { address: '' } }),
    answers: forOwner(400),
  },
  { route: 'DELETE /api/imports/server', answers: forOwner(204) },
  {
    route: 'POST /api/imports/server/read',
    request: () => ({ body: { serverId: randomUUID(), password: '' } }),
    answers: forOwnDevices(409),
  },
  { route: 'GET /api/imports/tags', answers: forOwnDevices(200) },
  { route: 'POST /api/imports/tags/read', answers: forOwnDevices(200) },
  { route: 'GET /api/imports/navidrome-users', answers: forOwner(200) },
  {
    route: 'PUT /api/imports/navidrome-users/:id',
    request: () => ({
      path: `/api/imports/navidrome-users/${randomUUID()}`,
      body: { memberId: null },
    }),
    answers: forOwner(404),
  },
  { route: 'DELETE /api/imports/navidrome-users', answers: forOwner(204) },
  { route: 'GET /api/imports/offer', answers: forOwnDevices(200) },
  { route: 'DELETE /api/imports/offer', answers: forOwnDevices(204) },
];
