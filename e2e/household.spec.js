import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD } from '../dev/testLogins.js';
import { expect, test } from './support/fixtures.js';
import { item, tab } from './support/librarySteps.js';
import {
  button,
  expectHome,
  field,
  heading,
  radio,
  shownText,
  signIn,
  submitLogin,
} from './support/steps.js';

test('a second device accepts an invite, and has empty playlists and its own wave', async ({
  page,
  server,
  openDevice,
}) => {
  const owner = await server.addUser('owner');
  await owner.post('/api/playlists', { name: 'Not for sharing' });
  await signIn(page, server, owner);
  await button(page, 'Settings').click();
  await button(page, 'Members').click();
  await button(page, 'Invite someone').click();
  await page.getByRole('slider', { name: 'Valid for' }).press('End');
  await expect(page.getByText('30 days')).toBeVisible();
  await button(page, 'Create invite').click();
  await expect(
    page.getByRole('img', { name: 'QR code of the link' }),
  ).toBeVisible();
  const code = await page
    .getByRole('dialog')
    .getByText(/^\w{4}-\w{4}-\w{4}$/)
    .textContent();
  await button(page, 'Copy link').click();
  await expect(button(page, 'Link copied')).toBeVisible();
  await page.keyboard.press('Escape');

  const relative = await openDevice();
  await relative.goto('/connect');
  await field(relative, 'Server URL').press('ControlOrMeta+V');
  await button(relative, 'Connect').click();
  await expect(field(relative, 'Invite code')).toHaveValue(
    code.replaceAll('-', ''),
  );
  await submitLogin(relative, `invited ${code}`, 'long enough');
  await button(relative, 'Library').click();
  await tab(relative, 'Playlists').click();
  await expect(relative.getByText('No playlists yet')).toBeVisible();
  await button(relative, 'Home').click();
  await button(relative, 'Start wave').click();
  const sent = relative.waitForResponse('**/api/events');
  await button(relative, 'Like').click();
  expect(await (await sent).json()).toMatchObject({ accepted: 1 });
  expect((await owner.get('/api/events')).body.total).toBe(0);

  await expect(item(page, `invited ${code}`)).toBeVisible();
  await expect(button(page, `Revoke ${code}`)).toBeHidden();
  await relative.goto('/settings/members');
  await expect(relative.getByText('Owner only')).toBeVisible();
});

test('the owner revokes an invite, resets a password, takes a folder away and removes a member', async ({
  page,
  server,
  openDevice,
}) => {
  const [owner, member] = [
    await server.addUser('owner'),
    await server.addUser(),
  ];
  const { code } = (await owner.post('/api/invites')).body;
  await member.post('/api/playlists', { name: 'Left behind', shared: true });
  await signIn(page, server, owner);
  await page.goto('/settings/members');
  await button(page, new RegExp(`^Revoke ${code.slice(0, 4)}`)).click();
  await expect(page.getByText('Invite revoked')).toBeVisible();
  const theirs = await openDevice();
  await theirs.goto(`/invite/${code}`);
  await expect(heading(theirs, 'Invite no longer valid')).toBeVisible();
  await expect(field(theirs, 'Username')).toBeHidden();

  await item(page, member.user.username).click();
  await page.getByRole('switch', { name: 'sample-music' }).click();
  await expect
    .poll(async () => (await member.get('/api/tracks')).body.total)
    .toBe(0);
  await button(page, 'Make a password reset link').click();
  const resetLink = await page.getByText(/\/reset\//).textContent();
  await page.goto(resetLink);
  await expect(
    heading(page, `New password for ${member.user.username}`),
  ).toBeVisible();
  await expect(field(page, 'Password')).toBeHidden();
  await button(page, `Continue as ${owner.user.username}`).click();
  await expectHome(page);
  await theirs.goto(resetLink);
  await field(theirs, 'Password').fill('a new password');
  await button(theirs, 'Save and sign in').click();
  await expect(button(theirs, 'Start wave')).toBeDisabled();

  await page.goto('/settings/members');
  await item(page, member.user.username).click();
  await button(page, 'Remove member').click();
  await radio(page, 'Delete').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Invite someone')).toBeVisible();
  await expect(item(page, member.user.username)).toBeHidden();
  expect((await owner.get('/api/playlists')).body.items).toEqual([]);
  await expect(heading(theirs, 'Welcome back')).toBeVisible();
});

test('a member signs a device out, changes their password and exports their data', async ({
  page,
  server,
  member,
}) => {
  const lost = await server.addSession(member.user.id, {
    device: { name: 'Old tablet', kind: 'tablet' },
  });
  await member.post('/api/playlists', { name: 'To keep' });
  await button(page, 'Settings').click();
  await item(page, member.user.username).click();
  await button(page, 'Sign out Old tablet').click();
  await expect(page.getByText('Old tablet')).toBeHidden();
  expect((await lost.get('/api/tracks')).status).toBe(401);

  await item(page, 'Change password').click();
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'That is not your current password',
  );
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Save').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  const download = page.waitForEvent('download');
  await item(page, 'Export my data').click();
  expect(
    JSON.parse(await readFile(await (await download).path())),
  ).toMatchObject({ playlists: [{ name: 'To keep' }] });
});

test('a guest is offered no invites, and takes a reset of the demo calmly', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await button(page, 'Try the demo').click();
  await button(page, 'Settings').click();
  await expect(shownText(page, /^Trying the demo/)).toBeVisible();
  await expect(button(page, 'Members')).toBeHidden();

  await page.goto('about:blank');
  await server.db.run({ text: "delete from users where role = 'guest'" });
  await page.goto('/');
  await expect(page.getByText(/^The demo was reset/)).toBeVisible();
  await button(page, 'Try the demo').click();
  await expectHome(page);
});
