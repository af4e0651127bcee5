import memoize from 'lodash/memoize.js';
import { StatusBar, useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider,
  configureFonts,
} from 'react-native-paper';
import { useServices } from '../hooks/useServices.js';
import { useStore } from '../hooks/useStore.js';
import { PALETTES } from './palettes.js';
import { ThemeContext } from './theme.js';
import { FONTS } from './typography.js';

const paperTheme = memoize(({ dark, colors }) => {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({
      config: {
        fontFamily: FONTS.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.tinted,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      outlineVariant: colors.hairline,
      error: colors.danger,
    },
  };
});

/** Gives its children the chosen theme, ours and Paper's alike. */
export function Themed({ children }) {
  const { appearance, isTvLayout } = useServices();
  const chosen = useStore(appearance).theme;
  const theme = useStore(isTvLayout) ? 'dark' : chosen;
  const automatic = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.sand;
  const palette = PALETTES[theme] ?? automatic;
  return (
    <ThemeContext value={palette}>
      <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
      <ThemeProvider theme={paperTheme(palette)}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
