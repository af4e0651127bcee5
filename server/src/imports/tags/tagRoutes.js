import { integer, object } from '../../http/schemas.js';
import { importSchema } from '../importSchemas.js';
import { countTaggedTracks } from './tagQueries.js';

const config = { access: 'account' };

export function registerTagRoutes(api, { db, imports }) {
  api.get('/imports/tags', {
    config,
    schema: {
      summary: 'Count your tracks whose tags hold a rating or a play count',
      response: { 200: object({ tracks: integer }) },
    },
    handler: ({ caller }) => countTaggedTracks(db, caller),
  });

  api.post('/imports/tags/read', {
    config,
    schema: {
      summary: 'Preview the ratings and play counts in tags as your own',
      response: { 200: importSchema },
    },
    handler: ({ caller }) =>
      imports.start(caller, { name: '', source: 'tags' }),
  });
}
