import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { PlayHereButton } from './PlayHereButton.jsx';
import {
  useDeviceToBringFrom,
  useRemoteDevice,
  useRemoteIcon,
  useRemotePlace,
} from './useRemoteDevice.js';

/** "Playing on Kitchen", with Play here. Draws nothing while this device's own player is in charge. */
export function RemoteLine() {
  const styles = useStyles();
  const device = useRemoteDevice();
  const place = useRemotePlace();
  const icon = useRemoteIcon();
  const source = useDeviceToBringFrom();
  return (
    device && (
      <View style={[styles.line, !source && styles.alone]}>
        <Icon glyph={icon} size={17} tone="accent" />
        <Text variant="row" lines={1} style={styles.place}>
          {place}
        </Text>
        {source && <PlayHereButton device={device} kind="link" isNamed />}
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  line: {
    minHeight: TOUCH_SIZE,
    paddingLeft: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tinted,
  },
  alone: { paddingRight: 16 },
  place: { flexGrow: 1, flexShrink: 1 },
}));
