import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon.jsx';
import { TappableOver } from '../../components/ui/TappableOver.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { FIRST_FOCUS } from './TvFrame.jsx';

export const TILE_PICTURE_SIZE = 92;

/** A large card with an `icon` or a `picture`. Without `onPress` it only informs. */
export function TvTile({
  icon,
  picture,
  title,
  label = title,
  caption,
  isFirst,
  onPress,
}) {
  const styles = useStyles();
  const content = (
    <>
      {picture ?? (
        <View style={styles.badge}>
          <Icon glyph={icon} size={38} tone={onPress ? 'accent' : 'tertiary'} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="section" lines={1}>
          {title}
        </Text>
        <Text variant="row" tone="secondary" lines={3}>
          {caption}
        </Text>
      </View>
    </>
  );
  return onPress ? (
    <TappableOver
      label={label}
      onPress={onPress}
      style={[styles.tile, styles.pressable]}
      {...(isFirst && FIRST_FOCUS)}
    >
      {content}
    </TappableOver>
  ) : (
    <View style={styles.tile}>{content}</View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    flex: 1,
    padding: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  pressable: { backgroundColor: colors.tinted },
  badge: {
    width: TILE_PICTURE_SIZE,
    height: TILE_PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.hover,
  },
  words: { flex: 1, gap: 2 },
}));
