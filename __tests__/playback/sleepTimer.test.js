import { playAlbum } from './support/testPlayer.js';

const MINUTE_MS = 60_000;

test('the last ten seconds fade, then it pauses, clears and restores the volume', () => {
  const { player, engine, clock, verdicts } = playAlbum(3);
  player.sleep.start(5);
  clock.advance(5 * MINUTE_MS - 10_000);
  expect(engine.inspect().volume).toBe(1);
  clock.advance(5000);
  expect(engine.inspect()).toMatchObject({ state: 'playing', volume: 0.5 });
  clock.advance(5000);
  expect(engine.inspect()).toMatchObject({ state: 'paused', volume: 0 });
  expect(player.sleep.state.get()).toBeNull();
  clock.advance(1000);
  expect(engine.inspect().volume).toBe(1);
  expect(verdicts()).toEqual(['finish 1']);
});

test('a new timer replaces the old one, even in the middle of its fade', () => {
  const { player, engine, clock } = playAlbum(9);
  player.sleep.start(5);
  clock.advance(5 * MINUTE_MS - 3000);
  player.sleep.start(15);
  clock.advance(14 * MINUTE_MS);
  expect(engine.inspect()).toMatchObject({ state: 'playing', volume: 1 });
  clock.advance(MINUTE_MS);
  expect(engine.inspect().state).toBe('paused');
});

test('a timer that runs out during a pause does not stop the music later', () => {
  const { player, engine, clock } = playAlbum(3);
  player.sleep.start(5);
  player.pause();
  clock.advance(6 * MINUTE_MS);
  player.play();
  clock.advance(1000);
  expect(engine.inspect()).toMatchObject({ state: 'playing', volume: 1 });
});

test('at the end of the track, the next one never sounds and waits at its start', () => {
  const { player, engine, clock, soundSettings, verdicts } = playAlbum(3);
  soundSettings.merge({ transition: 'crossfade' });
  player.sleep.startForTrack();
  clock.advance(195_000);
  expect(engine.inspect().volume).toBe(0.5);
  clock.advance(MINUTE_MS);
  expect(engine.inspect()).toMatchObject({
    played: [{ trackId: '1' }],
    volume: 1,
  });
  expect(player.state.get()).toMatchObject({ index: 1, wantsSound: false });
  expect([player.sleep.state.get(), verdicts()]).toEqual([null, ['finish 1']]);
});

test('seeking back out of the closing fade brings the volume back', () => {
  const { player, engine, clock } = playAlbum(2);
  player.sleep.startForTrack();
  clock.advance(195_000);
  player.seek(60_000);
  clock.advance(1000);
  expect(engine.inspect().volume).toBe(1);
});
