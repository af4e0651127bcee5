import { expect, test } from './support/fixtures.js';
import { expectPlaying, expectTitles, item } from './support/librarySteps.js';
import {
  button,
  COMPUTER,
  heading,
  shownText,
  signIn,
} from './support/steps.js';

const TRACKS = [
  ['Amber', 'Jazz', 1972, 'Lantern'],
  ['Birch', 'Jazz', 1978, 'Lantern'],
  ['Cedar', 'Jazz', 1975, 'Slipway'],
  ['Dune', 'Jazz', 1985, 'Lantern'],
  ['Elm', 'Classical', 1974, 'Lantern', 'Sorrel'],
  ['Fern', 'Classical', 2001, 'Slipway', 'Sorrel'],
].map(([title, genre, year, TPUB, COMPOSER]) => ({
  path: `${genre}/${title} Sessions/${title}.wav`,
  title,
  album: `${title} Sessions`,
  artist: 'Kiln',
  genre,
  year,
  tags: { TPUB, ...(COMPOSER && { COMPOSER, WORK: 'Quartet in D' }) },
}));

test.beforeEach(async ({ page, serveMusic }) => {
  const server = await serveMusic(TRACKS);
  await signIn(page, server, await server.addUser());
});

const checkbox = (page, name) =>
  page.getByRole('checkbox', { name, exact: true });

test('three chips narrow the tracks, outlast a reload, and become a smart playlist in their order', async ({
  page,
}) => {
  await page.setViewportSize(COMPUTER.viewport);
  const sidebar = page.getByRole('navigation');
  await button(sidebar, 'Tracks').click();
  await button(page, 'Add filter').click();
  for (const counted of ['Jazz 4', '1970s 3', 'Lantern 2']) {
    await checkbox(page, counted).click();
  }
  await button(page, 'Show 2 tracks').click();
  await expect(page).toHaveURL(/genre=Jazz&decade=1970&label=Lantern/);
  await page.reload();
  await expect(shownText(page, /^2 of 6/)).toBeVisible();
  await button(page, 'Sort by: Title').click();
  await shownText(page, 'Reverse the order').click();
  await expectTitles(page).toEqual(['Birch', 'Amber']);

  await button(page, 'Save as smart playlist').click();
  const name = 'Jazz · 1970s · Lantern';
  await expect(heading(page, name)).toBeVisible();
  await expect(button(sidebar, name)).toHaveAttribute('aria-current', 'page');
  await expectTitles(page.getByRole('grid')).toEqual(['Birch', 'Amber']);

  await page.goBack();
  await button(page, 'Remove filter: 1970s').click();
  await expectTitles(page).toEqual(['Dune', 'Birch', 'Amber']);
  await page.context().setOffline(true);
  await expect(shownText(page, 'This filter needs the server')).toBeVisible();
});

test('on a phone, Search, Composers and Folders each lead to music', async ({
  page,
}) => {
  // With no sound arriving, a brief track stays the current one.
  await page.route('**/api/tracks/*/**', () => undefined);
  await button(page, 'Search').click();
  await page.getByRole('textbox').fill('70s jazz');
  await expect(page.getByRole('checkbox')).toHaveText(['1970s', 'Jazz']);
  await button(page, 'Show 3 albums').click();
  await expect(item(page, 'Cedar Sessions')).toBeVisible();
  await button(page, 'Remove filter: Jazz').click();
  await button(page, 'Remove filter: 1970s').click();

  await button(page, 'Composers').click();
  await item(page, 'Sorrel').click();
  await item(page, 'Quartet in D 2 recordings').click();
  await button(page, 'Play the recording on Fern Sessions').click();
  await expectPlaying(page, 'Fern');

  await button(page, 'Library').click();
  await button(page, 'Folders').click();
  await item(page, 'Jazz 4 tracks').click();
  await item(page, 'Dune Sessions').click();
  await expectTitles(page).toEqual(['Dune']);
  await button(page, 'Back').click();
  await button(page, 'Play all').click();
  await expectPlaying(page, 'Amber');
});
