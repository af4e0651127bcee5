import { ALBUM, playAlbum, someTracks } from './support/testPlayer.js';

function nearTheEnd(transition) {
  const rig = playAlbum(3);
  rig.soundSettings.merge({ transition });
  rig.player.seek(193_000);
  return rig;
}

describe.each(['gapless', 'crossfade'])('across a %s join', transition => {
  test('a drag lands in the track that it began on', async () => {
    const { player, engine, pass, soundingId, verdicts } =
      nearTheEnd(transition);
    const grabbed = player.state.get().current;
    await pass(8000);
    expect(soundingId()).toBe('2');
    player.seek(150_000, grabbed);
    await pass();
    expect([soundingId(), engine.inspect().positionMs]).toEqual(['1', 150_000]);
    expect(verdicts()).toEqual([]);
  });

  test('a held key does not wind the next track, but a new press does', async () => {
    const { player, engine, pass, soundingId } = nearTheEnd(transition);
    player.seekBy(-10_000);
    player.seek(engine.inspect().next.plan.outAtMs - 250);
    for (let step = 0; step < 4; step += 1) {
      await pass(500);
      player.seekBy(10_000);
    }
    expect([soundingId(), engine.inspect().positionMs]).toEqual(['2', 1750]);
    await pass(1000);
    player.seekBy(10_000);
    expect(engine.inspect().positionMs).toBe(12_750);
  });
});

test('a drag on a queue that has been replaced does nothing', async () => {
  const { player, engine, pass, soundingId } = playAlbum(3);
  const grabbed = player.state.get().current;
  player.playTracks(someTracks(3, 10), { context: ALBUM });
  player.seek(150_000, grabbed);
  await pass();
  expect([soundingId(), engine.inspect().positionMs]).toEqual(['10', 0]);
});
