import assert from 'node:assert/strict';
import { readdir, rm } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { mainColour } from '../../src/library/artwork/mainColour.js';
import { rescan, writeInto } from '../support/music.js';
import { spawnServer } from '../support/serverProcess.js';
import { waitFor } from '../support/waitFor.js';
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
const colourUrl = artworkUrl => artworkUrl.replace('?', '/colour?');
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

/** A small JPEG whose header claims a huge size. Decoders make room for all of it, and fill the rest with grey. */
async function jpegClaiming(side, { progressive }) {
  const bytes = await sharp(await plainPicture('red', { width: 16 }))
    .jpeg({ progressive })
    .toBuffer();
  const frame = bytes.indexOf(progressive ? 'ffc2' : 'ffc0', 'hex');
  [5, 7].forEach(field => bytes.writeUInt16BE(side, frame + field));
  return bytes;
}

test('a huge cover is drawn only if it can be read a few lines at a time', async () => {
  const url = await coverUrl('Spoilt');
  const statuses = [];
  for (const progressive of [true, false]) {
    const huge = await jpegClaiming(7000, { progressive });
    await writeInto(MUSIC_DIR, 'Spoilt/cover.png', huge);
    statuses.push((await member.get(`${url}&size=128`)).status);
  }
  assert.deepEqual(statuses, [404, 200]);
});

test('a replaced cover gets a new address and a new picture, and its old drawings go', async () => {
  const before = await coverUrl('Beside');
  const [, id] = /artwork\/(\d+)/.exec(before);
  const whenDrawingsAre = count =>
    waitFor(async () => {
      const names = await readdir(`${DATA_DIR}/covers`);
      return names.filter(name => name.startsWith(`${id}_`)).length === count;
    });
  await Promise.all([cover('Beside', '&size=128'), cover('Beside')]);
  await whenDrawingsAre(2);

  await writeInto(
    MUSIC_DIR,
    'Beside/cover.png',
    await plainPicture('blue', { width: 500 }),
  );
  await rescan(server);
  assert.notEqual(await coverUrl('Beside'), before);
  assert.equal(await cover('Beside', '&size=128'), 'jpeg 128x128 blue');
  await whenDrawingsAre(1);
});

test('where sharp does not run, the start says so and covers come as they are', async t => {
  const onOldProcessor = spawnServer({
    ...server.variables,
    NODE_OPTIONS: `--import ${new URL('./withoutSharp.js', import.meta.url)}`,
  });
  t.after(() => onOldProcessor.stop());
  await onOldProcessor.printed(/sharp does not run here/);
  const address = (await onOldProcessor.url()) + (await coverUrl('Inside'));
  const headers = { authorization: `Bearer ${member.token}` };
  const answer = await fetch(`${address}&size=384`, { headers });
  assert.equal(answer.headers.get('content-type'), 'image/png');
  assert.equal(
    await describePicture(await answer.arrayBuffer()),
    'png 300x150 blue',
  );
  const colour = await fetch(colourUrl(address), { headers });
  assert.equal(colour.status, 404);
});

test('a cover’s main colour is that of its picture, and is cached as the cover is', async () => {
  const { body, headers } = await member.get(
    colourUrl(await coverUrl('Inside')),
  );
  assert.deepEqual(body, { colour: '#0000ff' });
  assert.match(headers.get('cache-control'), /immutable/);
});

test('the main colour is no border, no speck and no blend of two', () => {
  const colourOf = (...areas) =>
    mainColour(
      Buffer.from(
        areas.map(([hex, count]) => hex.repeat(count)).join(''),
        'hex',
      ),
    );
  assert.equal(colourOf(['ffffff', 200], ['c03020', 56]), '#c03020');
  assert.equal(colourOf(['203050', 250], ['ff0000', 6]), '#203050');
  assert.equal(colourOf(['0000ff', 140], ['ffff00', 116]), '#0000ff');
  assert.equal(colourOf(['000000', 200], ['ffffff', 56]), '#000000');
});
