import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { simulateHome } from './simulatedHome.js';

const placesIn = home => [home.onSpeaker(), home.inApp()];

describe('a speaker that always reports position zero', () => {
  it('is timed by the clock, and plays each track once', async t => {
    const home = await simulateHome(t, { reportsZero: true });
    await home.pass(65);
    assert.deepEqual(home.filesPlayed(), ['1.flac', '2.flac', '3.flac']);
    assert.deepEqual(home.verdicts(), ['finish 1', 'finish 2']);
    assert.deepEqual(placesIn(home), Array(2).fill('3 playing at 7'));
  });

  it('carries on in mid-track', async t => {
    const home = await simulateHome(t, {
      reportsZero: true,
      prepare: ({ pass }) => pass(10),
    });
    await home.pass(8);
    placesIn(home).forEach(place =>
      assert.match(place, /^1 playing at 1[67]$/),
    );
  });

  it('is not waited for without end where it hangs', async t => {
    const home = await simulateHome(t, { reportsZero: true });
    home.speaker.failOn(({ url }) => url.endsWith('/2.flac'));
    await home.sleep(85);
    assert.deepEqual(
      [home.filesPlayed(), home.verdicts()],
      [['1.flac', '2.mp3'], ['finish 1']],
    );
    assert.match(home.onSpeaker(), /^2 playing at \d$/);
  });
});

describe('a speaker that refuses', () => {
  it('a high sample rate gets lossless tracks at 48 kHz from then on', async t => {
    const home = await simulateHome(t, {
      isHighRate: true,
      prepare: ({ speaker }) =>
        speaker.failOn(({ url }) => /\d\.flac$/.test(url)),
    });
    await home.pass(45);
    assert.deepEqual(home.filesPlayed(), ['1.48k.flac', '2.48k.flac']);
  });

  it('every track while it wakes loses none', async t => {
    const home = await simulateHome(t, { wakesAfterMs: 10_000 });
    await home.pass(10);
    assert.deepEqual(
      [home.filesPlayed(), home.message()],
      [['1.flac'], undefined],
    );
  });

  it('every track for good is given up, with a message', async t => {
    const home = await simulateHome(t, { wakesAfterMs: Infinity });
    await home.pass(60);
    assert.deepEqual(
      [home.player.state.get().wantsSound, home.message()],
      [false, 'player:tooManyUnplayable'],
    );
  });

  it('a format gets MP3 at once', async t => {
    const home = await simulateHome(t, {
      prepare: ({ speaker }) =>
        speaker.refuse(({ url }) => url.endsWith('.flac')),
    });
    assert.deepEqual(home.filesPlayed(), ['1.mp3']);
  });

  it('to give up its next track is stopped before that sounds', async t => {
    const home = await simulateHome(t, { keepsNext: true });
    await home.pass(15);
    home.player.sleep.startForTrack();
    await home.sleep(20);
    assert.deepEqual(
      [home.filesPlayed(), home.verdicts()],
      [['1.flac'], ['finish 1']],
    );
  });
});
