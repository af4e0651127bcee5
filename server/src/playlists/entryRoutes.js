import { PLAYLIST_TRACKS_MAX } from '../../../protocol/playlists.js';
import { SHUFFLE_SEED } from '../../../protocol/shuffle.js';
import { idempotencyHeaders, runOnce } from '../http/idempotency.js';
import {
  array,
  between,
  integer,
  libraryId,
  nullable,
  object,
  page,
  string,
  uuid,
} from '../http/schemas.js';
import { cursorAfter, shortListFields } from '../http/shortList.js';
import { listEntries } from './entryQueries.js';
import {
  addToPlaylist,
  getPlaylist,
  moveInPlaylist,
  removeAllFromPlaylist,
  removeFromPlaylist,
} from './playlists.js';
import { entrySchema, trackIdsSchema } from './playlistSchemas.js';

const entryParams = object({ id: uuid, entryId: libraryId });
const afterEntryId = {
  ...nullable(libraryId),
  description: 'Null means at the start',
};
const edited = {
  200: object({ revision: integer }, { entryIds: array(string) }),
};

export function registerEntryRoutes(api, { db, filled, viewFor }) {
  api.get('/playlists/:id/entries', {
    schema: {
      summary: "List a playlist's tracks, in order or shuffled by `seed`",
      params: object({ id: uuid }),
      querystring: object(
        {},
        {
          ...shortListFields,
          offset: between({ min: 0, max: 1e9, default: 0 }),
          seed: between({ min: 0, max: SHUFFLE_SEED.max }),
        },
      ),
      response: { 200: page(entrySchema) },
    },
    async handler({ caller, params, query }) {
      const offset = Number(query.cursor ?? query.offset);
      const [{ tally }, playlist] = await Promise.all([
        viewFor(caller),
        getPlaylist(db, caller, params.id).then(filled),
      ]);
      const [{ trackCount: total }, items] = await Promise.all([
        tally(playlist),
        listEntries(db, caller, playlist, { ...query, offset }),
      ]);
      return {
        items,
        total,
        nextCursor: cursorAfter(offset + query.limit, total),
      };
    },
  });

  api.post('/playlists/:id/entries', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Add tracks to a playlist, at its end or after an entry',
      headers: idempotencyHeaders,
      params: object({ id: uuid }),
      body: object({ trackIds: trackIdsSchema }, { afterEntryId }),
      response: edited,
    },
    handler: request =>
      runOnce(db, request, tx =>
        addToPlaylist(tx, request.caller, request.params.id, request.body),
      ),
  });

  api.post('/playlists/:id/entries/remove', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Remove many entries, and learn where each would go back',
      headers: idempotencyHeaders,
      params: object({ id: uuid }),
      body: object({
        entryIds: array(libraryId, { maxItems: PLAYLIST_TRACKS_MAX }),
      }),
      response: {
        200: object({
          revision: integer,
          removed: array(
            object({ entryId: string, trackId: string, afterEntryId }),
          ),
        }),
      },
    },
    handler: request =>
      runOnce(db, request, tx =>
        removeAllFromPlaylist(
          tx,
          request.caller,
          request.params.id,
          request.body.entryIds,
        ),
      ),
  });

  api.patch('/playlists/:id/entries/:entryId', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Move an entry',
      params: entryParams,
      body: object({ afterEntryId }),
      response: edited,
    },
    handler: ({ caller, params, body }) =>
      moveInPlaylist(db, caller, params.id, params.entryId, body.afterEntryId),
  });

  api.delete('/playlists/:id/entries/:entryId', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Remove an entry',
      params: entryParams,
      response: edited,
    },
    handler: ({ caller, params }) =>
      removeFromPlaylist(db, caller, params.id, params.entryId),
  });
}
