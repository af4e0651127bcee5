import range from 'lodash/range.js';
import { expect } from './support/fixtures.js';
import {
  expectPlaying,
  expectTitles,
  item,
  menuItem,
  row,
} from './support/librarySteps.js';
import { dragBy, test } from './support/playerFixtures.js';
import { COMPUTER, button, shownText } from './support/steps.js';

test.use(COMPUTER);

const SHIFT = { modifiers: ['Shift'] };
const CTRL = { modifiers: ['ControlOrMeta'] };

const bar = page => page.getByRole('toolbar', { name: 'Selection' });
const table = page => page.getByRole('grid', { name: 'Tracks' });
const sideQueue = page => page.getByRole('complementary', { name: 'Queue' });

async function openAlbum(page, member, title) {
  const { items } = (await member.get('/api/albums')).body;
  await page.goto(`/albums/${items.find(album => album.title === title).id}`);
}

test('clicks select, a double click plays, and the bar and the menu act on the selection', async ({
  page,
  member,
}) => {
  await openAlbum(page, member, 'Trees');
  await row(page, 'Elm').dblclick();
  await expectPlaying(page, 'Elm');
  await expect(sideQueue(page)).toBeHidden();
  await button(page, 'Queue').click();
  const album = ['Alder', 'Birch', 'Cedar', 'Damson', 'Elm'];

  await row(page, 'Alder').click();
  await row(page, 'Damson').click(SHIFT);
  await row(page, 'Birch').click(CTRL);
  await expect(bar(page)).toContainText('3 selected · 6 min');
  await button(bar(page), 'Add to queue').click();
  await expectTitles(sideQueue(page)).toEqual([
    ...album,
    'Alder',
    'Cedar',
    'Damson',
  ]);
  await button(page, 'Undo').click();
  await expectTitles(sideQueue(page)).toEqual(album);

  await page.keyboard.press('ControlOrMeta+a');
  const { x, y } = await row(page, 'Elm').boundingBox();
  await page.mouse.click(x + 200, y + 10, { button: 'right' });
  await menuItem(page, 'Like all').hover();
  const menu = await page.getByRole('menu').boundingBox();
  expect(Math.abs(menu.x - x - 200)).toBeLessThan(30);
  await expect(page.getByRole('menu')).toBeInViewport({ ratio: 1 });
  await menuItem(page, 'Like all').click();
  await expect
    .poll(async () => (await member.get('/api/tracks?liked=true')).body.total)
    .toBe(5);

  await button(table(page), 'Play Birch').click();
  await expectPlaying(page, 'Birch');
});

test('keys alone sort, select, rate and play in the table', async ({
  page,
  member,
}) => {
  const press = key => page.keyboard.press(key);
  await openAlbum(page, member, 'Trees');
  await button(table(page), 'Title').press('Enter');
  await press('Enter');
  await expect(
    page.getByRole('columnheader', { name: 'Title' }),
  ).toHaveAttribute('aria-sort', 'descending');
  await expectTitles(table(page)).toEqual([
    'Elm',
    'Damson',
    'Cedar',
    'Birch',
    'Alder',
  ]);

  for (const key of [
    'Shift+Tab',
    'Shift+Tab',
    'ArrowDown',
    'Shift+ArrowDown',
    'Control+End',
    'Space',
  ]) {
    await press(key);
  }
  await expect(page.getByRole('row', { selected: true })).toContainText([
    'Damson',
    'Cedar',
    'Alder',
  ]);
  await press('.');
  await expect(menuItem(page, 'Play now')).toBeFocused();
  for (const key of ['End', 'ArrowUp', 'ArrowLeft', 'Enter']) {
    await press(key);
  }
  await expect(page.getByRole('img', { name: '4 stars' })).toHaveCount(3);

  await expect(table(page)).toBeFocused();
  await press('ArrowUp');
  await press('Enter');
  await expectPlaying(page, 'Birch');
  await button(page, 'Next').click();
  await expectPlaying(page, 'Alder');
});

test('Select all and Shift reach rows that were never loaded', async ({
  page,
  member,
  playAlbum,
}) => {
  await playAlbum('Miles');
  const { total } = (await member.get('/api/tracks')).body;
  const { id } = (await member.post('/api/playlists', { name: 'Long walk' }))
    .body;
  const trackIds = async () =>
    (await member.get(`/api/playlists/${id}`)).body.trackIds;
  await page.goto('/library?tab=tracks');
  await row(page, 'Birch').click();
  await page.keyboard.press('Shift+End');
  await row(page, 'Step 22').click(CTRL);
  await row(page, 'Step 21').dragTo(button(page, 'Long walk'));
  await expect.poll(trackIds).toHaveLength(total - 2);
  const whole = await trackIds();

  await page.goto(`/playlists/${id}`);
  await row(page, 'Birch').click();
  await button(bar(page), 'Select all').click();
  await row(page, 'Damson').click(CTRL);
  await button(bar(page), 'Remove from playlist').click();
  await expectTitles(table(page)).toEqual(['Damson']);
  await button(page, 'Undo').click();
  await row(page, 'Elm').waitFor();
  expect(await trackIds()).toEqual(whole);
});

test('tracks and albums are dragged into the side queue, which is reordered and pruned in place', async ({
  page,
  member,
}) => {
  const queue = sideQueue(page);
  await page.goto('/search?q=alder');
  await button(page, 'Play Alder').click();
  await button(page, 'Pause').click();
  await openAlbum(page, member, 'Stairs');
  await row(page, 'Step 3').dragTo(button(page, 'Queue'));
  await page.keyboard.press('q');
  await row(page, 'Step 1').click();
  await row(page, 'Step 2').click(SHIFT);
  await row(page, 'Step 1').dragTo(item(queue, 'Step 3'));
  await expectTitles(queue).toEqual([
    'Alder',
    ...range(1, 4).map(step => `Step ${step}`),
  ]);

  await dragBy(page, button(queue, 'Reorder Step 3'), { down: -124 });
  await expectTitles(queue).toEqual(['Alder', 'Step 3', 'Step 1', 'Step 2']);
  await item(queue, 'Step 3').click();
  await item(queue, 'Step 2').click(CTRL);
  await button(bar(page), 'Remove from queue').click();
  await expectTitles(queue).toEqual(['Alder', 'Step 1']);

  await button(page, 'Home').click();
  const main = page.getByRole('main');
  await item(main, 'Pair').click(CTRL);
  const trees = main.getByRole('checkbox', { name: /^Trees/ });
  await trees.click();
  await trees.dragTo(queue);
  await expect(shownText(page, '7 tracks added to queue')).toBeVisible();
});
