import Color from 'color';
import fc from 'fast-check';
import { PALETTES, withAlpha } from '../../src/theme/palettes.js';
import { tintOf } from '../../src/theme/tint.js';
import { contrast } from '../support/contrast.js';

const TONES = ['text', 'secondary', 'tertiary', 'accent', 'danger', 'success'];

const level = fc.integer({ min: 0, max: 255 });
const anyColour = fc.tuple(level, level, level).map(rgb => Color(rgb).hex());
const anyOpacity = fc.oneof(fc.constant(255), level).map(alpha => alpha / 255);

describe.each(Object.entries(PALETTES))(
  'a tint in the %s theme',
  (_, theme) => {
    const { colors } = theme;

    it('keeps all text readable for any cover, also as it fades to the background', () => {
      const isReadable = (colour, opacity) => {
        const tint = withAlpha(tintOf(colour, theme), opacity);
        return TONES.every(
          tone => contrast(colors[tone], tint, colors.background) >= 4.5,
        );
      };
      expect(
        fc.check(fc.property(anyColour, anyOpacity, isReadable), {
          seed: 22,
          numRuns: 300,
        }).counterexample,
      ).toBeNull();
    });

    it.each([
      ['navy', '#101f4a'],
      ['scarlet', '#d81e1e'],
      ['lemon', '#f5e642'],
      ['teal', '#0f6b6b'],
    ])('still looks %s', (__, colour) => {
      const [, chroma, hue] = Color(tintOf(colour, theme)).lch().array();
      expect(chroma).toBeGreaterThan(12);
      expect(Math.abs(hue - Color(colour).lch().array()[2])).toBeLessThan(20);
    });
  },
);
