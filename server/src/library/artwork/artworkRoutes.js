import fresh from 'fresh';
import { ARTWORK_SIZES } from '../../../../protocol/library.js';
import { notFound } from '../../errors.js';
import { integer, libraryId, object, text } from '../../http/schemas.js';
import { findArtwork } from './artworkQueries.js';
import { createCovers } from './covers.js';

const LARGEST = ARTWORK_SIZES.at(-1);
const FOR_GOOD = 'private, max-age=31536000, immutable';

export function registerArtworkRoutes(api, context) {
  const covers = createCovers(context);

  api.get(
    '/artwork/:id',
    {
      config: { access: 'media' },
      schema: {
        summary: 'Get a cover as JPEG, at the next served size up',
        params: object({ id: libraryId }),
        querystring: object(
          {},
          { size: { ...integer, minimum: 1, default: LARGEST }, v: text(200) },
        ),
      },
    },
    async ({ caller, params, query, headers }, reply) => {
      const artwork = await findArtwork(context.db, caller, params.id);
      if (!artwork) {
        throw notFound('Cover');
      }
      const size = ARTWORK_SIZES.find(one => one >= query.size) ?? LARGEST;
      const etag = `"${covers.nameOf(artwork, size)}"`;
      const picture = fresh(headers, { etag })
        ? undefined
        : await covers.read(artwork, size);
      return reply
        .code(picture ? 200 : 304)
        .type('image/jpeg')
        .headers({
          etag,
          'cache-control':
            query.v === artwork.revision ? FOR_GOOD : 'private, no-cache',
        })
        .send(picture);
    },
  );
}
