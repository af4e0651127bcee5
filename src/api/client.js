import isNil from 'lodash/isNil.js';
import omitBy from 'lodash/omitBy.js';
import { ApiError } from './ApiError.js';
import { createIdempotencyKeys } from './idempotencyKeys.js';
import { readRefusal } from './refusal.js';

const DEADLINE_MS = 15_000;

export function apiUrl(serverUrl, path, query) {
  const search = String(new URLSearchParams(omitBy(query, isNil)));
  return `${serverUrl}/api${path}${search && `?${search}`}`;
}

function readAnswer(status, text) {
  if (status >= 400) {
    throw readRefusal(status, text);
  }
  try {
    return text === '' ? null : JSON.parse(text);
  } catch (cause) {
    // Something else answered in the server's place, such as a Wi-Fi login page.
    throw new ApiError('unreachable', { status, cause });
  }
}

/**
 * The one way to a server. Paths are relative to `/api`. `onOutcome` hears of
 * every request that the caller did not cancel, with its error or with null.
 */
export function createApiClient({ platform, serverUrl, token, onOutcome }) {
  const observers = [];
  const keys = createIdempotencyKeys(platform);

  async function exchange(
    method,
    path,
    { query, body, file, signal, key, mode, deadlineMs = DEADLINE_MS },
  ) {
    const request = new AbortController();
    const abort = () => request.abort();
    const cancelDeadline = platform.clock.after(deadlineMs, abort);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }
    try {
      const response = await platform.fetch(apiUrl(serverUrl, path, query), {
        method,
        mode,
        signal: request.signal,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(key && { 'Idempotency-Key': key }),
          ...(body && { 'Content-Type': 'application/json' }),
          ...(file && { 'Content-Type': 'application/octet-stream' }),
        },
        body: file ?? (body && JSON.stringify(body)),
      });
      return { status: response.status, text: await response.text() };
    } catch (cause) {
      throw new ApiError(signal?.aborted ? 'cancelled' : 'unreachable', {
        cause,
      });
    } finally {
      cancelDeadline();
      signal?.removeEventListener('abort', abort);
    }
  }

  async function send(method, path, options = {}) {
    const answerHandlers = observers.map(observer => observer());
    let answer;
    try {
      const { status, text } = await exchange(method, path, options);
      answer =
        options.asText && status === 200 ? text : readAnswer(status, text);
    } catch (error) {
      if (error.code !== 'cancelled') {
        onOutcome?.(error);
      }
      throw error;
    }
    onOutcome?.(null);
    answerHandlers.forEach(handler => handler(answer));
    return answer;
  }

  const withBody = method => (path, body, options) =>
    send(method, path, { ...options, body });
  return {
    get: (path, options) => send('GET', path, options),
    delete(path, options) {
      // This may take back what an unanswered request made, and asking again must then make it anew.
      keys.forget();
      return send('DELETE', path, options);
    },
    post: withBody('POST'),
    /** For a request that creates, adds or spends something: a retry of it does that only once. */
    postOnce: (path, body) =>
      keys.withKey([path, body], key => send('POST', path, { body, key })),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    /** `observer` is called as each request starts, and returns the handler of its answer. */
    observe: observer => observers.push(observer),
  };
}
