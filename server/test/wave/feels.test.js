import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { WAVE_MOODS } from '../../../protocol/rules/fields.js';
import { feelsById } from '../../src/wave/index/feelsById.js';
import { inMemoryWave } from './inMemoryWave.js';
import { styledTracks } from './styles.js';

const LIBRARY = styledTracks();
const trackOf = style => LIBRARY.find(track => track.style === style);
const indexOf = async tracks => (await inMemoryWave(tracks)).index;

const moodsOf = ({ feels }, row) =>
  WAVE_MOODS.filter(mood => feels.filter({ mood, activity: 'any' })(row));

describe('a mood tag', () => {
  for (const [moods, expected] of [
    [['Relaxed'], ['calm']],
    [['MÉLANCOLIQUE'], ['melancholic']],
    [['fröhlich'], ['upbeat']],
    [['Agresivo', 'Swaggering'], ['energetic']],
    [['Not happy; Not aggressive; Sad'], ['melancholic']],
    [['not_sad', 'non-party'], []],
    [['Unhappy', 'Funereal'], []],
  ]) {
    it(`places an unanalysed track tagged ${moods}`, async () => {
      const index = await indexOf([{ artist: 'Elm', moods }]);
      assert.deepEqual(moodsOf(index, 0), expected);
    });
  }

  it('outweighs the sound, for the wave and for rules alike', async () => {
    const tagged = { ...trackOf('Neon'), moods: ['Calm'] };
    const index = await indexOf([tagged, ...LIBRARY]);
    assert.deepEqual(moodsOf(index, 0), ['calm']);
    assert.equal(index.feels.basisOf(0), 'tag');
    assert.equal(feelsById(index).moods[0], 1 << WAVE_MOODS.indexOf('calm'));
  });
});

it('a genre settles a mood that the sound leaves open, but overturns no clear one', async () => {
  const { sound, artist } = trackOf('Meadow');
  const open = { artist, sound: { ...sound, majorness: 0.085 } };
  const index = await indexOf([
    { ...open, genres: ['Ambient'] },
    { ...open, genres: ['Fado'] },
    { ...trackOf('Furnace'), genres: ['Ambient'] },
    ...LIBRARY,
  ]);
  assert.deepEqual(
    [0, 1, 2].flatMap(row => moodsOf(index, row)),
    ['calm', 'melancholic', 'energetic'],
  );
});

it('spoken word does not make the music beside it count as lively', async () => {
  const chapters = LIBRARY.map(() => ({
    artist: 'Reader',
    spoken: true,
    sound: {},
  }));
  const index = await indexOf([...LIBRARY, ...chapters]);
  assert.deepEqual(moodsOf(index, 0), ['calm']);
});

describe('a library that is being analysed again', () => {
  const withOldEvery = step =>
    LIBRARY.map((track, row) => {
      const inTune = track.style === 'Ember' ? 9 : 1;
      const sound = { ...track.sound, inTune: row % step === 0 ? NaN : inTune };
      return { ...track, sound };
    });

  it('sounds as before while half of it is old', async () => {
    const before = await indexOf(withOldEvery(1));
    const half = await indexOf(withOldEvery(2));
    assert.deepEqual(half.embeddings.packed, before.embeddings.packed);
    assert.deepEqual(half.feels.values, before.feels.values);
    assert.deepEqual(moodsOf(half, 0), ['calm']);
  });

  it('uses the new features once most tracks have them, and still places the rest', async () => {
    const before = await indexOf(withOldEvery(1));
    const most = await indexOf(withOldEvery(10));
    const ember = LIBRARY.indexOf(trackOf('Ember'));
    assert.ok(
      most.feels.feelOf(ember).cheer > before.feels.feelOf(ember).cheer,
    );
    assert.ok(most.feels.values.every(Number.isFinite));
    assert.ok(most.embeddings.cosine(0, 1) > 0.8);
  });
});
