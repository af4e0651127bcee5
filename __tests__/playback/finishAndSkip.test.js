import fc from 'fast-check';
import { hear, heardMs, startListening } from '../../protocol/listening.js';
import {
  ALBUM,
  aTrack,
  playAlbum,
  someTracks,
  startPlayer,
} from './support/testPlayer.js';

function playFirst(fields, options) {
  const rig = startPlayer();
  rig.player.playTracks([aTrack(1, fields), aTrack(2, { introEndMs: 0 })], {
    context: ALBUM,
    ...options,
  });
  return rig;
}

test('heard time is the length of the union of what was played', () => {
  const spans = fc.array(fc.tuple(fc.nat(60), fc.nat(60)));
  fc.assert(
    fc.property(spans, played => {
      const moments = new Set(
        played.flatMap(([from, to]) =>
          Array.from({ length: to - from }, (_, offset) => from + offset),
        ),
      );
      const listening = played.reduce(
        (sofar, span) => hear(sofar, ...span),
        startListening(),
      );
      expect(heardMs(listening)).toBe(moments.size);
    }),
    { seed: 3 },
  );
});

test.each([
  [10, 200, ['skip 1']],
  [99, 200, ['skip 1']],
  [100, 200, []],
  [179, 200, []],
  [180, 200, ['finish 1']],
  [29, 40, ['skip 1']],
  [30, 40, []],
  [19, 20, ['finish 1']],
])('Next after %d s of %d s records %j', (playedSec, lengthSec, expected) => {
  const { player, clock, verdicts } = playFirst({
    durationMs: lengthSec * 1000,
  });
  clock.advance(playedSec * 1000);
  player.next();
  expect(verdicts()).toEqual(expected);
});

test('a skip carries its position and wave, and is announced once the queue has moved', () => {
  const { player, clock, events } = playFirst(
    {},
    { context: { kind: 'wave' }, itemFields: { waveSessionId: 'w1' } },
  );
  const announced = [];
  player.on('played', ({ kind }) =>
    announced.push([kind, player.state.get().current.track.id]),
  );
  clock.advance(10_000);
  player.next();
  expect(events).toEqual([
    { kind: 'skip', trackId: '1', positionMs: 10_000, waveSessionId: 'w1' },
  ]);
  expect(announced).toEqual([['skip', '2']]);
});

test('each track played to its end is one finish, the last one too', () => {
  const { clock, verdicts } = playAlbum(2);
  clock.advance(500_000);
  expect(verdicts()).toEqual(['finish 1', 'finish 2']);
});

test('scrubbing to the end is no finish, nor is hearing one half twice', () => {
  const { player, clock, verdicts, soundingId } = playAlbum(2);
  clock.advance(100_000);
  player.seek(0);
  clock.advance(100_000);
  player.seek(195_000);
  clock.advance(6000);
  expect(soundingId()).toBe('2');
  expect(verdicts()).toEqual([]);
});

test('what a transition cuts off is left out of the total', () => {
  const { clock, soundSettings, verdicts } = playFirst({
    durationMs: 60_000,
    outroStartMs: 35_000,
  });
  soundSettings.merge({ transition: 'smart' });
  clock.advance(36_000);
  expect(verdicts()).toEqual(['finish 1']);
});

test('a long crossfade on a short track still finishes it', () => {
  const { clock, soundSettings, verdicts } = playFirst({ durationMs: 30_000 });
  soundSettings.merge({ transition: 'crossfade', crossfadeSec: 12 });
  clock.advance(19_000);
  expect(verdicts()).toEqual(['finish 1']);
});

test('choosing other music is no skip, but keeps a finish', () => {
  const { player, clock, verdicts } = playAlbum(3);
  clock.advance(5000);
  player.jumpTo(player.state.get().items[2].id);
  clock.advance(190_000);
  player.playTracks(someTracks(1, 9), { context: ALBUM });
  expect(verdicts()).toEqual(['finish 3']);
});

test('a party records nothing', () => {
  const { player, clock, verdicts, engine } = playFirst(
    {},
    { context: { kind: 'party' } },
  );
  player.next();
  clock.advance(300_000);
  expect(engine.inspect().played).toHaveLength(2);
  expect(verdicts()).toEqual([]);
});
