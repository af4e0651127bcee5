import fc from 'fast-check';
import { TRANSITIONS } from '../../src/playback/sound/transitionPlan.js';
import { ALBUM, aTrack, startPlayer } from './support/testPlayer.js';

const TRACK_IDS = 6;
const shortTracks = pick =>
  Array.from({ length: 1 + (pick % 4) }, (_, offset) =>
    aTrack((pick + offset) % TRACK_IDS, { durationMs: 4000 }),
  );
const anyItemId = ({ state }, pick) =>
  state.get().items[pick % state.get().items.length]?.id;
const WAVE = {
  context: { kind: 'wave' },
  feed: { kind: 'wave', state: { page: 1 } },
};

const ACTIONS = {
  playAlbum: ({ player }, pick) =>
    player.playTracks(shortTracks(pick), {
      context: ALBUM,
      shuffle: pick > 50,
    }),
  playWave: ({ player }, pick) => player.playTracks(shortTracks(pick), WAVE),
  replaceTail: ({ player }, pick) =>
    player.replaceFeedTail({ keepNext: pick > 50 }),
  next: ({ player }) => player.next(),
  previous: ({ player }) => player.previous(),
  toggle: ({ player }) => player.toggle(),
  seek: ({ player }, pick) => player.seek(pick * 50),
  add: ({ player }, pick) => player.add(shortTracks(pick)),
  playNext: ({ player }, pick) => player.playNext(shortTracks(pick)),
  jump: ({ player }, pick) => player.jumpTo(anyItemId(player, pick)),
  move: ({ player }, pick) => player.move(anyItemId(player, pick), pick % 7),
  remove: ({ player }, pick) => player.remove(anyItemId(player, pick)),
  clear: ({ player }) => player.clearUpcoming(),
  undo: ({ toasts }) => toasts.current.get()?.undo?.(),
  shuffle: ({ player }, pick) => player.setShuffle(pick > 40),
  repeat: ({ player }) => player.cycleRepeat(),
  sleep: ({ player }) => player.sleep.startForTrack(),
  transition: ({ soundSettings }, pick) =>
    soundSettings.merge({ transition: TRANSITIONS[pick % 4] }),
  network: ({ online }) => online.update(isOnline => !isOnline),
  fail: ({ engine }, pick) =>
    engine.fail(String(pick % TRACK_IDS), pick > 50 ? 'decode' : 'network'),
};

function expectInStep({ player, engine }) {
  const { current, next, repeat, status, wantsSound } = player.state.get();
  const held = engine.inspect();
  expect(held.state === 'playing').toBe(wantsSound && status !== 'waiting');
  if (held.state === 'playing') {
    const following = repeat === 'one' ? current : next;
    expect(held.item.trackId).toBe(current.track.id);
    expect(held.positionMs).toBe(player.position.get().positionMs);
    expect(held.next?.item.trackId).toBe(
      player.sleep.endsWithTrack() ? undefined : following?.track.id,
    );
  }
}

test('whatever happens in whatever order, engine, queue and saved copy agree', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.nat(100),
    fc.constantFrom(null, 0, 1000, 5000),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 40, size: 'max' }),
      async steps => {
        const rig = startPlayer({
          downloadedIds: ['1', '4'],
          random: () => 0.4,
        });
        rig.player.registerFeed('wave', {
          more: async ({ page }) => ({
            tracks: rig.online.get() ? shortTracks(page) : [],
            state: { page: page + 1 },
          }),
        });
        for (const [name, pick, waitMs] of steps) {
          ACTIONS[name](rig, pick);
          if (waitMs !== null) {
            await rig.pass(waitMs);
          }
          expectInStep(rig);
        }
        rig.player.pause();
        rig.signOut();
        const { items, index, feed } = rig.player.state.get();
        expect(
          startPlayer({ keyValue: rig.keyValue }).player.state.get(),
        ).toMatchObject({ items, index, feed });
      },
    ),
    { seed: 5 },
  );
});
