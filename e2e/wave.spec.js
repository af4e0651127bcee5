import { expect, test } from './support/fixtures.js';
import { chooseAction } from './support/librarySteps.js';
import { tapSound } from './support/soundTap.js';
import {
  COMPUTER,
  button,
  heading,
  radio,
  shownText,
  signIn,
} from './support/steps.js';

const eventsOf = async member => (await member.get('/api/events')).body.items;
const tasteMap = page => page.getByRole('img', { name: /^Taste map/ });
const reasons = page =>
  page.getByRole('list', { name: 'Reasons' }).getByRole('listitem');

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('skipping a track after 10 s sends a skip event', async ({
  page,
  server,
}) => {
  const sound = await tapSound(page);
  const member = await server.addUser();
  await signIn(page, server, member);
  await button(page, 'Start wave').click();
  await sound.expectSound();

  const newTail = page.waitForResponse(/\/next\?.*dropped=/, {
    timeout: 60_000,
  });
  // Pressed from inside the page, so that a busy machine cannot make it late.
  await page.waitForFunction(
    ([slider, next]) => slider.ariaValueText.startsWith('0:1') && !next.click(),
    [
      await page.getByRole('slider').elementHandle(),
      await button(page, 'Next').elementHandle(),
    ],
  );
  await newTail;
  const [skip, ...others] = await eventsOf(member);
  expect(others).toEqual([]);
  expect(skip).toMatchObject({
    kind: 'skip',
    waveSessionId: expect.any(String),
  });
  expect(Math.abs(skip.positionMs - 10_000)).toBeLessThan(2500);
});

test('"How it was picked" shows the highlighted dot and a reason', async ({
  page,
  member,
}) => {
  const { items: tracks } = (await member.get('/api/tracks?genre=Ambient'))
    .body;
  const at = new Date().toISOString();
  await member.post('/api/events', {
    events: tracks.map(({ id }) => ({ id, trackId: id, kind: 'like', at })),
  });
  await button(page, 'Shape your wave: Any mood').click();
  await radio(page, 'Familiar').click();
  await radio(page, 'Sleep').click();
  await expect(shownText(page, /^4 of your tracks fit/)).toBeVisible();
  await button(page, 'Start').click();
  await button(page, 'How it was picked').click();

  await expect(tasteMap(page)).toHaveAccessibleName(
    /highlighted in Ambient, linked to 3 liked tracks/,
  );
  await expect(tasteMap(page).locator('#playing-dot')).toBeInViewport();
  await expect(reasons(page)).toContainText([
    'Fits Sleep',
    'You liked this track',
  ]);
  await expect(button(page, /^Listen to/)).toHaveCount(3);
});

test('an artist is kept out of the wave, and let back in', async ({
  page,
  member,
}) => {
  const { items: albums } = (await member.get('/api/albums')).body;
  const arcades = albums.find(({ title }) => title === 'Arcades');
  await page.goto(`/albums/${arcades.id}`);
  await chooseAction(page, 'Arcades', 'Start a wave from this');
  await button(page, 'How it was picked').click();
  await expect(reasons(page).first()).toContainText(
    'You started it from this album',
  );

  await button(page, /^More for /).click();
  await button(page, 'Keep out of my wave').click();
  await radio(page, 'Kiln Artist').click();
  await expect(shownText(page, 'Kiln is kept out of your wave')).toBeVisible();
  await expect(tasteMap(page)).not.toHaveAccessibleName(/Rock/);
  await expect
    .poll(async () => (await member.get('/api/wave/fit')).body)
    .toMatchObject({
      fitting: 22,
      total: 26,
    });

  await page.goto(`/albums/${arcades.id}`);
  await chooseAction(page, 'Arcades', 'Start a wave from this');
  await expect(
    shownText(page, 'Kiln is kept out of your wave, so similar music plays'),
  ).toBeVisible();
  await button(page, 'Let in').click();
  await button(page, 'How it was picked').click();
  await expect(reasons(page).first()).toContainText(
    'You started it from this album',
  );

  await member.post('/api/wave/keep-outs', {
    kind: 'artist',
    target: arcades.artistId,
  });
  await page.goto('/settings/kept-out');
  await button(page, 'Let in: Christmas music').click();
  await expect(shownText(page, 'Plays all year')).toBeVisible();
  await button(page, 'Let back in: Kiln').click();
  await expect(heading(page, 'Kept out of my wave')).toBeVisible();
  await expect(shownText(page, 'Nothing is kept out')).toBeVisible();
});

test.describe('on a computer', () => {
  test.use(COMPUTER);

  test('the taste map pans and zooms, and a tapped dot plays, once', async ({
    page,
    member,
  }) => {
    await button(page, 'Start wave').click();
    const answer = page.waitForResponse(/\/pick\?/);
    await button(page, 'How it was picked').click();
    const pick = await (await answer).json();
    const playingDot = tasteMap(page).locator('#playing-dot');
    const middle = await centreOf(tasteMap(page));
    const offCentre = async () => (await centreOf(playingDot)).x - middle.x;

    await button(page, 'Zoom in').click();
    await expect.poll(offCentre).toBeCloseTo(0, 0);
    await page.keyboard.press('ArrowLeft');
    await expect.poll(offCentre).toBeGreaterThan(15);
    await page.keyboard.press('ArrowRight');
    await expect.poll(offCentre).toBeLessThan(1);
    await page.mouse.move(middle.x, middle.y);
    await page.mouse.down();
    await page.mouse.move(middle.x + 80, middle.y, { steps: 8 });
    await page.mouse.up();
    await expect.poll(offCentre).toBeGreaterThan(15);
    await page.mouse.wheel(0, 2000);
    await expect(button(page, 'Zoom out')).toBeHidden();

    const spot = await centreOf(playingDot);
    await button(page, 'Next').click();
    await expect.poll(() => centreOf(playingDot)).not.toEqual(spot);
    await page.mouse.click(spot.x, spot.y);
    const { title, artistName } = (
      await member.get(`/api/tracks/${pick.trackId}`)
    ).body;
    const row = button(page, `Listen to ${title} by ${artistName}`);
    const playing = button(page, `Now playing: ${title}`);
    await row.dblclick();
    await expect(playing).toBeVisible();
    await expect(reasons(page)).toContainText(['You chose this one']);

    // A second copy in the queue would be the track before.
    await page.keyboard.press('Space');
    await page.getByRole('slider', { name: 'Position' }).press('Home');
    await button(page, 'Previous').click();
    await expect(playing).toBeHidden();
  });
});
