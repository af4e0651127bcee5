import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/testLogins.js';

export const COMPUTER = { viewport: { width: 1440, height: 900 } };

const byRole = role => (scope, name) =>
  scope.getByRole(role, { name, exact: true });
export const button = byRole('button');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const link = byRole('link');
export const radio = byRole('radio');
export const buttonOrLink = (scope, name) =>
  button(scope, name).or(link(scope, name));

/** Text that can be seen. Screens beneath the top one, and a sheet that is leaving, keep theirs in the page. */
export const shownText = (scope, text) =>
  scope
    .getByText(text)
    .filter({ visible: true })
    .locator('xpath=self::*[not(ancestor::*[@role="dialog"][@inert])]');

export const expectHome = page =>
  expect(heading(page, /^Good (morning|afternoon|evening)$/)).toBeVisible();

export async function submitLogin(page, username, password = TEST_PASSWORD) {
  await field(page, 'Username').fill(username);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

export async function signIn(page, server, { user }) {
  await page.goto(`${server.origin}/sign-in`);
  await submitLogin(page, user.username);
  await expectHome(page);
}
