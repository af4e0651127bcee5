import { ALBUM, playAlbum, someTracks } from './support/testPlayer.js';

const playTrack = (player, number) =>
  player.playTracks(someTracks(1, number), { context: ALBUM });

test('Undo brings a hand-built queue back where it was, even after a second click', async () => {
  const { player, toasts, pass, queuedIds, soundingId, verdicts } =
    playAlbum(2);
  player.add(someTracks(1, 7));
  await pass(20_000);
  const { positionMs } = player.snapshot();
  playTrack(player, 8);
  playTrack(player, 9);
  toasts.undo();
  await pass();
  expect([queuedIds(), soundingId()]).toEqual([['1', '2', '7'], '1']);
  expect(player.snapshot().positionMs).toBe(positionMs);
  expect(verdicts()).toEqual([]);
});

test('the way back outlasts the toast, and keeps a newer hand-built queue in turn', () => {
  const { player, toasts, queuedIds } = playAlbum(1);
  player.add(someTracks(1, 2));
  playTrack(player, 8);
  player.add(someTracks(1, 9));
  toasts.dismiss();
  player.replacedQueue.restore();
  expect(queuedIds()).toEqual(['1', '2']);
  player.replacedQueue.restore();
  expect(queuedIds()).toEqual(['8', '9']);
});

test('the way back closes after an hour', () => {
  const { player, clock } = playAlbum(1);
  player.add(someTracks(1, 2));
  playTrack(player, 8);
  player.pause();
  clock.advance(59 * 60_000);
  expect(player.replacedQueue.kept.get()).not.toBeNull();
  clock.advance(60_000);
  expect(player.replacedQueue.kept.get()).toBeNull();
});

test('there is no way back to tracks that were dropped for good', () => {
  const { player, toasts, queuedIds } = playAlbum(1);
  player.add(someTracks(1, 2));
  playTrack(player, 8);
  player.dropItems(({ track }) => track.id === '2');
  expect(toasts.current.get()).toBeNull();
  player.replacedQueue.restore();
  expect(queuedIds()).toEqual(['8']);
});

test('a track that had finished when its queue was replaced does not finish again', async () => {
  const { player, toasts, pass, verdicts } = playAlbum(1);
  player.add(someTracks(1, 2));
  await pass(190_000);
  playTrack(player, 8);
  toasts.undo();
  await pass(15_000);
  expect(verdicts()).toEqual(['finish 1']);
});

test('an album that nobody changed is replaced without a word', () => {
  const { player, toasts } = playAlbum(3);
  playTrack(player, 8);
  expect(toasts.current.get()).toBeNull();
  expect(player.replacedQueue.kept.get()).toBeNull();
});
