import { gaplessPlan } from '../src/playback/sound/transitionPlan.js';
import {
  bends,
  decibels,
  eventsNamed,
  peakOf,
} from './support/audio/measures.js';
import { expect, test } from './support/audio/studioFixtures.js';
import { tapSound } from './support/soundTap.js';

const EVENTS_ONLY = { seconds: 200, sound: false };
const statesIn = events =>
  eventsNamed(events, 'state').map(({ state }) => state);
const lastProgress = events => eventsNamed(events, 'progress').at(-1);

test('two minutes without a network pass unheard', async ({ record }) => {
  const { events } = await record(
    async ({ play, advance, network }) => {
      play('long.flac');
      await advance(1000);
      network.up = false;
      await advance(120_000);
      network.up = true;
      await advance(50_000);
    },
    null,
    EVENTS_ONLY,
  );
  expect(statesIn(events)).toEqual(['loading', 'playing']);
  expect(lastProgress(events).positionMs).toBeGreaterThan(170_000);
});

test('the reserve runs on through short tracks', async ({ record }) => {
  const { events } = await record(
    async ({ engine, item, play, advance, network }, plan) => {
      const queue = [item('high.flac'), item('fast.flac')];
      const cueNext = () => {
        engine.setNext(queue.shift() ?? null, plan);
        engine.setLater([...queue]);
      };
      engine.on('advanced', cueNext);
      play('low.flac', { positionMs: 18_000 });
      cueNext();
      await advance(500);
      network.up = false;
      await advance(46_000);
    },
    gaplessPlan({ durationMs: 20_000 }),
    EVENTS_ONLY,
  );
  expect(eventsNamed(events, 'advanced', 'ended', 'error')).toMatchObject([
    { toKey: 'high.flac' },
    { toKey: 'fast.flac' },
    { event: 'ended', key: 'fast.flac' },
  ]);
});

test('sound that runs dry fades out and says where it stopped', async ({
  record,
}) => {
  const { events, left } = await record(
    async ({ engine, play, advance, network }) => {
      engine.on('state', () => (network.up = false));
      play('low.flac', { positionMs: 4001 });
      await advance(3000);
    },
  );
  expect(statesIn(events)).toEqual(['loading', 'playing', 'buffering', 'idle']);
  expect(eventsNamed(events, 'error')).toMatchObject([{ kind: 'network' }]);
  const heardMs = left.findLastIndex(sample => Math.abs(sample) > 1e-4) / 44.1;
  expect(lastProgress(events).positionMs).toBeCloseTo(4001 + heardMs, -2);
  expect(peakOf(bends(left))).toBeLessThan(0.005);
});

test('a key that has died is an auth error', async ({ record }) => {
  const { events } = await record(async ({ play, advance }) => {
    play('low.flac', { mediaKey: 'dead' });
    await advance(100);
  });
  expect(eventsNamed(events, 'error')).toMatchObject([{ kind: 'auth' }]);
});

test('a next track that cannot play lets the current one end', async ({
  record,
}) => {
  const { events } = await record(
    async ({ engine, item, play, advance }, plan) => {
      play('low.flac', { positionMs: 18_000 });
      engine.setNext(item('broken.wav'), plan);
      await advance(3000);
    },
    gaplessPlan({ durationMs: 20_000 }),
  );
  expect(eventsNamed(events, 'advanced', 'ended', 'error')).toEqual([
    { event: 'ended', key: 'low.flac' },
  ]);
});

test.describe('on a real audio device', () => {
  const stateOf = page =>
    page.evaluate(
      () => window.studio.events.findLast(({ state }) => state).state,
    );
  const untilState = (page, state) =>
    expect.poll(() => stateOf(page)).toBe(state);

  // Playwright's evaluate counts as a tap, so the page starts by itself.
  async function openUntouched(page, { script, tracks, mediaKey }, steps) {
    const options = JSON.stringify({ tracks, mediaKey, live: true });
    await page.addInitScript(`${script};
      window.studio = openStudio(${options});
      studio.engine.on('state', ({ state }) => console.log(state));
      (${steps})(studio);`);
    const blocked = page.waitForEvent(
      'console',
      line => line.text() === 'blocked',
    );
    await page.goto('/api/ping');
    await blocked;
  }

  test('sound waits for a tap, then shows in the system’s controls', async ({
    page,
    studioServer,
  }) => {
    await openUntouched(page, studioServer, studio => studio.play('long.flac'));
    await page.evaluate(() => window.studio.engine.play());
    await untilState(page, 'playing');
    const shown = await page.evaluate(() => {
      window.mediaKeys.nexttrack();
      window.mediaKeys.seekto({ seekTime: 12.5 });
      const { metadata, playbackState } = navigator.mediaSession;
      return [metadata.title, playbackState];
    });
    expect(shown).toEqual([studioServer.tracks['long.flac'].title, 'playing']);
    const events = await page.evaluate(() => window.studio.events);
    expect(eventsNamed(events, 'command')).toMatchObject([
      { name: 'next' },
      { name: 'seek', value: 12_500 },
    ]);
  });

  test('the element that earns the media keys counts as sound in Firefox, and cannot be heard', async ({
    page,
    studioServer,
  }) => {
    await openUntouched(page, studioServer, studio => {
      Object.defineProperty(navigator, 'userAgent', { value: 'Firefox/153' });
      HTMLMediaElement.prototype.play = async function () {
        window.element = this;
      };
      studio.play('long.flac');
    });
    const { level, volume } = await page.evaluate(async () => {
      const { element } = window;
      const sound = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(
        await (await fetch(element.src)).arrayBuffer(),
      );
      return { level: sound.getChannelData(0).at(-1), volume: element.volume };
    });
    expect(decibels(level)).toBeGreaterThan(-60);
    expect(decibels(level * volume)).toBeLessThan(-96);
  });

  test('a download that Web Audio cannot decode plays offline all the same', async ({
    page,
    studioServer,
  }) => {
    const sound = await tapSound(page);
    await openUntouched(page, studioServer, async studio => {
      BaseAudioContext.prototype.decodeAudioData = () =>
        Promise.reject(new DOMException('No decoder', 'EncodingError'));
      await studio.download('sweep.ogg');
      studio.network.up = false;
      studio.play('sweep.ogg');
    });
    await page.evaluate(() => window.studio.engine.play());
    await sound.expectSound();
  });

  test('stored segments that Web Audio cannot decode play offline, one after another', async ({
    page,
    studioServer,
  }) => {
    const sound = await tapSound(page);
    const events = () => page.evaluate(() => window.studio.events);
    await openUntouched(page, studioServer, async studio => {
      BaseAudioContext.prototype.decodeAudioData = () =>
        Promise.reject(new DOMException('No decoder', 'EncodingError'));
      // No browser reads this container, so the track is stored as segments.
      studio.item('long.flac').source.format.container = 'ape';
      await studio.download('long.flac');
      studio.network.up = false;
      studio.play('long.flac', { positionMs: 39_000, isOffline: true });
    });
    await page.evaluate(() => window.studio.engine.play());
    await expect
      .poll(async () => lastProgress(await events()).positionMs)
      .toBeGreaterThan(41_000);
    await sound.expectSound();
    await page.evaluate(() => window.studio.engine.seek(199_700));
    await expect
      .poll(async () => eventsNamed(await events(), 'ended'))
      .toHaveLength(1);
    expect(eventsNamed(await events(), 'error')).toEqual([]);
  });

  test('a track too long to decode plays where the server has no ffmpeg', async ({
    page,
    studioServer,
  }) => {
    const sound = await tapSound(page);
    await openUntouched(page, studioServer, ({ engine, item }) => {
      const whole = item('long.flac', { serverConverts: false });
      engine.load(
        { ...whole, durationMs: 2 * 3600_000 },
        { positionMs: 60_000, play: true },
      );
    });
    await page.evaluate(() => window.studio.engine.play());
    await sound.expectSound();
    const events = await page.evaluate(() => window.studio.events);
    expect(lastProgress(events).positionMs).toBeGreaterThanOrEqual(60_000);
    await page.evaluate(() => window.studio.engine.seek(199_700));
    await page.waitForFunction(() =>
      window.studio.events.some(({ event }) => event === 'ended'),
    );
  });
});
