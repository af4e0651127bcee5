import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createApiCaller } from '../support/apiCaller.js';
import { startTestServer } from '../support/testServer.js';

describe('the built app, under a base path', () => {
  let server;
  before(async () => {
    server = await startTestServer({ BASE_PATH: '/home/music' });
  });
  after(() => server.close());

  it('serves its page for any deep link, with a content security policy', async () => {
    for (const path of ['', '/', '/albums/7', '/invite/ABC?from=mail']) {
      const { status, headers, body } = await server.nobody.get(path);
      assert.equal(status, 200, 'Run "npm run build" before this test');
      assert.match(String(body), /<base href="\/home\/music\/"/);
      assert.match(
        headers.get('content-security-policy'),
        /script-src 'self';/,
      );
      assert.equal(headers.get('cache-control'), 'no-cache');
    }
  });

  it('serves its script compressed, to be cached for good', async () => {
    const [, script] = /src="\.(\/assets\/[^"]+)"/.exec(
      (await server.nobody.get('/')).body,
    );
    for (const encoding of ['gzip', 'br']) {
      const { headers } = await server.nobody.get(script, {
        'accept-encoding': encoding,
      });
      assert.equal(headers.get('content-encoding'), encoding);
      assert.match(headers.get('content-type'), /javascript/);
      assert.match(headers.get('cache-control'), /immutable/);
    }
  });

  it('answers 404, not the page, for an unknown route or file', async () => {
    for (const path of [
      '/api/nothing',
      '/assets/gone.js',
      '/assets/..%2f..%2fpackage.json',
    ]) {
      const { status, body } = await server.nobody.get(path);
      assert.deepEqual([status, body.error.code], [404, 'not_found']);
    }
  });

  it('also works behind a proxy that strips the base path', async () => {
    const stripped = createApiCaller(new URL(server.url).origin);
    assert.deepEqual(
      (await stripped.get('/api/ping')).body,
      (await server.nobody.get('/api/ping')).body,
    );
  });
});
