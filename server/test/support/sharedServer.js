import { after } from 'node:test';
import { startTestServer } from './testServer.js';

/** A server for all the tests of a file, which closes after the last of them. */
export async function startSharedServer(variables) {
  const server = await startTestServer(variables);
  after(() => server.close());
  return server;
}
