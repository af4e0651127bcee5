import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { chooseConversion } from '../../src/subsonic/conversions.js';
import { decodeBytes } from '../media/hearTrack.js';
import { startMediaServer } from '../media/mediaServer.js';
import {
  SAMPLE_RATE,
  encode,
  signal,
  sweep,
  worstError,
} from '../media/testSignals.js';
import { cueFile } from '../support/cueSheet.js';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { writeInto, writeMusic } from '../support/music.js';
import { waitFor } from '../support/waitFor.js';
import { connectApp } from './connectApp.js';
import { addListener } from './sampleLibrary.js';

// Longer than one chunk of an MP3, so that a join is heard.
const SOUND = signal(12, sweep);

it('keeps a lossy track of a cue sheet within the limit, although it must be encoded again', () => {
  const track = {
    isExcerpt: true,
    codec: 'mp3',
    bitRate: 128,
    sizeBytes: 16_000,
    durationMs: 1000,
  };
  assert.equal(chooseConversion(track, { maxKbps: 128 }).kbps, 128);
});

describe('streams for Subsonic apps', needsFfmpeg, () => {
  let media;
  let app;
  before(async () => {
    media = await startMediaServer(async folder => {
      await encode(folder, SOUND, 'a.wav image.flac -b:a 128k b.mp3');
      await writeInto(
        folder,
        'image.cue',
        cueFile('image.flac', { One: 0, Two: 4, Three: 9 }),
      );
      await writeMusic(folder, [
        { path: 'long/1.wav', title: 'Long', seconds: 2000 },
      ]);
    });
    app = await addListener(media.server);
  });
  after(() => media.close());

  const get = (endpoint, title, params, headers) =>
    media.server.nobody.get(
      `/rest/${endpoint}?${new URLSearchParams({ apiKey: app.secret, id: app.songs[title].id, ...params })}`,
      headers,
    );
  const fileOf = name => readFile(path.join(media.musicDir, name));

  async function assertSounds({ body }, fromSecond, toSecond) {
    const heard = await decodeBytes(body);
    const expected = SOUND.subarray(
      fromSecond * SAMPLE_RATE,
      toSecond * SAMPLE_RATE,
    );
    assert.equal(heard.length, expected.length);
    const error = worstError(heard, expected, {
      from: 2000,
      to: expected.length - 2000,
    });
    assert.ok(error < 0.2, `${error} off`);
  }

  it('sends the file itself wherever that is what was asked for', async () => {
    for (const params of [
      {},
      { maxBitRate: 0 },
      { maxBitRate: 128, format: 'mp3' },
      { maxBitRate: 64, format: 'raw' },
    ]) {
      assert.ok(
        (await get('stream', 'b.mp3', params)).body.equals(
          await fileOf('b.mp3'),
        ),
      );
    }
    const { body, headers } = await get('download.view', 'a.wav', {
      maxBitRate: 64,
    });
    assert.ok(body.equals(await fileOf('a.wav')));
    assert.match(
      headers.get('content-disposition'),
      /attachment; filename="?a\.wav/,
    );
    assert.equal(headers.get('access-control-allow-origin'), '*');
  });

  it('keeps within any bit rate that MP3 has', async () => {
    const cases = [
      [8, 32],
      [56, 56],
      [100, 96],
      [500, 320],
    ];
    await Promise.all(
      cases.map(async ([maxBitRate, kbps]) => {
        const answer = await get('stream', 'a.wav', { maxBitRate });
        assert.equal(answer.headers.get('content-type'), 'audio/mpeg');
        assert.ok(
          Math.abs((answer.body.length * 8) / 12_000 / kbps - 1) < 0.01,
        );
        await assertSounds(answer, 0, 12);
      }),
    );
  });

  it('starts at a time offset, also within a track of a cue sheet', async () => {
    await assertSounds(
      await get('stream', 'a.wav', { timeOffset: 7.5 }),
      7.5,
      12,
    );
    await assertSounds(
      await get('stream', 'Two', { timeOffset: 2, maxBitRate: 96 }),
      6,
      9,
    );
    const { body } = await get('stream', 'Two', { timeOffset: 60 });
    assert.ok(body.length < 3000);
  });

  it('answers ranges of a conversion', async () => {
    const params = { format: 'opus', maxBitRate: 64, timeOffset: 1 };
    const { body } = await get('stream', 'a.wav', params);
    const part = await get('stream', 'a.wav', params, { range: 'bytes=5000-' });
    assert.ok(part.status === 206 && part.body.equals(body.subarray(5000)));
    const beyond = await get('stream', 'a.wav', params, {
      range: `bytes=${body.length}-`,
    });
    assert.equal(beyond.status, 416);
  });

  it('gives each track of a cue sheet a path and a file of its own', async () => {
    const paths = Object.values(app.songs).map(song => song.path);
    assert.equal(new Set(paths).size, paths.length);
    const answer = await get('download', 'Two');
    assert.equal(answer.headers.get('content-type'), app.songs.Two.contentType);
    await assertSounds(answer, 4, 9);
  });

  it("cuts the stream of a secret that is revoked, and not another app's", async () => {
    const { person, songs, ...revoked } = await addListener(media.server);
    const kept = await connectApp(media.server, person);
    const [cut, whole] = await Promise.all(
      [revoked, kept].map(({ client }) => client.stream({ id: songs.Long.id })),
    );
    await person.delete(`/api/app-secrets/${revoked.id}`);
    const reader = cut.body.getReader();
    await waitFor(() =>
      reader.read().then(
        () => false,
        () => true,
      ),
    );
    assert.equal((await whole.arrayBuffer()).byteLength, songs.Long.size);
  });
});
