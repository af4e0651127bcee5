import { mkdir, rename } from 'node:fs/promises';
import { writeInto, writeMusic } from '../server/test/support/music.js';
import { expect, test } from './support/fixtures.js';
import { expectTitles, item, tab } from './support/librarySteps.js';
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

test('an open list holds still until its new music is asked for, or it is out of sight', async ({
  page,
  startServer,
}, testInfo) => {
  const MUSIC_DIR = testInfo.outputPath('music');
  const addTrack = title =>
    writeMusic(MUSIC_DIR, [{ path: `${title}/1.wav`, title, album: title }]);
  await addTrack('Porch');
  const server = await startServer({ MUSIC_DIR });
  await server.scanned();
  const member = await server.addUser();
  // The app asks often during a scan, so this one seems never to end.
  await page.route('**/api/library', async route => {
    const { body } = await member.get('/api/library');
    const scan = { ...body.scan, state: 'running' };
    await route.fulfill({ json: { ...body, scan } });
  });
  await signIn(page, server, member);
  await shownText(page, 'Scanning').waitFor();
  await button(page, 'Library').click();
  await tab(page, 'Tracks').click();
  await shownText(page, '1 track').waitFor();
  const offer = button(page, 'Show new music');

  await addTrack('Cellar');
  await offer.waitFor();
  await expectTitles(page).toEqual(['Porch']);
  await offer.click();
  await expectTitles(page).toEqual(['Cellar', 'Porch']);
  await expect(offer).toBeHidden();

  await addTrack('Attic');
  await offer.waitFor();
  await button(page, 'Home').click();
  await item(page, 'Attic').waitFor();
  await button(page, 'Library').click();
  await expectTitles(page).toEqual(['Attic', 'Cellar', 'Porch']);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the owner sees how far the scan and the analysis have come', async ({
  page,
  server,
}) => {
  const owner = await server.addUser('owner');
  const { body: summary } = await owner.get('/api/library');
  const job = { state: 'running', done: 1200, total: 4800 };
  await page.route('**/api/library', route =>
    route.fulfill({ json: { ...summary, scan: job, analysis: job } }),
  );
  await signIn(page, server, owner);
  await page.goto('/settings/music');
  await expect(shownText(page, 'Scanning · 1,200 of 4,800')).toBeVisible();
  job.done = 2400;
  await expect(
    page.getByRole('progressbar', { name: 'Listening to new music' }),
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
