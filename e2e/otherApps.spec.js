import { SubsonicAPI } from 'subsonic-api';
import { connectApp, ownId } from '../server/test/subsonic/connectApp.js';
import { expect, test } from './support/fixtures.js';
import { item } from './support/librarySteps.js';
import {
  button,
  expectHome,
  field,
  heading,
  radio,
  shownText,
  signIn,
} from './support/steps.js';

const SECRET = /^(\w{4}-){5}\w{4}$/;

test('a secret is shown once, lets an app in, and stops when it is removed on another device', async ({
  page,
  server,
  member,
  openDevice,
}) => {
  const other = await openDevice();
  await signIn(other, server, member);
  await other.goto('/settings/other-apps');
  await expect(other.getByText('No apps yet')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Other apps').click();
  await expect(
    page.getByText(server.origin, { exact: true }).last(),
  ).toBeVisible();
  await button(page, 'Add an app').click();
  await button(page, 'Make its secret').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await field(page, 'Name').fill('In the car');
  await button(page, 'Make its secret').click();
  const password = await page.getByText(SECRET).textContent();
  await button(page, 'Copy secret').click();
  await expect(button(page, 'Secret copied')).toBeVisible();
  await expect(other.getByText('Not used yet')).toBeVisible();
  await expect(other.getByText(SECRET)).toBeHidden();

  const auth = { username: member.user.username, password };
  const app = new SubsonicAPI({ url: server.url, auth });
  expect(await app.ping()).toMatchObject({ status: 'ok' });
  await expect(page.getByText('Used just now')).toBeVisible();

  await button(other, 'Remove In the car').click();
  await button(other.getByRole('dialog'), 'Remove').click();
  await expect(page.getByText('No apps yet')).toBeVisible();
  await expect(page.getByText(SECRET)).toBeHidden();
  expect(await app.ping()).toMatchObject({ error: { code: 40 } });
});

test("another app's stars, ratings and playlist edits show in the open app, whose service worker leaves /rest alone", async ({
  page,
  server,
  member,
}) => {
  const { call } = await connectApp(server, member);
  const { searchResult3 } = await call('search3', { query: 'Firebrick' });
  const [{ id, albumId }] = searchResult3.song;
  await item(page, 'Arcades').click();
  await button(page, 'More for Firebrick').click();
  await button(page, 'Info').click();
  await call('setRating', { id, rating: 4 });
  await expect(radio(page.getByRole('dialog'), '4 stars')).toBeChecked();

  await call('star', { albumId });
  await page.goto('/liked');
  await expect(shownText(page, 'No liked tracks')).toBeVisible();
  await call('star', { id });
  await expect(shownText(page, 'Firebrick')).toBeVisible();

  const { playlist } = await call('createPlaylist', { name: 'Coast road' });
  await page.goto(`/playlists/${ownId(playlist)}`);
  await expect(heading(page, 'Coast road')).toBeVisible();
  await call('updatePlaylist', { playlistId: playlist.id, songIdToAdd: id });
  await expect(shownText(page, 'Firebrick')).toBeVisible();

  // A loopback address counts as secure, so it may have a service worker.
  const tab = await page.context().newPage();
  await tab.goto(server.url);
  await tab.evaluate(() => navigator.serviceWorker.ready);
  const answer = await tab.goto(`${server.url}/rest/ping.view?f=json`);
  expect(await answer.json()).toHaveProperty('subsonic-response');
});

test('a guest is offered no other apps', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try the demo').click();
  await expectHome(page);
  await button(page, 'Settings').click();
  await expect(button(page, 'Sound')).toBeVisible();
  await expect(button(page, 'Other apps')).toBeHidden();
  await page.goto('/settings/other-apps');
  await expect(page.getByText('Not on this device')).toBeVisible();
});
