import { PALETTES } from '../../src/theme/palettes.js';

const channels = hex =>
  hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

const layOver = (under, [red, green, blue, alpha = 1]) =>
  [red, green, blue].map(
    (level, index) => level * alpha + under[index] * (1 - alpha),
  );

// WCAG 2's relative luminance, of colours that each lie over the next.
function luminance(...layers) {
  const [red, green, blue] = layers
    .map(channels)
    .reduceRight(layOver)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(color, ...ground) {
  const ratio =
    (luminance(color, ...ground) + 0.05) / (luminance(...ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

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
    'keeps lyrics and icons clear over a cover of %s',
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
