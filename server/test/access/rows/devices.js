import { forAnyone, forListeners, seenOnlyBy } from '../answers.js';

const newCode = async ({ server }) =>
  (await server.nobody.post('/api/auth/tv', { name: 'TV' })).body;

export const rows = [
  { route: 'GET /api/socket', answers: forAnyone(426) },
  { route: 'GET /api/devices', answers: forListeners(200) },
  {
    route: 'PATCH /api/devices/:id',
    request: ({ member }) => ({
      path: `/api/devices/${member.deviceId}`,
      body: { name: 'Kitchen' },
    }),
    answers: { ...seenOnlyBy('member', 204), tv: 403 },
  },
  {
    route: 'POST /api/tracks/lookup',
    request: ({ tracks }) => ({ body: { ids: [tracks.main.id] } }),
    answers: forListeners(200),
  },
  { route: 'GET /api/tracks/withdrawn', answers: forListeners(200) },
  {
    route: 'POST /api/tracks/states',
    request: ({ tracks }) => ({ body: { ids: [tracks.main.id] } }),
    answers: forListeners(200),
  },
  {
    route: 'POST /api/auth/tv',
    request: () => ({ body: { name: 'TV' } }),
    answers: forAnyone(200),
  },
  {
    route: 'POST /api/auth/tv/approve',
    request: async household => ({ body: await newCode(household) }),
    answers: { ...forListeners(204), tv: 403 },
  },
  {
    route: 'POST /api/auth/tv/collect',
    request: async household => ({ body: await newCode(household) }),
    answers: forAnyone(200),
  },
];
