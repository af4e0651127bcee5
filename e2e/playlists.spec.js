import { readFile } from 'node:fs/promises';
import { DEMO_ALBUMS } from '../dev/demoMusic/catalogue.js';
import { expect, test } from './support/fixtures.js';
import { expectPlaying, item, tab } from './support/librarySteps.js';
import { dragBy } from './support/playerFixtures.js';
import { button, field, heading, shownText } from './support/steps.js';

const [ALBUM] = DEMO_ALBUMS;
const [A, B, C, D] = ALBUM.pieces.map(({ title }) => title);

async function titlesOnServer(person) {
  const [{ id }] = (await person.get('/api/playlists')).body.items;
  return (await person.get(`/api/playlists/${id}/entries`)).body.items.map(
    ({ title }) => title,
  );
}

async function startAdding(page, title) {
  await button(page, `More for ${title}`).click();
  await button(page, 'Add to playlist').click();
}

async function giveName(page, name) {
  await field(page, 'Name').fill(name);
  await field(page, 'Name').press('Enter');
}

test.afterEach(({ server }) =>
  server.db.run({ text: 'delete from playlists' }),
);

test('a playlist is made, filled, reordered, renamed, shared, exported and deleted', async ({
  page,
  member,
}) => {
  await item(page, ALBUM.title).click();
  await startAdding(page, ALBUM.title);
  await button(page, 'New playlist').click();
  await giveName(page, ' ');
  await expect(page.getByRole('alert')).toHaveText('Enter a name');
  await giveName(page, 'Sunday');
  await expect(page.getByText('Added 4 tracks to Sunday')).toBeVisible();
  await startAdding(page, A);
  await item(page, 'Sunday').click();
  await expect.poll(() => titlesOnServer(member)).toEqual([A, B, C, D, A]);

  await button(page, 'Home').click();
  await item(page, 'Sunday').click();
  await button(page, 'Edit').click();
  await dragBy(page, button(page, `Reorder ${D}`), { down: -124 });
  await expect.poll(() => titlesOnServer(member)).toEqual([A, D, B, C, A]);
  await button(page, `Remove ${B}`).click();
  await button(page, 'Undo').click();
  await expect(button(page, `Remove ${B}`)).toBeVisible();
  await button(page, `Remove ${C}`).click();
  await expect.poll(() => titlesOnServer(member)).toEqual([A, D, B, A]);
  const sharing = page.getByRole('switch', {
    name: 'Shared with server members',
  });
  await sharing.click();
  await expect(sharing).toBeChecked();

  await button(page, 'Rename').click();
  const [{ id }] = (await member.get('/api/playlists')).body.items;
  await member.patch(`/api/playlists/${id}`, { name: 'From another device' });
  await giveName(page, '<i>日曜日</i>');
  await expect(page.getByRole('alert')).toContainText(
    'changed on another device',
  );
  await expect(shownText(page, 'From another device')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(heading(page, '<i>日曜日</i>')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export as .m3u8').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `\n${ALBUM.pieces[3].path}\n`,
  );

  await button(page, 'Edit').click();
  await button(page, 'Delete playlist').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Start wave')).toBeVisible();
  await expect(heading(page, 'Playlists')).toBeHidden();
});

test('on another\'s shared playlist, edit controls are hidden and "Copy" is available', async ({
  page,
  context,
  server,
  member,
}) => {
  const sharer = await server.addUser();
  const { items: tracks } = (await sharer.get('/api/tracks?limit=2')).body;
  const trackIds = [...tracks, tracks[0]].map(({ id }) => id);
  await sharer.post('/api/playlists', {
    name: 'Long drive',
    shared: true,
    trackIds,
  });
  await button(page, 'Library').click();
  await tab(page, 'Playlists').click();
  await item(page, `Long drive By ${sharer.user.username}`).click();
  await expect(button(page, 'Copy')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, `More for ${tracks[1].title}`).click();
  await expect(button(page, 'Add to playlist')).toBeVisible();
  await expect(button(page, 'Remove from playlist')).toBeHidden();
  await page.keyboard.press('Escape');

  await button(page, 'Download playlist').click();
  await expect(page.getByRole('img', { name: 'Downloaded' })).toHaveCount(3);
  await context.setOffline(true);
  await expect(button(page, 'Copy')).toBeHidden();
  await button(page, 'Play playlist').click();
  await expectPlaying(page, tracks[0].title);
  await context.setOffline(false);

  await button(page, 'Copy').click();
  await expect(button(page, 'Edit')).toBeVisible();
  await page.goto('/queue');
  await button(page, 'Add queue to playlist').click();
  await item(page, 'Long drive').click();
  await expect.poll(() => titlesOnServer(member)).toHaveLength(6);
});
