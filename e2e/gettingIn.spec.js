import { once } from 'node:events';
import { createServer } from 'node:http';
import { DEMO_ALBUMS } from '../dev/demoMusic/catalogue.js';
import { SAMPLE_MUSIC_DIR } from '../dev/sampleMusic.js';
import { expect, test } from './support/fixtures.js';
import { tapSound } from './support/soundTap.js';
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

async function connectTo(page, address) {
  await field(page, 'Server URL').fill(address);
  await button(page, 'Connect').click();
}

/** Something else on this machine, which gives every request the same answer. */
async function startImpostor(answer, chosenHosts, headers) {
  const impostor = createServer((request, response) =>
    response
      .writeHead(200, {
        ...headers,
        connection: 'close',
      })
      .end(answer),
  ).unref();
  await once(impostor.listen(0, '127.0.0.1'), 'listening');
  const address = `other.test:${impostor.address().port}`;
  chosenHosts.add(address);
  return { address, close: () => impostor.close() };
}

test('"Try the demo" leads to Home with the wave button and demo albums', async ({
  page,
}) => {
  const sound = await tapSound(page);
  await page.goto('/');
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await button(page, 'Try the demo').click();
  await expect(button(page, 'Start wave')).toBeEnabled();
  await expect(
    shownText(
      page,
      new RegExp(DEMO_ALBUMS.map(({ title }) => title).join('|')),
    ).first(),
  ).toBeVisible();

  expect(await sound.peak()).toBe(0);
  await button(page, 'Start wave').click();
  await sound.expectSound();
});

test('an unreachable URL shows "Server not reachable" and stays on the screen', async ({
  page,
  chosenHosts,
}) => {
  const gone = await startImpostor('', chosenHosts);
  gone.close();
  await page.goto('/');
  await button(page, 'Add server').click();
  await connectTo(page, `http://${gone.address}`);
  await expect(page.getByRole('alert')).toHaveText('Server not reachable');
  await expect(field(page, 'Server URL')).toHaveValue(`http://${gone.address}`);
});

test('an empty library shows its message and disables the wave button', async ({
  page,
  startServer,
}) => {
  const empty = await startServer();
  await signIn(page, empty, await empty.addUser());
  await expect(
    page.getByText(
      'Your server has no music yet — add files on the server and rescan',
    ),
  ).toBeVisible();
  await expect(button(page, 'Start wave')).toBeDisabled();
});

test('Server Connect tells a wrong server from an old one', async ({
  page,
  chosenHosts,
}) => {
  await page.goto('/connect');
  await connectTo(
    page,
    (await startImpostor('<h1>Printer</h1>', chosenHosts)).address,
  );
  await expect(page.getByRole('alert')).toContainText('Not a valid server');
  await connectTo(
    page,
    (
      await startImpostor('{"name":"Old","version":"0.0.1"}', chosenHosts, {
        'access-control-allow-origin': '*',
      })
    ).address,
  );
  await expect(page.getByRole('alert')).toContainText(
    /Incompatible version.*0\.2\.0 or newer/,
  );
});

test('the printed link makes the owner, under a base path, and deep links survive a reload', async ({
  page,
  startServer,
}) => {
  const server = await startServer({
    BASE_PATH: '/music',
    MUSIC_DIR: SAMPLE_MUSIC_DIR,
  });
  const [link] = await server.process().printed(/http\S+\/invite\/\w+/);
  await page.goto(link.replace(server.url, server.origin));
  await submitLogin(page, 'first', 'short');
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters');
  await submitLogin(page, 'first', 'long enough');
  await expectHome(page);
  await expect(page).toHaveURL(new RegExp(`${server.origin}/?$`));

  await shownText(page, DEMO_ALBUMS[0].title).click();
  await expect(page).toHaveURL(/\/music\/albums\/\d+$/);
  const cover = page.waitForResponse(/\/music\/api\/artwork\//);
  await page.reload();
  expect((await cover).status()).toBe(200);
  await expect(button(page, 'Play album')).toBeVisible();
  await button(page, 'Back').click();
  await expectHome(page);
});

test('a wrong password keeps what was typed, and after an ended session a link waits for Sign In', async ({
  page,
  server,
}) => {
  const { user } = await server.addUser();
  await page.goto('/sign-in');
  await submitLogin(page, user.username, 'not the password');
  await expect(page.getByRole('alert')).toContainText(
    'Wrong username or password',
  );
  await expect(field(page, 'Username')).toHaveValue(user.username);
  await submitLogin(page, ` ${user.username.toUpperCase()} `);
  await expectHome(page);

  await server.db.run({
    text: 'delete from sessions where user_id = $1',
    values: [user.id],
  });
  await page.goto('/settings/account');
  await expect(heading(page, 'Welcome back')).toBeVisible();
  await submitLogin(page, user.username);
  await expect(shownText(page, 'This device')).toBeVisible();
  await expect(page).toHaveURL(/\/settings\/account$/);
});

test('a second server can be added, switched from and removed', async ({
  page,
  member,
  startServer,
  chosenHosts,
}) => {
  const attic = await startServer({ SERVER_NAME: 'Attic' });
  const address = `attic.test:${new URL(attic.url).port}`;
  chosenHosts.add(address);
  await attic.addUser('owner', { username: 'kitchen' });

  await button(page, 'Settings').click();
  await button(page, 'Add server').click();
  await connectTo(page, `${address.toUpperCase()}/`);
  await submitLogin(page, 'kitchen');
  await expect(button(page, 'Start wave')).toBeDisabled();

  await button(page, 'Settings').click();
  await expect(shownText(page, 'Owner of Attic')).toBeVisible();
  await button(page, /^Switch to Woodnote/).click();
  await expect(button(page, 'Start wave')).toBeEnabled();

  await button(page, 'Settings').click();
  await expect(shownText(page, member.user.username)).toBeVisible();
  await button(page, /^Remove Attic/).click();
  await expect(page.getByText(/deletes its downloads/)).toBeVisible();
  await button(page, 'Remove').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(page.getByText('Attic')).toHaveCount(0);
});

test('a link waits for the sign-in, the theme is kept, and a second tab signs in and out with the first', async ({
  page,
  context,
  server,
}) => {
  const member = await server.addUser();
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(button(otherTab, 'Add server')).toBeVisible();
  await page.goto('/settings/account');
  await button(page, 'Sign in').click();
  await submitLogin(page, member.user.username);
  await expect(shownText(page, 'This device')).toBeVisible();
  await expectHome(otherTab);

  await page.goto('/sign-in');
  await button(page, `Continue as ${member.user.username}`).click();
  const sessions = () =>
    server.db.rows({
      text: 'select 1 from sessions where user_id = $1',
      values: [member.user.id],
    });
  const before = (await sessions()).length;
  await button(page, 'Settings').click();
  await radio(page, 'Dark').click();
  await page.reload();
  await expect(heading(page, 'Settings')).toHaveCSS(
    'color',
    'rgb(240, 232, 220)',
  );

  await button(page, 'Sign out').click();
  await expect(button(page, 'Try the demo')).toBeVisible();
  await expect(button(otherTab, 'Try the demo')).toBeVisible();
  await expect.poll(sessions).toHaveLength(before - 1);
});
