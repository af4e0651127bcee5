import { TEST_PASSWORD } from '../../../../dev/testLogins.js';
import { createCode } from '../../../src/accounts/codes.js';
import { insertInvite } from '../../../src/accounts/inviteQueries.js';
import { forAnyone, forListeners } from '../answers.js';

async function anInvite({ server }) {
  const code = createCode(12);
  await insertInvite(server.db, {
    code,
    role: 'member',
    folderIds: [],
    days: 1,
  });
  return code;
}

export const rows = [
  { route: 'GET /api/ping', answers: forAnyone(200) },
  { route: 'GET /api/health', answers: forAnyone(200) },
  {
    route: 'POST /api/auth/login',
    request: ({ member }) => ({
      body: { username: member.user.username, password: TEST_PASSWORD },
    }),
    answers: forAnyone(200),
  },
  {
    route: 'POST /api/auth/invite/check',
    request: async household => ({ body: { code: await anInvite(household) } }),
    answers: forAnyone(204),
  },
  {
    route: 'POST /api/auth/reset/check',
    about: 'with a code that nobody issued',
    request: () => ({ body: { code: createCode(12) } }),
    answers: forAnyone(410),
  },
  {
    route: 'POST /api/auth/invite/accept',
    async request(household) {
      const code = await anInvite(household);
      return {
        body: { code, username: `invited-${code}`, password: TEST_PASSWORD },
      };
    },
    answers: forAnyone(200),
  },
  { route: 'POST /api/auth/demo', answers: forAnyone(200) },
  { route: 'GET /api/auth/session', answers: forListeners(200) },
  { route: 'POST /api/auth/logout', answers: forListeners(204) },
];
