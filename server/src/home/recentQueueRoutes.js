import { PLAYLIST_TRACKS_MAX } from '../../../protocol/playlists.js';
import {
  RECENT_KINDS,
  RECENT_QUEUE_TRACKS_MAX,
} from '../../../protocol/recentQueues.js';
import { INTEGER_MAX } from '../../../protocol/server.js';
import {
  array,
  between,
  boolean,
  integer,
  libraryId,
  nothing,
  nullable,
  object,
  oneOf,
  string,
  time,
  uuid,
} from '../http/schemas.js';
import { trackSchema } from '../library/librarySchemas.js';
import {
  listRecents,
  saveRecent,
  tracksOfRecentQueue,
} from './recentQueues.js';

const placeSchema = {
  ...object(
    { trackId: libraryId, positionMs: between({ min: 0, max: INTEGER_MAX }) },
    {
      copy: {
        ...between({ min: 0, max: PLAYLIST_TRACKS_MAX, default: 0 }),
        description: 'How often the same track comes earlier in the list',
      },
      shuffle: { ...boolean, default: false },
      trackIds: array(libraryId, { maxItems: RECENT_QUEUE_TRACKS_MAX }),
    },
  ),
  description: 'A queue needs its `trackIds`. Null takes it off the list',
};

const newsSchema = {
  ...object({
    kind: oneOf(RECENT_KINDS),
    id: string,
    at: time,
    place: nullable(placeSchema),
  }),
  anyOf: [
    { properties: { kind: oneOf(['album']), id: libraryId } },
    { properties: { kind: oneOf(['playlist', 'queue']), id: uuid } },
  ],
};

const recentSchema = object({
  kind: oneOf(RECENT_KINDS),
  id: string,
  at: time,
  name: nullable(string),
  artworkUrls: array(string),
  deviceName: {
    ...nullable(string),
    description: 'Given if it was left on another device',
  },
  trackId: string,
  copy: integer,
  positionMs: integer,
  shuffle: boolean,
  index: integer,
  total: integer,
  leftIn: object({ title: string, durationMs: integer }),
});

export function registerRecentQueueRoutes(api, { db, viewFor }) {
  api.get('/recent-queues', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'List the albums, playlists and queues that you left unfinished',
      response: { 200: object({ recents: array(recentSchema) }) },
    },
    handler: async ({ caller }) => ({
      recents: await listRecents({ db, viewFor }, caller),
    }),
  });

  api.post('/recent-queues', {
    schema: {
      summary: 'Say where you left one. The latest `at` holds',
      body: newsSchema,
      response: { 204: nothing },
    },
    async handler({ caller, body }, reply) {
      await saveRecent(db, caller, body);
      return reply.code(204).send();
    },
  });

  api.get('/recent-queues/:id/tracks', {
    config: { access: 'ownDevice' },
    schema: {
      summary: 'Get the tracks of a recent queue that was built by hand',
      params: object({ id: uuid }),
      response: { 200: object({ tracks: array(trackSchema) }) },
    },
    handler: async ({ caller, params }) => ({
      tracks: await tracksOfRecentQueue(db, caller, params.id),
    }),
  });
}
