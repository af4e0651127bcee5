import { expect, test } from './support/fixtures.js';
import {
  expectPlaying,
  expectTitles,
  item,
  tab,
} from './support/librarySteps.js';
import { button, COMPUTER, field, shownText, signIn } from './support/steps.js';

test.beforeEach(async ({ page, server }) => {
  await page.clock.install();
  await signIn(page, server, await server.addUser());
  await button(page, 'Search').click();
  await expect(field(page, 'Search')).toBeFocused();
});

test('search finds, plays, forgives a typo and remembers', async ({ page }) => {
  await field(page, 'Search').fill('meridian');
  await tab(page, 'Albums').click();
  await expectTitles(page).toEqual(['Crossings']);
  await tab(page, 'All').click();
  await field(page, 'Search').fill('ferry meridain');
  await expect(shownText(page, 'These come close')).toBeVisible();
  await item(page, 'Night Ferry').click();
  await expectPlaying(page, 'Night Ferry');

  await page.reload();
  await expectTitles(page).toEqual(['Night Ferry']);
  await field(page, 'Search').fill('<b>$t(title) {{zebra}}');
  await expect(
    shownText(page, 'Nothing matches “<b>$t(title) {{zebra}}”'),
  ).toBeVisible();
  await button(page, 'Clear search').click();
  await button(page, 'ferry meridain').click();
  await expectTitles(page).toEqual(['Night Ferry']);
});

test('opening Search again takes the typing, and its tab outlasts a reload', async ({
  page,
}) => {
  await page.setViewportSize(COMPUTER.viewport);
  const pressSlash = () => page.keyboard.press('/');
  async function fromAnAlbum() {
    await item(page, 'Crossings').click();
    await button(page, 'Play album').waitFor();
    await pressSlash();
  }
  for (const open of [
    () => button(page, 'Search').click(),
    pressSlash,
    fromAnAlbum,
  ]) {
    await open();
    await page.keyboard.type('merid\nian');
    await expect(field(page, 'Search')).toHaveValue('meridian');
    await tab(page, 'Albums').click();
    await expect(page).toHaveURL('/search?q=meridian&tab=albums');
  }
  await page.reload();
  await expectTitles(page).toEqual(['Crossings']);
});

test('search waits for two characters and 300 ms, and ignores a late answer', async ({
  page,
}) => {
  const asked = [];
  let heldBack;
  await page.route('**/api/search?*', route => {
    asked.push(new URL(route.request().url()).searchParams.get('q'));
    heldBack ??= route;
    return route === heldBack ? undefined : route.continue();
  });
  async function type(text, thenMs) {
    await field(page, 'Search').fill(text);
    await page.clock.runFor(thenMs);
  }

  await page.clock.pauseAt(Date.now() + 10_000);
  await type('m', 1000);
  await type('mo', 290);
  await type('mot', 310);
  await expect.poll(() => asked).toEqual(['mot']);
  await page.clock.resume();
  await field(page, 'Search').fill('moss');
  await expectTitles(page).toEqual(['Moss on Stone']);
  await heldBack.continue();
  await item(page, 'Moss on Stone').click();
  await expectPlaying(page, 'Moss on Stone');
  await expectTitles(page).toEqual(['Moss on Stone']);
});
