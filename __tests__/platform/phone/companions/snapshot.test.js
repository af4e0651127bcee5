import { Platform } from 'react-native';
import { ALBUMS, TRACKS } from '../../../../dev/standIn/cannedLibrary.js';
import { settle, signIn } from '../../../support/standInDevice.js';
import {
  coverOf,
  preparePhone,
  signedInPhone,
  until,
} from './companionPhone.js';

const [FIRST] = TRACKS;
const shown = phone => [phone.onWidget.at(-1), phone.onWatch.at(-1)];
const coversAreShown = phone =>
  until(() => shown(phone).every(({ cover }) => cover));

async function playingPhone(replaced) {
  const phone = await signedInPhone(replaced);
  await phone.post('wave');
  await coversAreShown(phone);
  return phone;
}

test('widget and watch follow a sign-in, the music and a sign-out', async () => {
  const phone = await preparePhone().launch();
  const bothShow = fields =>
    expect(shown(phone)).toMatchObject([fields, fields]);
  bothShow({ state: 'signedOut' });

  await signIn(phone.services);
  bothShow({ state: 'idle', title: 'Nothing playing' });

  await phone.post('wave');
  await coversAreShown(phone);
  bothShow({
    state: 'playing',
    title: FIRST.title,
    caption: FIRST.artistName,
    liked: false,
    durationMs: FIRST.durationMs,
  });
  expect(shown(phone).map(coverOf)).toEqual([
    'cover 1 at 384',
    'cover 1 at 128',
  ]);

  await phone.services.account.signOut();
  await settle();
  bothShow({ state: 'signedOut', title: 'Woodnote', cover: '' });
  expect(JSON.stringify([phone.onWidget, phone.onWatch])).not.toMatch(
    /key=|stand-in/,
  );
});

test('the widget is redrawn before its button is answered', async () => {
  const phone = await playingPhone();
  await phone.post('like');
  expect(phone.onWidget.at(-1).liked).toBe(true);
  await phone.post('pause');
  expect(phone.onWidget.at(-1).state).toBe('paused');
});

test('passing time sends nothing, a seek does, and volume reaches only the watch', async () => {
  const phone = await playingPhone();
  const counts = () => [phone.onWidget.length, phone.onWatch.length];
  const [widgetCount, watchCount] = counts();
  for (let second = 0; second < 20; second += 1) {
    phone.platform.clock.advance(1000);
    await settle();
  }
  await phone.post('quieter');
  await settle();
  expect(counts()).toEqual([widgetCount, watchCount + 1]);

  phone.listener().player.seek(45_000);
  await settle();
  expect(phone.onWatch.at(-1)).toMatchObject({
    positionMs: 45_000,
    atMs: phone.platform.clock.now(),
  });
});

if (Platform.OS === 'ios') {
  test('an open Apple Watch is also told by message, which is too small for a cover', async () => {
    const phone = await playingPhone();
    phone.pressOnWatch('pause');
    await until(() => phone.onWatch.at(-1).state === 'paused');
    expect(phone.onOpenWatch.at(-1)).toEqual({
      ...phone.onWatch.at(-1),
      cover: '',
    });
  });
}

test('a watch that turns up late is told what plays when it asks', async () => {
  const phone = await signedInPhone();
  phone.hasWatch = false;
  await phone.post('wave');
  await until(() => phone.onWidget.at(-1).cover);
  expect(phone.onWatch.at(-1).state).toBe('idle');

  phone.hasWatch = true;
  phone.pressOnWatch('refresh');
  await settle();
  expect(phone.onWatch.at(-1).title).toBe(FIRST.title);
});

test('a slow cover is not shown with a later track, and a login page is no cover', async () => {
  const waiting = [];
  const phone = await signedInPhone({
    fetch: url => new Promise(resolve => waiting.push({ url, resolve })),
  });
  for (const album of ALBUMS) {
    await phone.listener().library.play({ album });
    await settle();
  }
  expect(waiting).toHaveLength(4);
  waiting.forEach(({ url, resolve }) => {
    const type = url.includes('/artwork/1') ? 'image/jpeg' : 'text/html';
    resolve(new Response('bytes', { headers: { 'content-type': type } }));
  });
  await settle();
  expect(shown(phone).map(coverOf)).toEqual(['', '']);
});

test('a download’s cover comes from the phone', async () => {
  const phone = await playingPhone();
  await phone.listener().downloads.add({ track: FIRST });
  await until(() => coverOf(phone.onWatch.at(-1)) === 'stored cover');
  expect(coverOf(phone.onWidget.at(-1))).toBe('stored cover');
});

test('a cover too large for a watch does not keep the news from it', async () => {
  const grainyCover = btoa('grain'.repeat(20_000));
  const phone = await playingPhone({
    fileSystem: { readFile: async () => grainyCover },
  });
  await phone.listener().downloads.add({ track: FIRST });
  await until(() => phone.onWidget.at(-1).cover === grainyCover);
  phone.listener().player.pause();
  await until(() => phone.onWatch.at(-1).state === 'paused');
  expect(phone.onWatch.at(-1)).toMatchObject({ title: FIRST.title, cover: '' });
});

test('a failure takes the caption’s place for a moment', async () => {
  const phone = await signedInPhone();
  phone.platform.network.set({ connected: false, metered: false });
  await phone.post('wave');
  expect(phone.onWidget.at(-1).caption).toMatch(/Server not reachable/);
  phone.platform.clock.advance(6000);
  await settle();
  expect(phone.onWidget.at(-1).caption).toBe('Start your wave');
});

test('an endless title is cut between characters', async () => {
  const phone = await signedInPhone();
  phone
    .listener()
    .player.playTracks([{ ...FIRST, title: '🎷'.repeat(50_000) }]);
  await settle();
  expect(phone.onWatch.at(-1).title).toBe(`${'🎷'.repeat(197)}...`);
});
