import assert from 'node:assert/strict';
import { stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { readSegment } from '../../../protocol/segments.js';
import { kindOfFile } from '../../src/files/fileKinds.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { startMediaServer } from './mediaServer.js';
import { decode, encode, signal, sweep, worstError } from './testSignals.js';

const SOUND = signal(22.3456, sweep);
// The last packet is whole, nearly empty, or partly full.
const AAC_LENGTHS = [200 * 1024, 200 * 1024 + 5, 200_003];

async function writeMusic(folder) {
  await Promise.all([
    encode(folder, SOUND, 'a.flac a.wv -b:a 64k a.opus -b:a 96k a.mp3 cut.mp3'),
    encode(folder, SOUND, '-ar 96000 hires.flac -c:a flac a.mka'),
    ...AAC_LENGTHS.map(length =>
      encode(folder, SOUND.subarray(0, length), `${length}.m4a`),
    ),
  ]);
  const cut = path.join(folder, 'cut.mp3');
  await truncate(cut, Math.floor((await stat(cut)).size / 2));
}

describe('conversion', needsFfmpeg, () => {
  let media;
  before(async () => {
    media = await startMediaServer(writeMusic);
  });
  after(() => media.close());

  async function segment(name, span) {
    const { body } = await media.get(name, `segments/${span}`);
    return readSegment(new Uint8Array(body).buffer);
  }

  test('a lower quality seeks on first play, and is one seamless, gapless MP3', async () => {
    const query = 'stream?quality=normal';
    const sought = await media.get('a.flac', query, { range: 'bytes=340000-' });
    assert.equal(sought.status, 206);
    assert.ok(!(await media.cached()).some(name => name.includes('part0')));

    const { headers, body } = await media.get('a.flac', query);
    assert.equal(headers.get('content-type'), 'audio/mpeg');
    assert.ok(sought.body.equals(body.subarray(340_000)));
    assert.ok(Math.abs((body.length * 8) / 22.3456 - 128_000) < 1000);
    const heard = await media.decodeBytes(body);
    assert.equal(heard.length, SOUND.length);
    const inside = { from: 2000, to: SOUND.length - 2000 };
    assert.ok(worstError(heard, SOUND, inside) < 0.03);
  });

  test('ranges at the edges of that MP3 give its bytes', async () => {
    const query = 'stream?format=mp3';
    const { body } = await media.get('a.opus', query);
    for (const [start, end] of [
      [0, 2],
      [400, 500],
      [164_000, 164_257],
    ]) {
      const range = `bytes=${start}-${end - 1}`;
      const part = await media.get('a.opus', query, { range });
      assert.ok(part.body.equals(body.subarray(start, end)), range);
    }
  });

  test('a file that is already small enough is sent as it is', async () => {
    const original = await media.get('a.mp3', 'stream');
    const normal = await media.get('a.mp3', 'stream?quality=normal');
    assert.ok(normal.body.equals(original.body));
  });

  test('a lossless codec that the device lacks comes without loss', async () => {
    const types = { flac: 'audio/flac', alac: 'audio/mp4' };
    for (const [format, type] of Object.entries(types)) {
      const answer = await media.get('a.wv', `stream?format=${format}`);
      assert.equal(answer.headers.get('content-type'), type);
      const heard = await media.decodeBytes(answer.body);
      assert.equal(heard.length, SOUND.length);
      assert.ok(worstError(heard, SOUND) < 1e-6);
    }
  });

  test('a scan would take nothing in the cache for music', async () => {
    await media.get('a.wv', 'stream?format=flac');
    assert.deepEqual(
      new Set((await media.cached()).map(kindOfFile)),
      new Set([undefined]),
    );
  });

  test('a lossy file is never blown up into a lossless one', async () => {
    const { headers } = await media.get('a.opus', 'stream?format=flac');
    assert.equal(headers.get('content-type'), 'audio/mpeg');
  });

  test('AAC comes as a complete m4a with its index first', async () => {
    const { body } = await media.get('200003.m4a', 'stream?format=aac');
    assert.ok(body.indexOf('moov') > 0);
    assert.ok(body.indexOf('moov') < body.indexOf('mdat'));
  });

  test('a lossless segment equals that part of a full decode', async () => {
    for (const name of ['hires.flac', 'a.mka']) {
      const whole = await decode(path.join(media.musicDir, name));
      const { audio, leadFrames, frameCount } = await segment(name, '17-19');
      const heard = await media.decodeBytes(Buffer.from(audio));
      const expected = whole.subarray(17 * 44_100, 19 * 44_100);
      assert.equal(frameCount, expected.length);
      assert.ok(worstError(heard, expected, { lag: leadFrames }) < 1e-6, name);
    }
  });

  test('the padding of an AAC file is trimmed to the frame', async () => {
    const ends = await Promise.all(
      AAC_LENGTHS.map(name => segment(`${name}.m4a`, '4-6')),
    );
    assert.deepEqual(
      ends.map(({ frameCount, isLast }) => isLast && 4 * 44_100 + frameCount),
      AAC_LENGTHS,
    );
  });

  test('a segment past the end is empty and last, also in a file cut short', async () => {
    const cases = [
      ['a.flac', '30-40'],
      ['a.flac', '30-40?quality=normal'],
      ['a.opus', '30-40'],
      ['200003.m4a', '30-40'],
      ['cut.mp3', '15-20'],
    ];
    for (const [name, span] of cases) {
      const { frameCount, isLast } = await segment(name, span);
      assert.deepEqual([frameCount, isLast], [0, true], name);
    }
  });

  test('a span that is backwards or too long is refused', async () => {
    for (const span of ['5-5', '9-2', '0-21']) {
      assert.equal((await media.get('a.flac', `segments/${span}`)).status, 400);
    }
  });
});
