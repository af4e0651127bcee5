import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import {
  boolean,
  integer,
  nothing,
  object,
  page,
  string,
  text,
  uuid,
} from '../http/schemas.js';
import { pageOf, shortListFields } from '../http/shortList.js';
import { listEntryFiles } from './entryQueries.js';
import { toM3u8 } from './m3u8.js';
import { listPlaylists } from './playlistQueries.js';
import {
  changePlaylist,
  copyPlaylist,
  createPlaylist,
  getPlaylist,
  removePlaylist,
} from './playlists.js';
import {
  playlistSchema,
  rulesSchema,
  trackIdsSchema,
} from './playlistSchemas.js';

const onePlaylist = {
  params: object({ id: uuid }),
  response: { 200: playlistSchema },
};
const name = text(1000);
const contents = {
  trackIds: trackIdsSchema,
  rules: rulesSchema,
  shared: boolean,
};
const detail = {
  trackIds: { ...boolean, description: 'False leaves the track ids out' },
};

export function registerPlaylistRoutes(
  api,
  { db, ruleResolver, filled, viewFor },
) {
  const fieldsOf = async (tx, { caller, params, body }) => ({
    ...body,
    rules:
      body.rules &&
      (await ruleResolver.accept(tx, caller, body.rules, params.id)),
  });
  const describing = find => async request =>
    (await viewFor(request.caller)).describe(
      await find(request),
      request.query,
    );

  api.get('/playlists', {
    schema: {
      summary: 'List your playlists, then those that other members share',
      querystring: object({}, { ...shortListFields, ...detail }),
      response: { 200: page(playlistSchema) },
    },
    async handler({ caller, query }) {
      const [{ describe }, playlists] = await Promise.all([
        viewFor(caller),
        listPlaylists(db, caller),
      ]);
      const found = pageOf(playlists, query);
      const items = [];
      // In turn, so that a long list leaves connections for other listeners.
      for (const playlist of found.items) {
        items.push(await describe(playlist, query));
      }
      return { ...found, items };
    },
  });

  api.post('/playlists', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Make a playlist',
      headers: idempotencyHeaders,
      body: object({ name }, contents),
      response: onePlaylist.response,
    },
    handler: describing(request =>
      runOnce(db, request, async tx =>
        createPlaylist(tx, request.caller, await fieldsOf(tx, request)),
      ),
    ),
  });

  api.get('/playlists/:id', {
    schema: {
      summary: 'Get a playlist',
      querystring: object({}, detail),
      ...onePlaylist,
    },
    handler: describing(({ caller, params }) =>
      getPlaylist(db, caller, params.id),
    ),
  });

  api.patch('/playlists/:id', {
    config: { access: 'ownDevice' },
    schema: {
      summary:
        'Change a playlist of your own; with `revision`, only if nobody has since',
      body: object({}, { name, ...contents, revision: integer }),
      ...onePlaylist,
    },
    handler: describing(async request =>
      changePlaylist(
        db,
        request.caller,
        request.params.id,
        await fieldsOf(db, request),
      ),
    ),
  });

  api.post('/playlists/:id/copy', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Copy a playlist to a private one of your own',
      headers: idempotencyHeaders,
      ...onePlaylist,
    },
    handler: describing(async request => {
      const { caller, params } = request;
      const playlist = await filled(await getPlaylist(db, caller, params.id));
      return runOnce(db, request, tx => copyPlaylist(tx, caller, playlist));
    }),
  });

  api.delete('/playlists/:id', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Delete a playlist of your own',
      ...onePlaylist,
      response: { 204: nothing },
    },
    async handler({ caller, params }, reply) {
      await removePlaylist(db, caller, params.id);
      return reply.code(204).send();
    },
  });

  api.get('/playlists/:id/m3u8', {
    schema: {
      summary: 'Export a playlist as an .m3u8 file',
      ...onePlaylist,
      response: { 200: string },
    },
    async handler({ caller, params }, reply) {
      const playlist = await filled(await getPlaylist(db, caller, params.id));
      const files = await listEntryFiles(db, caller, playlist);
      return reply
        .type('audio/x-mpegurl; charset=utf-8')
        .send(toM3u8(playlist.name, files));
    },
  });
}
