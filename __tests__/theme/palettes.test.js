import { PALETTES } from '../../src/theme/palettes.js';
import { contrast } from '../support/contrast.js';

describe.each(Object.entries(PALETTES))('the %s theme', (_, { colors }) => {
  const grounds = [
    colors.background,
    colors.surface,
    colors.tinted,
    colors.deep,
  ];

  it.each(['text', 'secondary', 'tertiary', 'accent', 'danger', 'success'])(
    'keeps %s readable on every ground',
    tone => {
      expect(
        Math.min(...grounds.map(ground => contrast(colors[tone], ground))),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(['#000000', '#ffffff'])(
    'keeps what is on a scrim clear over a picture of %s',
    cover => {
      const over = color => contrast(color, colors.scrim, cover);
      expect(over(colors.secondary)).toBeGreaterThanOrEqual(4.5);
      expect(over(colors.accent)).toBeGreaterThanOrEqual(3);
    },
  );

  it('keeps filled buttons readable, and the borders of fields visible', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(contrast(colors.onAccent, colors.danger)).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(contrast(colors.border, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
