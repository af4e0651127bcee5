import { TRANSFER_WINDOW_MS } from '../protocol/devices.js';
import { expect } from './support/fixtures.js';
import {
  eventsOf,
  expectPlaying,
  positionSec,
  slider,
  test,
} from './support/playerFixtures.js';
import { tapSound, tapSounds } from './support/soundTap.js';
import { COMPUTER, button, field, shownText, signIn } from './support/steps.js';
import { TV, pressTo, signInTv } from './support/tvSteps.js';

const SOUND_FROM_MIDWAY = /\/(stream|segments\/\d{3}-)/;

async function rename(page, name) {
  await page.goto(new URL('/devices', page.url()).href);
  await button(page, /^Rename/)
    .first()
    .click();
  await field(page, 'Name').fill(name);
  await field(page, 'Name').press('Enter');
  await expect(button(page, `Rename ${name}`)).toBeVisible();
}

test('the music moves from phone to computer to TV and back, at the same spot', async ({
  page: phone,
  member,
  server,
  playAlbum,
  openDevice,
}) => {
  const [computer, tv] = [await openDevice(COMPUTER), await openDevice(TV)];
  const { expectSoundFrom } = await tapSounds([phone, computer, tv]);
  await Promise.all([
    signIn(computer, server, member).then(() => rename(computer, 'Study')),
    signInTv(tv, server, member),
  ]);
  await pressTo(tv, 'ArrowDown', 'Start a party');

  await playAlbum('Miles');
  await button(phone, 'Shuffle').click();
  await button(phone, /^Repeat/).click();
  await slider(phone, 'Position').click();
  const fetchedAhead = computer.waitForRequest(SOUND_FROM_MIDWAY);
  await button(phone, 'Devices').click();
  await fetchedAhead;
  await button(phone, 'Play on Study').click();
  await expectSoundFrom(computer);
  const leftAtSec = await positionSec(phone);
  expect(leftAtSec).toBeGreaterThan(290);
  expect(await positionSec(computer)).toBeGreaterThanOrEqual(leftAtSec - 1);
  await expect(button(computer, 'Shuffle')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await expect(button(computer, /^Repeat.*all/i)).toBeVisible();

  await button(computer, 'Play on TV').click();
  await expectSoundFrom(tv);
  await expectPlaying(tv, 'Mile 1');

  await button(phone, 'Devices').click();
  await button(phone, 'Play here from TV').click();
  await expectSoundFrom(phone);
  await expect(button(phone, 'Pause')).toBeVisible();
  await phone.keyboard.press('q');
  await expect(shownText(phone, /5,000/)).toBeVisible();
  expect(await eventsOf(member)).toEqual([]);
});

test('the source resumes and says why, whichever way a move fails', async ({
  page: phone,
  member,
  server,
  playAlbum,
  openDevice,
}) => {
  const first = await openDevice(COMPUTER);
  await signIn(first, server, member);
  await rename(first, 'Study');
  await first.close();
  const sound = await tapSound(phone);
  await phone.clock.install();
  await playAlbum('Miles');
  await button(phone, 'Devices').click();
  const target = button(phone, 'Play on Study');

  /** `prepare` is given a new tab of the computer, and `meanwhile` runs once the move has begun. */
  async function expectFailure(
    reason,
    { prepare, meanwhile, isTouched = true },
  ) {
    await expect(target).toBeHidden();
    const tab = await first.context().newPage();
    await prepare?.(tab);
    await tab.goto(`${server.origin}/settings`);
    if (isTouched) {
      await tab.keyboard.press('x');
    }
    await target.click();
    await meanwhile?.(tab);
    await expect(shownText(phone, reason)).toBeVisible();
    await sound.expectSound();
    await tab.close();
  }

  await expectFailure(/^Study needs a tap or key press/, { isTouched: false });

  await expectFailure('Study could not play this track', {
    prepare: tab =>
      tab.route(/\/api\/tracks\//, route =>
        route.fulfill({ status: 404, json: { error: { code: 'not_found' } } }),
      ),
  });

  await expectFailure('Study did not answer in time', {
    prepare: tab =>
      tab.routeWebSocket(/socket/, socket =>
        socket
          .connectToServer()
          .onMessage(text => /"transfer"/.test(text) || socket.send(text)),
      ),
    async meanwhile() {
      await sound.expectSilence();
      await phone.clock.fastForward(TRANSFER_WINDOW_MS);
    },
  });

  await expectFailure('Study went offline', {
    async meanwhile(tab) {
      await expect(target).toBeHidden();
      await tab.close();
    },
  });
  expect(await eventsOf(member)).toEqual([]);
});

test('a device that offers "Play here" fetches the sound ahead', async ({
  page: phone,
  member,
  server,
  playAlbum,
  openDevice,
}) => {
  await playAlbum('Miles');
  await slider(phone, 'Position').click();
  const computer = await openDevice(COMPUTER);
  const fetchedAhead = computer.waitForRequest(SOUND_FROM_MIDWAY);
  await signIn(computer, server, member);
  await expect(button(computer, /^Play here from/)).toBeVisible();
  await fetchedAhead;
});

test('a wave carries on where it is brought', async ({
  page: phone,
  member,
  server,
  openDevice,
}) => {
  const computer = await openDevice(COMPUTER);
  await signIn(computer, server, member);
  const started = phone.waitForRequest(/\/api\/wave\/.+\/start/);
  await button(phone, 'Start wave').click();
  const waveId = (await started).url().split('/').at(-2);

  await button(computer, /^Play here from/).click();
  await expect(button(phone, 'Play here')).toBeVisible();
  const refilled = computer.waitForResponse(new RegExp(`/wave/${waveId}/next`));
  await expect(shownText(computer, /^Moved here from/)).toBeVisible();
  await button(computer, 'Next').click();
  expect((await refilled).status()).toBe(200);
  await expect
    .poll(() => eventsOf(member))
    .toContainEqual(expect.objectContaining({ waveSessionId: waveId }));
});

test('a device that is signed out from elsewhere returns to Sign In at once', async ({
  page,
  member,
}) => {
  await rename(page, 'Lost phone');
  const socketClosed = page
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('close'));
  await page.reload();
  await expect(button(page, 'Rename Lost phone')).toBeVisible();
  const [{ id }] = (await member.get('/api/devices')).body.items;
  await member.delete(`/api/account/sessions/${id}`);
  await socketClosed;
  await expect(field(page, 'Password')).toBeVisible();
});
