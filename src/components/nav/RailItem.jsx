import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

export const RAIL_PICTURE_SIZE = 22;
const MOUSE_ROW_HEIGHT = 33;

const useHasMouse = () => useServices().platform.device.kind === 'computer';

export const useRailRowHeight = () =>
  useHasMouse() ? MOUSE_ROW_HEIGHT : TOUCH_SIZE;

function ShortcutHint({ children }) {
  const keysAreOn = useStore(
    useServices().soundSettings,
    settings => settings.shortcuts,
  );
  return (
    useHasMouse() &&
    keysAreOn && (
      <Text aria-hidden tone="secondary">
        {children}
      </Text>
    )
  );
}

/** One destination of the side rail's `menu`. On a slim rail its name goes under its icon. */
export function RailItem({ destination, menu, picture, style, ...press }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { fullRail } = useLayout();
  const minHeight = useRailRowHeight();
  const { name, icon, shortcut, title = t(`places.${name}`) } = destination;
  const isCurrent = menu.isCurrent(destination);
  const isField = fullRail && Boolean(shortcut);
  const tone = isCurrent ? 'accent' : 'text';
  return (
    <Tappable
      aria-current={isCurrent && 'page'}
      onPress={() => menu.open(destination)}
      style={[
        fullRail ? [styles.full, { minHeight }] : styles.slim,
        isField && styles.field,
        isCurrent && styles.current,
        style,
      ]}
      {...press}
    >
      <View style={styles.picture}>
        {picture || <Icon glyph={icon} size={fullRail ? 18 : 20} tone={tone} />}
      </View>
      {fullRail ? (
        <Text variant="row" tone={tone} lines={1} style={styles.name}>
          {title}
        </Text>
      ) : (
        <Text
          variant="small"
          tone={tone}
          lines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {title}
        </Text>
      )}
      {isField && <ShortcutHint>{shortcut}</ShortcutHint>}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  full: {
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADIUS.pill,
    outlineOffset: -2,
  },
  slim: {
    paddingVertical: 11,
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.card + 2,
  },
  field: {
    marginBottom: 10,
    paddingVertical: 8,
    paddingLeft: 11,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  current: { backgroundColor: colors.tinted },
  picture: { width: RAIL_PICTURE_SIZE, alignItems: 'center' },
  name: { flex: 1, fontSize: 14 },
}));
