import { expect, test } from './support/fixtures.js';
import { expectPlaying, item } from './support/librarySteps.js';
import {
  button,
  heading,
  link,
  radio,
  shownText,
  signIn,
} from './support/steps.js';

test('stars and hearts given offline reach another open device', async ({
  page,
  context,
  server,
  member,
  openDevice,
}) => {
  const laptop = await openDevice();
  await signIn(laptop, server, member);
  await button(laptop, 'Library').click();
  await button(laptop, 'Liked').click();

  await item(page, 'Arcades').click();
  await button(page, 'Like album').click();
  await item(laptop, 'Arcades').click();
  for (const device of [page, laptop]) {
    await button(device, 'More for Firebrick').click();
    await button(device, 'Info').click();
    await expect(heading(device, 'Credits')).toBeVisible();
  }

  const star = (device, name) => radio(device.getByRole('dialog'), name);
  await context.setOffline(true);
  await star(page, '3 stars').click();
  await page.keyboard.press('ArrowRight');
  await expect(star(page, '4 stars')).toBeChecked();
  await context.setOffline(false);
  await expect(star(laptop, '4 stars')).toBeChecked();
  await star(laptop, '4 stars').click();
  await expect(star(page, '4 stars')).not.toBeChecked();

  await link(page.getByRole('dialog'), 'Kiln').first().click();
  await button(page, 'Like artist').click();
  await laptop.goto(`${server.origin}/liked`);
  await expect(item(laptop, 'Kiln')).toBeVisible();
  await expect(shownText(laptop, 'No liked tracks')).toBeVisible();
});

test('an audiobook goes on where another device left it, and Info shows its way', async ({
  page,
  serveMusic,
  openDevice,
}) => {
  const chapter = {
    path: 'Ferry/1.wav',
    title: 'Low Water',
    album: 'Ferry',
    genre: 'Hörbuch',
    seconds: 1000,
  };
  const server = await serveMusic([chapter], { ANALYSIS: 'off' });
  const owner = await server.addUser('owner');
  const laptop = await openDevice();
  for (const device of [page, laptop]) {
    await signIn(device, server, owner);
    await item(device, 'Ferry').click();
  }
  async function playAndOpen(device) {
    await button(device, 'Play album').click();
    await expectPlaying(device, 'Low Water');
    await button(device, 'Now playing: Low Water').click();
    return device.getByRole('slider').first();
  }

  await (await playAndOpen(page)).click();
  await button(page, 'Pause').click();
  await expect(shownText(laptop, '8 min left')).toBeVisible();
  await expect(await playAndOpen(laptop)).toHaveAttribute(
    'aria-valuetext',
    /^[89]:/,
  );

  await button(laptop, 'More for Low Water').click();
  await button(laptop, 'Info').click();
  for (const text of [
    /^PCM · 16-bit · 8.kHz · Mono$/,
    /^To FLAC · 44.1.kHz$/,
    'Ferry/1.wav',
  ]) {
    await expect(shownText(laptop, text)).toBeVisible();
  }
});
