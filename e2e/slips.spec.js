import { DEMO_ALBUMS } from '../dev/demoMusic/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { item, tab } from './support/librarySteps.js';
import {
  button,
  expectHome,
  field,
  heading,
  shownText,
  signIn,
  submitLogin,
} from './support/steps.js';

const [ALBUM] = DEMO_ALBUMS;
const [A, B, C, D] = ALBUM.pieces.map(({ title }) => title);

const itemsAt = async (person, path) =>
  (await person.get(`/api${path}`)).body.items;

/** Opens the editor of a new playlist of A to D, and returns the check of its titles on the server. */
async function editPlaylist(page, member) {
  const tracks = await itemsAt(member, '/tracks');
  const { body } = await member.post('/api/playlists', {
    name: 'Sunday',
    trackIds: [A, B, C, D].map(
      title => tracks.find(track => track.title === title).id,
    ),
  });
  await page.goto(`/playlists/${body.id}/edit`);
  return () =>
    expect.poll(async () =>
      (await itemsAt(member, `/playlists/${body.id}/entries`)).map(
        ({ title }) => title,
      ),
    );
}

/** Taps twice where `control` is, the second time once it has gone. The app's clock stands still in between. */
async function doubleTap(page, control, tap) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width / 2, y + height / 2];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await tap(...spot);
  await page.clock.runFor(100);
  await expect(control).toBeHidden();
  await tap(...spot);
  await page.clock.resume();
}

/** The next POST to `path` reaches the server, and its answer does not come back. */
async function loseAnswer(page, server, path) {
  let isLost = false;
  await page.route(`**/api${path}`, async route => {
    if (isLost || route.request().method() !== 'POST') {
      return route.continue();
    }
    isLost = true;
    await route.fetch({ url: `${server.url}/api${path}` });
    return route.abort();
  });
}

test.describe('a double tap', () => {
  test.use({ hasTouch: true });
  test.beforeEach(({ page }) => page.clock.install());

  test('removes one row, and Undo puts back all that were removed in a row', async ({
    page,
    member,
  }) => {
    const expectTitles = await editPlaylist(page, member);
    await doubleTap(page, button(page, `Remove ${B}`), (...spot) =>
      page.touchscreen.tap(...spot),
    );
    await button(page, `Remove ${A}`).click();
    await expect(page.getByText('Removed 2 tracks')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(button(page, `Remove ${B}`)).toBeVisible();
    await expectTitles().toEqual([A, B, C, D]);
  });

  test('does not fall through a closing sheet', async ({ page, member }) => {
    const expectTitles = await editPlaylist(page, member);
    await button(page, 'Delete playlist').click();
    await doubleTap(page, button(page, 'Cancel'), (...spot) =>
      page.mouse.click(...spot),
    );
    await button(page, `Remove ${A}`).click();
    await button(page, `Remove ${B}`).click();
    await expectTitles().toEqual([C, D]);
    await expect(heading(page, 'Edit playlist')).toBeVisible();
  });
});

test('a retry after a lost answer accepts the invite, and makes one playlist', async ({
  page,
  server,
}) => {
  const owner = await server.addUser('owner');
  const { code } = (await owner.post('/api/invites')).body;
  await loseAnswer(page, server, '/auth/invite/accept');
  await page.goto(`/invite/${code}`);
  await submitLogin(page, `invited ${code}`);
  await expect(page.getByRole('alert')).toHaveText('Server not reachable');
  await button(page, 'Accept invite').click();
  await expectHome(page);

  await loseAnswer(page, server, '/playlists');
  await button(page, 'Library').click();
  await tab(page, 'Playlists').click();
  await button(page, 'New playlist').click();
  await field(page, 'Name').fill(code);
  await button(page, 'Create').click();
  await expect(
    shownText(page.getByRole('dialog'), 'Server not reachable'),
  ).toBeVisible();
  await button(page, 'Create').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const made = await server.db.rows({
    text: 'select from playlists where name = $1',
    values: [code],
  });
  expect(made).toHaveLength(1);
});

test("a member's switches stay as they were set while a slow link delivers them", async ({
  page,
  server,
}) => {
  const member = await server.addUser();
  await signIn(page, server, await server.addUser('owner'));
  await page.goto('/settings/members');
  let deliver;
  const delivered = new Promise(resolve => {
    deliver = resolve;
  });
  await page.route('**/api/members/*', route =>
    delivered.then(() => route.continue()),
  );
  const [folder, isOwner] = [0, 1].map(at => page.getByRole('switch').nth(at));
  await item(page, member.user.username).click();
  await folder.click();
  await isOwner.click();
  await expect(isOwner).toBeChecked();
  await expect(folder).not.toBeChecked();
  deliver();
  await expect
    .poll(async () => (await member.get('/api/auth/session')).body.user.role)
    .toBe('owner');
  expect(await itemsAt(member, '/tracks')).toEqual([]);
});
