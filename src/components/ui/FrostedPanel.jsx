import { View } from 'react-native';
import { gradient } from '../../theme/gradient.js';
import { RADIUS } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';

const white = opacity => withAlpha('#ffffff', opacity);

/** The frosted panel of the floating bars and toasts. */
export function FrostedPanel({ style, ...rest }) {
  return <View style={[useStyles().frost, style]} {...rest} />;
}

const useStyles = themedStyles((colors, { dark }) => ({
  frost: {
    // Opaque: phones and some browsers cannot blur what lies behind, and its words would show.
    backgroundColor: colors.surface,
    ...gradient(
      `linear-gradient(135deg, ${white(dark ? 0.08 : 0.14)}, ${white(0.03)})`,
    ),
    borderRadius: RADIUS.bar,
    borderWidth: 1,
    borderColor: white(dark ? 0.12 : 0.3),
    boxShadow: `0 8px 24px ${withAlpha('#1a1008', dark ? 0.4 : 0.13)}`,
  },
}));
