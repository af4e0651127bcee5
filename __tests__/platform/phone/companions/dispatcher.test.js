import { Platform } from 'react-native';
import { ALBUMS, TRACKS } from '../../../../dev/standIn/cannedLibrary.js';
import { settle } from '../../../support/standInDevice.js';
import { preparePhone, signedInPhone, until } from './companionPhone.js';

const [FIRST, SECOND] = TRACKS;
const SKIP_THEN_LIKE = [
  { kind: 'skip', trackId: FIRST.id },
  { kind: 'like', trackId: SECOND.id },
];

async function eventsOf(phone) {
  await phone.listener().outbox.flush();
  return phone.standIn.events();
}

const goOffline = phone =>
  phone.platform.network.set({ connected: false, metered: false });

test('commands from before the launch are obeyed in order, and only once', async () => {
  const earlier = await signedInPhone();
  await earlier.post('wave');

  const phone = preparePhone({ earlier });
  const answers = ['play', 'next', 'like'].map(name => phone.post(name));
  await phone.launch();
  expect(await Promise.all(answers)).toEqual(['', '', '']);
  expect(phone.playing()).toMatchObject({
    current: { track: { id: SECOND.id } },
    wantsSound: true,
  });
  expect(await eventsOf(phone)).toMatchObject(SKIP_THEN_LIKE);
  expect(phone.modules.commands.timesKeptAwake).toBe(3);
});

test('a command that has waited for an hour starts no music', async () => {
  const phone = preparePhone({ earlier: await signedInPhone() });
  const answer = phone.post('wave');
  phone.platform.clock.advance(3_600_000);
  await phone.launch();
  await answer;
  expect(phone.playing().current).toBeNull();
});

if (Platform.OS === 'android') {
  test('a start that Android refuses is paused, and the watch says what to do', async () => {
    const phone = await signedInPhone();
    await phone.pressOnWatch('wave');
    phone.refusePlaybackService();
    await until(() => phone.onWatch.at(-1).state === 'paused');
    expect(phone.onWatch.at(-1).caption).toBe(
      'Open Woodnote on your phone to play',
    );
  });
}

test('Play with nothing queued starts the wave, and Pause stops it', async () => {
  const phone = await signedInPhone();
  await phone.post('play');
  expect(phone.playing()).toMatchObject({
    context: { kind: 'wave' },
    wantsSound: true,
  });
  await phone.post('pause');
  expect(phone.playing().wantsSound).toBe(false);
});

test('a mood that is asked for lasts one wave, and overrules a saved activity', async () => {
  const phone = await signedInPhone();
  const { settings } = phone.listener().wave;
  const saved = { mood: 'calm', activity: 'sleep', character: 'familiar' };
  settings.set(saved);
  await phone.post('wave', { mood: 'energetic', activity: 'juggling' });
  expect(phone.playing().feed.state.settings).toEqual({
    mood: 'energetic',
    activity: 'any',
    character: 'familiar',
  });
  expect(settings.get()).toEqual(saved);
});

test('Pause silences a wave that was still on its way', async () => {
  const phone = await signedInPhone();
  const { starting } = phone.listener().wave;
  starting.subscribe(isStarting => isStarting && phone.post('pause'));
  await phone.post('wave');
  expect(phone.playing()).toMatchObject({
    current: { track: { id: FIRST.id } },
    wantsSound: false,
  });
});

test('"like this" said twice stays a like, and reaches the server once', async () => {
  const phone = await signedInPhone();
  expect(await phone.post('likeThis')).toBe('Nothing is playing');
  await phone.post('wave');
  await phone.post('likeThis');
  await phone.post('likeThis');
  expect(await eventsOf(phone)).toMatchObject([
    { kind: 'like', trackId: FIRST.id },
  ]);
});

test('the answer says why nothing plays', async () => {
  const signedOut = await preparePhone().launch();
  expect(await signedOut.post('wave')).toBe('Sign in to Woodnote first');

  const phone = await signedInPhone();
  expect(await phone.post('playWords', { words: 'polka' })).toBe(
    'Nothing in your library matches “polka”',
  );
  goOffline(phone);
  expect(await phone.post('wave')).toMatch(/nothing is downloaded/);
});

test.each([
  [{ query: 'Overlap' }, { kind: 'album', name: 'Overlap' }],
  [{ query: 'paper suns' }, { kind: 'artist', name: 'Paper Suns' }],
  [
    { query: '', focus: 'vnd.android.cursor.item/album', album: 'Overlap' },
    { kind: 'album', name: 'Overlap' },
  ],
  [{ query: '', focus: 'vnd.android.cursor.item/*' }, { kind: 'wave' }],
])('an assistant’s search %j plays %j', async (search, context) => {
  const phone = await signedInPhone();
  expect(await phone.post('playFromSearch', search)).toBe('');
  expect(phone.playing()).toMatchObject({ context, wantsSound: true });
});

test('a name is found among the downloads when the server turns out to be away', async () => {
  const phone = await signedInPhone();
  const { downloads, reachability } = phone.listener();
  const [album] = ALBUMS;
  await downloads.add({ album });
  await until(() => downloads.tracks.get().length > 0);
  goOffline(phone);
  reachability.online.set(true);
  expect(await phone.post('playWords', { words: album.title })).toBe('');
  expect(phone.playing().context.name).toBe(album.title);
  expect(await phone.post('playWords', { words: 'Overlap' })).toMatch(
    /no download matches/,
  );
});

test('the watch skips, likes and sets the volume', async () => {
  const phone = await signedInPhone();
  await phone.post('wave');
  const reply = jest.fn();
  phone.pressOnWatch('next', '', reply);
  phone.pressOnWatch('like');
  phone.pressOnWatch('volume', '0.4');
  phone.pressOnWatch('louder');
  await settle();
  expect(phone.playing().current.track.id).toBe(SECOND.id);
  expect(await eventsOf(phone)).toMatchObject(SKIP_THEN_LIKE);
  expect(phone.onWatch.at(-1).volume).toBeCloseTo(0.45);
  expect(reply).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('nonsense changes nothing, and is still answered', async () => {
  const phone = await signedInPhone();
  await phone.post('wave');
  const { current } = phone.playing();
  for (const name of ['volume', 'seek', 'link', 'constructor', 'signOut']) {
    expect(await phone.post(name, { value: '' })).toBe('');
  }
  expect(phone.playing()).toMatchObject({ current, wantsSound: true });
  expect(phone.services.soundSettings.get().volume).toBe(1);
});

test('music plays in a build with none of the native pieces', async () => {
  const phone = await signedInPhone({
    commands: undefined,
    focus: undefined,
    wear: undefined,
    widgets: undefined,
  });
  phone.hasWatch = false;
  expect(await phone.listener().wave.start()).toBe(true);
  expect(await phone.services.companions.findWatch()).toBeNull();
  expect(phone.services.companions.doNotDisturb).toBeNull();
});

test('watch and widget show and control the kitchen, even when a press launches the app', async () => {
  const earlier = await signedInPhone();
  const { push, audio } = earlier.platform;
  const sentNames = () =>
    push.sent
      .splice(0)
      .flatMap(({ commands = [] }) => commands.map(({ name }) => name));
  push.emitPlaying([FIRST, SECOND]);
  await earlier.pressOnWatch('next');
  await settle();
  expect(sentNames()).toEqual(['next']);
  const shown = { title: FIRST.title, caption: 'Playing on Kitchen tablet' };
  expect([earlier.onWatch.at(-1), earlier.onWidget.at(-1)]).toMatchObject([
    shown,
    shown,
  ]);

  const phone = preparePhone({ earlier });
  const answer = phone.post('toggle');
  await phone.launch();
  push.emitPlaying([FIRST, SECOND]);
  await answer;
  expect(sentNames()).toEqual(['pause']);
  expect(audio.inspect().state).not.toBe('playing');
});

test('Pause also silences a wave that was on its way to the kitchen', async () => {
  const phone = await signedInPhone();
  const { push, clock } = phone.platform;
  const { remote, wave } = phone.listener();
  push.emitPlaying([FIRST]);
  await remote.playOn(remote.device.get());
  wave.starting.subscribe(isStarting => isStarting && phone.post('pause'));
  await phone.post('wave');
  clock.advance(1000);
  const names = push.sent.flatMap(({ commands = [] }) =>
    commands.map(({ name }) => name),
  );
  expect(names.slice(-2)).toEqual(['playTracks', 'pause']);
});
