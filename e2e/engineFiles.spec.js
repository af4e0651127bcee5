import { decode, lagAt, worstError } from '../server/test/media/testSignals.js';
import { weighDecodedSound } from './support/audio/decodedSound.js';
import {
  between,
  decibels,
  eventsNamed,
  toneIn,
} from './support/audio/measures.js';
import { expect, test } from './support/audio/studioFixtures.js';
import {
  ALBUM_FORMATS,
  LONG_SWEEP,
  TONE_LEVEL,
} from './support/audio/studioMusic.js';

test('a seek in a download lands on its frame, and its cuts join', async ({
  record,
  studioServer,
}) => {
  const lags = new Set();
  for (const file of ALBUM_FORMATS.map(format => `sweep.${format}`)) {
    const { left } = await record(async (studio, name) => {
      await studio.download(name);
      studio.network.up = false;
      studio.play(name, { positionMs: 17_450 });
      await studio.advance(4000);
    }, file);
    const lag = lagAt(left, between(LONG_SWEEP, 17.45, 22), 0.5);
    const whole = await decode(`${studioServer.variables.MUSIC_DIR}/${file}`);
    const heard = { from: 2000, to: 170_000, lag };
    const error = worstError(left, between(whole, 17.45, 22), heard);
    expect(decibels(error), file).toBeLessThan(-30);
    lags.add(lag);
  }
  expect(lags.size).toBe(1);
});

test('downloads that are browsed and played hold under 60 MB of decoded sound', async ({
  record,
  studioPage,
}) => {
  const decodedMegabytes = await weighDecodedSound(studioPage);
  await studioPage.exposeFunction('decodedMegabytes', decodedMegabytes);
  const { result, events } = await record(
    async ({ engine, item, download, play, advance }) => {
      await download('stereo.flac');
      // As 0.1.0 named a track that the server had converted.
      await download('long.flac', { quality: 'normal', storedAs: 'converted' });
      engine.prepare(item('stereo.flac'));
      play('long.flac');
      await advance(30_000);
      return window.decodedMegabytes();
    },
    null,
    { seconds: 31, sound: false, stepFrames: 16_384 },
  );
  expect(eventsNamed(events, 'progress').at(-1).positionMs).toBeGreaterThan(
    29_000,
  );
  expect(result).toBeGreaterThan(1);
  expect(result).toBeLessThan(60);
});

test('a FLAC segment that will not decode comes again as MP3', async ({
  record,
}) => {
  const { left } = await record(async ({ play, advance }) => {
    const { prototype } = BaseAudioContext;
    const { decodeAudioData } = prototype;
    prototype.decodeAudioData = function (bytes) {
      const isFlac = new TextDecoder().decode(bytes.slice(0, 4)) === 'fLaC';
      return decodeAudioData.call(this, isFlac ? bytes.slice(0, 4) : bytes);
    };
    play('high.flac');
    await advance(3000);
    Object.assign(prototype, { decodeAudioData });
  });
  const { level } = toneIn(between(left, 0.5, 2.9), 330);
  expect(Math.abs(decibels(level / TONE_LEVEL))).toBeLessThan(0.5);
});
