import {
  SEARCH_MAX_CHARS,
  SEARCH_RESULTS,
} from '../../../../protocol/browsing.js';
import {
  array,
  between,
  boolean,
  nullable,
  object,
  string,
  text,
} from '../../http/schemas.js';
import {
  albumSchema,
  artistSchema,
  tagSchema,
  trackSchema,
} from '../librarySchemas.js';

const counted = tagSchema.properties;

export function registerSearchRoutes(api, { search }) {
  api.get('/search', {
    schema: {
      summary: 'Find music and playlists by any of their names, best first',
      querystring: object(
        { q: text(SEARCH_MAX_CHARS) },
        { limit: between({ min: 1, ...SEARCH_RESULTS }) },
      ),
      response: {
        200: object({
          tracks: array(trackSchema),
          albums: array(albumSchema),
          artists: array(artistSchema),
          composers: array(object(counted)),
          works: array(object({ ...counted, composer: nullable(string) })),
          labels: array(object(counted)),
          genres: array(tagSchema),
          playlists: array(
            object({ id: string, name: string, ownerName: string }),
          ),
          corrected: boolean,
        }),
      },
    },
    handler: ({ caller, query }) => search(caller, query),
  });
}
