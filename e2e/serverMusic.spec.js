import { mkdir, rename } from 'node:fs/promises';
import { writeInto, writeMusic } from '../server/test/support/music.js';
import { expect, test } from './support/fixtures.js';
import { item } from './support/librarySteps.js';
import { button, shownText, signIn } from './support/steps.js';

test('new music reaches Home by itself, and the owner sees what is wrong', async ({
  page,
  startServer,
}, testInfo) => {
  const MUSIC_DIR = testInfo.outputPath('music');
  await mkdir(MUSIC_DIR);
  const server = await startServer({
    MUSIC_DIR,
    FFMPEG_PATH: 'no-such-ffmpeg',
  });
  await signIn(page, server, await server.addUser('owner'));
  await expect(shownText(page, 'Your server has no music yet')).toBeVisible();

  await writeInto(MUSIC_DIR, 'Rooms/02 Cellar.flac', '');
  await writeMusic(MUSIC_DIR, [
    { path: 'Rooms/01.wav', title: 'Porch', album: 'Rooms', artist: 'Kiln' },
  ]);
  await expect(item(page, 'Rooms')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Music on this server').click();
  const trackCount = page.getByRole('group', { name: '1 track' });
  await expect(trackCount).toBeVisible();
  await expect(shownText(page, 'ffmpeg is not installed')).toBeVisible();
  await expect(shownText(page, 'Rooms/02 Cellar.flac')).toBeVisible();
  await expect(shownText(page, 'The file is empty')).toBeVisible();

  await rename(MUSIC_DIR, `${MUSIC_DIR}-unplugged`);
  await button(page, 'Rescan').click();
  await expect(page.getByRole('alert')).toContainText('music is unavailable');
  await expect(trackCount).toBeVisible();
});

test('an empty library names its cause: a mistyped folder, or one that nobody has', async ({
  page,
  openDevice,
  startServer,
}, testInfo) => {
  const EXTRA_MUSIC_DIRS = testInfo.outputPath('Jazz');
  await writeMusic(EXTRA_MUSIC_DIRS, [{ path: '1.wav', album: 'Rooms' }]);
  const MUSIC_DIR = testInfo.outputPath('Muisc');
  const server = await startServer({ MUSIC_DIR, EXTRA_MUSIC_DIRS });
  await server.scanned();
  const member = await server.addUser('member', { folderIds: [] });
  const phone = await openDevice();
  await signIn(phone, server, member);
  await expect(shownText(phone, 'No music is shared with you')).toBeVisible();

  await signIn(page, server, await server.addUser('owner'));
  await expect(shownText(page, 'cannot read its music folder')).toBeVisible();
  await button(page, 'Music on this server').click();
  await expect(page.getByRole('alert')).toContainText('its path in MUSIC_DIR');
  await button(page, /^Nobody has Jazz yet/).click();
  await button(page, new RegExp(member.user.username)).click();
  await page.getByRole('switch', { name: /^Jazz/ }).click();
  await expect(shownText(page, 'Nobody has Jazz yet')).toBeHidden();
  await expect(item(phone, 'Rooms')).toBeVisible();
});

test('the owner sees how far the scan and the analysis have come', async ({
  page,
  server,
}) => {
  const owner = await server.addUser('owner');
  const { body: summary } = await owner.get('/api/library');
  const job = { state: 'running', done: 1200, total: 4800 };
  await page.route('**/api/library', route =>
    route.fulfill({
      json: {
        ...summary,
        scan: job,
        analysis: { ...job, remainingMs: 7_500_000 },
      },
    }),
  );
  await signIn(page, server, owner);
  await page.goto('/settings/music');
  await expect(shownText(page, 'Scanning · 1,200 of 4,800')).toBeVisible();
  await expect(shownText(page, 'About 2 h 5 min left')).toBeVisible();
  job.done = 2400;
  await expect(
    page.getByRole('progressbar', { name: 'Listening to your music' }),
  ).toHaveAttribute('aria-valuenow', '50');
});

test('a member is told that the screen is for the owner only', async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.addUser());
  await button(page, 'Settings').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, 'Music on this server')).toBeHidden();
  await page.goto('/settings/music');
  await expect(shownText(page, 'Owner only')).toBeVisible();
});
