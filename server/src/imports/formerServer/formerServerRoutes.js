import { typedField } from '../../accounts/accountSchemas.js';
import {
  nothing,
  nullable,
  object,
  oneOf,
  string,
  text,
  uuid,
} from '../../http/schemas.js';
import { importSchema } from '../importSchemas.js';
import { createFormerServer } from './formerServer.js';
import { SERVER_KINDS } from './kinds.js';

const serverAnswer = object({
  server: nullable(
    object(
      { id: string, kind: oneOf(Object.keys(SERVER_KINDS)) },
      { url: string },
    ),
  ),
});

export function registerFormerServerRoutes(api, { db, imports }) {
  const formerServer = createFormerServer({ db, imports });

  api.get('/imports/server', {
    config: { access: 'account' },
    schema: {
      summary: "Get the household's former server. Only owners see its address",
      response: { 200: serverAnswer },
    },
    handler: async ({ caller }) => ({
      server: await formerServer.describe(caller),
    }),
  });

  api.put('/imports/server', {
    config: { access: 'owner' },
    schema: {
      summary:
        'Name the Subsonic, Jellyfin or Plex server that members may import from',
      body: object({ address: typedField }),
      response: { 200: serverAnswer },
    },
    handler: async ({ caller, body }) => ({
      server: await formerServer.name(caller, body.address),
    }),
  });

  api.delete('/imports/server', {
    config: { access: 'owner' },
    schema: { summary: 'Forget the former server', response: { 204: nothing } },
    async handler(request, reply) {
      await formerServer.forget();
      return reply.code(204).send();
    },
  });

  api.post('/imports/server/read', {
    config: { access: 'account' },
    schema: {
      summary:
        'Sign in to the former server, to preview your data there. For Plex the password is a token. Neither is kept',
      body: object(
        { serverId: uuid, password: text(4000) },
        { username: { ...typedField, default: '' } },
      ),
      response: { 200: importSchema },
    },
    handler: ({ caller, body }) => formerServer.startImport(caller, body),
  });
}
