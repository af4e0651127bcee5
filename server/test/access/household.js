import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { letVisitorsIn, visit } from '../party/visiting.js';
import { scanned, writeMusic } from '../support/music.js';
import { startTestServer } from '../support/testServer.js';

async function writeAlbum(root, name, frequency) {
  const dir = path.join(root, name);
  await writeMusic(dir, [
    {
      path: 'album/01.wav',
      frequency,
      title: `${name} track`,
      artist: `${name} artist`,
      album: `${name} album`,
    },
  ]);
  await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'tan' },
  }).toFile(path.join(dir, 'album/cover.png'));
  return dir;
}

/**
 * A server with one album in each of three folders. The owner and both members
 * have `main`, only `member` has `private`, and the guest has `demo`.
 */
export async function createHousehold() {
  const root = await mkdtemp(path.join(tmpdir(), 'woodnote-household-'));
  const server = await startTestServer({
    MUSIC_DIR: await writeAlbum(root, 'main', 330),
    EXTRA_MUSIC_DIRS: await writeAlbum(root, 'private', 440),
    DEMO_MUSIC_DIR: await writeAlbum(root, 'demo', 550),
  });
  await scanned(server);
  const folderIds = server.context.folders
    .filter(({ kind }) => kind !== 'demo')
    .map(({ id }) => id);
  const member = await server.addUser('member', { folderIds });
  const guest = await server.addUser('guest');
  const trackFor = async (person, name) =>
    (await person.get('/api/tracks')).body.items.find(
      ({ title }) => title === `${name} track`,
    );

  let partyHost;
  /** The only visitor at a party of someone else's, who may add from `main`. */
  async function addVisitor() {
    partyHost ??= await server.addUser('member');
    await server.db.run({
      text: "delete from attempts where key like 'visitor%'",
    });
    await partyHost.post('/api/party');
    await partyHost.delete('/api/party/visitors');
    return visit(server, await letVisitorsIn(partyHost));
  }

  return {
    server,
    addVisitor,
    guest,
    member,
    otherMember: await server.addUser('member'),
    owner: await server.addUser('owner'),
    tracks: {
      main: await trackFor(member, 'main'),
      private: await trackFor(member, 'private'),
      demo: await trackFor(guest, 'demo'),
    },
    async close() {
      await server.close();
      await rm(root, { recursive: true });
    },
  };
}
