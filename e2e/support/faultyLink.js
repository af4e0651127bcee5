import { once } from 'node:events';
import http from 'node:http';

const CUT_HEADER = 'x-cut-number';

/** Runs in the page. Asks for each cut once the app has read all that comes before it. */
function askForCuts({ header, bytesBeforeFault }) {
  const { fetch } = window;
  window.fetch = async (...request) => {
    const response = await fetch(...request);
    if (!response.headers.has(header)) {
      return response;
    }
    let unreadBytes = bytesBeforeFault;
    const counter = new window.TransformStream({
      transform(chunk, app) {
        app.enqueue(chunk);
        unreadBytes -= chunk.length;
        if (unreadBytes === 0) {
          window.cutDownload(response.headers.get(header));
        }
      },
    });
    return new Response(response.body.pipeThrough(counter), response);
  };
}

function sendFirstBytes(count, answer, response) {
  let unsentBytes = count;
  answer.on('end', () => unsentBytes > 0 && response.end());
  answer.on('data', chunk => {
    const part = chunk.subarray(0, unsentBytes);
    response.write(part);
    unsentBytes -= part.length;
    if (unsentBytes === 0) {
      answer.destroy();
    }
  });
}

/**
 * A link to `server` that can fail. While `isHanging`, nothing under /api is answered, and never an
 * address that matches `hangsOn`. Each download takes the next of `faults`, which is `cut` or
 * `silent`, and meets it after `bytesBeforeFault`. A browser drops the unread bytes of a failed
 * connection, so cuts need `timeCutsBy(page)`.
 */
export async function openFaultyLink(server, { bytesBeforeFault } = {}) {
  const link = { isHanging: false, hangsOn: null, faults: [], downloads: [] };
  const toCut = [];

  function forward(request, response) {
    const { url, method, headers } = request;
    if (
      (link.isHanging && url.startsWith('/api/')) ||
      link.hangsOn?.test(url)
    ) {
      return;
    }
    const onward = http.request(server.url + url, { method, headers });
    request.pipe(onward).on('error', () => response.destroy());
    response.on('close', () => response.writableEnded || onward.destroy());
    onward.on('response', answer => {
      const isDownload = url.includes('purpose=download');
      const fault = isDownload && link.faults.shift();
      if (isDownload) {
        const status = answer.statusCode;
        link.downloads.push({ status, range: headers.range, atMs: Date.now() });
      }
      if (fault === 'cut') {
        response.setHeader(CUT_HEADER, toCut.length);
        toCut.push(response);
      }
      response.writeHead(answer.statusCode, answer.headers);
      return fault
        ? sendFirstBytes(bytesBeforeFault, answer, response)
        : answer.pipe(response);
    });
  }

  const proxy = http.createServer(forward).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return Object.assign(link, {
    origin: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close().closeAllConnections(),
    async timeCutsBy(page) {
      await page.exposeFunction('cutDownload', number => {
        toCut[number].destroy();
      });
      await page.addInitScript(askForCuts, {
        header: CUT_HEADER,
        bytesBeforeFault,
      });
    },
  });
}
