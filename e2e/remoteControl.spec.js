import { TRANSFER_WINDOW_MS } from '../protocol/devices.js';
import { expect } from './support/fixtures.js';
import {
  dragBy,
  eventsOf,
  expectPlaying,
  positionSec,
  slider,
  test,
} from './support/playerFixtures.js';
import { tapSounds } from './support/soundTap.js';
import { COMPUTER, button, shownText, signIn } from './support/steps.js';

async function signInKitchen(page, server, member) {
  await signIn(page, server, member);
  await server.db.run({
    text: `update sessions set device_name = 'Kitchen' where id =
      (select id from sessions where user_id = $1 order by created_at desc limit 1)`,
    values: [member.user.id],
  });
}

const expectPressed = (page, name) =>
  expect(button(page, name)).toHaveAttribute('aria-pressed', 'true');

test('a silent phone controls the kitchen, through a restart and a reload', async ({
  page: phone,
  member,
  server,
  openDevice,
}) => {
  const kitchen = await openDevice(COMPUTER);
  const { soundOf, expectSoundFrom } = await tapSounds([phone, kitchen]);
  await signInKitchen(kitchen, server, member);
  const { items: albums } = (await member.get('/api/albums')).body;
  const openAlbum = (page, wanted) =>
    page.goto(
      `${server.origin}/albums/${albums.find(({ title }) => title === wanted).id}`,
    );
  await Promise.all([openAlbum(kitchen, 'Trees'), openAlbum(phone, 'Stairs')]);
  await button(kitchen, 'Play album').click();
  await button(kitchen, /^Now playing/).click();
  await button(phone, 'Now playing: Alder').click();
  await expect(shownText(phone, 'Playing on Kitchen')).toBeVisible();
  await expectSoundFrom(kitchen);
  const expectOnBoth = check => Promise.all([phone, kitchen].map(check));

  await button(phone, 'Pause').click();
  await expectSoundFrom();
  await expect(shownText(phone, 'Paused on Kitchen')).toBeVisible();
  await button(phone, 'Play').click();
  await expectSoundFrom(kitchen);

  await button(phone, 'Next').click();
  await expectOnBoth(page => expectPlaying(page, 'Birch'));
  await expectSoundFrom(kitchen);
  await slider(phone, 'Position').click();
  await expectOnBoth(page =>
    expect.poll(() => positionSec(page)).toBeGreaterThan(55),
  );
  await expectSoundFrom(kitchen);

  const fullPeak = await soundOf(kitchen).steadyPeak();
  await slider(phone, 'Volume').click();
  await expect.poll(soundOf(kitchen).steadyPeak).toBeLessThan(fullPeak / 2);
  await phone.keyboard.press('m');
  await expectSoundFrom();
  await button(phone, 'Mute').click();
  await expectSoundFrom(kitchen);

  await button(phone, 'Like').click();
  await expectOnBoth(page => expectPressed(page, 'Like'));
  await expect
    .poll(async () => (await eventsOf(member)).map(({ kind }) => kind))
    .toEqual(['skip', 'like']);

  await phone.keyboard.press('q');
  await button(phone, 'Clear upcoming').click();
  await expect(button(kitchen, 'Next')).toBeDisabled();
  await button(phone, 'Undo').click();
  await button(phone, /^Damson/).click();
  await expectPlaying(kitchen, 'Damson');
  await expectSoundFrom(kitchen);
  await phone.keyboard.press('Escape');

  await server.stop('SIGKILL');
  await server.start();
  await button(kitchen, 'Repeat: off').click();
  await expect(button(phone, /^Repeat.*all/i)).toBeVisible();
  await button(phone, 'Sleep timer').click();
  await button(phone, 'End of track').click();
  await expectOnBoth(page => expectPressed(page, 'Sleep timer'));
  await dragBy(phone, slider(phone, 'Position'), { right: 160 });
  await expectOnBoth(page => expectPlaying(page, 'Elm'));
  await expectSoundFrom();

  await Promise.all([phone.reload(), kitchen.reload()]);
  await expectPlaying(kitchen, 'Elm');
  await kitchen.keyboard.press('x');
  await expect(shownText(phone, 'Paused on Kitchen')).toBeVisible();
  await button(phone, 'Play').click();
  await expectSoundFrom(kitchen);

  await button(phone, 'Devices').click();
  await button(phone, 'Play on Kitchen').click();
  await openAlbum(phone, 'Stairs');
  await expect(
    phone.getByRole('img', { name: 'Playing on Kitchen' }),
  ).toBeVisible();
  await expect(phone.getByRole('region', { name: 'Player' })).toContainText(
    'Kitchen',
  );
  await button(phone, 'Play album').click();
  await expectPlaying(kitchen, 'Step 1');
  await expectSoundFrom(kitchen);
  await button(phone, /^Now playing: Step 1/).click();
  await button(phone, 'Play here').click();
  await expectSoundFrom(phone);
  await phone.close();
  await expect(shownText(kitchen, /^(Playing|Paused) on/)).toHaveCount(0);
});

test('a move leaves one device sounding, through a restart and a reload', async ({
  page: phone,
  member,
  server,
  playAlbum,
  openDevice,
}) => {
  const kitchen = await openDevice(COMPUTER);
  const { expectSoundFrom } = await tapSounds([phone, kitchen]);
  await signInKitchen(kitchen, server, member);
  let losesAnswers = true;
  await phone.routeWebSocket(/socket/, socket =>
    socket
      .connectToServer()
      .onMessage(
        text =>
          (losesAnswers && /"transferOutcome"/.test(text)) || socket.send(text),
      ),
  );
  await phone.clock.install();
  await playAlbum('Trees');
  async function moveToKitchen() {
    await button(phone, 'Devices').click();
    await button(phone, 'Play on Kitchen').click();
    await expectSoundFrom(kitchen);
  }

  await moveToKitchen();
  // After a long outage the phone stops waiting for word, and leaves the sheet open.
  await phone.keyboard.press('Escape');
  await server.stop();
  losesAnswers = false;
  await server.start();
  await expect(button(phone, 'Play here')).toBeEnabled();
  await phone.clock.fastForward(TRANSFER_WINDOW_MS);
  await button(phone, 'Pause').click();
  await expectSoundFrom();
  await button(phone, 'Play').click();
  await expectSoundFrom(kitchen);

  await button(phone, 'Play here').click();
  await expectSoundFrom(phone);
  await moveToKitchen();
  await button(kitchen, 'Next').click();
  await expectPlaying(phone, 'Birch');
  await kitchen.reload();
  await expect(shownText(phone, 'Paused on Kitchen')).toBeVisible();
  await expectSoundFrom();
});
