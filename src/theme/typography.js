import { Platform } from 'react-native';

// Android picks a weight by file name, so each weight is a family of its own.
// The browser needs a fallback named for scripts that the fonts lack.
const family = (name, fallback = 'system-ui, sans-serif') =>
  Platform.select({ web: `${name}, ${fallback}`, default: name });

export const FONTS = {
  regular: family('HankenGrotesk-Regular'),
  medium: family('HankenGrotesk-Medium'),
  semibold: family('HankenGrotesk-SemiBold'),
  bold: family('HankenGrotesk-Bold'),
  serif: family('Fraunces-Regular', 'Georgia, serif'),
};

// A browser's fallback for other scripts has to be told the weight.
const WEIGHTS = { regular: 400, medium: 500, semibold: 600, bold: 700 };

const face = (weight, fontSize, lineHeight, tracking = 0) => ({
  fontFamily: FONTS[weight],
  ...Platform.select({ web: { fontWeight: WEIGHTS[weight] } }),
  fontSize,
  lineHeight,
  letterSpacing: fontSize * tracking,
});

export const TEXT_VARIANTS = {
  hero: face('regular', 60, 66, -0.035),
  display: face('regular', 44, 48, -0.03),
  page: face('regular', 34, 40, -0.03),
  form: face('bold', 28, 33, -0.02),
  headline: face('regular', 26, 31, -0.02),
  title: face('semibold', 26, 31, -0.015),
  section: face('semibold', 22, 28, -0.015),
  sheet: face('semibold', 18, 24),
  block: face('semibold', 17, 22),
  button: face('semibold', 16, 21),
  row: face('medium', 15, 20),
  body: face('regular', 14, 20),
  caption: face('regular', 13.5, 18),
  small: face('medium', 11, 14),
  label: { ...face('medium', 11, 15, 0.08), textTransform: 'uppercase' },
  time: { ...face('regular', 12, 16), fontVariant: ['tabular-nums'] },
};

/** About how wide a button's words are, to choose ones that fit before anything is drawn. */
export const roughWidthOf = words =>
  words.length * TEXT_VARIANTS.row.fontSize * 0.5;

/** iOS would enlarge text up to 3.6 times, which leaves room for a few letters a line. */
export const TEXT_SCALE_MAX = 2;
const TITLE_SCALE_MAX = 1.4;
export const largestScaleOf = variant =>
  TEXT_VARIANTS[variant].fontSize > 20 ? TITLE_SCALE_MAX : TEXT_SCALE_MAX;

/** The two floating bars have a fixed height, so their text grows only this far. */
export const BAR_TEXT_SCALE = 1.3;
