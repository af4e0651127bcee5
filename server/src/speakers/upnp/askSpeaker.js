import { once } from 'node:events';
import { request } from 'node:http';
import { readBounded } from '../../http/readBounded.js';

const ANSWER_MAX_BYTES = 256 * 1024;
const DEADLINE_MS = 3000;

/** No usable answer came: the speaker is off, slow, or not a speaker. */
export class SpeakerSilent extends Error {}

async function exchange(url, { body, headers, signal }) {
  // A connection for each call, since small devices drop kept ones without a word.
  const call = request(url, {
    method: body ? 'POST' : 'GET',
    headers,
    agent: false,
    signal,
  }).end(body);
  const [response] = await once(call, 'response');
  call.on('error', error => response.destroy(error));
  const { localAddress } = response.socket;
  return {
    status: response.statusCode,
    localAddress,
    text: await readBounded(response, ANSWER_MAX_BYTES),
  };
}

export const isAt = (address, url) =>
  URL.canParse(url) &&
  new URL(url).protocol === 'http:' &&
  new URL(url).hostname === address;

/**
 * The one way to a speaker. A speaker chooses its own URLs, so they are held to
 * the `address` that it answered from, and a redirect is not followed.
 */
export async function askSpeaker(
  address,
  url,
  { deadlineMs = DEADLINE_MS, signal, ...message } = {},
) {
  if (!isAt(address, url)) {
    throw new SpeakerSilent(`${address} points to another address`);
  }
  signal?.throwIfAborted();
  const attempt = new AbortController();
  const giveUp = () => attempt.abort();
  const deadline = setTimeout(giveUp, deadlineMs);
  signal?.addEventListener('abort', giveUp);
  try {
    return await exchange(url, { ...message, signal: attempt.signal });
  } catch (cause) {
    signal?.throwIfAborted();
    throw new SpeakerSilent(`${address}: ${cause.message}`, { cause });
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', giveUp);
  }
}
