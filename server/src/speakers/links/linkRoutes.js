import { ARTWORK_SIZES } from '../../../../protocol/library.js';
import { notFound } from '../../errors.js';
import { object, string, text } from '../../http/schemas.js';
import { findArtwork } from '../../library/artwork/artworkQueries.js';
import { createCovers } from '../../library/artwork/covers.js';
import { STREAM_FEATURES } from './formats.js';
import { findLinkedTrack } from './linkQueries.js';
import { TOKEN_PATTERN, followLink } from './links.js';

// The most that DLNA's "small JPEG" allows.
const COVER_SIZE = ARTWORK_SIZES.findLast(size => size <= 640);
const token = { ...string, pattern: `^${TOKEN_PATTERN}$` };
const response = { '2xx': { ...string, format: 'binary' } };

// A speaker cannot sign in, so the link is all the proof that it has.
export function registerLinkRoutes(api, context) {
  const { db, sendStream } = context;
  const covers = createCovers(context);

  api.route({
    method: ['GET', 'HEAD'],
    url: '/speaker-links/:token/track.:extension',
    config: { access: 'public' },
    schema: {
      summary: 'The sound of the one track that a speaker was sent',
      params: object({ token, extension: text(10) }),
      response,
    },
    async handler(request, reply) {
      const { format, ...link } = await followLink(db, request.params.token);
      reply.headers({
        'transferMode.dlna.org': 'Streaming',
        'contentFeatures.dlna.org': STREAM_FEATURES,
      });
      await sendStream(request, reply, {
        ...link,
        query: { format, purpose: 'play' },
      });
    },
  });

  api.get('/speaker-links/:token/cover.jpg', {
    config: { access: 'public' },
    schema: {
      summary: 'The cover of the one track that a speaker was sent',
      params: object({ token }),
      response,
    },
    async handler({ params }, reply) {
      const { caller, trackId } = await followLink(db, params.token);
      const track = await findLinkedTrack(db, caller, trackId);
      const artwork = track && (await findArtwork(db, caller, track.artworkId));
      if (!artwork) {
        throw notFound('Cover');
      }
      const picture = await covers.read(artwork, COVER_SIZE);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, no-cache')
        .send(picture);
    },
  });
}
