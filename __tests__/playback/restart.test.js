import {
  ALBUM,
  playAlbum,
  someTracks,
  startPlayer,
} from './support/testPlayer.js';
import { setRepeat } from './support/setRepeat.js';

function restart({ clock, keyValue }) {
  clock.advance(0);
  return startPlayer({ keyValue });
}

/** The characters written to storage because of `action`. */
function costOf({ clock, keyValue }, action) {
  const writes = jest.spyOn(keyValue, 'set');
  action();
  clock.advance(0);
  const cost = writes.mock.calls.reduce(
    (sum, [, text]) => sum + text.length,
    0,
  );
  writes.mockRestore();
  return cost;
}

test('a restart brings back queue, place, shuffle and repeat, paused', () => {
  const before = playAlbum(6);
  before.player.setShuffle(true);
  setRepeat(before.player, 'all');
  before.player.next();
  before.clock.advance(63_000);
  const { items, index, context } = before.player.state.get();

  const { player, engine, queuedIds } = restart(before);
  expect(player.state.get()).toMatchObject({
    items,
    index,
    context,
    repeat: 'all',
    status: 'paused',
  });
  expect(engine.inspect().played).toEqual([]);
  player.play();
  expect(engine.inspect()).toMatchObject({
    state: 'playing',
    positionMs: 63_000,
  });
  player.setShuffle(false);
  expect(queuedIds()).toEqual(['1', '2', '3', '4', '5', '6']);
});

test('a restored feed goes on from its saved state once it is registered', async () => {
  const before = startPlayer();
  before.player.playTracks(someTracks(2), {
    context: { kind: 'wave' },
    feed: { kind: 'wave', state: { from: 3 } },
  });
  const { player, pass, queuedIds } = restart(before);
  player.registerFeed('wave', {
    more: async ({ from }) => ({ tracks: someTracks(2, from), state: null }),
  });
  await pass();
  expect(queuedIds()).toEqual(['1', '2', '3', '4']);
});

test('in a queue of 5,000, a change writes a small part of it', () => {
  const rig = startPlayer();
  const { player, clock } = rig;
  const whole = costOf(rig, () =>
    player.playTracks(someTracks(5000), { context: ALBUM }),
  );
  expect(costOf(rig, () => clock.advance(2500))).toBeLessThan(500);
  expect(costOf(rig, player.next)).toBeLessThan(500);
  expect(costOf(rig, () => player.move(4000, 2))).toBeLessThan(whole / 10);

  const after = restart(rig);
  expect(after.queuedIds()).toEqual(rig.queuedIds());
  expect(costOf(after, after.player.next)).toBeLessThan(500);
});

test('of a longer queue, the 5,000 items round the current one come back', () => {
  const before = startPlayer();
  before.player.playTracks(someTracks(9000), { index: 2000, context: ALBUM });
  const { current, items } = restart(before).player.state.get();
  expect([current.track.id, items.length]).toEqual(['2001', 5000]);
});

test('with two tabs, the one that played last is restored whole', () => {
  const first = playAlbum(3);
  const second = restart(first);
  second.player.playTracks(someTracks(2, 50), { context: ALBUM });
  second.clock.advance(0);
  first.clock.advance(5000);
  expect(restart(first).queuedIds()).toEqual(['1', '2', '3']);
});

test.each(['{"version":1', '{"version":1}', '[]'])(
  'any saved part damaged to %s gives an empty player',
  damage => {
    const before = playAlbum(3);
    before.clock.advance(0);
    const { keyValue } = before;
    expect(keyValue.keys()).toHaveLength(3);
    for (const key of keyValue.keys()) {
      const sound = keyValue.get(key);
      keyValue.set(key, damage);
      expect(startPlayer({ keyValue }).player.state.get().status).toBe('idle');
      keyValue.set(key, sound);
    }
  },
);

test('a track that was handed over near its end is not finished here as well', () => {
  const { player, clock, verdicts } = playAlbum(2);
  clock.advance(190_000);
  player.pause();
  player.forgetHeard();
  player.next();
  expect(verdicts()).toEqual([]);
});

test('a snapshot moves playback to another device with no skip, and one finish', () => {
  const phone = playAlbum(2);
  const computer = playAlbum(1);
  phone.clock.advance(60_000);
  const sent = JSON.parse(JSON.stringify(phone.player.snapshot()));
  phone.player.pause();

  expect(computer.player.resumeFrom({ ...sent, index: 7 })).toBe(false);
  expect(computer.player.resumeFrom(sent)).toBe(true);
  expect(computer.engine.inspect()).toMatchObject({
    state: 'playing',
    positionMs: 60_000,
  });
  computer.clock.advance(150_000);
  expect([phone.verdicts(), computer.verdicts()]).toEqual([[], ['finish 1']]);
});
