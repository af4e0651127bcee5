import { TEST_PASSWORD } from '../../../../dev/testLogins.js';
import { forAnyone, forOwnDevices, forOwner } from '../answers.js';

const aNewMember =
  (suffix = '', body) =>
  async ({ server }) => ({
    path: `/api/members/${(await server.addUser()).user.id}${suffix}`,
    body,
  });

const aDeviceOf = role => async household => {
  const { deviceId } = await household.server.addSession(
    household[role].user.id,
  );
  return { path: `/api/account/sessions/${deviceId}` };
};

export const rows = [
  { route: 'GET /api/invites', answers: forOwner(200) },
  {
    route: 'POST /api/invites',
    request: () => ({ body: { expiresInDays: 3 } }),
    answers: forOwner(200),
  },
  {
    route: 'DELETE /api/invites/:code',
    request: async ({ owner }) => ({
      path: `/api/invites/${(await owner.post('/api/invites')).body.code}`,
    }),
    answers: forOwner(204),
  },
  { route: 'GET /api/members', answers: forOwner(200) },
  {
    route: 'PATCH /api/members/:id',
    request: aNewMember('', { folderIds: [] }),
    answers: forOwner(200),
  },
  {
    route: 'PATCH /api/members/:id',
    about: 'making oneself an owner',
    request: ({ owner }, person) => ({
      path: `/api/members/${(person.user ?? owner.user).id}`,
      body: { role: 'owner' },
    }),
    answers: forOwner(200),
  },
  {
    route: 'DELETE /api/members/:id',
    request: aNewMember(),
    answers: forOwner(204),
  },
  {
    route: 'POST /api/members/:id/reset',
    request: aNewMember('/reset'),
    answers: forOwner(200),
  },
  {
    route: 'POST /api/members/:id/reset',
    about: 'for a guest',
    request: ({ guest }) => ({ path: `/api/members/${guest.user.id}/reset` }),
    answers: forOwner(404),
  },
  {
    route: 'POST /api/auth/reset',
    async request(household) {
      const { body } = await household.owner.post(
        (await aNewMember('/reset')(household)).path,
      );
      return { body: { code: body.code, password: TEST_PASSWORD } };
    },
    answers: forAnyone(200),
  },
  {
    route: 'POST /api/account/password',
    about: 'to one that is too short',
    request: () => ({
      body: { currentPassword: TEST_PASSWORD, password: 'short' },
    }),
    answers: forOwnDevices(400),
  },
  { route: 'GET /api/account/sessions', answers: forOwnDevices(200) },
  ...['member', 'owner'].map(role => ({
    route: 'DELETE /api/account/sessions/:id',
    about: `the ${role}'s device`,
    request: aDeviceOf(role),
    answers: { ...forOwnDevices(404), [role]: 204 },
  })),
  { route: 'GET /api/account/export', answers: forOwnDevices(200) },
];
