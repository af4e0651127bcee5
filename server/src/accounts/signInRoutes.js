import { notFound } from '../errors.js';
import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import { nothing, nullable, object, string } from '../http/schemas.js';
import {
  deviceSchema,
  newSessionSchema,
  sessionSchema,
  typedField,
} from './accountSchemas.js';
import { signInAsGuest } from './guests.js';
import { acceptInvite, getOpenInvite } from './invites.js';
import { checkReset, passwordIdOf, resetPassword } from './passwordChanges.js';
import { createSenderThrottle, createSlowdown } from './senderLimits.js';
import { deleteSession } from './sessionQueries.js';
import { describeSession, signInWithPassword } from './sessions.js';

const login = { username: typedField, password: typedField };
const device = { device: deviceSchema };

export function registerSignInRoutes(api, { db, settings, mediaKeys }) {
  const limits = (name, attempts, minutes = 15) => ({
    name,
    attempts,
    minutes,
  });
  // Counted by sender, so that a stranger cannot lock a member out.
  const passwords = createSenderThrottle(db, limits('login-account', 10));
  const limitLogins = createSlowdown(db, limits('login', 50));
  const limitCodes = createSlowdown(db, limits('code', 20));
  const guests = createSenderThrottle(db, limits('guest', 30, 60));

  const spendingCode = spend => request =>
    limitCodes(request.sender, () =>
      runOnce(db, request, tx => spend(tx, request.body)),
    ).then(mediaKeys.addTo);

  api.post('/auth/login', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign in with a password',
      body: object(login, device),
      response: { 200: newSessionSchema },
    },
    async handler({ sender, body }) {
      const session = await passwords.countFailure(
        sender,
        () => limitLogins(sender, () => signInWithPassword(db, body)),
        await passwordIdOf(db, body.username),
      );
      return mediaKeys.addTo(session);
    },
  });

  api.post('/auth/invite/check', {
    config: { access: 'public' },
    schema: {
      summary: 'Ask whether an invite can still be accepted',
      body: object({ code: typedField }),
      response: { 204: nothing },
    },
    async handler({ sender, body }, reply) {
      await limitCodes(sender, () => getOpenInvite(db, body.code));
      return reply.code(204).send();
    },
  });

  api.post('/auth/invite/accept', {
    config: { access: 'public' },
    schema: {
      summary: 'Make an account with an invite, and sign in',
      headers: idempotencyHeaders,
      body: object({ code: typedField, ...login }, device),
      response: { 200: newSessionSchema },
    },
    handler: spendingCode(acceptInvite),
  });

  api.post('/auth/reset/check', {
    config: { access: 'public' },
    schema: {
      summary: 'Ask whose password a reset code sets',
      body: object({ code: typedField }),
      response: { 200: object({ username: string }) },
    },
    handler: ({ sender, body }) =>
      limitCodes(sender, () => checkReset(db, body.code)),
  });

  api.post('/auth/reset', {
    config: { access: 'public' },
    schema: {
      summary: 'Choose a new password with a reset code, and sign in',
      headers: idempotencyHeaders,
      body: object({ code: typedField, password: typedField }, device),
      response: { 200: newSessionSchema },
    },
    handler: spendingCode(resetPassword),
  });

  api.post('/auth/demo', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign in as a temporary guest',
      body: nullable(object({}, device)),
      response: { 200: newSessionSchema },
    },
    async handler({ sender, body }) {
      if (!settings.demoMusicDir) {
        throw notFound('Demo');
      }
      await guests.count(sender);
      return mediaKeys.addTo(await signInAsGuest(db, body ?? {}));
    },
  });

  api.get('/auth/session', {
    schema: {
      summary: 'Describe this session, with a current media key',
      response: { 200: sessionSchema },
    },
    handler: ({ caller }) => mediaKeys.addTo(describeSession(caller)),
  });

  api.post('/auth/logout', {
    schema: { summary: 'End this session', response: { 204: nothing } },
    async handler({ caller }, reply) {
      await deleteSession(db, caller.userId, caller.sessionId);
      return reply.code(204).send();
    },
  });
}
