import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles, useTheme } from '../../theme/theme.js';

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }) {
  const styles = useStyles();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

/** Fills clockwise from the top as `value` runs from 0 to 1. */
export function ProgressRing({ value, size, thickness = 2.5 }) {
  const { colors } = useTheme();
  const centre = size / 2;
  const radius = centre - thickness / 2;
  const length = 2 * Math.PI * radius;
  const ring = {
    cx: centre,
    cy: centre,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };
  return (
    <Svg aria-hidden width={size} height={size}>
      <Circle {...ring} stroke={colors.hairline} />
      <Circle
        {...ring}
        stroke={colors.accent}
        strokeDasharray={`${length * value} ${length}`}
        transform={`rotate(-90 ${centre} ${centre})`}
      />
    </Svg>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hairline,
  },
  done: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
