import Color from 'color';
import range from 'lodash/range.js';

const TEXT_TONES = [
  'text',
  'secondary',
  'tertiary',
  'accent',
  'danger',
  'success',
];
// A little over WCAG's 4.5, for the shades that a fade to the background passes through.
const MIN_CONTRAST = 4.56;
const STEPS = 20;

// In CIE LCh. Mixed as it is, a navy cover would only make a light page grey, and a yellow one a dark page brown.
const SHADE = {
  light: { lightness: 83, chroma: 19 },
  dark: { lightness: 22, chroma: 26 },
};

function isReadableOn(ground, tone) {
  const shown = ground.mix(tone.alpha(1), tone.alpha());
  return shown.contrast(ground) >= MIN_CONTRAST;
}

/**
 * A picture's main `colour` as a ground: a shade that suits the theme, mixed with its background until
 * every tone of text can be read on it.
 */
export function tintOf(colour, { dark, colors }) {
  const { lightness, chroma } = SHADE[dark ? 'dark' : 'light'];
  const [, ownChroma, hue] = Color(colour).lch().array();
  const shade = Color.lch(lightness, Math.min(ownChroma, chroma), hue);
  const background = Color(colors.background);
  const tones = TEXT_TONES.map(name => Color(colors[name]));
  const mixAt = step => background.mix(shade, step / STEPS).round();
  const strongest = range(STEPS, -1).find(step =>
    tones.every(tone => isReadableOn(mixAt(step), tone)),
  );
  return mixAt(strongest).hex();
}
