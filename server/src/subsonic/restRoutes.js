import { notFound } from '../errors.js';
import { refusalFor } from '../http/errorReplies.js';
import { compressAnswers } from '../http/httpServer.js';
import { sendEnvelope } from './envelope.js';
import { toError } from './errors.js';
import { readParams } from './params.js';

const nameIn = url => /^\/rest\/([^?]*?)(\.view)?(\?|$)/.exec(url)?.[1];

function replyWithEnvelope(error, request, reply) {
  const refusal = refusalFor(error, request);
  // Errors are HTTP 200, but a download that resumes past the end would append this one to its file.
  reply.code(refusal.status === 416 ? 416 : 200).headers(refusal.headers);
  sendEnvelope(reply, readParams(request), { error: toError(refusal) });
}

/**
 * `endpoints` maps a name to `answer({ caller, params, reply })`, which gives the answer's fields, or to
 * `{ answer, isPublic, sendsFile }`. One that `sendsFile` replies by itself.
 */
export async function registerRestRoutes(rest, { endpoints, signIn }) {
  rest.setErrorHandler(replyWithEnvelope);
  rest.removeAllContentTypeParsers();
  rest.addContentTypeParser('*', { parseAs: 'string' }, rest.defaultTextParser);
  await compressAnswers(rest);

  async function handler(request, reply) {
    const endpoint = endpoints.get(nameIn(request.url));
    if (!endpoint) {
      throw notFound('Endpoint');
    }
    const { answer = endpoint, isPublic, sendsFile } = endpoint;
    const params = readParams(request);
    const caller = isPublic ? null : await signIn(request, params);
    const fields = await answer({ caller, params, reply });
    return sendsFile ? reply : sendEnvelope(reply, params, fields);
  }

  const route = (url, config) =>
    rest.route({ method: ['GET', 'HEAD', 'POST'], url, config, handler });
  route('');
  route('/*');
  // Files have routes of their own, which are not compressed.
  for (const [name, { sendsFile }] of endpoints) {
    if (sendsFile) {
      route(`/${name}`, { access: 'media' });
      route(`/${name}.view`, { access: 'media' });
    }
  }
}
