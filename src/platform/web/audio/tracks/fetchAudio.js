import sumBy from 'lodash/sumBy.js';
import { isUnreachable } from '../../../../api/ApiError.js';
import { readRefusal } from '../../../../api/refusal.js';
import { watchedRequest } from '../../watchedRequest.js';

const SILENCE_DEADLINE_MS = 15_000;
// A disk that gets a 503 may be waking.
const PASSING_STATUSES = [408, 429, 503];

/** An error with the `kind` that the engine reports: network, auth or decode. */
export const audioFailure = (kind, cause) =>
  Object.assign(new Error(`Audio failed: ${kind}`, { cause }), { kind });

function kindOf(refusal) {
  if (isUnreachable(refusal) || PASSING_STATUSES.includes(refusal.status)) {
    return 'network';
  }
  return refusal.status === 401 ? 'auth' : 'decode';
}

function joined(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, 'length'));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/** Fetches an ArrayBuffer. A slow link may take its time; a silent one is given up. */
export function fetchAudio(fetch, url, { signal, headers }) {
  const limits = { signal, silenceMs: SILENCE_DEADLINE_MS };
  return watchedRequest(limits, async request => {
    const response = await fetch(url, { headers, signal: request.signal });
    if (!response.ok) {
      const refusal = readRefusal(response.status, await response.text());
      throw audioFailure(kindOf(refusal), refusal);
    }
    // A hotel's or a train's sign-in page answers every address with 200.
    if (response.headers.get('content-type')?.startsWith('text/html')) {
      throw audioFailure('network');
    }
    const chunks = [];
    await request.read(response.body, chunk => chunks.push(chunk));
    return joined(chunks);
  }).catch(error => {
    throw error.kind ? error : audioFailure('network', error);
  });
}
