import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { test } from 'node:test';
import { rescan, writeInto } from '../support/music.js';
import { read, startLibraryServer } from './libraryServer.js';
import { describePicture, plainPicture } from './pictures.js';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const server = await startLibraryServer({
  MUSIC_DIR: [
    { album: 'Beside', artist: 'Kiln' },
    { path: 'Beside/cover.png', content: await plainPicture('red') },
    {
      album: 'Inside',
      artist: 'Moth',
      albumArtist: 'Various Artists',
      cover: await plainPicture('blue', { width: 300, height: 150 }),
    },
    { album: 'Spoilt', artist: 'Fern' },
    {
      path: 'Spoilt/cover.png',
      content: await plainPicture('red', { width: 9 }),
    },
  ],
});
const { MUSIC_DIR, DATA_DIR } = server.variables;
const member = await server.addUser();

async function coverUrl(title) {
  const { items } = await read(member, '/albums');
  return items.find(album => album.title === title).artworkUrl;
}
const cover = async (title, query = '') =>
  describePicture((await member.get((await coverUrl(title)) + query)).body);

test('a cover comes at the next served size up, and is never enlarged', async () => {
  assert.deepEqual(
    await Promise.all([
      cover('Beside', '&size=128'),
      cover('Beside', '&size=100'),
      cover('Beside', '&size=129'),
      cover('Beside', '&size=99999'),
      cover('Inside', '&size=128'),
      cover('Inside'),
    ]),
    [
      'jpeg 128x128 red',
      'jpeg 128x128 red',
      'jpeg 384x384 red',
      'jpeg 1024x1024 red',
      'jpeg 128x64 blue',
      'jpeg 300x150 blue',
    ],
  );
});

test('an artist shows their own cover, or that of an album they appear on', async () => {
  const { items } = await read(member, '/artists');
  const portraitOf = name =>
    items.find(artist => artist.name === name).artworkUrl;
  assert.equal(portraitOf('Kiln'), await coverUrl('Beside'));
  assert.equal(portraitOf('Moth'), await coverUrl('Inside'));
});

test('the media key opens a cover, which may then be cached for good', async () => {
  const url = await coverUrl('Beside');
  assert.equal((await server.nobody.get(url)).status, 401);
  const { status, headers } = await server.nobody.get(
    `${url}&key=${member.mediaKey}`,
  );
  assert.equal(status, 200);
  assert.match(headers.get('cache-control'), /private.*immutable/);
  const again = await member.get(url, {
    'if-none-match': headers.get('etag'),
    'cache-control': 'max-age=0',
  });
  assert.equal(again.status, 304);
});

test('covers survive the data folder being deleted', async () => {
  await rm(DATA_DIR, { recursive: true });
  assert.equal(await cover('Beside', '&size=128'), 'jpeg 128x128 red');
});

test('a file that is no longer a plain picture is not found', async () => {
  const url = await coverUrl('Spoilt');
  for (const content of ['not a picture', SVG]) {
    await writeInto(MUSIC_DIR, 'Spoilt/cover.png', content);
    const { status, headers } = await member.get(url);
    assert.deepEqual([status, headers.get('cache-control')], [404, 'no-store']);
  }
});

test('a replaced cover gets a new address and a new picture', async () => {
  const before = await coverUrl('Beside');
  await writeInto(
    MUSIC_DIR,
    'Beside/cover.png',
    await plainPicture('blue', { width: 500 }),
  );
  await rescan(server);
  assert.notEqual(await coverUrl('Beside'), before);
  assert.equal(await cover('Beside', '&size=128'), 'jpeg 128x128 blue');
});
