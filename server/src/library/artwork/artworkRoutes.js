import { ARTWORK_SIZES } from '../../../../protocol/library.js';
import {
  integer,
  libraryId,
  object,
  string,
  text,
} from '../../http/schemas.js';

const size = { ...integer, minimum: 1, default: ARTWORK_SIZES.at(-1) };
const revision = text(200);

const wantedIn = ({ caller, params, query }) => ({
  caller,
  artworkId: params.id,
  revision: query.v,
});

export function registerArtworkRoutes(api, { sendCover, sendColour }) {
  api.get('/artwork/:id', {
    config: { access: 'media', visitors: true },
    schema: {
      summary: 'Get a cover as JPEG, at the next served size up',
      params: object({ id: libraryId }),
      querystring: object({}, { size, v: revision }),
    },
    handler: (request, reply) =>
      sendCover(reply, { ...wantedIn(request), minSize: request.query.size }),
  });

  api.get('/artwork/:id/colour', {
    config: { visitors: true },
    schema: {
      summary: 'Get the main colour of a cover, as #rrggbb',
      params: object({ id: libraryId }),
      querystring: object({}, { v: revision }),
      response: { 200: object({ colour: string }) },
    },
    handler: (request, reply) => sendColour(reply, wantedIn(request)),
  });
}
