import { Refusal } from '../../errors.js';
import { AnswerTooLong, readBounded } from '../../http/readBounded.js';

const ANSWER_MAX_MB = 32;
const DEADLINE_MS = 60_000;

// Not 401 or 502, which tell the app about this server.
const failure = (code, message) => new Refusal(422, code, message);

export const loginRefused = () =>
  failure('former_login_refused', 'The other server refused this sign-in');

export const isLoginRefused = error => error.code === 'former_login_refused';

export const serverFailed = (what, values) =>
  failure('former_server_failed', `The other server ${what}`).with(values);

export const strangeAnswer = () =>
  failure(
    'former_server_strange',
    'The other server gave an answer that Woodnote cannot read',
  );

function refusalFor(status) {
  if (status === 401 || status === 403) {
    return loginRefused();
  }
  return status < 400
    ? failure(
        'former_server_redirects',
        'The other server points to another address, which is not followed. An owner can name that address instead',
      )
    : failure(
        'former_server_strange',
        `The other server answered with the error ${status}`,
      ).with({ kind: 'status', status });
}

function explain(error) {
  if (error instanceof Refusal) {
    return error;
  }
  if (error instanceof SyntaxError) {
    return strangeAnswer();
  }
  if (error instanceof AnswerTooLong) {
    return serverFailed(`sent an answer of over ${ANSWER_MAX_MB} MB`, {
      kind: 'long',
      max: ANSWER_MAX_MB,
    });
  }
  if (['AbortError', 'TimeoutError'].includes(error.name)) {
    return serverFailed('took too long to answer', { kind: 'slow' });
  }
  return /CERT|SIGNATURE/.test(error.cause?.code)
    ? serverFailed('has a certificate that this server does not trust', {
        kind: 'certificate',
      })
    : failure(
        'former_server_silent',
        'Nothing answers at that address, as this server sees it',
      );
}

/**
 * The one way to a former server, which gives its answer's JSON. A redirect is not
 * followed, and a failure keeps no cause, since that could hold a password.
 */
export async function askFormerServer(
  { url, signal },
  path,
  { query, headers, body } = {},
) {
  const attempt = new AbortController();
  const giveUp = () => attempt.abort();
  const deadline = setTimeout(giveUp, DEADLINE_MS);
  signal?.addEventListener('abort', giveUp);
  try {
    signal?.throwIfAborted();
    const address = Object.assign(new URL(url + path), {
      search: new URLSearchParams(query),
    });
    const response = await fetch(address, {
      method: body ? 'POST' : 'GET',
      headers: { accept: 'application/json', ...headers },
      body,
      redirect: 'manual',
      signal: attempt.signal,
    });
    if (!response.ok) {
      throw refusalFor(response.status);
    }
    return (
      JSON.parse(
        (await readBounded(response.body ?? [], ANSWER_MAX_MB * 2 ** 20)) ||
          'null',
      ) ?? {}
    );
  } catch (error) {
    throw explain(error);
  } finally {
    giveUp();
    clearTimeout(deadline);
    signal?.removeEventListener('abort', giveUp);
  }
}
