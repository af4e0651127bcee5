import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import parseRange from 'range-parser';

async function sendFile(request, response, file, type) {
  const bytes = await readFile(file);
  const range = parseRange(bytes.length, request.headers.range ?? '')[0];
  response.writeHead(range ? 206 : 200, {
    'content-type': type,
    'accept-ranges': 'bytes',
    'content-length': range ? range.end - range.start + 1 : bytes.length,
    ...(range && {
      'content-range': `bytes ${range.start}-${range.end}/${bytes.length}`,
    }),
  });
  response.end(range ? bytes.subarray(range.start, range.end + 1) : bytes);
}

/** Answers a node:http request under /api from the stand-in. */
export async function answerOverHttp(standIn, musicDir, request, response) {
  const sent = await text(request);
  const { status, body } = await standIn.answer({
    method: request.method,
    url: request.url,
    authorization: request.headers.authorization,
    body: sent ? JSON.parse(sent) : undefined,
  });
  if (body?.file) {
    await sendFile(
      request,
      response,
      path.join(musicDir, body.file),
      body.type,
    );
  } else {
    response.writeHead(status, { 'content-type': 'application/json' });
    response.end(body ? JSON.stringify(body) : undefined);
  }
}
