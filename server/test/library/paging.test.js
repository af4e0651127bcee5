import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SHUFFLE_SEED, shuffleRank } from '../../../protocol/shuffle.js';
import { BROWSED_KINDS } from '../../src/library/browsedKinds.js';
import { readCursor, writeCursor } from '../../src/library/cursors.js';
import { rescan, writeMusic } from '../support/music.js';
import { read, startLibraryServer } from './libraryServer.js';

const TRACKS = 1100;
// Few distinct names, so that most page breaks fall inside a tie.
const server = await startLibraryServer({
  MUSIC_DIR: Array.from({ length: TRACKS }, (_, index) => ({
    title: `Study ${index % 7}`,
    album: `Book ${index % 55}`,
    artist: `Band ${index % 11}`,
    genre: `Style ${index % 5}`,
    tags: { COMPOSER: `Writer ${index % 6}`, WORK: `Suite ${index % 13}` },
    year: index % 5 && 1990 + (index % 5),
    seconds: 0.05,
  })),
});
const member = await server.addUser();
const ids = items => items.map(item => item.id ?? item.name);

async function walk(route, query, cursor) {
  const page = await read(member, route, {
    ...query,
    ...(cursor && { cursor }),
  });
  const rest = page.nextCursor ? await walk(route, query, page.nextCursor) : [];
  return [...ids(page.items), ...rest];
}

for (const { name, sorts } of BROWSED_KINDS) {
  for (const sort of sorts) {
    test(`cursors and offsets meet all ${name} once, by ${sort} either way round`, async () => {
      const route = `/${name}`;
      const { total } = await read(member, route, { sort, limit: 1 });
      for (const query of [{ sort }, { sort, reverse: true }]) {
        const all = await walk(route, {
          ...query,
          limit: Math.ceil(total / 4),
        });
        assert.deepEqual([all.length, new Set(all).size], [total, total]);
        for (const offset of [3, 499, 500, 1001, total - 1, total, 5000]) {
          const { items } = await read(member, route, {
            ...query,
            offset,
            limit: 3,
          });
          assert.deepEqual(ids(items), all.slice(offset, offset + 3));
        }
      }
    });
  }
}

test('a reversed list runs backwards, and each album still from its first track', async () => {
  const query = { limit: 1000, reverse: true };
  const forwards = await walk('/tracks', { limit: 1000 });
  assert.deepEqual(await walk('/tracks', query), forwards.toReversed());
  const { items } = await read(member, '/tracks', { ...query, sort: 'album' });
  const [first, second] = items;
  assert.equal(first.albumTitle, 'Book 54');
  assert.ok(first.albumPosition < second.albumPosition);
});

test('a shuffle is the same for one seed, and draws from the whole library', async () => {
  const start = async seed =>
    ids((await read(member, '/tracks', { sort: 'shuffle', seed })).items);
  assert.deepEqual(await start(5), await start(5));
  assert.notDeepEqual(await start(5), await start(6));
  const all = await walk('/tracks', { sort: 'album', limit: 1000 });
  const fifths = (await start(7)).map(id =>
    Math.floor((5 * all.indexOf(id)) / TRACKS),
  );
  assert.equal(new Set(fifths).size, 5);
});

for (const sort of BROWSED_KINDS[0].sorts) {
  test(`tracks by ${sort} go on after the first named track that the list holds`, async () => {
    const query = { sort, genre: 'Style 1', limit: 1000 };
    const all = await walk('/tracks', query);
    const [other] = await walk('/tracks', { ...query, genre: 'Style 2' });
    const after = (...named) =>
      walk('/tracks', { ...query, limit: 150, after: named.join() });
    assert.deepEqual(await after(other, all[40], all[90]), all.slice(41));
    assert.deepEqual(await after(all.at(-1)), []);
    assert.deepEqual(await after(other), all);
  });
}

test('a shuffle has the order that the app gives its downloads', async () => {
  for (const seed of [SHUFFLE_SEED.min, 123_456_789, SHUFFLE_SEED.max]) {
    const all = await walk('/tracks', { sort: 'shuffle', seed, limit: 1000 });
    const byRank = (a, b) => shuffleRank(a, seed) - shuffleRank(b, seed);
    assert.deepEqual(all, all.toSorted(byRank));
  }
});

test('a cursor that was altered or belongs to another list is refused', async () => {
  const { nextCursor } = await read(member, '/tracks');
  for (const query of [
    '/tracks?cursor=nonsense',
    `/tracks?cursor=${nextCursor.slice(0, -1)}`,
    `/tracks?cursor=${nextCursor}&sort=added`,
    `/tracks?cursor=${nextCursor}&liked=true`,
    `/albums?cursor=${nextCursor}`,
  ]) {
    const { status, body } = await member.get(`/api${query}`);
    assert.deepEqual([status, body.error.code], [400, 'bad_cursor'], query);
  }
});

test('a well-made cursor is refused unless its values fit the keys', () => {
  const keys = [{ type: 'text' }, { type: 'bigint' }];
  const roundTrip = place =>
    readCursor('list', keys, writeCursor('list', place));
  for (const place of [
    null,
    ['a'],
    ['a', 1],
    ['\0', '1'],
    ['a', '1e3'],
    ['a', String(2n ** 63n)],
  ]) {
    assert.throws(() => roundTrip(place), { code: 'bad_cursor' });
  }
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.maxSafeInteger(),
      (name, id) => {
        assert.deepEqual(roundTrip([name, `${id}`]), [name, `${id}`]);
      },
    ),
    { seed: 21 },
  );
});

test('bad list options are refused', async () => {
  for (const query of [
    'limit=0',
    'limit=1001',
    'offset=-1',
    'sort=constructor',
    'artistId=x',
    'genre=%00',
  ]) {
    assert.equal((await member.get(`/api/tracks?${query}`)).status, 400, query);
  }
});

test('music that arrives ahead of a cursor repeats nothing after it', async () => {
  const query = { limit: 600 };
  const first = await read(member, '/tracks', query);
  await writeMusic(server.variables.MUSIC_DIR, [
    { path: 'New/1.wav', title: 'Aardvark' },
  ]);
  await rescan(server);
  const all = [
    ...ids(first.items),
    ...(await walk('/tracks', query, first.nextCursor)),
  ];
  assert.deepEqual([all.length, new Set(all).size], [TRACKS, TRACKS]);
  const { items } = await read(member, '/tracks', { offset: 1001, limit: 1 });
  assert.deepEqual(ids(items), [all[1000]]);
});
