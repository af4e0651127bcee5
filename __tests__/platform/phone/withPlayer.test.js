import {
  createStandInDevice,
  launch,
  signIn,
} from '../../support/standInDevice.js';
import { DURATION_MS, createFakePhone, isIos } from './fakePhone.js';

const track = id => ({
  id,
  title: id,
  artistName: id,
  albumId: id,
  albumTitle: id,
  durationMs: DURATION_MS,
  container: 'mp4',
  codec: 'aac',
  sizeBytes: 1_200_000,
  liked: false,
});

let phone;
let listener;
let played;

beforeEach(async () => {
  phone = createFakePhone();
  const { platform } = createStandInDevice({
    clock: phone.clock,
    audio: phone.engine,
  });
  listener = await signIn(await launch(platform));
  played = [];
  listener.player.on('played', ({ kind, item }) =>
    played.push(`${kind} ${item.track.id}`),
  );
  listener.player.playTracks(['a', 'b', 'c'].map(track), {
    context: { kind: 'library' },
  });
  await phone.pass(1000);
});

test.each(['gapless', 'crossfade'])(
  'a queue plays through with %s, each track counted as finished',
  async transition => {
    listener.soundSettings.merge({ transition });
    await phone.reach('b', 2000);
    expect(phone.heard()).toHaveLength(transition === 'gapless' ? 1 : 2);
    await phone.pass(2 * DURATION_MS);
    expect(played).toEqual(['finish a', 'finish b', 'finish c']);
    expect(phone.heard()).toEqual([]);
  },
);

test('the lock screen skips and likes', async () => {
  await phone.device.press('remote-next');
  await phone.pass(1000);
  await phone.device.press(isIos ? 'remote-like' : 'remote-jump-forward');
  await phone.pass(100);
  expect(played).toEqual(['skip a']);
  expect(phone.heard()).toMatchObject([{ trackId: 'b' }]);
  expect(listener.likes.isLiked(track('b'))).toBe(true);
  expect(phone.device.options.likeOptions.isActive).toBe(true);
});

test('after two minutes without a network, a stream resumes in place by itself', async () => {
  await phone.reach('a', 10_000);
  phone.faults.a = { code: 'lost', status: null };
  listener.platform.network.merge({ connected: false });
  await phone.pass(120_000);
  expect(phone.heard()).toEqual([]);

  delete phone.faults.a;
  listener.platform.network.merge({ connected: true });
  await phone.reach('a', 10_100);
  expect(phone.heard()[0].positionMs).toBeLessThan(10_500);
  expect(played).toEqual([]);
});

test('a call shows as a pause, and the music goes on after it', async () => {
  phone.device.startCall();
  await phone.pass(DURATION_MS);
  expect(listener.player.state.get().status).toBe('paused');

  phone.device.endCall();
  await phone.pass(500);
  expect(listener.player.state.get().status).toBe('playing');
  expect(phone.heard()).toMatchObject([{ trackId: 'a' }]);
});

test('a missing file is passed over without a skip', async () => {
  phone.faults.b = { code: 'lost', status: 404 };
  await phone.reach('c', 500);
  expect(played).toEqual(['finish a']);
});
