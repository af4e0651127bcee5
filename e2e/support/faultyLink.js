import { once } from 'node:events';
import http from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A link to `server` that can fail. While `isHanging`, nothing under /api is answered. Each download
 * takes the next of `faults`, which is `cut` or `silent`, and meets it after `bytesBeforeFault`.
 */
export async function openFaultyLink(server, { bytesBeforeFault } = {}) {
  const link = { isHanging: false, faults: [], downloads: [] };

  async function sendUntil(fault, answer, response) {
    const body = Buffer.concat(await answer.toArray());
    response.write(body.subarray(0, bytesBeforeFault));
    if (fault === 'cut') {
      // A browser drops what it has not handed to the page when the connection fails.
      await sleep(200);
      response.destroy();
    }
  }

  function forward(request, response) {
    const { url, method, headers } = request;
    if (link.isHanging && url.startsWith('/api/')) {
      return;
    }
    const onward = http.request(server.url + url, { method, headers });
    request.pipe(onward).on('error', () => response.destroy());
    onward.on('response', answer => {
      const isDownload = url.includes('purpose=download');
      const fault = isDownload && link.faults.shift();
      if (isDownload) {
        const status = answer.statusCode;
        link.downloads.push({ status, range: headers.range, atMs: Date.now() });
      }
      response.writeHead(answer.statusCode, answer.headers);
      return fault ? sendUntil(fault, answer, response) : answer.pipe(response);
    });
  }

  const proxy = http.createServer(forward).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return Object.assign(link, {
    origin: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close().closeAllConnections(),
  });
}
