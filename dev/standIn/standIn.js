import { usernameKey } from '../../protocol/accounts.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.js';
import { FAR_OFF, INVITE } from './cannedHousehold.js';
import { PING, SIGNED_IN_ROUTES } from './cannedRoutes.js';
import { homeRoutes } from './cannedHome.js';
import { waveChoiceRoutes } from './cannedWaveChoices.js';

export const MODES = ['normal', '401', '403', 'timeout'];
export const INVITE_CODE = INVITE.code;
const TIMEOUT_MS = 10_000;
// The app chooses the id of a saved wave.
const ID = /(?<=\/saved\/).+|\d+/;

const refuse = (status, code) => ({
  status,
  body: { error: { code, message: code } },
});

function succeed(body) {
  if (body === undefined) {
    return refuse(404, 'not_found');
  }
  return { status: body === null ? 204 : 200, body };
}

// The token is the role, so a sign-in outlives a restart.
const sessionOf = role => ({
  expiresAt: FAR_OFF,
  mediaKey: role,
  deviceId: `device-of-${role}`,
  sharedScreen: false,
  user: { id: role, username: role, role },
});
const grant = role => succeed({ token: role, ...sessionOf(role) });

const PUBLIC_ROUTES = {
  'GET /ping': () => succeed(PING),
  'POST /auth/demo': () => grant('guest'),
  'POST /auth/invite/check': ({ code }) =>
    code === INVITE_CODE ? succeed(null) : refuse(410, 'invite_invalid'),
  'POST /auth/invite/accept': ({ code }) =>
    code === INVITE_CODE ? grant('member') : refuse(410, 'invite_invalid'),
  'POST /auth/reset/check': ({ code }) =>
    code === INVITE_CODE
      ? succeed({ username: 'member' })
      : refuse(410, 'reset_invalid'),
  'POST /auth/reset': ({ code }) =>
    code === INVITE_CODE ? grant('member') : refuse(410, 'reset_invalid'),
  'POST /auth/login'({ username, password }) {
    const login = TEST_LOGINS.find(
      each => each.username === usernameKey(username),
    );
    return login && password === TEST_PASSWORD
      ? grant(login.role)
      : refuse(401, 'wrong_login');
  },
};
const ROUTES = {
  ...SIGNED_IN_ROUTES,
  'GET /auth/session': ({ token }) => sessionOf(token),
  'POST /auth/logout': () => null,
};

/** A server of canned answers, with no database. `setMode` makes signed-in requests fail. */
export function createStandIn(clock) {
  const events = new Map();
  const routes = { ...ROUTES, ...waveChoiceRoutes(), ...homeRoutes };
  let mode = 'normal';

  async function answer({ method, url, authorization, body }) {
    if (mode === 'timeout') {
      await new Promise(resolve => clock.after(TIMEOUT_MS, resolve));
      return refuse(504, 'timeout');
    }
    const { pathname, searchParams } = new URL(url, 'http://stand-in');
    const [id] = ID.exec(pathname) ?? [];
    const route = `${method} ${pathname.replace('/api', '').replace(ID, ':id')}`;
    if (route in PUBLIC_ROUTES) {
      return PUBLIC_ROUTES[route](body);
    }
    const token =
      authorization?.replace('Bearer ', '') ?? searchParams.get('key');
    if (!token || mode === '401') {
      return refuse(401, 'sign_in_needed');
    }
    if (mode === '403') {
      return refuse(403, 'owner_only');
    }
    return succeed(
      routes[route]?.({
        id,
        token,
        body,
        events,
        query: Object.fromEntries(searchParams),
      }),
    );
  }

  return {
    answer,
    events: () => [...events.values()],
    setMode(chosen) {
      mode = chosen;
    },
    /** Hand this in as the platform's `fetch`, to use the stand-in with no socket. */
    async fetch(url, { method = 'GET', headers = {}, body } = {}) {
      const reply = await answer({
        method,
        url,
        authorization: headers.Authorization,
        body: body && JSON.parse(body),
      });
      return new Response(reply.body && JSON.stringify(reply.body), {
        status: reply.status,
        headers: { 'content-type': reply.body?.type ?? 'application/json' },
      });
    },
  };
}
