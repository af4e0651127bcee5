import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { needsFfmpeg } from '../support/ffmpeg.js';
import { openInExoPlayer } from './exoPlayerMp3.js';
import { startMediaServer } from './mediaServer.js';
import { encode, signal, sine } from './testSignals.js';

const SECONDS = 90.1234;
const SOUND = signal(SECONDS, sine(440, 0.4));

describe('a converted MP3 on Android', needsFfmpeg, () => {
  let media;
  before(async () => {
    media = await startMediaServer(folder => encode(folder, SOUND, 'a.wav'));
  });
  after(() => media.close());

  for (const query of ['quality=normal', 'format=mp3']) {
    test(`with ${query}, every seek lands within 30 ms and the joins stay gapless`, async () => {
      const { body } = await media.get('a.wav', `stream?${query}`);
      const exoPlayer = openInExoPlayer(body);
      for (let ms = 100; ms < SECONDS * 1000; ms += 137) {
        const errorMs = exoPlayer.errorMsAfterSeek(ms);
        assert.ok(errorMs < 30, `${errorMs} ms off at ${ms} ms`);
      }
      assert.equal(exoPlayer.delay, 576);
      assert.equal(exoPlayer.samplesPlayed, SOUND.length);
      assert.equal((await media.decodeBytes(body)).length, SOUND.length);
    });
  }
});
