import {
  EQ_PRESETS,
  preampDb,
  presetOf,
} from '../../src/playback/sound/equalizer.js';
import { gainDb } from '../../protocol/loudness.js';
import {
  chooseEqPreset,
  eqPresetsOf,
  setEqualizer,
} from '../../src/playback/sound/soundSettings.js';
import { ALBUM, aTrack, playAlbum, startPlayer } from './support/testPlayer.js';

test.each([
  ['track', { trackGain: -9, albumGain: -11 }, -5],
  ['album', { trackGain: -9, albumGain: -11 }, -3],
  ['off', { trackGain: -9, albumGain: -11 }, 0],
  ['album', { trackGain: -9, albumGain: null }, -5],
  ['track', { trackGain: -31, albumGain: -31 }, 6],
  ['track', { trackGain: null, albumGain: null }, 0],
  ['track', { trackGain: -31, trackPeakDb: -5, albumPeakDb: -3 }, 4],
  ['album', { albumGain: -31, trackPeakDb: -5, albumPeakDb: -3 }, 2],
  ['album', { albumGain: -31, trackPeakDb: -5, albumPeakDb: null }, 4],
  ['track', { trackGain: -20, trackPeakDb: 0.5 }, 0],
  ['track', { trackGain: -9, trackPeakDb: 0.5 }, -5],
])('normalization by %s of %j is %d dB', (normalization, track, expectedDb) => {
  expect(gainDb(track, normalization)).toBe(expectedDb);
});

test.each([
  ['is analysed in part', [-9, null], [null, null], [-20, null], -5],
  ['begins unanalysed', [null, null], [-9, null], [-20, null], 0],
  ['is analysed meanwhile', [-9, null], [-20, -12], [-7, -12], -5],
  ['has gained a track', [-9, -12], [null, null], [-7, -12], -2],
])('the volume holds through an album that %s', async (_, ...given) => {
  const albumDb = given.pop();
  const tracks = given.map(([trackGain, albumGain], index) =>
    aTrack(index + 1, { trackGain, albumGain }),
  );
  const other = aTrack(4, { albumId: 'a2', trackGain: -17, albumGain: null });
  const { player, engine, pass, soundingId } = startPlayer();
  const heard = () => [soundingId(), engine.inspect().item.gainDb];
  player.playTracks([...tracks, other], { context: ALBUM });
  expect(heard()).toEqual(['1', albumDb]);
  player.seek(199_000);
  await pass(2000);
  expect(heard()).toEqual(['2', albumDb]);
  player.next();
  expect(heard()).toEqual(['3', albumDb]);
  player.next();
  expect(heard()).toEqual(['4', 3]);
});

test('the preamp takes back what the bands add up to', () => {
  expect(preampDb(EQ_PRESETS.flat)).toBe(0);
  expect(preampDb(Array(10).fill(-12))).toBe(0);
  expect(preampDb([0, 0, 0, 0, 0, 12, 0, 0, 0, 0])).toBeCloseTo(-12, 3);
  expect(preampDb(Array(10).fill(12))).toBeCloseTo(-18.4, 0);
});

test('bands are named after their preset until one is moved', () => {
  expect(presetOf([...EQ_PRESETS.warm])).toBe('warm');
  expect(presetOf([12, ...EQ_PRESETS.warm.slice(1)])).toBe('custom');
});

test('a changed setting reaches the playing track and the one behind it', () => {
  const { player, engine, soundSettings } = startPlayer();
  const tracks = [
    aTrack(1, { trackGain: -8, albumGain: -10 }),
    aTrack(2, { trackGain: -16, albumGain: -10 }),
  ];
  player.playTracks(tracks, { context: ALBUM });
  expect(engine.inspect()).toMatchObject({
    item: { gainDb: -4 },
    next: { plan: { kind: 'gapless' } },
  });

  soundSettings.merge({
    normalization: 'track',
    transition: 'crossfade',
    eqBands: EQ_PRESETS.bass,
  });
  expect(engine.inspect()).toMatchObject({
    sound: {
      gainDb: -6,
      eqDb: EQ_PRESETS.bass,
      preampDb: preampDb(EQ_PRESETS.bass),
    },
    next: { item: { gainDb: 2 }, plan: { kind: 'crossfade' } },
  });
});

test('mobile data lowers the quality from the next track on, and never raises it', () => {
  const { engine, platform, soundSettings } = playAlbum(2);
  const nextQuality = () => engine.inspect().next.item.source.quality;
  expect(nextQuality()).toBe('original');
  platform.network.merge({ metered: true });
  expect(nextQuality()).toBe('normal');
  soundSettings.merge({ quality: 'high', meteredQuality: 'original' });
  expect(nextQuality()).toBe('high');
});

test("the listener's own bands outlast any number of presets, and a restart", () => {
  const own = [1, 0, 0, -4, 0, 0, 0, 0, 7, 0];
  const { soundSettings, keyValue } = startPlayer();
  expect(eqPresetsOf(soundSettings.get())).toEqual(EQ_PRESETS);
  setEqualizer(soundSettings, own);
  chooseEqPreset(soundSettings, 'warm');
  chooseEqPreset(soundSettings, 'bass');
  expect(soundSettings.get().eqBands).toEqual(EQ_PRESETS.bass);

  const restarted = startPlayer({ keyValue }).soundSettings;
  chooseEqPreset(restarted, 'custom');
  expect(restarted.get()).toMatchObject({ eqPreset: 'custom', eqBands: own });
});
