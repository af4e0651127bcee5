import { createFakeEngine } from '../../dev/fakes/fakeEngine.js';
import { ALBUM, aTrack, startPlayer } from './support/testPlayer.js';

const ANALYSED = {
  introEndMs: 4000,
  outroStartMs: 180_000,
  bpm: 120,
  bpmConfidence: 1,
  introBeatMs: 0,
  outroBeatMs: 178_000,
};

function playWith(transition) {
  const rig = startPlayer();
  rig.soundSettings.merge({ transition, crossfadeSec: 6 });
  const tracks = [aTrack(1, ANALYSED), aTrack(2, ANALYSED)];
  rig.player.playTracks(tracks, { context: ALBUM });
  return rig;
}

describe('the blend that the position line marks', () => {
  it.each([
    ['crossfade', 194_000, 200_000],
    ['smart', 180_000, 186_000],
    ['djmix', 178_000, 186_000],
  ])('is where a %s really begins', (kind, fromMs, toMs) => {
    const { player, clock, soundingId } = playWith(kind);
    expect(player.blend.get()).toEqual({ kind, fromMs, toMs });
    clock.advance(fromMs - 500);
    expect(soundingId()).toBe('1');
    clock.advance(500);
    expect([soundingId(), player.blend.get()]).toEqual(['2', null]);
  });

  it.each(
    Object.entries({
      gapless: ({ soundSettings }) =>
        soundSettings.merge({ transition: 'gapless' }),
      'nothing to follow': ({ player }) => player.clearUpcoming(),
      'a sleep timer': ({ player }) => player.sleep.startForTrack(),
      'a speaker': ({ player, clock }) =>
        player.switchEngine(
          createFakeEngine({ clock, capabilities: { playsUnattended: true } }),
        ),
      'an engine that has lost its exact place': ({ engine, clock }) => {
        engine.canBlend = () => false;
        clock.advance(1000);
      },
    }),
  )('goes with %s', (_, change) => {
    const rig = playWith('crossfade');
    change(rig);
    expect(rig.player.blend.get()).toBeNull();
  });
});
