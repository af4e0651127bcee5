import { orNotFound } from '../errors.js';
import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import {
  array,
  integer,
  nothing,
  object,
  oneOf,
  page,
  string,
  time,
  uuid,
} from '../http/schemas.js';
import { pageOf, shortListQuery } from '../http/shortList.js';
import { folderIdsSchema } from './accountSchemas.js';
import { findMember, listMembers } from './memberQueries.js';
import { changeMember, removeMember } from './members.js';
import { issueReset } from './passwordChanges.js';

const config = { access: 'owner' };
const params = object({ id: uuid });
const role = oneOf(['owner', 'member']);
const memberSchema = object({
  id: string,
  username: string,
  role,
  createdAt: time,
  folderIds: array(string),
  sharedPlaylists: integer,
});

export function registerMemberRoutes(api, { db }) {
  api.get('/members', {
    config,
    schema: {
      summary: 'List owners and members',
      querystring: shortListQuery,
      response: { 200: page(memberSchema) },
    },
    handler: async ({ query }) => pageOf(await listMembers(db), query),
  });

  api.patch('/members/:id', {
    config,
    schema: {
      summary:
        "Change a member's role, set all their music folders, or give and withdraw some",
      params,
      body: object(
        {},
        {
          role,
          folderIds: folderIdsSchema,
          giveFolderIds: folderIdsSchema,
          withdrawFolderIds: folderIdsSchema,
        },
      ),
      response: { 200: memberSchema },
    },
    handler: request => changeMember(db, request.params.id, request.body),
  });

  api.delete('/members/:id', {
    config,
    schema: {
      summary:
        'Remove a member, keeping their shared playlists as your own or deleting them',
      params,
      querystring: object(
        {},
        { sharedPlaylists: { ...oneOf(['keep', 'delete']), default: 'keep' } },
      ),
      response: { 204: nothing },
    },
    async handler(request, reply) {
      await removeMember(db, request.caller, request.params.id, request.query);
      return reply.code(204).send();
    },
  });

  api.post('/members/:id/reset', {
    config,
    schema: {
      summary:
        'Make a single-use code with which a member chooses a new password',
      headers: idempotencyHeaders,
      params,
      response: { 200: object({ code: string, expiresAt: time }) },
    },
    async handler(request) {
      orNotFound(await findMember(db, request.params.id), 'Member');
      return runOnce(db, request, tx =>
        issueReset(tx, request.params.id, request.caller.userId),
      );
    },
  });
}
