import { expect } from './support/fixtures.js';
import {
  dragBy,
  expectPlaying,
  slider,
  test,
} from './support/playerFixtures.js';
import { button, shownText } from './support/steps.js';

const ROW_HEIGHT = 62;

const grip = (page, title) => button(page, `Reorder ${title}`);

const drawnTitles = page =>
  button(page, /^Reorder /).evaluateAll(grips =>
    grips.map(each => each.ariaLabel.replace('Reorder ', '')),
  );

const expectOrder = (page, titles) =>
  expect.poll(() => drawnTitles(page)).toEqual(titles);

test('dragging item 5 to position 2 changes the playback order', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await button(page, 'Queue').click();
  await dragBy(page, grip(page, 'Elm'), { down: -3 * ROW_HEIGHT });
  await expectOrder(page, ['Alder', 'Elm', 'Birch', 'Cedar', 'Damson']);

  await button(page, 'Close').click();
  await slider(page, 'Position').press('End');
  await expectPlaying(page, 'Elm');
  for (const title of ['Birch', 'Cedar', 'Damson']) {
    await button(page, 'Next').click();
    await expectPlaying(page, title);
  }
  await expect(button(page, 'Next')).toBeDisabled();
});

test('a swipe removes a track and "Clear upcoming" the rest, each with Undo', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await button(page, 'Queue').click();
  await dragBy(page, button(page, /^Cedar/), { right: -140 });
  await expectOrder(page, ['Alder', 'Birch', 'Damson', 'Elm']);
  await button(page, 'Undo').click();
  await button(page, 'Clear upcoming').click();
  await expectOrder(page, ['Alder']);
  await page.keyboard.press('z');
  await expectOrder(page, ['Alder', 'Birch', 'Cedar', 'Damson', 'Elm']);
});

test('the queue can be rearranged with keys alone', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Trees');
  await page.keyboard.press('q');
  await grip(page, 'Birch').press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expectOrder(page, ['Alder', 'Cedar', 'Damson', 'Birch', 'Elm']);
  await expect(page.getByText('Birch is now number 4 of 5')).toBeAttached();

  await page.keyboard.press('Delete');
  await page.keyboard.press('ArrowUp');
  await expectOrder(page, ['Alder', 'Cedar', 'Elm', 'Damson']);
});

test('far down a queue of 5,000, a drag lands where it is dropped', async ({
  page,
  playAlbum,
}) => {
  await playAlbum('Miles');
  await button(page, 'Queue').click();
  await expect(shownText(page, '5,000 tracks')).toBeVisible();
  await grip(page, 'Mile 5').hover();
  await page.mouse.wheel(0, 3000 * ROW_HEIGHT);
  await dragBy(page, grip(page, 'Mile 3007'), { down: -3 * ROW_HEIGHT });

  await expect
    .poll(async () => (await drawnTitles(page)).join())
    .toContain('Mile 3003,Mile 3007,Mile 3004,Mile 3005,Mile 3006,Mile 3008');
  expect((await drawnTitles(page)).length).toBeLessThan(80);
});
