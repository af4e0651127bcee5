import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from '../ui/Icon.jsx';

/** A ring, which is filled and ticked once its row `isSelected`. */
export function SelectionMark({ isSelected }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, isSelected && styles.filled]}>
      {isSelected && <Icon glyph={Check} size={15} tone="onAccent" />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
