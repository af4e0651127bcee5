import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rescan, writeMusic } from '../support/music.js';
import { listed, names, read, startLibraryServer } from './libraryServer.js';
import { plainPicture } from './pictures.js';

const cover = await plainPicture('red', { width: 16 });
const LONG = 'é'.repeat(110);
const tracksAt = paths =>
  paths.map(path => ({ path: `${path}.wav`, title: path, album: path, cover }));
const server = await startLibraryServer({
  MUSIC_DIR: tracksAt([
    'loose',
    'Kiln/Box 10/a',
    'Kiln/Box 2/a',
    'Kiln/10 Finale',
    'Kiln/2 Aria',
    'Kiln Trio/a',
    'kiln/a',
    '100%_/a',
    '100xy/a',
    `${LONG}/${LONG}/one/a`,
    `${LONG}/${LONG}/two/a`,
  ]),
  EXTRA_MUSIC_DIRS: tracksAt(['Kiln/Private/a']),
});
const [main, extra] = ['main', 'extra'].map(kind =>
  server.context.folders.find(folder => folder.kind === kind),
);
const musicFolderId = main.id;
const member = await server.addUser();

test("the top is what is in a listener's only music folder", async () => {
  const top = await read(member, '/directories');
  assert.deepEqual(
    top.items.map(({ name, trackCount }) => [name, trackCount]),
    [
      ['100%_', 1],
      ['100xy', 1],
      [LONG, 2],
      ['Kiln', 4],
      ['kiln', 1],
      ['Kiln Trio', 1],
    ],
  );
  assert.deepEqual(
    [top.musicFolderId, top.ownTrackCount, top.total],
    [main.id, 1, 6],
  );
  assert.equal(new Set(top.items[3].artworkUrls).size, 4);
  assert.deepEqual(
    await listed(member, '/directories', { offset: 3, limit: 1 }),
    ['Kiln'],
  );
  assert.deepEqual((await read(member, '/directories/index')).initials, [
    { label: '#', offset: 0, count: 2 },
    { label: 'E', offset: 2, count: 1 },
    { label: 'K', offset: 3, count: 3 },
  ]);
});

test('directories and files are in the order of their numbers', async () => {
  assert.deepEqual(
    await listed(member, '/directories', { musicFolderId, path: 'Kiln' }),
    ['Box 2', 'Box 10'],
  );
  const query = { musicFolderId, directory: 'Kiln', sort: 'path' };
  const own = ['Kiln/2 Aria', 'Kiln/10 Finale'];
  assert.deepEqual(await listed(member, '/tracks', query), own);
  assert.deepEqual(await listed(member, '/tracks', { ...query, deep: true }), [
    ...own,
    'Kiln/Box 2/a',
    'Kiln/Box 10/a',
  ]);
});

test('a walk through every directory meets each track once, as counted', async () => {
  async function walk(path) {
    const found = await read(member, '/directories', { musicFolderId, path });
    const titles = await listed(member, '/tracks', {
      musicFolderId,
      directory: path,
    });
    assert.equal(titles.length, found.ownTrackCount, path);
    for (const directory of found.items) {
      const within = await walk(directory.path);
      assert.equal(within.length, directory.trackCount, directory.path);
      titles.push(...within);
    }
    return titles;
  }
  assert.deepEqual(
    (await walk('')).sort(),
    (await listed(member, '/tracks')).sort(),
  );
});

test('a music folder shows only to those who have it', async () => {
  const both = await server.addUser('member', {
    folderIds: [main.id, extra.id],
  });
  const top = await read(both, '/directories');
  assert.deepEqual(
    [names(top.items), top.musicFolderId],
    [['EXTRA_MUSIC_DIRS', 'MUSIC_DIR'], null],
  );
  const place = { musicFolderId: extra.id, path: 'Kiln' };
  const { items, musicFolderName } = await read(both, '/directories', place);
  assert.deepEqual(
    [names(items), musicFolderName],
    [['Private'], 'EXTRA_MUSIC_DIRS'],
  );
  assert.deepEqual(await listed(member, '/directories', place), []);
  assert.deepEqual(
    await listed(member, '/tracks', { musicFolderId: extra.id, deep: true }),
    [],
  );
});

test('a new directory shows after a scan', async () => {
  await writeMusic(main.path, tracksAt(['Kiln/Box 3/a']));
  await rescan(server);
  assert.deepEqual(
    await listed(member, '/directories', { musicFolderId, path: 'Kiln' }),
    ['Box 2', 'Box 3', 'Box 10'],
  );
});
