import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { scanned, writeInto, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';

const withPath = (track, index) => ({
  path: `${track.album ?? 'Loose'}/${index}.wav`,
  seconds: 0.1,
  ...track,
});

/**
 * A scanned server that lasts for the test file. `folders` maps a variable such as
 * MUSIC_DIR to its tracks, and to other files as `{ path, content }`.
 */
export async function startLibraryServer(folders) {
  const root = await mkdtemp(path.join(tmpdir(), 'woodnote-library-'));
  const variables = {};
  for (const [variable, entries] of Object.entries(folders)) {
    const directory = path.join(root, variable);
    variables[variable] = directory;
    await mkdir(directory);
    for (const entry of entries.map(withPath)) {
      await (entry.content
        ? writeInto(directory, entry.path, entry.content)
        : writeMusic(directory, [entry]));
    }
  }
  const server = await startTestServer(variables);
  after(async () => {
    await server.close();
    await rm(root, { recursive: true });
  });
  await scanned(server);
  return server;
}

/** The body of a GET that must succeed. */
export async function read(user, route, query = {}) {
  const { status, body } = await user.get(
    `/api${route}?${new URLSearchParams(query)}`,
  );
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

export const names = items => items.map(item => item.title ?? item.name);

export const listed = async (user, route, query) =>
  names((await read(user, route, query)).items);
