import { expect, test } from './support/fixtures.js';
import {
  chooseAction,
  expectPlaying,
  expectTitles,
  item,
  tab,
} from './support/librarySteps.js';
import {
  button,
  COMPUTER,
  heading,
  link,
  radio,
  shownText,
  signIn,
} from './support/steps.js';

test('the Library leads from an artist to an album that plays, and keeps its sort', async ({
  page,
  member,
}) => {
  await button(page, 'Library').click();
  await tab(page, 'Artists').click();
  await item(page, 'Kiln').click();
  await item(page, 'Arcades').click();
  const [album] = (await member.get('/api/search?q=arcades')).body.albums;
  await expect(page).toHaveURL(`/albums/${album.id}`);
  await button(page, 'Play album').click();
  await expectPlaying(page, 'Copper Stairs');
  await item(page, 'Last Token').click();
  await expectPlaying(page, 'Last Token');

  await button(page, 'Library').click();
  await tab(page, 'Tracks').click();
  await expectTitles(page).toHaveProperty('0', 'Borrowed Bicycle');
  await button(page, 'Sort by: Title').click();
  await radio(page, 'Album artist').click();
  await expectTitles(page).toHaveProperty('0', 'Night Ferry');
  await page.reload();
  await expectTitles(page).toHaveProperty('0', 'Night Ferry');
});

test('on a computer, a work’s movements take the table’s keys and play by themselves', async ({
  page,
  member,
}) => {
  await page.setViewportSize(COMPUTER.viewport);
  const [track] = (await member.get('/api/search?q=far shore')).body.tracks;
  await page.goto(`/albums/${track.albumId}`);
  const table = page.getByRole('grid');
  const selected = table.getByRole('row', { selected: true });
  await table.press('End');
  await table.press('Shift+ArrowUp');
  await expect(selected).toHaveText([/Rain on the Quay/, /The Far Shore/]);
  await table.press('Escape');
  await button(page, 'Play Three Harbour Nocturnes').click();
  await expect(table.locator('[aria-current]')).toHaveText(/^Night Ferry/);

  await link(page.getByRole('main'), 'Blue Meridian').first().click();
  await expect(heading(page, 'Tracks')).toBeVisible();
  await member.post('/api/events', {
    events: [
      { id: 'heard', trackId: track.id, kind: 'finish', at: new Date() },
    ],
  });
  await expect(item(page, 'The Far Shore')).toContainText('1 play');
  await button(page, /^See all.*Top tracks/).click();
  await expectTitles(table).toHaveLength(4);
});

test("a track's sound is fetched while the mouse button is still down", async ({
  page,
  member,
}) => {
  const [track] = (await member.get('/api/search?q=last token')).body.tracks;
  await page.goto(`/albums/${track.albumId}`);
  await item(page, 'Last Token').hover();
  const fetched = page.waitForRequest(
    new RegExp(`/tracks/${track.id}/segments/0-`),
  );
  await page.mouse.down();
  await fetched;
  await expect(button(page, 'Pause')).toHaveCount(0);
});

test('the menu queues tracks, albums and artists, and leads to their pages', async ({
  page,
  member,
}) => {
  const [track] = (await member.get('/api/search?q=canopy')).body.tracks;
  await page.goto('/library?tab=tracks');
  await chooseAction(page, 'Firebrick', 'Play now');
  await chooseAction(page, 'Canopy', 'Go to album');
  await chooseAction(page, 'Green Hours', 'Go to artist');
  await expect(page).toHaveURL(`/artists/${track.artistId}`);
  await chooseAction(page, 'Understory', 'Add to queue');
  await expect(shownText(page, '4 tracks added to queue')).toBeVisible();
  await chooseAction(page, 'Still Pool', 'Play next');

  await button(page, 'Now playing: Firebrick').click();
  for (const title of ['Still Pool', 'Moss on Stone', 'Fern Light']) {
    await button(page, 'Next').click();
    await expect(heading(page, title)).toBeVisible();
  }
});

test('Liked follows likes and their undoing', async ({ page, member }) => {
  const likedOnServer = () =>
    expect.poll(
      async () => (await member.get('/api/tracks?liked=true')).body.total,
    );
  await button(page, 'Library').click();
  await button(page, 'Liked').click();
  await expect(shownText(page, 'Nothing liked yet')).toBeVisible();
  await button(page, 'Back').click();
  await item(page, 'Arcades').click();
  await chooseAction(page, 'Arcades', 'Like every track');
  await likedOnServer().toBe(4);

  await button(page, 'Back').click();
  await button(page, 'Liked').click();
  await expectTitles(page).toHaveLength(4);
  await chooseAction(page, 'Firebrick', 'Remove from Liked');
  await expectTitles(page).toHaveLength(3);
  await likedOnServer().toBe(3);
});

test('History, Genres and Recently added each list their music', async ({
  page,
  member,
}) => {
  const [{ id }] = (await member.get('/api/search?q=samphire')).body.tracks;
  await member.post('/api/events', {
    events: [{ id: 'heard', trackId: id, kind: 'finish', at: new Date() }],
  });
  await button(page, 'Library').click();
  await button(page, 'History').click();
  await expectTitles(page).toEqual(['Samphire']);
  await button(page, 'Back').click();
  await button(page, 'Recently added').click();
  await expect(heading(page, 'Recently added')).toBeVisible();
  await expect(item(page, 'Overlap')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Composers')).toBeVisible();
  await button(page, 'Genres').click();
  await item(page, 'Dance').click();
  await button(page, 'Play all').click();
  await expectPlaying(page, 'Glasshouse');
});

test('a failed list can be tried again, and a missing album says so', async ({
  page,
  member,
}) => {
  // The list also reloads by itself when the socket connects, so it fails until the press.
  await page.addInitScript(() =>
    window.addEventListener('click', () => (window.wasPressed = true), true),
  );
  await page.route('**/api/artists?*', async route =>
    (await page.evaluate(() => window.wasPressed))
      ? route.continue()
      : route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
  );
  await page.goto('/library?tab=artists');
  await expect(page.getByRole('alert')).toContainText('This did not load');
  await button(page, 'Try again').click();
  await expect(page.getByRole('link')).toHaveCount(
    (await member.get('/api/artists')).body.total,
  );
  await page.goto('/albums/999999');
  await expect(shownText(page, 'This is not in your library')).toBeVisible();
});

test("the browser's Back takes a sheet away with its screen", async ({
  page,
  server,
}) => {
  await signIn(page, server, await server.addUser());
  await button(page, 'Library').click();
  await item(page, 'Arcades').click();
  await button(page, 'More for Copper Stairs').click();
  await page.getByRole('dialog').waitFor();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(tab(page, 'Albums')).toBeVisible();
});
