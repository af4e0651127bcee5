import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useIsShown } from '../../hooks/useIsShown.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

/** Makes its children, which are Blanks, pulse while something loads. */
export function Loading({ style, children }) {
  const { t } = useTranslation();
  const isShown = useIsShown();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    if (isShown) {
      opacity.value = withRepeat(withTiming(0.45, { duration: 800 }), -1, true);
    }
    // Setting a plain value ends the animation.
    return () => opacity.set(1);
  }, [opacity, isShown]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function Blank({ width, height, radius = RADIUS.thumb }) {
  return (
    <View
      style={[useStyles().blank, { width, height, borderRadius: radius }]}
    />
  );
}

export function LoadingRows({ count = 5 }) {
  const styles = useStyles();
  return (
    <Loading>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Blank width={48} height={48} />
          <View style={styles.lines}>
            <Blank width={`${62 - (index % 3) * 11}%`} height={13} />
            <Blank width={`${34 + (index % 2) * 9}%`} height={11} />
          </View>
        </View>
      ))}
    </Loading>
  );
}

const useStyles = themedStyles(colors => ({
  blank: { backgroundColor: colors.hairline },
  row: { height: 62, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, maxWidth: 420, gap: 8 },
}));
