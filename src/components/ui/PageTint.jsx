import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fadeTo } from '../../theme/gradient.js';
import { themedStyles } from '../../theme/theme.js';

const HEIGHT = 680;
// Before a table's headings reach the top, where they need the plain background.
const GONE_AFTER = 260;

/** The `tint` at the top of a page, fading down with its children. It leaves as the page is `scrolled`, a shared value. */
export function PageTint({ tint, scrolled, children }) {
  const styles = useStyles();
  const leaving = useAnimatedStyle(() => {
    const offset = Math.min(scrolled.value, GONE_AFTER);
    return {
      opacity: 1 - (offset / GONE_AFTER) ** 2,
      transform: [{ translateY: -offset }],
    };
  }, [scrolled]);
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
