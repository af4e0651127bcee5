import assert from 'node:assert/strict';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import fc from 'fast-check';
import { writeMusic } from '../support/music.js';
import { startMediaServer } from './mediaServer.js';

describe('streaming a file as it is', () => {
  let media, musicDir, server, member, original, stream;

  before(async () => {
    const tracks = [
      { path: 'long.wav', seconds: 40 },
      { path: 'changing.wav' },
      { path: 'leaving.wav' },
    ];
    media = await startMediaServer(folder => writeMusic(folder, tracks), {
      FFMPEG_PATH: 'no-such-ffmpeg',
    });
    ({ musicDir, server, member } = media);
    original = await readFile(path.join(musicDir, 'long.wav'));
    stream = media.pathOf('long.wav', 'stream');
  });
  after(() => media.close());

  test('the whole file comes with its type and length', async () => {
    const { status, headers, body } = await member.get(stream);
    assert.equal(status, 200);
    assert.equal(headers.get('content-type'), 'audio/wav');
    assert.equal(headers.get('accept-ranges'), 'bytes');
    assert.equal(headers.get('access-control-allow-origin'), '*');
    assert.ok(body.equals(original));
  });

  test('HEAD gives the length and no body', async () => {
    const { headers, body } = await member.call('HEAD', stream);
    assert.equal(Number(headers.get('content-length')), original.length);
    assert.equal(body.length, 0);
  });

  test('any range gives exactly its bytes', () => {
    const offset = fc.nat(original.length - 1);
    const property = fc.asyncProperty(offset, offset, async (start, length) => {
      const range = `bytes=${start}-${start + length}`;
      const { status, headers, body } = await member.get(stream, { range });
      const last = Math.min(start + length, original.length - 1);
      assert.equal(status, 206);
      assert.equal(
        headers.get('content-range'),
        `bytes ${start}-${last}/${original.length}`,
      );
      assert.ok(body.equals(original.subarray(start, last + 1)));
    });
    return fc.assert(property, { seed: 1, numRuns: 20 });
  });

  test('open, suffix, oversized and malformed ranges', async () => {
    const cases = [
      ['bytes=100-', 206, original.subarray(100)],
      ['bytes=-128', 206, original.subarray(-128)],
      ['bytes=-99999999', 206, original],
      ['bytes=0-1,5-9', 200, original],
      ['bytes=abc', 200, original],
      ['seconds=0-1', 200, original],
    ];
    for (const [range, status, bytes] of cases) {
      const answer = await member.get(stream, { range });
      assert.equal(answer.status, status, range);
      assert.ok(answer.body.equals(bytes), range);
    }
  });

  test('a range past the end is refused with the length', async () => {
    const range = `bytes=${original.length}-`;
    const { status, headers } = await member.get(stream, { range });
    assert.equal(status, 416);
    assert.equal(headers.get('content-range'), `bytes */${original.length}`);
  });

  test('validators hold until the file changes', async () => {
    const url = media.pathOf('changing.wav', 'stream');
    const etag = (await member.get(url)).headers.get('etag');
    // Without a cache-control of its own, fetch would add "no-cache".
    const revalidate = { 'if-none-match': etag, 'cache-control': 'max-age=0' };
    const resume = { 'if-range': etag, range: 'bytes=10-' };
    assert.equal((await member.get(url, revalidate)).status, 304);
    assert.equal((await member.get(url, resume)).status, 206);

    await writeMusic(musicDir, [{ path: 'changing.wav', seconds: 2 }]);
    assert.equal((await member.get(url, revalidate)).status, 200);
    assert.equal((await member.get(url, resume)).status, 200);
  });

  test('a file that has gone is not found', async () => {
    await rm(path.join(musicDir, 'leaving.wav'));
    const answer = await media.get('leaving.wav', 'stream');
    assert.equal(answer.status, 404);
  });

  test('without ffmpeg every quality is the file itself', async () => {
    const { body } = await member.get(`${stream}?quality=normal&format=mp3`);
    assert.ok(body.equals(original));
  });

  test('a track outside the caller’s folders is not found', async () => {
    const stranger = await server.addUser('member', { folderIds: [] });
    assert.equal((await member.get(stream)).status, 200);
    assert.equal((await stranger.get(stream)).status, 404);
  });

  test('the media key stops working at sign-out', async () => {
    const device = await server.addUser();
    const keyed = `${stream}?key=${device.mediaKey}`;
    assert.equal((await server.nobody.get(keyed)).status, 200);
    await device.post('/api/auth/logout');
    assert.equal((await server.nobody.get(keyed)).status, 401);
  });
});
