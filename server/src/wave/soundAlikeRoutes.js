import { array, libraryId, object } from '../http/schemas.js';
import { listedArtistSchema } from '../library/librarySchemas.js';
import { findSoundAlikeArtists } from './soundAlikeArtists.js';

export function registerSoundAlikeRoutes(api, parts) {
  api.get('/artists/:id/sound-alikes', {
    schema: {
      summary: 'Find the artists who sound like one, nearest first',
      params: object({ id: libraryId }),
      response: { 200: object({ artists: array(listedArtistSchema) }) },
    },
    handler: async ({ caller, params }) => ({
      artists: await findSoundAlikeArtists(parts, caller, params.id),
    }),
  });
}
