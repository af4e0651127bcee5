import { forbidden, signInNeeded } from '../errors.js';
import { findCallerBySessionId } from './sessionQueries.js';
import { callerForToken } from './sessions.js';

const ownerOnly = () => forbidden('Owner only', 'owner_only');
const membersOnly = () => forbidden('Guests cannot do this', 'members_only');
const ownDeviceOnly = () =>
  forbidden('Do this on your own phone or computer', 'own_device_only');
const partyOnly = () =>
  forbidden('A visitor can only take part in the party', 'party_only');

/**
 * What a route may name as `config.access`, each giving the refusal for a
 * caller who falls short. A route that names none needs a signed-in listener.
 */
const LEVELS = {
  listener: () => null,
  // Also takes the media key in the URL, for players that cannot send a header.
  media: () => null,
  member: ({ role }) => (role === 'guest' ? membersOnly() : null),
  ownDevice: ({ sharedScreen }) => (sharedScreen ? ownDeviceOnly() : null),
  account: caller => LEVELS.member(caller) ?? LEVELS.ownDevice(caller),
  owner: ({ role }) => (role === 'owner' ? null : ownerOnly()),
};

function refusalFor(caller, { access = 'listener', visitors }) {
  if (!caller) {
    return signInNeeded();
  }
  return caller.role === 'visitor' && !visitors
    ? partyOnly()
    : LEVELS[access](caller);
}

function identify({ db, mediaKeys }, request, access) {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (token) {
    return callerForToken(db, token);
  }
  const { key } = request.query;
  const sessionId =
    access === 'media' && typeof key === 'string' && mediaKeys.sessionIdOf(key);
  return sessionId && findCallerBySessionId(db, sessionId);
}

/**
 * Closes every route that is not marked `access: 'public'`, and sets `request.caller`.
 * To a party's visitors a route stays closed unless it is also marked `visitors: true`.
 */
export function guardRoutes(api, { db, mediaKeys }) {
  api.decorateRequest('caller', null);

  api.addHook('onRoute', ({ method, url, schema, config }) => {
    const access = config?.access ?? 'listener';
    if (!schema?.summary || !(access === 'public' || access in LEVELS)) {
      throw new Error(
        `${method} ${url} needs a schema and a known access level`,
      );
    }
  });

  api.addHook('onRequest', async request => {
    const { config } = request.routeOptions;
    if (config.access === 'public') {
      return;
    }
    const caller = await identify({ db, mediaKeys }, request, config.access);
    const refusal = refusalFor(caller, config);
    if (refusal) {
      throw refusal;
    }
    request.caller = caller;
  });
}
