import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startNginx } from '../../../e2e/support/nginx.js';
import { needsProgram } from '../support/programs.js';
import { startTestServer } from '../support/testServer.js';

it(
  "keeps media keys out of nginx's log while the server is down",
  needsProgram('nginx'),
  async () => {
    const server = await startTestServer();
    const { mediaKey } = await server.addUser();
    const proxy = await startNginx(server, '');
    await server.close();
    const { status } = await fetch(
      `${proxy.url}/api/tracks/1/stream?key=${mediaKey}`,
      { method: 'HEAD' },
    ).finally(proxy.close);

    assert.equal(status, 502);
    assert.ok(!(await proxy.log).includes(mediaKey));
  },
);

it(
  'lets a large import and a long Subsonic address through',
  needsProgram('nginx'),
  async t => {
    const server = await startTestServer();
    const { token } = await server.addUser();
    const proxy = await startNginx(server, '');
    t.after(() => Promise.all([proxy.close(), server.close()]));

    const upload = await fetch(`${proxy.url}/api/imports?name=plays.csv`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/octet-stream',
      },
      body: Buffer.alloc(3_000_000),
    });
    assert.ok(upload.ok, `${upload.status}`);

    const songs = 'songId=tr-100000&'.repeat(5000);
    const answer = await fetch(`${proxy.url}/rest/createPlaylist?${songs}`);
    assert.match(await answer.text(), /subsonic-response/);
  },
);
