import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { useRemoteIcon, useRemotePlace } from './useRemoteDevice.js';

/** On a cover's corner: the kind of device that the music is on, unless it is this one. */
export function DeviceBadge() {
  const styles = useStyles();
  const icon = useRemoteIcon();
  const place = useRemotePlace();
  return (
    place && (
      <View accessible role="img" aria-label={place} style={styles.badge}>
        <Icon glyph={icon} size={11} tone="onAccent" />
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    pointerEvents: 'none',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
