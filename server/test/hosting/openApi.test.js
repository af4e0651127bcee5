import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { it } from 'node:test';
import { OPEN_API_FILE, describeApi } from '../../../dev/openApi.js';
import { startTestServer } from '../support/testServer.js';

it('has an OpenAPI file that matches its routes', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const isCurrent =
    (await readFile(OPEN_API_FILE, 'utf8')) === (await describeApi(server));
  assert.ok(
    isCurrent,
    'docs/openapi.yaml is out of date. Run "npm run openapi".',
  );
});
