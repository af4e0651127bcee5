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
