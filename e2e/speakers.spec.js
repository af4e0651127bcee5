import { addSpeaker } from '../server/test/support/testSpeaker.js';
import { launchOptions } from './support/chromium.js';
import { expect, test as withDemo } from './support/fixtures.js';
import {
  eventsOf,
  expectPlaying,
  slider,
  test,
} from './support/playerFixtures.js';
import { button, radio, shownText, signIn } from './support/steps.js';

async function castTo(page, server, name) {
  await button(page, /^Output/).click();
  const speaker = await addSpeaker(server, { name });
  await radio(page, new RegExp(`^${name}`)).click();
  await expect.poll(() => speaker.inspect().state).toBe('PLAYING');
  return speaker;
}

test('a speaker plays from the picker, and hands back when it is switched off', async ({
  page,
  server,
  member,
  playAlbum,
}) => {
  await playAlbum('Trees');
  const hall = await castTo(page, server, 'Hall');
  await page.keyboard.press('Escape');
  const kitchen = await castTo(page, server, 'Kitchen');
  await expect.poll(() => hall.inspect().state).toBe('STOPPED');
  hall.switchOff();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(slider(page, 'Volume')).toHaveAttribute('aria-valuenow', '20');
  await slider(page, 'Volume').press('ArrowRight');
  await expect.poll(() => kitchen.inspect().volume).toBe(25);
  await button(page, 'Next').click();
  await expect
    .poll(() => kitchen.inspect().track.description)
    .toContain('>Birch<');
  await expect.poll(() => eventsOf(member)).toMatchObject([{ kind: 'skip' }]);

  kitchen.switchOff();
  await expect(shownText(page, /^Kitchen stopped answering/)).toBeVisible();
  await expectPlaying(page, 'Birch');
  await expect(button(page, 'Play')).toBeVisible();
});

test('a new tab takes the speaker over without interrupting it', async ({
  page,
  context,
  server,
  playAlbum,
}) => {
  await playAlbum('Trees');
  const study = await castTo(page, server, 'Study');
  const tab = await context.newPage();
  await Promise.all([
    expect(shownText(page, 'Another tab now controls Study')).toBeVisible(),
    tab.goto(page.url()),
  ]);
  await expect(shownText(tab, 'On Study')).toBeVisible();

  await button(tab, 'Pause').click();
  await expect.poll(() => study.inspect().state).toBe('PAUSED_PLAYBACK');
  expect(study.inspect().played).toHaveLength(1);
  study.switchOff();
});

withDemo('a guest is offered no speakers', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try the demo').click();
  await button(page, 'Start wave').click();
  await button(page, 'Output').click();
  await expect(radio(page, 'This device')).toBeChecked();
  await expect(page.getByText(/speaker/i)).toHaveCount(0);
});

test("on a secure page, sound moves to another of the computer's outputs", async ({
  playwright,
  server,
}) => {
  const browser = await playwright.chromium.launch({
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  });
  const page = await browser.newPage();
  await page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor(options) {
        super(options);
        window.openedContext = this;
      }
    };
  });
  const outputInUse = () =>
    page.evaluate(async () => {
      const devices = await navigator.mediaDevices.enumerateDevices();
      return (
        devices.find(({ deviceId }) => deviceId === window.openedContext.sinkId)
          ?.label || 'default'
      );
    });

  await signIn(page, { origin: server.url }, await server.addUser());
  await button(page, 'Start wave').click();
  await button(page, 'Output').click();
  await page.context().grantPermissions(['microphone']);
  await button(page, /^Show this computer’s outputs/).click();
  await radio(page, 'Fake Audio Output 2').click();
  await expect.poll(outputInUse).toBe('Fake Audio Output 2');
  await radio(page, 'This device').click();
  await expect.poll(outputInUse).toBe('default');
  await browser.close();
});
