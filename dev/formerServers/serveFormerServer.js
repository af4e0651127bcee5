import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Serves `answer(request, response)` on loopback. It returns JSON, or a bare status,
 * or nothing once it has answered by itself. `requests` lists all that was asked.
 */
export async function serveFormerServer(answer, { port = 0 } = {}) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { pathname, searchParams } = new URL(incoming.url, 'http://host');
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: incoming.headers,
      body: await text(incoming),
    };
    requests.push(request);
    const answered = await answer(request, response);
    if (typeof answered === 'number') {
      response.writeHead(answered).end();
    } else if (answered) {
      response.writeHead(200, { 'content-type': 'application/json' });
      response.end(JSON.stringify(answered));
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}
