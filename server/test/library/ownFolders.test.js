import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listed, names, read, startLibraryServer } from './libraryServer.js';
import { plainPicture } from './pictures.js';

const cover = await plainPicture('red', { width: 16 });
// Every folder has an artist of its own, and one that all of them share.
const musicOf = (word, year) => [
  {
    title: `${word} Song`,
    album: `${word} Album`,
    artist: `${word} Band`,
    genre: word,
    cover,
  },
  {
    title: `${word} Duet`,
    album: `${word} Split`,
    artist: 'Everywhere',
    year,
    cover,
  },
];
const server = await startLibraryServer({
  MUSIC_DIR: musicOf('Family', 1990),
  EXTRA_MUSIC_DIRS: musicOf('Private', 2000),
  DEMO_MUSIC_DIR: musicOf('Sample', 2010),
});
const folderId = kind =>
  server.context.folders.find(folder => folder.kind === kind).id;
const listeners = {
  Family: await server.addUser(),
  Private: await server.addUser('member', { folderIds: [folderId('extra')] }),
  Sample: await server.addUser('guest'),
};

for (const [word, user] of Object.entries(listeners)) {
  const others = Object.entries(listeners).filter(([other]) => other !== word);

  test(`the ${word} folder alone is listed and counted`, async () => {
    const { tracks, albums, artists } = await read(user, '/library');
    assert.deepEqual([tracks, albums, artists], [2, 2, 2]);
    for (const [route, expected] of Object.entries({
      '/tracks': [`${word} Duet`, `${word} Song`],
      '/albums': [`${word} Album`, `${word} Split`],
      '/artists': ['Everywhere', `${word} Band`],
      '/genres': [word],
    })) {
      const { items, total } = await read(user, route);
      const { initials } = await read(user, `${route}/index`);
      assert.deepEqual([names(items), total], [expected, expected.length]);
      assert.deepEqual(
        initials.map(({ label }) => label),
        [...new Set(expected.map(name => name[0]))],
      );
    }
  });

  test(`a shared artist shows only their ${word} side`, async () => {
    const [{ id }] = (await read(user, '/artists')).items;
    const { albums, trackCount, artworkUrl } = await read(
      user,
      `/artists/${id}`,
    );
    assert.deepEqual(
      [names(albums), trackCount, artworkUrl],
      [[`${word} Split`], 1, albums[0].artworkUrl],
    );
    assert.deepEqual(await listed(user, '/tracks', { artistId: id }), [
      `${word} Duet`,
    ]);
  });

  test(`nobody else can find or open the ${word} music`, async () => {
    const [song] = (await read(user, '/search', { q: `${word}x song` })).tracks;
    for (const [, stranger] of others) {
      for (const q of [word, `${word}x`]) {
        const found = await read(stranger, '/search', { q });
        assert.deepEqual(Object.values(found).flat(), [false]);
      }
      assert.deepEqual(await listed(stranger, '/albums', { genre: word }), []);
      for (const url of [
        `/api/tracks/${song.id}`,
        `/api/albums/${song.albumId}`,
        `/api/artists/${song.artistId}`,
        song.artworkUrl,
      ]) {
        assert.equal((await user.get(url)).status, 200, url);
        assert.equal((await stranger.get(url)).status, 404, url);
      }
    }
  });
}

test('two folders add up, with their shared artist counted once', async () => {
  const both = await server.addUser('member', {
    folderIds: [folderId('main'), folderId('extra')],
  });
  const { tracks, albums, artists } = await read(both, '/library');
  assert.deepEqual([tracks, albums, artists], [4, 4, 3]);
});

test('a member with no folder has an empty library', async () => {
  const user = await server.addUser('member', { folderIds: [] });
  assert.equal((await read(user, '/library')).tracks, 0);
  assert.deepEqual(await read(user, '/artists'), {
    items: [],
    nextCursor: null,
    total: 0,
  });
});
