import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

/** One destination of the side rail. On a slim rail its name goes under its icon. */
export function RailItem({
  destination: { name, icon, shortcut },
  isCurrent,
  onPress,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { platform, soundSettings } = useServices();
  const { fullRail } = useLayout();
  const keysAreOn = useStore(soundSettings, settings => settings.shortcuts);
  const isField = fullRail && Boolean(shortcut);
  const tone = isCurrent ? 'accent' : 'text';
  return (
    <Tappable
      aria-current={isCurrent && 'page'}
      onPress={onPress}
      style={[
        fullRail ? styles.full : styles.slim,
        isField && styles.field,
        isCurrent && styles.current,
      ]}
    >
      <Icon glyph={icon} size={20} tone={tone} />
      {fullRail ? (
        <Text variant="row" tone={tone} style={styles.name}>
          {t(`places.${name}`)}
        </Text>
      ) : (
        <Text
          variant="small"
          tone={tone}
          lines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {t(`places.${name}`)}
        </Text>
      )}
      {isField && keysAreOn && platform.device.kind === 'computer' && (
        <Text aria-hidden tone="secondary">
          {shortcut}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  full: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.pill,
  },
  slim: {
    paddingVertical: 11,
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.card + 2,
  },
  field: {
    marginBottom: 10,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  current: { backgroundColor: colors.tinted },
  name: { flex: 1 },
}));
