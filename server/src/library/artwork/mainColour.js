import chunk from 'lodash/chunk.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';

// Colours this close, in levels of red, green and blue, are shades of one.
const SHADE_DISTANCE = 56;
// A grey pixel counts as one this faintly coloured, so that a white border does not outweigh its picture.
const GREY_WEIGHT = 6;

const weightOf = pixel => GREY_WEIGHT + Math.max(...pixel) - Math.min(...pixel);

const areShades = (one, other) =>
  Math.hypot(one[0] - other[0], one[1] - other[1], one[2] - other[2]) <=
  SHADE_DISTANCE;

/** The colour that stands out most in a few hundred RGB pixels, as `#rrggbb`. */
export function mainColour(bytes) {
  const pixels = chunk(bytes, 3);
  const shades = maxBy(
    pixels.map(pixel => pixels.filter(other => areShades(pixel, other))),
    family => sumBy(family, weightOf),
  );
  const levels = [0, 1, 2].map(channel =>
    Math.round(
      sumBy(shades, pixel => pixel[channel] * weightOf(pixel)) /
        sumBy(shades, weightOf),
    ),
  );
  return `#${Buffer.from(levels).toString('hex')}`;
}
