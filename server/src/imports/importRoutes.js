import { Readable } from 'node:stream';
import keyBy from 'lodash/keyBy.js';
import { VERDICTS } from '../../../protocol/imports.js';
import { allowSlowArrival } from '../http/arrival.js';
import {
  nothing,
  object,
  oneOf,
  page,
  string,
  text,
  uuid,
} from '../http/schemas.js';
import {
  cursorAfter,
  pageOf,
  shortListFields,
  shortListQuery,
} from '../http/shortList.js';
import { findTracks } from '../library/trackQueries.js';
import { choicesSchema, importSchema, itemSchema } from './importSchemas.js';
import { missingList } from './preview/missingList.js';
import { findItems } from './preview/previewQueries.js';
import { checkUploadSize } from './uploads.js';

const config = { access: 'account' };
const params = object({ id: uuid });
const oneImport = { params, response: { 200: importSchema } };

/** Adds a route whose body is a file of any type, which its handler reads from `request.raw`. */
const registerUploadRoute = (api, url, route) =>
  api.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', async request => {
      checkUploadSize(Number(request.headers['content-length']));
      allowSlowArrival(request);
    });
    scope.post(url, route);
  });

export async function registerImportRoutes(api, { db, imports }) {
  await registerUploadRoute(api, '/imports', {
    config,
    schema: {
      summary:
        'Upload an export or its ZIP, as application/octet-stream, to preview it',
      querystring: object(
        {},
        {
          name: { ...text(255), default: 'Upload' },
          as: {
            ...oneOf(['playlists', 'likes']),
            description: 'What playlist files become',
          },
        },
      ),
      response: { 200: importSchema },
    },
    handler: ({ caller, query, raw }) =>
      imports.start(caller, {
        name: query.name,
        file: raw,
        options: { as: query.as },
      }),
  });

  api.get('/imports', {
    config,
    schema: {
      summary: 'List your imports, newest first',
      querystring: shortListQuery,
      response: { 200: page(importSchema) },
    },
    handler: async ({ caller, query }) =>
      pageOf(await imports.list(caller), query),
  });

  api.get('/imports/:id', {
    config,
    schema: { summary: "Get an import's state and counts", ...oneImport },
    handler: request => imports.get(request.caller, request.params.id),
  });

  api.get('/imports/:id/tracks', {
    config,
    schema: {
      summary:
        "List an import's matched, unsure or missing tracks, most played first",
      params,
      querystring: object({ verdict: oneOf(VERDICTS) }, shortListFields),
      response: { 200: page(itemSchema) },
    },
    async handler({ caller, params: { id }, query }) {
      const { verdict, limit } = query;
      const found = await imports.get(caller, id);
      const total = found.state === 'undone' ? 0 : found[verdict];
      const offset = Number(query.cursor ?? 0);
      const items = await findItems(db, id, { verdict, offset, limit });
      const trackIds = items.flatMap(({ trackId }) => trackId ?? []);
      const tracks = keyBy(await findTracks(db, caller, trackIds), 'id');
      return {
        items: items.map(item => ({
          ...item,
          track: tracks[item.trackId] ?? null,
        })),
        nextCursor: cursorAfter(offset + limit, total),
        total,
      };
    },
  });

  api.get('/imports/:id/missing.csv', {
    config,
    schema: {
      summary: 'Save what an import did not find, for a spreadsheet',
      params,
      response: { 200: string },
    },
    async handler(request, reply) {
      const found = await imports.get(request.caller, request.params.id);
      return reply
        .type('text/csv; charset=utf-8')
        .send(Readable.from(missingList(db, found)));
    },
  });

  api.post('/imports/:id/apply', {
    config,
    schema: {
      summary: 'Bring in the matched tracks, and any unsure ones agreed to',
      ...oneImport,
      body: choicesSchema,
    },
    handler: ({ caller, params: { id }, body }) =>
      imports.apply(caller, id, body),
  });

  api.post('/imports/:id/undo', {
    config,
    schema: { summary: 'Take back what an import added', ...oneImport },
    handler: request => imports.undo(request.caller, request.params.id),
  });

  api.delete('/imports/:id', {
    config,
    schema: {
      summary: 'Cancel or forget an import that is not applied',
      params,
      response: { 204: nothing },
    },
    async handler(request, reply) {
      await imports.cancel(request.caller, request.params.id);
      return reply.code(204).send();
    },
  });
}
