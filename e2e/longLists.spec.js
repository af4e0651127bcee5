import { expect, test as base } from './support/fixtures.js';
import {
  chooseTileAction,
  expectPlaying,
  item,
} from './support/librarySteps.js';
import { button, shownText, signIn } from './support/steps.js';

const LETTERS = [...'ABCDEFGHIJKLMNOPRSTUVWXYZ'];
const TRACKS = LETTERS.flatMap(letter =>
  Array.from({ length: 28 }, (_, index) => ({
    path: `${letter}/${index}.wav`,
    title: `${letter} side ${index + 1}`,
    album: letter,
    artist: 'Kiln',
    seconds: letter === 'Z' && index === 27 ? 120 : 0.05,
  })),
);

const test = base.extend({
  /** `page` signed in as the `member` of a `server` that has TRACKS. */
  async longLibrary({ page, serveMusic }, use) {
    const server = await serveMusic(TRACKS);
    const member = await server.addUser();
    await signIn(page, server, member);
    await use({ server, member });
  },
});

test('hundreds of likes at once all reach the server', async ({
  page,
  longLibrary: { server, member },
}) => {
  await page.goto(`${server.origin}/library?tab=artists`);
  await chooseTileAction(page, 'Kiln', 'Like every track');
  await expect
    .poll(async () => (await member.get('/api/tracks?liked=true')).body.total)
    .toBe(TRACKS.length);
});

test('a long list jumps to a letter, is tabbed through in order, and scrolls to its end with few rows mounted', async ({
  page,
  longLibrary: { server },
}) => {
  await page.goto(`${server.origin}/library?tab=tracks`);
  await expect(shownText(page, '700 tracks')).toBeVisible();

  await button(page, /Jump to a letter/).click();
  await expect(button(page, 'Q')).toBeDisabled();
  await button(page, 'V').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(item(page, 'V side 1')).toBeInViewport();
  await expect(item(page, 'U side 27')).not.toBeInViewport();
  await expect(button(page, 'At V. Jump to a letter')).toBeVisible();

  await item(page, 'V side 1').focus();
  for (let number = 2; number <= 24; number += 1) {
    await item(page, `V side ${number}`).waitFor();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus')).toContainText(`V side ${number}`);
  }

  await item(page, 'V side 24').hover();
  await page.mouse.wheel(0, 100_000);
  await item(page, 'Z side 28').click();
  await expectPlaying(page, 'Z side 28');
  expect(await button(page, /^More for/).count()).toBeLessThan(60);
  await button(page, 'Back to top').click();
  await expect(item(page, 'A side 1')).toBeInViewport();

  // With no sound arriving, the first of these brief tracks stays the current one.
  await page.route('**/api/tracks/*/**', () => undefined);
  const shuffled = page.waitForResponse(/sort=shuffle/);
  await button(page, 'Shuffle all').click();
  const { items, total } = await (await shuffled).json();
  expect(total).toBe(TRACKS.length);
  await expectPlaying(page, items[0].title);
});
