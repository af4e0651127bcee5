import {
  PURPOSES,
  QUALITIES,
  STREAM_FORMATS,
} from '../../../protocol/media.js';
import { SEGMENT_MAX_SECONDS } from '../../../protocol/segments.js';
import { badRequest } from '../errors.js';
import {
  between,
  boolean,
  libraryId,
  object,
  oneOf,
  string,
} from '../http/schemas.js';

const second = between({ min: 0, max: 1_000_000 });
const quality = { ...oneOf(QUALITIES), default: 'original' };
const purpose = { ...oneOf(PURPOSES), default: 'play' };
const audioResponse = { '2xx': { ...string, format: 'binary' } };

const wantedBy = ({ caller, params, query }) => ({
  caller,
  trackId: params.id,
  query,
});

export function registerMediaRoutes(api, { sendStream, sendSegment }) {
  api.route({
    method: ['GET', 'HEAD'],
    url: '/tracks/:id/stream',
    config: { access: 'media' },
    schema: {
      summary: 'The sound of a track, whole or by byte range',
      params: object({ id: libraryId }),
      querystring: object(
        {},
        { quality, format: oneOf(STREAM_FORMATS), purpose },
      ),
      response: audioResponse,
    },
    handler: (request, reply) => sendStream(request, reply, wantedBy(request)),
  });

  api.route({
    method: ['GET', 'HEAD'],
    url: '/tracks/:id/segments/:fromSecond-:toSecond',
    config: { access: 'media' },
    schema: {
      summary: 'Some seconds of a track, cut exactly, for the browser to mix',
      params: object({ id: libraryId, fromSecond: second, toSecond: second }),
      querystring: object(
        {},
        {
          quality,
          packets: { ...boolean, default: true },
          format: oneOf(['mp3']),
          purpose,
        },
      ),
      response: audioResponse,
    },
    handler(request, reply) {
      const { fromSecond, toSecond } = request.params;
      const seconds = toSecond - fromSecond;
      if (seconds < 1 || seconds > SEGMENT_MAX_SECONDS) {
        throw badRequest(`A segment lasts 1 to ${SEGMENT_MAX_SECONDS} s`);
      }
      const span = { fromSecond, toSecond };
      return sendSegment(request, reply, { ...wantedBy(request), span });
    },
  });
}
