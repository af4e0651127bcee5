import { forOwnDevices } from '../answers.js';

const body = { name: 'Car' };

export const rows = [
  { route: 'GET /api/app-secrets', answers: forOwnDevices(200) },
  {
    route: 'POST /api/app-secrets',
    request: () => ({ body }),
    answers: forOwnDevices(200),
  },
  ...['otherMember', 'owner'].map(role => ({
    route: 'DELETE /api/app-secrets/:id',
    about: `the ${role}'s secret`,
    async request(household) {
      const made = await household[role].post('/api/app-secrets', body);
      return { path: `/api/app-secrets/${made.body.id}` };
    },
    answers: { ...forOwnDevices(404), [role]: 204 },
  })),
];
