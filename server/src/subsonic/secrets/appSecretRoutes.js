import { APP_NAME_MAX } from '../../../../protocol/appSecrets.js';
import { idempotencyHeaders, runOnce } from '../../http/idempotency.js';
import {
  nothing,
  nullable,
  object,
  page,
  string,
  text,
  time,
  uuid,
} from '../../http/schemas.js';
import { pageOf, shortListQuery } from '../../http/shortList.js';
import { listAppSecrets } from '../../accounts/appSecretQueries.js';
import { createAppSecret, revokeAppSecret } from './appSecrets.js';

const config = { access: 'account' };
const listed = {
  id: string,
  name: string,
  createdAt: time,
  lastUsedAt: nullable(time),
};

export function registerAppSecretRoutes(api, { db, cipher }) {
  api.get('/app-secrets', {
    config,
    schema: {
      summary: 'List the Subsonic apps that you have made a secret for',
      querystring: shortListQuery,
      response: { 200: page(object(listed)) },
    },
    handler: async ({ caller, query }) =>
      pageOf(await listAppSecrets(db, caller), query),
  });

  api.post('/app-secrets', {
    config,
    schema: {
      summary: 'Make a secret for a Subsonic app. Only this answer shows it',
      headers: idempotencyHeaders,
      body: object({ name: { ...text(APP_NAME_MAX), pattern: '\\S' } }),
      response: { 200: object({ ...listed, secret: string }) },
    },
    handler: request =>
      runOnce(db, request, tx =>
        createAppSecret(tx, cipher, request.caller, request.body.name),
      ),
  });

  api.delete('/app-secrets/:id', {
    config,
    schema: {
      summary: "Revoke an app's secret",
      params: object({ id: uuid }),
      response: { 204: nothing },
    },
    async handler({ caller, params }, reply) {
      await revokeAppSecret(db, caller, params.id);
      return reply.code(204).send();
    },
  });
}
