import sql from 'sql-template-tag';
import { expect } from './support/fixtures.js';
import {
  dragBy,
  eventsOf,
  expectPlaying,
  positionSec,
  slider,
  test,
} from './support/playerFixtures.js';
import { tapSound } from './support/soundTap.js';
import {
  button,
  COMPUTER,
  heading,
  radio,
  shownText,
} from './support/steps.js';

test('a DJ mix into a track without a tempo is a smart transition', async ({
  page,
  server,
  member,
  playAlbum,
}) => {
  await server.db.run(sql`
    insert into track_analysis (track_id, audio_key, bpm, bpm_confidence, intro_beat_ms, intro_end_ms, outro_beat_ms, outro_start_ms)
    select id, audio_key, case title when 'Steady' then 120 end, 0.9, 0, 1000, 6000, 6000
    from tracks where title in ('Steady', 'Free Time')`);
  await page.goto('/settings/sound');
  await radio(page, 'DJ mix').click();
  await playAlbum('Pair');

  // A crossfade would have left the first track at 3.5 s, a gapless join at 7 s, and an error with no finish.
  await expect
    .poll(() => eventsOf(member))
    .toMatchObject([
      { kind: 'finish', positionMs: 6000 },
      { kind: 'finish', positionMs: 7000 },
    ]);
});

test('a sleep timer of 5 minutes fades, pauses and clears', async ({
  page,
  member,
  playAlbum,
}) => {
  await page.clock.install();
  const sound = await tapSound(page);
  await playAlbum('Trees');
  const fullPeak = await sound.steadyPeak();
  const level = async () => (await sound.peak()) / fullPeak;
  await button(page, 'Sleep timer').click();
  await button(page, '5 min').click();
  await expect(button(page, 'Sleep timer')).toHaveAttribute(
    'aria-pressed',
    'true',
  );

  await page.clock.fastForward('04:49');
  await expect.poll(level, { intervals: [100] }).toBeCloseTo(0.5, 0.2);
  await expect(button(page, 'Play')).toBeVisible();
  await sound.expectSilence();
  await expect(button(page, 'Sleep timer')).toHaveAttribute(
    'aria-pressed',
    'false',
  );

  await button(page, 'Play').click();
  await expect.poll(level).toBeCloseTo(1, 1);
  expect(await eventsOf(member)).not.toContainEqual(
    expect.objectContaining({ kind: 'skip' }),
  );
});

test('a reload brings back the queue and the position, paused', async ({
  page,
  playAlbum,
}) => {
  const sound = await tapSound(page);
  await playAlbum('Trees');
  await button(page, 'Next').click();
  await button(page, 'Pause').click();
  await slider(page, 'Position').click();
  await expect.poll(() => positionSec(page)).toBe(60);
  await button(page, 'Play').click();
  await sound.expectSound();

  await page.reload();
  await expectPlaying(page, 'Birch');
  await expect(button(page, 'Queue').locator('..')).toContainText('Cedar');
  expect(await positionSec(page)).toBeGreaterThanOrEqual(60);
  await button(page, 'Play').click();
  await sound.expectSound();
  expect(await positionSec(page)).toBeGreaterThanOrEqual(60);
});

test('twenty quick presses of Next end on the right track, with only it sounding', async ({
  page,
  member,
  playAlbum,
}) => {
  const sound = await tapSound(page);
  await playAlbum('Stairs');
  const onePeak = await sound.steadyPeak();

  await button(page, 'Next').click({ clickCount: 20 });
  await expectPlaying(page, 'Step 21');
  await expect.poll(() => positionSec(page)).toBeGreaterThan(0);
  expect(await sound.steadyPeak()).toBeCloseTo(onePeak, 1);
  await expect
    .poll(() => eventsOf(member))
    .toMatchObject(Array(20).fill({ kind: 'skip' }));
});

test('unplayable tracks get a message and no skip, and three in a row stop the music', async ({
  page,
  member,
  playAlbum,
}) => {
  const { body } = await member.get('/api/search?q=birch');
  await page.route(`**/api/tracks/${body.tracks[0].id}/**`, route =>
    route.fulfill({ status: 404, json: { error: { code: 'not_found' } } }),
  );
  const sound = await tapSound(page);
  await playAlbum('Trees');
  await slider(page, 'Position').press('End');
  await expect(shownText(page, '“Birch” could not be played')).toBeVisible();
  await expectPlaying(page, 'Cedar');
  await sound.expectSound();

  // Only the first track of this album has a file.
  await playAlbum('Miles');
  await slider(page, 'Position').press('End');
  await expect(
    shownText(page, 'Three tracks in a row could not be played'),
  ).toBeVisible();
  await expectPlaying(page, 'Mile 4');
  await expect(button(page, 'Play')).toBeVisible();
  expect(await eventsOf(member)).toEqual([]);
});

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

test('a swipe of the cover or the bead skips, a double tap likes and a pull closes', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  const cover = shownText(page, /^T$/).first();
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

test('keyboard shortcuts work after a click, can be listed, and can be turned off', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await button(page, 'Next').click();
  await page.keyboard.press('Space');
  await expect(button(page, 'Play')).toBeVisible();
  await expectPlaying(page, 'Birch');
  await page.keyboard.press('r');
  await expect(button(page, 'Repeat: all')).toBeVisible();

  await button(page, 'Like').press('Space');
  await expect(button(page, 'Like')).toHaveAttribute('aria-pressed', 'true');

  await page.keyboard.press('?');
  await expect(heading(page, 'Keyboard shortcuts')).toBeVisible();
  await page.getByRole('switch', { name: 'Use keyboard shortcuts' }).click();
  await page.keyboard.press('Escape');
  await expect(page.getByText('Use keyboard shortcuts')).not.toBeAttached();
  await page.keyboard.press('r');
  await button(page, 'Like').click();
  await expect(button(page, 'Like')).toHaveAttribute('aria-pressed', 'false');
  await expect(button(page, 'Repeat: all')).toBeVisible();
});

test('sound settings reach the speakers and survive a reload', async ({
  page,
  playAlbum,
}) => {
  const sound = await tapSound(page);
  await playAlbum('Trees');
  await sound.expectSound();
  await button(page, 'Sound').click();
  await radio(page, 'Bass').click();
  await slider(page, '31 Hz').press('ArrowUp');
  await expect(radio(page, 'Bass')).not.toBeChecked();
  await dragBy(page, slider(page, '16000 Hz'), { down: 120 });
  await dragBy(page, slider(page, 'Volume'), { right: -170 });
  await sound.expectSilence();

  await page.reload();
  await expect(slider(page, '31 Hz')).toHaveAttribute(
    'aria-valuetext',
    '+6 dB',
  );
  await expect(slider(page, '16000 Hz')).toHaveAttribute(
    'aria-valuetext',
    '−12 dB',
  );
});

test('a playing, untouched screen changes nothing but its scrubber', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await expect.poll(() => positionSec(page)).toBeGreaterThan(0);
  const changesElsewhere = await slider(page, 'Position').evaluate(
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
  expect(changesElsewhere).toBe(0);
});

test('the next cover glides in, unless motion is to be reduced', async ({
  page,
  playAlbum,
}) => {
  const placesOfCover = async reducedMotion => {
    await page.emulateMedia({ reducedMotion });
    await playAlbum('Trees');
    await button(page, 'Next').hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
    await button(page, 'Next').dispatchEvent('click');
    const places = new Set();
    for (let look = 0; look < 3; look += 1) {
      await page.clock.runFor(50);
      places.add((await shownText(page, /^T$/).first().boundingBox()).x);
    }
    await page.clock.resume();
    return places.size;
  };
  await page.clock.install();
  expect(await placesOfCover('no-preference')).toBe(3);
  expect(await placesOfCover('reduce')).toBe(1);
});
