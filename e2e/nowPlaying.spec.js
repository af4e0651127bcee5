import { expect } from './support/fixtures.js';
import {
  dragBy,
  eventsOf,
  expectPlaying,
  positionSec,
  slider,
  test,
} from './support/playerFixtures.js';
import { button, COMPUTER, radio, shownText } from './support/steps.js';

test('lyrics follow the position, a line seeks, and a track without any says so', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await button(page, 'Pause').click();
  await button(page, 'Lyrics').click();
  await expect(button(page, 'Roots in the river')).toHaveAttribute(
    'aria-current',
    'true',
  );
  await button(page, 'Leaves in the rain').click();
  await expect(button(page, 'Leaves in the rain')).toHaveAttribute(
    'aria-current',
    'true',
  );
  expect(await positionSec(page)).toBe(100);

  await page.keyboard.press('Shift+ArrowRight');
  await expect(shownText(page, 'No lyrics')).toBeVisible();
});

test('on a computer the lyrics stand beside the track, or else the queue', async ({
  page,
  playAlbum,
}) => {
  await page.setViewportSize(COMPUTER.viewport);
  await playAlbum('Trees');
  await button(page, 'Leaves in the rain').click();
  await expect.poll(() => positionSec(page)).toBeGreaterThanOrEqual(100);
  await button(page, 'Next').click();

  // A queue that is being used stays, though this track has lyrics.
  await button(page, /^Alder/).dblclick();
  await expectPlaying(page, 'Alder');
  await expect(button(page, 'Queue')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Queue').locator('..')).toHaveText('Queue · 4');
  await button(page, 'Lyrics').click();
  await button(page, 'Next').click();
  await expect(shownText(page, 'No lyrics')).toBeVisible();
});

test('lyrics light lines with one stamp together, and follow a rewind to before the first', async ({
  page,
  playAlbum,
}) => {
  const lines = [
    ...Array.from({ length: 30 }, (_, at) => ({
      timeMs: 10_000 + at * 1000,
      text: `Line ${at + 1}`,
    })),
    { timeMs: 39_000, text: 'Its translation' },
    { timeMs: 500_000, text: 'Past the end' },
  ];
  await page.route('**/api/tracks/*/lyrics', route =>
    route.fulfill({ json: { lines } }),
  );
  await playAlbum('Trees');
  await button(page, 'Pause').click();
  await button(page, 'Lyrics').click();
  await button(page, 'Line 30').click();
  await expect(page.locator('main [aria-current=true]:visible')).toHaveText([
    'Line 30',
    'Its translation',
  ]);
  await shownText(page, 'Past the end').click();
  expect(await positionSec(page)).toBe(39);
  await slider(page, 'Position').press('Home');
  await expect(button(page, 'Line 1')).toBeInViewport();
});

test('a drag of the position belongs to the track that it began on', async ({
  page,
  member,
  playAlbum,
}) => {
  await page.goto('/settings/sound');
  await radio(page, 'Crossfade').click();
  await playAlbum('Trees');
  await expect(shownText(page, 'Crossfade at 1:54')).toBeVisible();
  await button(page, 'Pause').click();
  await slider(page, 'Position').press('End');
  await dragBy(page, slider(page, 'Position'), { right: -30 }, async () => {
    await page.keyboard.press('Space');
    await expectPlaying(page, 'Birch');
    await page.keyboard.press('Space');
  });
  await expectPlaying(page, 'Alder');
  expect(await positionSec(page)).toBeCloseTo(50, -1);
  expect(await eventsOf(member)).toEqual([]);
});

/** It is drawn once its room is measured, after the next track's small one. */
async function largeCover(page) {
  const covers = shownText(page, /^T$/);
  await expect(covers).toHaveCount(2);
  return covers.first();
}

test('a swipe of the cover or the bead skips, a double tap likes and a pull closes', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  const cover = await largeCover(page);
  await dragBy(page, cover, { right: -150 });
  await expectPlaying(page, 'Birch');
  await dragBy(page, cover, { right: -150 }, async () => {
    await page.keyboard.press('Shift+ArrowRight');
    await expectPlaying(page, 'Cedar');
  });
  await cover.dblclick();
  await expect(button(page, 'Like')).toHaveAttribute('aria-pressed', 'true');
  await dragBy(page, cover, { down: 300 });
  await dragBy(page, button(page, 'Now playing: Cedar'), { right: -90 });
  await button(page, 'Pause').click();
  await button(page, 'Now playing: Damson').click();
  await expectPlaying(page, 'Damson');
  await expect(button(page, 'Play')).toBeVisible();
});

test('a playing, untouched screen changes nothing but its scrubber', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await expect.poll(() => positionSec(page)).toBeGreaterThan(0);
  const changesElsewhere = () =>
    slider(page, 'Position').evaluate(
      line =>
        new Promise(resolve => {
          const scrubber = line.parentElement.parentElement.parentElement;
          const changed = [];
          new MutationObserver(records => {
            changed.push(...records.map(record => record.target));
            if (changed.length > 40) {
              resolve(changed.filter(node => !scrubber.contains(node)).length);
            }
          }).observe(document.body, {
            subtree: true,
            attributes: true,
            childList: true,
            characterData: true,
          });
        }),
    );
  // Home's shelves may still be arriving underneath. What redraws with each tick never settles.
  await expect.poll(changesElsewhere).toBe(0);
});

test('the next cover glides in, unless motion is to be reduced', async ({
  page,
  playAlbum,
}) => {
  const placesOfCover = async reducedMotion => {
    await page.emulateMedia({ reducedMotion });
    await playAlbum('Trees');
    const cover = await largeCover(page);
    await button(page, 'Next').hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await button(page, 'Next').dispatchEvent('click');
    const places = new Set();
    for (let look = 0; look < 3; look += 1) {
      await page.clock.runFor(50);
      places.add((await cover.boundingBox()).x);
    }
    await page.clock.resume();
    return places.size;
  };
  await page.clock.install();
  expect(await placesOfCover('no-preference')).toBe(3);
  expect(await placesOfCover('reduce')).toBe(1);
});
