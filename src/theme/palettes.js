/** A hex colour at the given opacity. */
export function withAlpha(hex, opacity) {
  const alpha = Math.round(opacity * 255);
  return hex + alpha.toString(16).padStart(2, '0');
}

const LIGHT = {
  secondary: 0.82,
  tertiary: 0.7,
  border: 0.52,
  wash: 0.16,
  danger: '#993727',
  success: '#276243',
};
const DARK = {
  secondary: 0.76,
  tertiary: 0.62,
  border: 0.37,
  wash: 0.18,
  danger: '#de8b7e',
  success: '#48b47a',
};

// `accent` is dark enough for text on every ground; `glow` is the brighter tone for washes.
function palette({ dark = false, ...colors }) {
  const levels = dark ? DARK : LIGHT;
  return {
    dark,
    colors: {
      ...colors,
      secondary: withAlpha(colors.text, levels.secondary),
      tertiary: withAlpha(colors.text, levels.tertiary),
      border: withAlpha(colors.text, levels.border),
      outline: withAlpha(colors.text, 0.22),
      hairline: withAlpha(colors.text, 0.1),
      hover: withAlpha(colors.text, 0.06),
      wash: withAlpha(colors.glow, levels.wash),
      // Just thick enough for secondary text to keep its contrast over a black or a white cover.
      scrim: withAlpha(colors.background, 0.8),
      onAccent: colors.surface,
      danger: levels.danger,
      success: levels.success,
      backdrop: withAlpha('#000000', 0.45),
    },
  };
}

export const PALETTES = {
  sand: palette({
    background: '#e9dfd1',
    surface: '#f4ece0',
    tinted: '#e0ccba',
    deep: '#d9cdb9',
    text: '#2a221c',
    accent: '#7d4b2d',
    glow: '#b06a3f',
  }),
  dark: palette({
    dark: true,
    background: '#1a1612',
    surface: '#231e18',
    tinted: '#3e2e23',
    deep: '#110e0b',
    text: '#f0e8dc',
    accent: '#e09971',
    glow: '#e09971',
  }),
  rose: palette({
    background: '#f3e8e4',
    surface: '#fbf3ef',
    tinted: '#e7d0d0',
    deep: '#e6d2cf',
    text: '#2a1f23',
    accent: '#8b4658',
    glow: '#a8556a',
  }),
};

/** The wood tones of the welcome screens and the wave card, which are the same in every theme. */
export const BRAND = {
  cream: '#fbf3e8',
  bark: '#5a301c',
  strand: '#f0c9a4',
  welcome: 'linear-gradient(160deg, #8f6a44, #6f4e30, #45301c)',
  wave: 'linear-gradient(160deg, #8a4f2c, #5e3420, #33211a)',
  coverShadow: `0 4px 12px ${withAlpha('#000000', 0.35)}`,
};

/** Deep enough for cream words, in every theme. */
export const DEEP_GROUNDS = [
  '#24466b',
  '#4d6639',
  '#5c3470',
  '#94462c',
  '#1f5c5a',
  '#7d3350',
];
