import { expect } from './support/fixtures.js';
import { eventsOf, expectPlaying, test } from './support/playerFixtures.js';
import { tapSound } from './support/soundTap.js';
import {
  button,
  field,
  heading,
  radio,
  shownText,
  signIn,
  submitLogin,
} from './support/steps.js';
import { TV, codeOn, pressTo, signInTv } from './support/tvSteps.js';

async function addTracks(page, titles) {
  await button(page, 'Add a track').click();
  await field(page, 'Search').fill('Trees');
  for (const title of titles) {
    await button(page, `Add ${title}`).click();
    await expect(button(page, `${title} is in the queue`)).toBeVisible();
  }
  await button(page, 'Back').click();
}

const expectQueue = (tv, titles) =>
  expect(button(tv, /^Remove /).locator('..')).toContainText(titles);

test('a TV signs in by its code, and works with arrows, Enter and Back alone', async ({
  page: phone,
  server,
  openDevice,
}) => {
  const member = await server.addUser();
  const tv = await openDevice(TV);
  const sound = await tapSound(tv);
  await tv.route('**/api/**', route => route.abort());
  await tv.goto(`${server.origin}/tv`);
  await expect(shownText(tv, 'Server not reachable')).toBeVisible();
  await tv.unrouteAll();
  // The QR code's link, on a phone that has yet to sign in.
  await phone.goto(`/link/${await codeOn(tv, 'TV code')}`);
  await submitLogin(phone, member.user.username);
  await button(phone, 'Sign in this TV').click();
  await expect(button(phone, 'Rename TV')).toBeVisible();

  await expect(button(tv, 'Start wave')).toBeFocused();
  await pressTo(tv, 'ArrowRight', /^Shape your wave/);
  await pressTo(tv, 'Enter', 'Any');
  await pressTo(tv, 'ArrowRight', 'Calm');
  await tv.keyboard.press('Enter');
  await expect(radio(tv, 'Calm')).toBeChecked();
  await pressTo(tv, 'Backspace', 'Shape your wave: Calm');
  await pressTo(tv, 'ArrowLeft', 'Start wave');
  await pressTo(tv, 'Enter', 'Pause');
  await sound.expectSound();
  await pressTo(tv, 'Enter', 'Play');
  await sound.expectSilence();

  await tv.setViewportSize({ width: 1280, height: 720 });
  const titleHeight = () =>
    tv.getByRole('heading', { level: 1 }).evaluate(title => title.clientHeight);
  const wholeHeight = await titleHeight();
  await tv.context().setOffline(true);
  await expect(shownText(tv, /^Offline/)).toBeVisible();
  expect(await titleHeight()).toBe(wholeHeight);
  await expect(button(tv, 'Next')).toBeInViewport({ ratio: 0.99 });
  await tv.context().setOffline(false);
  await expect(shownText(tv, /^Offline/)).toBeHidden();

  await pressTo(tv, 'ArrowUp', 'Position');
  await pressTo(tv, 'ArrowUp', 'Back');
  await tv.keyboard.press('Enter');
  await expect(button(tv, 'Start a party')).toBeVisible();

  await tv.goto(server.origin);
  await expect(button(tv, 'Start a party')).toBeVisible();
  await expect(tv).toHaveURL(/\/tv$/);
  await pressTo(tv, 'ArrowDown', /^Now playing/);

  const { items } = (await member.get('/api/albums')).body;
  await phone.goto(
    `/albums/${items.find(({ title }) => title === 'Trees').id}`,
  );
  await button(phone, 'Play album').click();
  await button(phone, /^Now playing/).click();
  await button(phone, 'Devices').click();
  await button(phone, 'Play on TV').click();
  await expect(shownText(tv, 'Roots in the river')).toBeVisible();

  // Many remotes send no key for Back, and only step through the history.
  await tv.goBack();
  await expect(button(tv, 'Now playing: Alder')).toBeFocused();
  await pressTo(tv, 'ArrowUp', 'Start wave');
  await pressTo(tv, 'ArrowUp', 'Sign out');
  await pressTo(tv, 'Enter', 'Cancel');
  await pressTo(tv, 'ArrowRight', 'Sign out');
  await tv.keyboard.press('Enter');
  await expect(heading(tv, 'Sign in with your phone')).toBeVisible();
  await sound.expectSilence();
});

test('friends fill the queue of a party, through a reload and a restart', async ({
  page: eager,
  member,
  server,
  openDevice,
}) => {
  const [host, friend] = [await server.addUser(), await server.addUser()];
  const [tv, late] = [await openDevice(TV), await openDevice()];
  const sound = await tapSound(tv);
  // As behind a proxy that passes no WebSocket on.
  await late.routeWebSocket(/socket/, socket => socket.close());
  await Promise.all([signInTv(tv, server, host), signIn(late, server, friend)]);
  await pressTo(tv, 'ArrowDown', 'Start a party');
  await pressTo(tv, 'Enter', 'Pause');
  await sound.expectSound();
  await expect(shownText(tv, 'From the party wave')).toBeVisible();
  await expect(button(tv, 'Back')).toBeVisible();

  const secondTab = await tv.context().newPage();
  const secondSound = await tapSound(secondTab);
  await secondTab.goto(tv.url());
  await expect(shownText(secondTab, 'Playing in another tab')).toBeVisible();
  await button(secondTab, 'Pause').click();
  await sound.expectSilence();
  await button(secondTab, 'Play').click();
  await sound.expectSound();
  await secondSound.expectSilence();
  await secondTab.close();

  await pressTo(tv, 'Enter', 'Play');
  const code = await codeOn(tv, 'Join the party');

  await eager.goto(`/join/${code}`);
  await button(eager, 'Join').click();
  await addTracks(eager, ['Alder', 'Birch', 'Cedar']);
  await late.goto(`${server.origin}/party`);
  await field(late, 'Party code').fill('000000');
  await button(late, 'Join').click();
  await expect(shownText(late, /^No party has that code/)).toBeVisible();
  await field(late, 'Party code').fill(code.toLowerCase());
  await button(late, 'Join').click();
  await addTracks(late, ['Elm']);
  await expectQueue(tv, ['Alder', 'Elm', 'Birch', 'Cedar']);
  await expect(button(tv, 'Remove Elm').locator('..')).toContainText(
    friend.user.username,
  );
  await expect(button(eager, 'Vote for Elm')).toBeVisible();
  await expect(button(eager, 'Remove Elm')).toBeHidden();

  await pressTo(tv, 'ArrowRight', 'Next');
  await tv.keyboard.press('Enter');
  await expect(button(tv, 'Remove Alder')).toBeHidden();
  await pressTo(tv, 'ArrowRight', 'End party');
  await pressTo(tv, 'ArrowRight', 'Remove Cedar');
  await pressTo(tv, 'Enter', 'Remove Birch');
  await expect(button(late, 'Vote for Cedar')).toBeHidden();

  await tv.reload();
  await expectPlaying(tv, 'Alder');
  await server.stop('SIGKILL');
  await server.start();
  await member.post('/api/party/leave');
  await expect(button(tv, /^Remove /)).toHaveCount(1);
  await expect(heading(eager, 'Join a party')).toBeVisible();
  expect(await codeOn(tv, 'Join the party')).toBe(code);

  await pressTo(tv, 'ArrowRight', 'Next');
  await tv.keyboard.press('Enter');
  await expectPlaying(tv, 'Elm');
  await sound.expectSound();
  await pressTo(tv, 'ArrowRight', 'End party');
  await pressTo(tv, 'Enter', 'Cancel');
  await pressTo(tv, 'ArrowRight', 'End party');
  await pressTo(tv, 'Enter', 'Start wave');
  await sound.expectSilence();
  await expect(heading(late, 'Join a party')).toBeVisible();
  for (const person of [host, member, friend]) {
    expect(await eventsOf(person)).toEqual([]);
  }
});
