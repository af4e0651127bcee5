import { watchedRequest } from '../../watchedRequest.js';

const SILENCE_DEADLINE_MS = 15_000;
const PASSING_STATUSES = [408, 429, 502, 503, 504];

/** An error with the `kind` that the engine reports: network, auth or decode. */
export const audioFailure = (kind, cause) =>
  Object.assign(new Error(`Audio failed: ${kind}`, { cause }), { kind });

function kindOfStatus(status) {
  if (status === 401) {
    return 'auth';
  }
  return PASSING_STATUSES.includes(status) ? 'network' : 'decode';
}

/** Fetches an ArrayBuffer. A slow link may take its time; a silent one is given up. */
export function fetchAudio(fetch, url, { signal, method }) {
  const limits = { signal, silenceMs: SILENCE_DEADLINE_MS };
  return watchedRequest(limits, async request => {
    const response = await fetch(url, { method, signal: request.signal });
    if (!response.ok) {
      throw audioFailure(kindOfStatus(response.status));
    }
    // A hotel's or a train's sign-in page answers every address with 200.
    if (response.headers.get('content-type')?.startsWith('text/html')) {
      throw audioFailure('network');
    }
    // The answer to a HEAD has no body.
    return (response.body ? request.watch(response) : response).arrayBuffer();
  }).catch(error => {
    throw error.kind ? error : audioFailure('network', error);
  });
}
