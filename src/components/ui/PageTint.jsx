import { Animated, StyleSheet, View } from 'react-native';
import { fadeTo } from '../../theme/gradient.js';
import { themedStyles } from '../../theme/theme.js';

const HEIGHT = 680;
// Before a table's headings reach the top, where they need the plain background.
const GONE_AFTER = 260;

const whileLeaving = (scrolled, outputRange) =>
  scrolled.interpolate({
    inputRange: [0, GONE_AFTER / 2, GONE_AFTER],
    outputRange,
    extrapolate: 'clamp',
  });

/** The `tint` at the top of a page, fading down with its children. It leaves as the page is `scrolled`, an animated value. */
export function PageTint({ tint, scrolled, children }) {
  const styles = useStyles();
  const leaving = {
    opacity: whileLeaving(scrolled, [1, 0.75, 0]),
    transform: [
      { translateY: whileLeaving(scrolled, [0, -GONE_AFTER / 2, -GONE_AFTER]) },
    ],
  };
  return (
    <Animated.View
      aria-hidden
      style={[styles.ground, tint && { backgroundColor: tint }, leaving]}
    >
      {children}
      <View style={[StyleSheet.absoluteFill, styles.fade]} />
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: HEIGHT,
    pointerEvents: 'none',
  },
  fade: fadeTo(colors.background, { from: 18 }),
}));
