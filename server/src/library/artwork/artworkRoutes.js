import { ARTWORK_SIZES } from '../../../../protocol/library.js';
import { integer, libraryId, object, text } from '../../http/schemas.js';

const size = { ...integer, minimum: 1, default: ARTWORK_SIZES.at(-1) };

export function registerArtworkRoutes(api, { sendCover }) {
  api.get('/artwork/:id', {
    config: { access: 'media' },
    schema: {
      summary: 'Get a cover as JPEG, at the next served size up',
      params: object({ id: libraryId }),
      querystring: object({}, { size, v: text(200) }),
    },
    handler: ({ caller, params, query }, reply) =>
      sendCover(reply, {
        caller,
        artworkId: params.id,
        minSize: query.size,
        revision: query.v,
      }),
  });
}
