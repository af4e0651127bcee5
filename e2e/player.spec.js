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
import { button, heading, radio, shownText } from './support/steps.js';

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
