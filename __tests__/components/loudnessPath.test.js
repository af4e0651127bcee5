import fc from 'fast-check';
import { OUTLINE } from '../../protocol/analysis.js';
import { loudnessPath } from '../../src/components/player/loudnessPath.js';

const SHAPE = { middle: 30, amplitude: 20, spacing: 5 };

/** Where each curve of the path ends. */
const turnsOf = (levels, length) =>
  loudnessPath({ levels, length, ...SHAPE })
    .split('C')
    .slice(1)
    .map(curve => curve.split(' ').map(Number).slice(-2))
    .map(([x, y]) => ({ x, swing: Math.abs(y - SHAPE.middle) }));

describe('a waveform', () => {
  it.each([100, 800, 2400])(
    'swings as far as the track is loud there, at %i points',
    length => {
      const levels = [...Array(120).fill(51), ...Array(40).fill(255)];
      const turns = turnsOf(levels, length).slice(0, -1);
      expect(turns.map(({ swing }) => swing)).toEqual(
        turns.map(({ x }) => (x < 0.75 * length ? 4 : 20)),
      );
    },
  );

  it('fills its length and keeps within its height, for any track', () => {
    const anyLevels = fc.array(fc.nat(OUTLINE.loudest), {
      minLength: 1,
      maxLength: OUTLINE.parts,
    });
    const anyLength = fc.integer({ min: 1, max: 2500 });
    const fits = (levels, length) => {
      const turns = turnsOf(levels, length);
      return (
        turns.at(-1).x === length &&
        turns.every(({ swing }) => swing <= SHAPE.amplitude)
      );
    };
    expect(
      fc.check(fc.property(anyLevels, anyLength, fits), { seed: 7 })
        .counterexample,
    ).toBeNull();
  });
});
