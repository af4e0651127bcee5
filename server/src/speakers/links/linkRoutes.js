import { ARTWORK_SIZES } from '../../../../protocol/library.js';
import { object, string, text } from '../../http/schemas.js';
import { featuresOf } from './formats.js';
import { findLinkedTrack } from './linkQueries.js';
import { TOKEN_PATTERN, followLink, streamOf } from './links.js';

// The most that DLNA's "small JPEG" allows.
const COVER_SIZE = ARTWORK_SIZES.findLast(size => size <= 640);
const token = { ...string, pattern: `^${TOKEN_PATTERN}$` };
const response = { '2xx': { ...string, format: 'binary' } };

// A speaker cannot sign in, so the link is all the proof that it has.
export function registerLinkRoutes(api, { db, sendCover, sendStream }) {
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
      const link = await followLink(db, request.params.token);
      reply.headers({
        'transferMode.dlna.org': 'Streaming',
        'contentFeatures.dlna.org': featuresOf(request.params.extension),
      });
      await sendStream(request, reply, streamOf(link, 'play'));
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
      return sendCover(reply, {
        caller,
        artworkId: track?.artworkId,
        minSize: COVER_SIZE,
      });
    },
  });
}
