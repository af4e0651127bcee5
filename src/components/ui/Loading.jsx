import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useIsShown } from '../../hooks/useIsShown.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';

/** Makes its children, which are Blanks, pulse while something loads. */
export function Loading({ style, children }) {
  const { t } = useTranslation();
  const isShown = useIsShown();
  const isPulsing = !useReducedMotion() && isShown;
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fades = [0.45, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 800,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    if (isPulsing) {
      pulse.start();
    }
    return pulse.stop;
  }, [opacity, isPulsing]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, { opacity }]}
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
