import memoize from 'lodash/memoize.js';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes.js';

export const ThemeContext = createContext(PALETTES.sand);

/** `{ colors, dark }` */
export const useTheme = () => useContext(ThemeContext);

/** Makes a hook for styles that depend on the theme; they are built once for each. */
export function themedStyles(build) {
  const stylesFor = memoize(theme =>
    StyleSheet.create(build(theme.colors, theme)),
  );
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
