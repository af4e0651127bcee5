import { TEST_PASSWORD } from '../dev/testLogins.js';
import { expect, test } from './support/fixtures.js';
import { button, field, heading, radio, shownText } from './support/steps.js';

test.use({ locale: 'de-DE' });

test('a German device gets German alone from the first screen on, and can choose another language', async ({
  page,
  server,
}) => {
  const { user } = await server.addUser();
  const loaded = [];
  page.on('request', request =>
    loaded.push(
      ...(request.url().match(/(?<=assets\/)(en|de|es|fr)(?=-)/g) ?? []),
    ),
  );
  await page.goto(`${server.origin}/sign-in`);
  await field(page, 'Benutzername').fill(user.username);
  await field(page, 'Passwort').fill('not the password');
  await button(page, 'Anmelden').click();
  await expect(shownText(page, /Passwort ist falsch/)).toBeVisible();
  await field(page, 'Passwort').fill(TEST_PASSWORD);
  await field(page, 'Passwort').press('Enter');
  await button(page, 'Optionen').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de-DE');
  expect(loaded).toEqual(['de']);

  await button(page, 'Wie dieses Gerät').click();
  await radio(page, 'Français').click();
  await expect(heading(page, 'Réglages')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Réglages')).toBeVisible();
});
