import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Row } from './Row.jsx';

/** A Row that is a switch as a whole, so that it is easy to hit. */
export function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  return (
    <Row
      repeats
      role="switch"
      label={row.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      }
      {...row}
    />
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    width: 46,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  },
  knob: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  knobOn: { backgroundColor: colors.onAccent },
}));
