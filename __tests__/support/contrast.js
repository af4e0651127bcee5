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

/** WCAG 2's contrast of a hex colour on the layers of a ground, the top one first. */
export function contrast(color, ...ground) {
  const ratio =
    (luminance(color, ...ground) + 0.05) / (luminance(...ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}
