import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listed, read, startLibraryServer } from './libraryServer.js';
import { plainPicture } from './pictures.js';

const cover = await plainPicture('red', { width: 16 });
const piece = (artist, album, COMPOSER, WORK, more) => ({
  path: `${artist}/${album}/${WORK}.wav`,
  title: WORK,
  artist,
  album,
  genre: 'Chamber',
  tags: { COMPOSER, WORK, ...more },
  cover,
});
const server = await startLibraryServer({
  MUSIC_DIR: [
    piece('Kiln', 'Early', 'Sorrel', 'Quartet No. 10'),
    piece('Kiln', 'Early', 'Sorrel', 'Quartet No. 2'),
    piece('Kiln', 'Late', 'Sorrel', 'Quartet No. 2'),
    ...['One', 'Two', 'Three'].map(album =>
      piece('Moth', album, 'Élan', 'Quartet No. 2'),
    ),
    piece('Moth', 'One', 'Young Evans', 'Trio', {
      COMPOSERSORT: 'Evans, Young',
    }),
    { path: 'Moth/artist.png', content: cover },
  ],
  EXTRA_MUSIC_DIRS: [
    piece('Kiln', 'Private', 'Sorrel', 'Octet'),
    piece('Kiln', 'Private', 'Yarrow', 'Nonet'),
  ],
});
const member = await server.addUser();

const coverCounts = async route =>
  (await read(member, route)).items.map(({ name, artworkUrls }) => [
    name,
    new Set(artworkUrls).size,
  ]);

test("composers lead to their works, and a work to its recordings, within the listener's folders", async () => {
  assert.deepEqual(await listed(member, '/composers'), [
    'Élan',
    'Young Evans',
    'Sorrel',
  ]);
  const { composers, genres } = await read(member, '/library');
  assert.deepEqual([composers, genres], [3, 1]);
  const composer = 'Sorrel';
  assert.deepEqual((await read(member, '/works', { composer })).items, [
    { name: 'Quartet No. 2', trackCount: 2, recordingCount: 2 },
    { name: 'Quartet No. 10', trackCount: 1, recordingCount: 1 },
  ]);
  assert.deepEqual(
    await listed(member, '/albums', { composer, work: 'Quartet No. 2' }),
    ['Early', 'Late'],
  );
});

test('chips can be counted without a kind that is slow to come', async () => {
  const { chips } = await read(member, '/tracks/chips');
  const rest = await read(member, '/tracks/chips', { except: 'genre' });
  assert.deepEqual(chips, [
    { kind: 'genre', value: 'Chamber', count: 7 },
    ...rest.chips,
  ]);
});

test("a mosaic has up to four of the listener's covers, and gives way to an artist's picture", async () => {
  assert.deepEqual(await coverCounts('/genres'), [['Chamber', 4]]);
  assert.deepEqual(await coverCounts('/composers'), [
    ['Élan', 3],
    ['Young Evans', 1],
    ['Sorrel', 2],
  ]);
  assert.deepEqual(await coverCounts('/artists'), [
    ['Kiln', 2],
    ['Moth', 0],
  ]);
});
