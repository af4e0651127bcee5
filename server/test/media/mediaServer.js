import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { scanned } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';
import { decodeBytes } from './hearTrack.js';
import { trackIdsByPath } from './trackIds.js';

/** A scanned server whose music `writeMusic(folder)` makes, with a member signed in. */
export async function startMediaServer(writeMusic, variables) {
  const scratch = await mkdtemp(path.join(tmpdir(), 'woodnote-media-'));
  const musicDir = await mkdtemp(path.join(scratch, 'music-'));
  await writeMusic(musicDir);
  const server = await startTestServer({ MUSIC_DIR: musicDir, ...variables });
  await scanned(server);
  const member = await server.addUser();
  const ids = await trackIdsByPath(server.db);
  const pathOf = (name, rest) => `/api/tracks/${ids[name]}/${rest}`;
  const cacheDir = path.join(server.variables.DATA_DIR, 'conversions');

  return {
    server,
    member,
    scratch,
    musicDir,
    cacheDir,
    pathOf,
    get: (name, rest, headers) => member.get(pathOf(name, rest), headers),
    cached: () => readdir(cacheDir).catch(() => []),
    decodeBytes,
    async close() {
      await server.close();
      await rm(scratch, { recursive: true });
    },
  };
}
