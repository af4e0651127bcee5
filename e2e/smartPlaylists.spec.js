import { DEMO_ALBUMS } from '../dev/demoMusic/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { expectPlaying, item } from './support/librarySteps.js';
import { button, field, heading, shownText } from './support/steps.js';

const [ALBUM] = DEMO_ALBUMS;
const [A, B] = ALBUM.pieces.map(({ title }) => title);

const select = (page, name) =>
  page.getByRole('combobox', { name, exact: true }).last();

test.afterEach(({ server }) =>
  server.db.run({ text: 'delete from playlists' }),
);

test('a smart playlist starts from a filter, shows what fits, keeps itself current and is edited', async ({
  page,
  member,
}) => {
  const { items } = (await member.get('/api/tracks')).body;
  const rate = (name, rating) =>
    member.call(
      'PUT',
      `/api/tracks/${items.find(({ title }) => title === name).id}/rating`,
      { rating },
    );
  const ofAlbum = { is: { album: ALBUM.title } };
  await page.goto(
    `/smart-playlist?rules=${encodeURIComponent(JSON.stringify({ all: [ofAlbum] }))}`,
  );
  await expect(heading(page, '4 tracks')).toBeVisible();

  await button(page, 'Add rule').click();
  await button(page, 'Save playlist').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name',
    'Enter a name, or remove this rule',
  ]);
  await select(page, 'Field').selectOption('Rating');
  await expect(shownText(page, 'No track fits these rules')).toBeVisible();
  await rate(B, 80);
  await button(page, 'Play these').click();
  await expectPlaying(page, B);

  await field(page, 'Name').fill('The best of it');
  await page
    .getByRole('switch', { name: 'Shared with server members' })
    .click();
  await button(page, 'Save playlist').click();
  await expect(heading(page, 'The best of it')).toBeVisible();
  await expect(shownText(page, 'Goes by your likes')).toBeVisible();
  await rate(A, 100);
  await expect(item(page, A)).toBeVisible();

  await button(page, 'Edit').click();
  await select(page, 'Order').selectOption('Best rated first');
  await field(page, 'Limit').fill('1');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save playlist').click();
  await expect(button(page, 'Edit')).toBeVisible();
  const [saved] = (await member.get('/api/playlists')).body.items;
  expect(saved.rules).toEqual({
    all: [ofAlbum, { inTheRange: { rating: [4, 5] } }],
    sort: '-rating',
    limit: 1,
  });

  await button(page, 'Edit').click();
  await field(page, 'Limit').fill('2');
  await page.goBack();
  await button(page, 'Discard changes').click();
  await expect(heading(page, 'The best of it')).toBeVisible();
  await expect(page).toHaveURL(`/playlists/${saved.id}`);
});
