import { DEMO_PIECES } from '../dev/demoMusic/catalogue.js';
import { SAMPLE_MUSIC_DIR } from '../dev/sampleMusic.js';
import { openFaultyLink } from './support/faultyLink.js';
import { expect, test } from './support/fixtures.js';
import {
  albumTile,
  downloadAlbum,
  downloadedMarks,
  offlineBanner,
  storedFolders,
} from './support/offlineSteps.js';
import { tapSound } from './support/soundTap.js';
import { button, expectHome, shownText, signIn } from './support/steps.js';

const ALBUM = 'Slack Water';

/** Without ffmpeg a track is one file, which downloads in a moment. */
async function startPlainServer(startServer, variables) {
  const server = await startServer({
    MUSIC_DIR: SAMPLE_MUSIC_DIR,
    FFMPEG_PATH: 'no-ffmpeg-here',
    ...variables,
  });
  await server.scanned();
  return { server, member: await server.addUser() };
}

const likesOnServer = async member =>
  (await member.get('/api/events')).body.items.filter(
    ({ kind }) => kind === 'like',
  );

test('offline, only the downloaded album is listed and plays, and a like arrives once', async ({
  page,
  context,
  server,
}) => {
  const sound = await tapSound(page);
  const member = await server.addUser();
  await signIn(page, server, member);
  await downloadAlbum(page, ALBUM);

  await context.setOffline(true);
  await expect(offlineBanner(page)).toBeVisible();
  await button(page, 'Library').click();
  await expect(shownText(page, '1 album')).toBeVisible();
  await expect(albumTile(page, 'Overlap')).toHaveCount(0);
  await albumTile(page, ALBUM).click();
  await button(page, 'Play album').click();
  await sound.expectSound();

  await page.getByRole('button', { name: /Samphire$/ }).click();
  await button(page, 'Add to Liked').click();
  expect(await likesOnServer(member)).toEqual([]);

  await context.setOffline(false);
  await expect(offlineBanner(page)).toBeHidden();
  await expect.poll(() => likesOnServer(member)).toHaveLength(1);
  await page.goto('/liked');
  await expect(shownText(page, 'Samphire')).toBeVisible();
  expect(await likesOnServer(member)).toHaveLength(1);
});

test('under a base path the app opens with no server, and the wave plays with covers and lyrics', async ({
  page,
  startServer,
}) => {
  const { server, member } = await startPlainServer(startServer, {
    BASE_PATH: '/music',
  });
  const sound = await tapSound(page);
  // A loopback address counts as secure, so it may have a service worker.
  await signIn(page, { origin: server.url }, member);
  await downloadAlbum(page, ALBUM);
  const albumUrl = page.url();
  await page.goto(`${server.url}/downloads`);
  await button(page, 'Refresh offline wave').click();
  await expect(
    shownText(page, `${DEMO_PIECES.length} tracks · from today`),
  ).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);

  await server.stop();
  await page.goto(albumUrl);
  await expect(offlineBanner(page)).toBeVisible();
  await button(page, 'Play album').click();
  await sound.expectSound();
  await page.getByRole('button', { name: /^Now playing/i }).click();
  await button(page, 'Lyrics').click();
  await expect(
    shownText(page, DEMO_PIECES[0].timedLyrics[0]).first(),
  ).toBeVisible();

  await page.goto(`${server.url}/`);
  await button(page, 'Start wave').click();
  await sound.expectSound();
  await expect(shownText(page, 'Offline · Any mood')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]:visible').first()).toBeVisible();
  await button(page, 'Like').click();
  await page.reload();

  await server.start();
  await expect.poll(() => likesOnServer(member)).toHaveLength(1);
  await expect(offlineBanner(page)).toBeHidden();
});

test('two tabs share one set of downloads, and a login page is never taken for music', async ({
  page,
  context,
  startServer,
}) => {
  const { server, member } = await startPlainServer(startServer);
  await signIn(page, server, member);
  await albumTile(page, ALBUM).click();
  const otherTab = await context.newPage();
  await otherTab.goto(`${server.origin}/downloads`);
  await expect(button(otherTab, 'Refresh offline wave')).toBeVisible();

  let isBehindLogin = true;
  let fetched = 0;
  await context.route(/\/stream/, route => {
    fetched += isBehindLogin ? 0 : 1;
    return isBehindLogin
      ? route.fulfill({
          contentType: 'text/html',
          body: '<h1>Hotel Wi-Fi</h1>',
        })
      : route.continue();
  });
  await button(page, 'Download album').click();
  await expect(
    shownText(otherTab, 'A web page came instead of the music'),
  ).toHaveCount(4);
  expect(await storedFolders(page)).toBe(1);

  await Promise.all([
    otherTab.waitForEvent('close'),
    otherTab.close({ runBeforeUnload: true }),
  ]);
  isBehindLogin = false;
  await expect(downloadedMarks(page)).toHaveCount(4, { timeout: 60_000 });
  expect([fetched, await storedFolders(page)]).toEqual([4, 5]);

  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Remove .* at / }).click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Add server')).toBeVisible();
  expect(await storedFolders(page)).toBe(0);
});

test('downloads that are cut again and again go on where they stopped, and play', async ({
  page,
  context,
  server,
}) => {
  const link = await openFaultyLink(server, { bytesBeforeFault: 20_000 });
  page.on('close', link.close);
  link.faults.push(...Array(20).fill('cut'));
  await link.timeCutsBy(page);
  const sound = await tapSound(page);
  await signIn(page, link, await server.addUser());
  await downloadAlbum(page, ALBUM);
  const resumed = link.downloads.filter(({ status }) => status === 206);
  expect(resumed.map(({ range }) => range)).toEqual(
    expect.arrayContaining(['bytes=20000-', 'bytes=40000-']),
  );

  await context.setOffline(true);
  await button(page, 'Play album').click();
  await sound.expectSound();
});

test('a warm start shows Home from saved data before any answer', async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.addUser());
  await expect(albumTile(page, ALBUM)).toBeVisible();
  await page.route(/\/api\//, () => undefined);
  await page.reload();
  await expectHome(page);
  await expect(albumTile(page, ALBUM)).toBeVisible();
});
