import { DatabaseOutage } from '../database/database.js';
import {
  Refusal,
  badRequest,
  conflict,
  notFound,
  unavailable,
} from '../errors.js';

// PostgreSQL holds no zero byte, and its JSON no half of a surrogate pair.
const isUnstorableText = ({ code, routine }) =>
  ['22021', '22P05'].includes(code) ||
  (code === '22P02' && routine.startsWith('json'));
const FOREIGN_KEY_VIOLATION = '23503';

function toRefusal(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof DatabaseOutage) {
    return unavailable('The server cannot reach its database');
  }
  if (error.validationContext === 'params') {
    return notFound();
  }
  if (isUnstorableText(error)) {
    return badRequest('Text may not contain a zero byte or half a character');
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return conflict(
      'Something that this needs has just been removed',
      'just_removed',
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, 'bad_request', error.message);
  }
  return null;
}

const FAULT = new Refusal(500, 'server_fault', 'The server hit a fault');

/** What the caller is told of any error. A fault is logged. */
export function refusalFor(error, request) {
  const refusal = toRefusal(error);
  const hasHungUp =
    error.code === 'ERR_STREAM_PREMATURE_CLOSE' && request.socket.destroyed;
  if (!refusal && !hasHungUp) {
    // The route's pattern, not its URL, which can hold a key or a code.
    request.log.error(
      `${request.method} ${request.routeOptions.url}: ${error.stack}`,
    );
  }
  return refusal ?? FAULT;
}

export function replyWithError(error, request, reply) {
  const { status, code, message, values, headers } = refusalFor(error, request);
  reply
    .code(status)
    .type('application/json')
    .headers({ ...headers, 'cache-control': 'no-store' })
    .send({ error: { code, message, values } });
}
