import { imitatePhone } from './support/audio/phoneSystem.js';
import { expect } from './support/fixtures.js';
import {
  test as base,
  eventsOf,
  expectPlaying,
  positionSec,
} from './support/playerFixtures.js';
import { tapSound } from './support/soundTap.js';
import { button } from './support/steps.js';

const test = base.extend({
  phone: async ({ page }, use) => use(await imitatePhone(page)),
  sound: async ({ page }, use) => use(await tapSound(page)),
});

async function expectPaused(page, sound) {
  await expect(button(page, 'Play')).toBeVisible();
  await sound.expectSilence();
}

async function expectPlayingOn(page, sound) {
  await expect(button(page, 'Pause')).toBeVisible();
  await sound.expectSound();
}

test('the music plays through a lock, waits out a call, and pauses for unplugged headphones', async ({
  page,
  member,
  phone,
  sound,
  playAlbum,
}) => {
  await page.clock.install();
  await playAlbum('Trees');
  await sound.expectSound();
  await phone('lockIos');
  await expectPlayingOn(page, sound);

  for (const system of ['Ios', 'Android']) {
    await phone(`start${system}Call`);
    await expectPaused(page, sound);
    await page.clock.fastForward('05:00');
    await phone(`end${system}Call`);
    await expectPlayingOn(page, sound);
  }
  await expectPlaying(page, 'Alder');
  expect(await eventsOf(member)).toEqual([]);

  await phone('unplugIos');
  await expectPaused(page, sound);
  for (let calls = 0; calls < 2; calls++) {
    await phone('startIosCall');
    await phone('endIosCall');
    await page.waitForFunction(
      () => window.phone.contexts.at(-1).state === 'running',
    );
    await expectPaused(page, sound);
  }
  await phone('press', 'play');
  await expectPlayingOn(page, sound);

  await test.step('a pause during a call holds after it', async () => {
    await phone('startAndroidCall');
    await expectPaused(page, sound);
    await phone('press', 'pause');
    await phone('endAndroidCall');
    await page.waitForFunction(() => window.phone.element.paused);
    await expectPaused(page, sound);
  });
});

test('an audio clock that stands still is replaced, and the lock screen keeps the true position', async ({
  page,
  phone,
  sound,
  playAlbum,
}) => {
  const expectContexts = count =>
    expect
      .poll(async () => {
        await page.clock.fastForward(10_000);
        return page.evaluate(() => window.phone.contexts.length);
      })
      .toBe(count);
  await page.clock.install();
  await playAlbum('Trees');
  await page.evaluate(() => window.phone.keys.seekto({ seekTime: 30 }));
  await sound.expectSound();
  await phone('freezeClock', 'running');
  await expectContexts(2);
  await page.waitForFunction(() => window.phone.contexts[1].currentTime > 1);
  await expect.poll(() => positionSec(page)).toBeGreaterThan(30);

  await phone('freezeClock', 'interrupted');
  await button(page, 'Play').click();
  await expectContexts(3);
  await expectPlayingOn(page, sound);

  const shown = await page.evaluate(async () => {
    const { element, positions } = window.phone;
    positions.length = 0;
    element.currentTime = 0;
    await new Promise(resolve => element.addEventListener('seeked', resolve));
    return positions.at(-1);
  });
  expect(shown.position).toBeGreaterThan(30);
});

test('the page stays awake while a proxy answers for the server, and the track plays once that is back', async ({
  page,
  phone,
  sound,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await sound.expectSound();
  await page.evaluate(() =>
    window.phone.element.addEventListener(
      'pause',
      () => (window.phone.slept = true),
    ),
  );
  await page.route('**/api/**', route =>
    route.fulfill({ status: 530, body: 'error code: 1033' }),
  );
  // Past the reserve.
  await page.evaluate(() =>
    [1, 2, 3].forEach(() => window.phone.keys.nexttrack()),
  );
  await page.waitForResponse('**/api/ping');
  await page.waitForResponse('**/api/ping');
  await sound.expectSilence();
  expect(await page.evaluate(() => navigator.mediaSession.playbackState)).toBe(
    'playing',
  );

  await page.unrouteAll({ behavior: 'wait' });
  await sound.expectSound();
  await expectPlaying(page, 'Damson');
  expect(await page.evaluate(() => window.phone.slept)).toBeUndefined();
  await phone('press', 'pause');
  await page.waitForFunction(() => window.phone.slept);
});
