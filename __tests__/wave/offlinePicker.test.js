import fc from 'fast-check';
import range from 'lodash/range.js';
import { pickOffline } from '../../src/wave/offlinePicker.js';

const ANY = { mood: 'any', activity: 'any' };
const CALM = { intensity: 0.1, cheer: 0.8 };
const LOUD = { intensity: 0.95, cheer: 0.8 };

const candidates = (count, describe) =>
  range(count).map(index => {
    const { artistId = index, score = 1, feel = {} } = describe(index);
    return { track: { id: String(index), artistId }, score, feel };
  });

const chances = fc.infiniteStream(fc.integer({ min: 0, max: 999 }));
const forAnyChance = (sizes, check) =>
  fc.assert(
    fc.property(fc.integer(sizes), chances, (size, stream) =>
      check(size, () => stream.next().value / 1000),
    ),
    { seed: 6, numRuns: 40 },
  );

/** As the wave draws: ten at a time, each batch knowing what came before. */
function listen(pool, batches, random, settings = ANY) {
  const recent = [];
  range(batches).forEach(() =>
    recent.push(...pickOffline(pool, { settings, count: 10, recent, random })),
  );
  return recent;
}

const closestRepeat = values =>
  Math.min(
    ...values.map((value, index) => {
      const again = values.indexOf(value, index + 1);
      return again < 0 ? Infinity : again - index;
    }),
  );

describe('the offline picker', () => {
  it('never runs dry, and repeats a track only after most others', () =>
    forAnyChance({ min: 1, max: 60 }, (size, random) => {
      const heard = listen(
        candidates(size, index => ({ artistId: index % 7 })),
        8,
        random,
      );
      expect(heard).toHaveLength(80);
      expect(closestRepeat(heard)).toBeGreaterThan(Math.floor(size * 0.75));
    }));

  it('keeps artists apart, but plays every track before any returns', () =>
    forAnyChance({ min: 15, max: 30 }, (artists, random) => {
      const pool = candidates(60, index => ({ artistId: index % artists }));
      const heard = listen(pool, 8, random);
      const artistIds = heard.map(({ artistId }) => artistId);
      expect(new Set(heard.slice(0, 60)).size).toBe(60);
      // The last few unheard tracks leave no choice of artist.
      expect(closestRepeat(artistIds.slice(0, 51))).toBeGreaterThan(3);
      expect(closestRepeat(artistIds.slice(59))).toBeGreaterThan(3);
    }));

  it('repeats what fits the mood rather than play its opposite', () =>
    forAnyChance({ min: 10, max: 40 }, (fitting, random) => {
      const pool = candidates(50, index => ({
        feel: index < fitting ? CALM : LOUD,
      }));
      const heard = listen(pool, 8, random, { ...ANY, mood: 'calm' });
      expect(heard.filter(({ id }) => id >= fitting)).toEqual([]);
    }));

  it('starts with what fits where little does', () =>
    forAnyChance({ min: 1, max: 6 }, (fitting, random) => {
      const pool = candidates(50, index => ({
        feel: index < fitting ? CALM : LOUD,
      }));
      const heard = listen(pool, 1, random, { ...ANY, mood: 'calm' });
      expect(heard.slice(0, fitting).filter(({ id }) => id >= fitting)).toEqual(
        [],
      );
    }));

  it('draws in proportion to the scores', () => {
    const pool = candidates(3, index => ({ score: [0.6, 0.3, 0.1][index] }));
    const counts = [0, 0, 0];
    for (const percent of range(100)) {
      counts[listen(pool, 1, () => (percent + 0.5) / 100)[0].id] += 1;
    }
    expect(counts).toEqual([60, 30, 10]);
  });
});
