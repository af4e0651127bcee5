import { expect, test } from './support/fixtures.js';
import { chooseTileAction, item } from './support/librarySteps.js';
import {
  button,
  COMPUTER,
  expectHome,
  heading,
  link,
  submitLogin,
} from './support/steps.js';

test.use(COMPUTER);

const go = (page, name) => button(page.getByRole('navigation'), name).click();
const expectScreen = (page, title) =>
  expect(heading(page, title)).toBeVisible();

test.describe('signed in', () => {
  test.beforeEach(({ member }) => member);

  test('Back and Forward retrace every screen, and the music plays on', async ({
    page,
  }) => {
    await button(page, 'Start wave').click();
    for (const name of [
      'Downloads',
      'Party',
      'Settings',
      'Tracks',
      'Albums',
      'Albums',
    ]) {
      await go(page, name);
    }
    await item(page.getByRole('main'), 'Arcades').click();
    await go(page, 'Home');
    await expectHome(page);

    const between = [
      'Downloads',
      'Join a party',
      'Settings',
      'Tracks',
      'Albums',
      'Arcades',
    ];
    for (const [step, titles] of [
      ['goBack', between.toReversed()],
      ['goForward', between],
    ]) {
      for (const title of titles) {
        await page[step]();
        await expectScreen(page, title);
      }
      await page[step]();
      await expectHome(page);
    }
    await page.goBack();
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/library?tab=albums');
    await page.goBack();
    await expectScreen(page, 'Tracks');
    await page.goBack();
    await expectScreen(page, 'Settings');
    await expect(button(page, 'Pause')).toBeVisible();

    await page.reload();
    await expectScreen(page, 'Settings');
    await page.goBack();
    await expectScreen(page, 'Join a party');
  });

  test('nothing under the dock shows through it', async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 });
    await page.goto('/library?tab=tracks');
    await item(page, 'Canopy').hover();
    const dock = button(page.getByRole('navigation'), 'Library');
    const before = await dock.screenshot();
    await page.mouse.wheel(0, 400);
    await expect(item(page, 'Canopy')).not.toBeInViewport();
    expect(before.equals(await dock.screenshot())).toBe(true);
  });

  test('albums and artists open in a new tab', async ({ page, context }) => {
    async function expectNewTab(title, open) {
      const [opened] = await Promise.all([
        context.waitForEvent('page'),
        open(),
      ]);
      await expectScreen(opened, title);
      await opened.close();
    }
    await go(page, 'Albums');
    await expectNewTab('Arcades', () =>
      item(page, 'Arcades').click({ button: 'middle' }),
    );
    await go(page, 'Artists');
    await expectNewTab('Kiln', () =>
      chooseTileAction(page, 'Kiln', 'Open in a new tab'),
    );
    await expect(page).toHaveURL('/library?tab=artists');

    await item(page, 'Kiln').press('Enter');
    await button(page, 'Play all').click();
    await button(page, /^Now playing/).click();
    await expect(link(page, /Kiln/)).toHaveAttribute(
      'href',
      /^\/artists\/\d+$/,
    );
  });
});

test('a link opened while signed out outlasts a reload', async ({
  page,
  server,
}) => {
  const { user } = await server.addUser();
  await page.goto('/settings/sound');
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await submitLogin(page, user.username);
  await expectScreen(page, 'Sound');
  await page.goBack();
  await expectHome(page);
  await expect(page).toHaveURL('/');
});
