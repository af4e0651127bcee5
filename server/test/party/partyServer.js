import assert from 'node:assert/strict';
import { read, startLibraryServer } from '../library/libraryServer.js';
import { plainPicture } from '../library/pictures.js';

const cover = await plainPicture('tan', { width: 64 });

const privateTrack = (title, album) => ({ title, album, cover, lyrics: title });

/** A server with shared tracks "1" to "24", and a folder that only `collector()` is given. */
export async function startPartyServer() {
  const server = await startLibraryServer({
    MUSIC_DIR: Array.from({ length: 24 }, (_, index) => ({
      title: String(index + 1),
      album: 'Shared',
    })),
    EXTRA_MUSIC_DIRS: [
      privateTrack('Lent', 'Rarities'),
      privateTrack('Beside it', 'Rarities'),
      privateTrack('Elsewhere', 'Diaries'),
    ],
    DEMO_MUSIC_DIR: [{ title: 'Demo' }],
  });
  const folderIds = server.context.folders
    .filter(({ kind }) => kind !== 'demo')
    .map(({ id }) => id);
  const collector = () => server.addUser('member', { folderIds });
  const { items } = await read(await collector(), '/tracks');
  const track = title => items.find(item => item.title === title);

  /** A party on a new member's TV, with `people` at it. */
  async function startParty(...people) {
    const host = await server.addUser();
    const tv = await server.addSession(host.user.id, { sharedScreen: true });
    const { party } = (await tv.post('/api/party')).body;
    for (const person of people) {
      const code = party.joinCode;
      assert.equal(
        (await person.post('/api/party/join', { code })).status,
        200,
      );
    }
    return { host, tv, party };
  }

  const add = (person, title) =>
    person.post('/api/party/queue', { trackId: track(title).id });
  return { server, collector, track, startParty, add };
}

export const partyOf = async person => (await read(person, '/party')).party;

export const titlesIn = party => party.queue.map(({ track }) => track.title);
