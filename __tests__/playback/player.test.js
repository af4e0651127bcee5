import { createFakeEngine } from '../../dev/fakes/fakeEngine.js';
import {
  ALBUM,
  aTrack,
  playAlbum,
  someTracks,
  startPlayer,
} from './support/testPlayer.js';

const playedIds = engine =>
  engine.inspect().played.map(({ trackId }) => trackId);
const itemId = (player, index) => player.state.get().items[index].id;

test('an album plays through without reloading, then rests at its top', () => {
  const { player, engine, clock } = playAlbum(3);
  clock.advance(700_000);
  expect(engine.inspect().played.map(({ by }) => by)).toEqual([
    'load',
    'gapless',
    'gapless',
  ]);
  expect(player.state.get()).toMatchObject({
    index: 0,
    status: 'paused',
    wantsSound: false,
  });
});

test('playback follows a changed order', () => {
  const { player, engine, clock } = playAlbum(5);
  player.move(itemId(player, 4), 1);
  clock.advance(1_000_000);
  expect(playedIds(engine)).toEqual(['1', '5', '2', '3', '4']);
});

test('the engine learns of later tracks only while the ones before them are short', () => {
  const { player, engine } = startPlayer();
  const lengthsSec = [60, 60, 60, 200, 60, 60];
  player.playTracks(
    lengthsSec.map((seconds, place) =>
      aTrack(place + 1, { durationMs: seconds * 1000 }),
    ),
  );
  expect(engine.inspect().later.map(item => item.trackId)).toEqual(['3', '4']);
  player.jumpTo(itemId(player, 2));
  expect(engine.inspect().later).toEqual([]);
});

test('Previous restarts a track that is under way, and then goes back', () => {
  const { player, clock, soundingId } = playAlbum(2);
  player.next();
  clock.advance(10_000);
  player.previous();
  expect([soundingId(), player.position.get().positionMs]).toEqual(['2', 0]);
  player.previous();
  expect(soundingId()).toBe('1');
});

test('repeat all wraps round, and repeat one loops until Next', () => {
  const { player, engine, clock } = playAlbum(2);
  player.cycleRepeat();
  clock.advance(401_000);
  player.cycleRepeat();
  clock.advance(400_000);
  player.next();
  expect(playedIds(engine)).toEqual(['1', '2', '1', '1', '1', '2']);
});

test('shuffle never interrupts the track, and the wave cannot be shuffled', () => {
  const draws = [0.9, 0.1, 0.5];
  const random = () => draws.shift() ?? 0;
  const { player, engine, queuedIds } = playAlbum(4, { random });
  player.setShuffle(true);
  expect(queuedIds()).toEqual(['1', '3', '4', '2']);
  expect(engine.inspect().next.item.trackId).toBe('3');
  player.setShuffle(false);
  expect(queuedIds()).toEqual(['1', '2', '3', '4']);
  expect(playedIds(engine)).toEqual(['1']);

  player.playTracks(someTracks(4), {
    context: { kind: 'wave' },
    shuffle: true,
  });
  player.setShuffle(true);
  expect(player.state.get()).toMatchObject({
    shuffle: false,
    canShuffle: false,
  });
});

test('adding to an empty queue plays; later additions go next or last', () => {
  const { player, queuedIds, soundingId } = startPlayer();
  player.add(someTracks(2));
  player.add(someTracks(1, 8));
  player.playNext(someTracks(1, 9));
  expect(queuedIds()).toEqual(['1', '9', '2', '8']);
  expect(soundingId()).toBe('1');
});

test('removing and clearing can be undone, but not into another queue', () => {
  const { player, engine, toasts, queuedIds } = playAlbum(4);
  player.remove(itemId(player, 1));
  expect(engine.inspect().next.item.trackId).toBe('3');
  toasts.current.get().undo();
  player.clearUpcoming();
  expect([queuedIds(), engine.inspect().next]).toEqual([['1'], null]);
  toasts.undo();
  expect(queuedIds()).toEqual(['1', '2', '3', '4']);

  player.clearUpcoming();
  player.playTracks(someTracks(1, 9), { context: ALBUM });
  expect(toasts.current.get()).toBeNull();
});

test('one Undo puts back all the removals that its toast counts', () => {
  const { player, toasts, queuedIds } = playAlbum(5);
  [2, 1, 1].forEach(index => player.remove(itemId(player, index)));
  expect(toasts.current.get().values).toEqual({ count: 3 });
  toasts.undo();
  expect(queuedIds()).toEqual(['1', '2', '3', '4', '5']);
});

test('removing the playing item moves on without a skip, and the last one empties the player', () => {
  const { player, soundingId, verdicts } = playAlbum(2);
  player.remove(itemId(player, 0));
  expect(soundingId()).toBe('2');
  player.remove(itemId(player, 0));
  expect(player.state.get()).toMatchObject({ current: null, status: 'idle' });
  expect([soundingId(), verdicts()]).toEqual([null, []]);
});

test('lock screen commands drive the player', () => {
  const { player, engine, verdicts } = playAlbum(2);
  engine.command('next');
  engine.command('seek', 50_000);
  engine.command('like');
  engine.command('pause');
  expect(verdicts()).toEqual(['skip 1', 'like 2']);
  expect(engine.inspect()).toMatchObject({
    state: 'paused',
    positionMs: 50_000,
  });
  expect(player.state.get().wantsSound).toBe(false);
});

test('another engine carries on from the same place, and one finish counts both', () => {
  const { player, engine, clock, verdicts } = playAlbum(2);
  const speaker = createFakeEngine({ clock });
  clock.advance(100_000);
  player.switchEngine(speaker);
  expect(engine.inspect().state).toBe('idle');
  expect(speaker.inspect()).toMatchObject({
    state: 'playing',
    positionMs: 100_000,
  });

  clock.advance(110_000);
  player.switchEngine(engine, { play: false });
  expect([speaker.inspect().state, player.state.get().status]).toEqual([
    'idle',
    'paused',
  ]);
  player.play();
  expect(engine.inspect()).toMatchObject({
    item: { trackId: '2' },
    positionMs: 10_000,
  });
  expect(verdicts()).toEqual(['finish 1']);
});

test('signing out stops the sound and the media keys', () => {
  const { engine, signOut } = playAlbum(2);
  signOut();
  engine.command('next');
  expect(engine.inspect().state).toBe('idle');
});
