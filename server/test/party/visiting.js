import assert from 'node:assert/strict';
import { createApiCaller } from '../support/apiCaller.js';

/** Opens the host's party to visitors, by default with the host's first folder. Gives the link. */
export async function letVisitorsIn(host, folderIds) {
  const { items } = (await host.get('/api/party/folders')).body;
  const { body } = await host.put('/api/party/visitors', {
    folderIds: folderIds ?? [items[0].id],
  });
  return body.party.visitors.link;
}

/** A visitor's pass, together with an API caller. */
export async function visit(server, link, name = 'Sam', formerPass) {
  const { status, body } = await server.nobody.post('/api/auth/visit', {
    link,
    name,
    formerPass,
  });
  assert.equal(status, 200, JSON.stringify(body));
  return { ...body, ...createApiCaller(server.url, body.token) };
}
