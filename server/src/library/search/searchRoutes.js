import {
  SEARCH_MAX_CHARS,
  SEARCH_RESULTS,
} from '../../../../protocol/browsing.js';
import { array, between, boolean, object, text } from '../../http/schemas.js';
import { albumSchema, artistSchema, trackSchema } from '../librarySchemas.js';

export function registerSearchRoutes(api, { search }) {
  api.get('/search', {
    schema: {
      summary: 'Find tracks, albums and artists, best first',
      querystring: object(
        { q: text(SEARCH_MAX_CHARS) },
        { limit: between({ min: 1, ...SEARCH_RESULTS }) },
      ),
      response: {
        200: object({
          tracks: array(trackSchema),
          albums: array(albumSchema),
          artists: array(artistSchema),
          corrected: boolean,
        }),
      },
    },
    handler: ({ caller, query }) => search(caller, query),
  });
}
