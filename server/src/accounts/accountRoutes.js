import { orNotFound } from '../errors.js';
import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import { nothing, object, page, string, time, uuid } from '../http/schemas.js';
import { pageOf, shortListQuery } from '../http/shortList.js';
import { typedField } from './accountSchemas.js';
import { changePassword, passwordIdOf } from './passwordChanges.js';
import { deleteSession, listSessions } from './sessionQueries.js';
import { createThrottle } from './throttle.js';

const config = { access: 'account' };
const signedInDevice = object({
  id: string,
  name: string,
  kind: string,
  createdAt: time,
  lastUsedAt: time,
});

export function registerAccountRoutes(api, { db }) {
  const guesses = createThrottle(db, {
    name: 'password',
    attempts: 10,
    minutes: 15,
  });

  api.post('/account/password', {
    config,
    schema: {
      summary: 'Change your password, which signs your other devices out',
      headers: idempotencyHeaders,
      body: object({ currentPassword: typedField, password: typedField }),
      response: { 204: nothing },
    },
    async handler(request, reply) {
      const { caller, body } = request;
      const passwordId = await passwordIdOf(db, caller.username);
      await guesses.countFailure(passwordId, () =>
        runOnce(db, request, tx => changePassword(tx, caller, body)),
      );
      return reply.code(204).send();
    },
  });

  api.get('/account/sessions', {
    config,
    schema: {
      summary: 'List your signed-in devices',
      querystring: shortListQuery,
      response: { 200: page(signedInDevice) },
    },
    handler: async ({ caller, query }) =>
      pageOf(await listSessions(db, caller.userId), query),
  });

  api.delete('/account/sessions/:id', {
    config,
    schema: {
      summary: 'Sign one of your devices out',
      params: object({ id: uuid }),
      response: { 204: nothing },
    },
    async handler({ caller, params }, reply) {
      orNotFound(await deleteSession(db, caller.userId, params.id), 'Device');
      return reply.code(204).send();
    },
  });
}
