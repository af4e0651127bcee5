import { STALL_MS } from '../../../downloads/resumableDownloads.js';
import { watchedRequest } from '../watchedRequest.js';

// A Blob lives outside the page's memory, but each one is a message to another process.
const LOOSE_BYTES_MAX = 4_000_000;

/** A file on its way, as resumableDownloads.js asks for. */
export function openArrivingBlob() {
  let pieces = [];
  let type;
  let heldBytes = 0;
  let looseBytes = 0;

  function append(chunk) {
    pieces.push(chunk);
    heldBytes += chunk.length;
    looseBytes += chunk.length;
    if (looseBytes > LOOSE_BYTES_MAX) {
      pieces = [new Blob(pieces)];
      looseBytes = 0;
    }
  }

  return {
    size: () => heldBytes,
    toBlob: () => new Blob(pieces, { type }),

    fetch: (url, { resume, signal, onHead, onBytes }) =>
      watchedRequest({ signal, silenceMs: STALL_MS }, async request => {
        const { status, headers, body } = await fetch(url, {
          signal: request.signal,
          headers: { ...resume },
          cache: 'no-store',
          priority: 'low',
        });
        onHead(status, name => headers.get(name));
        if (status === 200) {
          [pieces, heldBytes, type] = [[], 0, headers.get('content-type')];
        }
        await request.read(body, chunk => {
          append(chunk);
          onBytes(heldBytes);
        });
      }),
  };
}
