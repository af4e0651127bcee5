import { INVITE_DAYS } from '../../../protocol/accounts.js';
import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import {
  array,
  between,
  boolean,
  nothing,
  nullable,
  object,
  page,
  string,
  time,
} from '../http/schemas.js';
import { pageOf, shortListQuery } from '../http/shortList.js';
import { folderIdsSchema, typedField } from './accountSchemas.js';
import { listInvites } from './inviteQueries.js';
import { createInvite, revokeInvite } from './invites.js';

const config = { access: 'owner' };
const inviteSchema = object({
  code: string,
  createdBy: string,
  expiresAt: time,
  usedAt: nullable(time),
  usedBy: nullable(string),
  revoked: boolean,
  folderIds: array(string),
});

export function registerInviteRoutes(api, { db }) {
  api.get('/invites', {
    config,
    schema: {
      summary: 'List invites, newest first',
      querystring: shortListQuery,
      response: { 200: page(inviteSchema) },
    },
    handler: async ({ query }) => pageOf(await listInvites(db), query),
  });

  api.post('/invites', {
    config,
    schema: {
      summary:
        'Make a single-use invite, to the main music folder unless others are named',
      headers: idempotencyHeaders,
      body: nullable(
        object(
          {},
          { expiresInDays: between(INVITE_DAYS), folderIds: folderIdsSchema },
        ),
      ),
      response: { 200: inviteSchema },
    },
    handler: request =>
      runOnce(db, request, tx =>
        createInvite(tx, request.caller, request.body ?? {}),
      ),
  });

  api.delete('/invites/:code', {
    config,
    schema: {
      summary: 'Revoke an invite',
      params: object({ code: typedField }),
      response: { 204: nothing },
    },
    async handler({ params }, reply) {
      await revokeInvite(db, params.code);
      return reply.code(204).send();
    },
  });
}
