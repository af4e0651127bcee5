import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { rescan, writeMusic } from '../support/music.js';
import { listed, names, read, startLibraryServer } from './libraryServer.js';

const album = (fields, titles) =>
  titles.map((title, index) => ({ title, number: index + 1, ...fields }));
const sampler = { album: 'Sampler', albumArtist: 'Various Artists' };

const server = await startLibraryServer({
  MUSIC_DIR: [
    ...album(
      { album: 'Rooms', artist: 'The Kiln', year: 1999, genre: 'Hip-Hop' },
      ['Porch', 'Attic'],
    ),
    ...album(
      { album: 'Arcades', artist: 'The Kiln', year: 2011, genre: 'hip hop' },
      ['9 Coins'],
    ),
    ...album({ album: 'Zinc', artist: 'Écluse', year: 2005, genre: 'Folk' }, [
      'Зима',
      'Étang',
      'Eel',
    ]),
    { ...sampler, title: 'Guest Spot', artist: 'The Kiln', number: 1 },
    { ...sampler, title: 'Only Here', artist: 'Moth', number: 2 },
  ],
});
const member = await server.addUser();

async function idOf(route, name) {
  const { items } = await read(member, route);
  return items[names(items).indexOf(name)].id;
}

async function record(user, happenings) {
  const events = [];
  for (const [index, [kind, title]] of happenings.entries()) {
    events.push({
      id: randomUUID(),
      trackId: await idOf('/tracks', title),
      kind,
      positionMs: 0,
      at: new Date(Date.now() - 60_000 + index * 1000).toISOString(),
    });
  }
  assert.equal((await user.post('/api/events', { events })).status, 200);
}

const ORDERS = [
  [
    '/tracks',
    'title',
    '9 Coins,Attic,Eel,Étang,Guest Spot,Only Here,Porch,Зима',
  ],
  [
    '/tracks',
    'artist',
    'Зима,Étang,Eel,Porch,Attic,9 Coins,Guest Spot,Only Here',
  ],
  [
    '/tracks',
    'album',
    '9 Coins,Porch,Attic,Guest Spot,Only Here,Зима,Étang,Eel',
  ],
  [
    '/tracks',
    'year',
    '9 Coins,Зима,Étang,Eel,Porch,Attic,Guest Spot,Only Here',
  ],
  ['/albums', 'title', 'Arcades,Rooms,Sampler,Zinc'],
  ['/albums', 'artist', 'Zinc,Rooms,Arcades,Sampler'],
  ['/albums', 'year', 'Arcades,Zinc,Rooms,Sampler'],
  ['/artists', 'name', 'Écluse,The Kiln,Moth,Various Artists'],
  ['/artists', 'size', 'The Kiln,Écluse,Various Artists,Moth'],
];
for (const [route, sort, expected] of ORDERS) {
  test(`${route} sorts by ${sort}`, async () => {
    assert.equal(String(await listed(member, route, { sort })), expected);
  });
}

test('the index says where each initial begins', async () => {
  const { initials } = await read(member, '/tracks/index');
  assert.deepEqual(
    initials.map(({ label, offset, count }) => `${label} ${offset} ${count}`),
    ['# 0 1', 'A 1 1', 'E 2 2', 'G 4 1', 'O 5 1', 'P 6 1', '… 7 1'],
  );
});

test('spellings of one genre are listed and filtered as one', async () => {
  const { items } = await read(member, '/genres');
  assert.deepEqual(
    items.map(({ artworkUrls, ...genre }) => genre),
    [
      { name: 'Folk', trackCount: 3 },
      { name: 'Hip-Hop', trackCount: 3 },
    ],
  );
  const genre = 'Hip-Hop';
  assert.deepEqual(await listed(member, '/albums', { genre }), [
    'Arcades',
    'Rooms',
  ]);
  assert.equal((await read(member, '/tracks', { genre })).total, 3);
});

test('an album has its tracks in play order', async () => {
  const zinc = await read(member, `/albums/${await idOf('/albums', 'Zinc')}`);
  assert.deepEqual(
    [zinc.artistName, zinc.year, zinc.artworkUrl, names(zinc.tracks)],
    ['Écluse', 2005, null, ['Зима', 'Étang', 'Eel']],
  );
  const [first] = zinc.tracks;
  const alone = await read(member, `/tracks/${first.id}`);
  assert.deepEqual({ ...alone, ...first }, alone);
});

test('an artist has their own albums, then those they appear on', async () => {
  const artistId = await idOf('/artists', 'The Kiln');
  const artist = await read(member, `/artists/${artistId}`);
  assert.deepEqual(names(artist.albums), ['Arcades', 'Rooms', 'Sampler']);
  assert.equal(artist.trackCount, 4);
  assert.deepEqual(await listed(member, '/tracks', { artistId }), [
    '9 Coins',
    'Attic',
    'Guest Spot',
    'Porch',
  ]);
});

test('likes and history are those of the listener alone', async () => {
  const listener = await server.addUser();
  await record(listener, [
    ['like', 'Attic'],
    ['like', 'Eel'],
    ['like', 'Porch'],
    ['unlike', 'Eel'],
    ['finish', 'Eel'],
    ['finish', 'Eel'],
    ['finish', 'Porch'],
    ['skip', 'Attic'],
  ]);
  const tracks = query => listed(listener, '/tracks', query);
  assert.deepEqual(await tracks({ liked: true }), ['Attic', 'Porch']);
  assert.deepEqual(await tracks({ liked: true, sort: 'liked' }), [
    'Porch',
    'Attic',
  ]);
  assert.deepEqual(await tracks({ played: true, sort: 'played' }), [
    'Porch',
    'Eel',
  ]);
  assert.deepEqual(await tracks({ played: true, sort: 'plays' }), [
    'Eel',
    'Porch',
  ]);
  assert.equal((await read(listener, '/tracks', { liked: true })).total, 2);
  assert.equal((await read(member, '/tracks', { liked: true })).total, 0);
  assert.equal((await read(member, '/tracks', { played: true })).total, 0);
});

test('counts, lists and the revision follow music that comes and goes', async () => {
  const counts = async () => {
    const { tracks, albums, artists } = await read(member, '/library');
    assert.equal((await read(member, '/artists')).total, artists);
    return [tracks, albums, artists, (await read(member, '/genres')).total];
  };
  const { revision } = await read(member, '/library');
  await rescan(server);
  assert.equal((await read(member, '/library')).revision, revision);
  assert.deepEqual(await counts(), [8, 4, 4, 2]);

  const { MUSIC_DIR } = server.variables;
  await writeMusic(MUSIC_DIR, [
    {
      path: 'New/1.wav',
      title: 'Sprout',
      artist: 'Fern',
      album: 'New',
      genre: 'Dub',
    },
  ]);
  await rescan(server);
  assert.deepEqual(await counts(), [9, 5, 5, 3]);
  assert.notEqual((await read(member, '/library')).revision, revision);
  assert.equal(
    (await listed(member, '/tracks', { sort: 'added' }))[0],
    'Sprout',
  );
  assert.equal((await listed(member, '/albums', { sort: 'added' }))[0], 'New');

  await rm(path.join(MUSIC_DIR, 'New'), { recursive: true });
  await rescan(server);
  assert.deepEqual(await counts(), [8, 4, 4, 2]);
});
