import fresh from 'fresh';
import parseRange from 'range-parser';
import { Refusal } from '../errors.js';

const UNSATISFIABLE = -1;
// RFC 9110, 14.2: a server may answer several ranges, or a malformed one, with the whole.
const ONE_BYTE_RANGE = /^bytes=(?:\d+-\d*|-(?<suffix>\d+))$/i;

/** The `{ start, end }` asked for, `end` exclusive, or null for the whole. */
function wantedRange({ range = '', 'if-range': ifRange }, size, validators) {
  const match = ONE_BYTE_RANGE.exec(range);
  const changed = ifRange && !Object.values(validators).includes(ifRange);
  if (!match || changed) {
    return null;
  }
  if (Number(match.groups.suffix) > size) {
    return { start: 0, end: size };
  }
  const ranges = parseRange(size, range);
  if (ranges === UNSATISFIABLE) {
    throw new Refusal(416, 'bad_range', 'That range lies outside the file', {
      'content-range': `bytes */${size}`,
    });
  }
  return { start: ranges[0].start, end: ranges[0].end + 1 };
}

/** Resolves once the chunk has left this process, or the listener has. */
const write = (response, chunk) =>
  new Promise(resolve => {
    response.once('close', resolve);
    response.write(chunk, () => {
      response.off('close', resolve);
      resolve();
    });
  });

// The head waits for the first chunk, so that a failure up to then is an ordinary error reply.
async function sendChunks(reply, status, headers, chunks) {
  const response = reply.raw;
  const sendHead = () => {
    if (!response.headersSent) {
      reply.hijack();
      response.writeHead(status, { ...reply.getHeaders(), ...headers });
    }
  };
  for await (const chunk of chunks) {
    sendHead();
    await write(response, chunk);
    if (response.destroyed) {
      return;
    }
  }
  sendHead();
  response.end();
}

/**
 * Answers GET or HEAD, with ranges and validators, for audio given as
 * `{ size, contentType, etag, mtime, chunks(start, end) }`.
 */
export function sendAudio(request, reply, audio) {
  const validators = {
    etag: `"${audio.etag}"`,
    'last-modified': audio.mtime.toUTCString(),
  };
  const caching = { ...validators, 'cache-control': 'private, no-cache' };
  if (fresh(request.headers, validators)) {
    return sendChunks(reply, 304, caching, []);
  }

  const range = wantedRange(request.headers, audio.size, validators);
  const { start, end } = range ?? { start: 0, end: audio.size };
  const headers = {
    ...caching,
    'accept-ranges': 'bytes',
    'content-type': audio.contentType,
    'content-length': end - start,
    'x-content-type-options': 'nosniff',
    ...(range && {
      'content-range': `bytes ${start}-${end - 1}/${audio.size}`,
    }),
  };
  const chunks = request.method === 'HEAD' ? [] : audio.chunks(start, end);
  return sendChunks(reply, range ? 206 : 200, headers, chunks);
}
