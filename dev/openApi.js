import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import findKey from 'lodash/findKey.js';
import { newSessionSchema } from '../server/src/accounts/accountSchemas.js';
import { object, string, wordingValues } from '../server/src/http/schemas.js';
import {
  albumSchema,
  artistSchema,
  trackSchema,
} from '../server/src/library/librarySchemas.js';
import { playlistSchema } from '../server/src/playlists/playlistSchemas.js';

export const OPEN_API_FILE = new URL('../docs/openapi.yaml', import.meta.url);

const NAMED_SCHEMAS = {
  Track: trackSchema,
  Album: albumSchema,
  Artist: artistSchema,
  Playlist: playlistSchema,
  NewSession: newSessionSchema,
  Refusal: object({
    error: object({ code: string, message: string }, { values: wordingValues }),
  }),
};
const WHO_MAY = {
  public: { security: [] },
  media: { security: [{ token: [] }, { mediaKey: [] }] },
  member: { description: 'Not for guests.' },
  ownDevice: { description: 'Not for shared screens.' },
  account: { description: 'Not for guests or shared screens.' },
  owner: { description: 'Owners only.' },
};

function whoMay({ access, visitors } = {}) {
  const { description = '', ...rest } = WHO_MAY[access] ?? {};
  return visitors
    ? {
        ...rest,
        description: `Also for a party's visitors. ${description}`.trim(),
      }
    : WHO_MAY[access];
}

function referenceTo(schema) {
  const name = findKey(NAMED_SCHEMAS, named => named === schema);
  return name && { $ref: `${name}#` };
}

/** The OpenAPI description of a running server's routes, as YAML. */
export async function describeApi(server) {
  const { version } = (await server.nobody.get('/api/ping')).body;
  const app = Fastify();
  await app.register(swagger, {
    openapi: {
      info: { title: 'Woodnote', version },
      security: [{ token: [] }],
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          mediaKey: { type: 'apiKey', in: 'query', name: 'key' },
        },
      },
    },
    refResolver: { buildLocalReference: ({ $id }) => $id },
  });
  Object.entries(NAMED_SCHEMAS).forEach(([$id, schema]) =>
    app.addSchema({ $id, ...schema }),
  );

  for (const { method, url, schema, config } of server.routes.filter(
    route => route.method !== 'HEAD',
  )) {
    const response = { ...schema.response, '4xx': NAMED_SCHEMAS.Refusal };
    const described = {
      ...whoMay(config),
      ...schema,
      response,
      tags: [url.split('/')[2]],
    };
    app.route({
      method,
      url,
      schema: cloneDeepWith(described, referenceTo),
      handler: () => null,
    });
  }
  await app.ready();
  return app.swagger({ yaml: true });
}
