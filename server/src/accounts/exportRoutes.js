import mapValues from 'lodash/mapValues.js';
import { jsonStream } from '../http/jsonStream.js';
import {
  array,
  boolean,
  integer,
  nullable,
  object,
  string,
  time,
} from '../http/schemas.js';
import {
  exportHistory,
  exportLikes,
  exportPlaylists,
} from './exportQueries.js';

const track = {
  trackId: string,
  title: string,
  artist: string,
  album: nullable(string),
  path: string,
};

// Each section is a list. All that its query selects is sent, and `fields` describes it.
const SECTIONS = {
  likes: { read: exportLikes, fields: { at: time, ...track } },
  history: {
    read: exportHistory,
    fields: { at: time, kind: string, positionMs: integer, ...track },
  },
  playlists: {
    read: exportPlaylists,
    fields: { name: string, shared: boolean, tracks: array(object(track)) },
  },
};

export function registerExportRoutes(api, { db }) {
  api.get('/account/export', {
    config: { access: 'account' },
    schema: {
      summary: 'Export your likes, history and playlists',
      response: {
        200: object({
          username: string,
          ...mapValues(SECTIONS, ({ fields }) => array(object(fields))),
        }),
      },
    },
    handler: ({ caller }, reply) =>
      reply.type('application/json; charset=utf-8').send(
        jsonStream({
          username: caller.username,
          ...mapValues(SECTIONS, ({ read }) => read(db, caller)),
        }),
      ),
  });
}
