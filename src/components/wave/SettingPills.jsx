import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WAVE_SETTING_VALUES } from '../../../protocol/wave.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useStore } from '../../hooks/useStore.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { settingKey } from '../../wave/waveLabels.js';
import { Icon } from '../ui/Icon.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';
import { ACTIVITY_ICONS } from './waveIcons.js';

/** A pill or, with an icon, a tile. Both are narrow, so that a phone holds each setting in one row. */
function Choice({ title, icon, isChosen, onPress, style }) {
  const styles = useStyles();
  const tone = isChosen ? 'accent' : 'text';
  return (
    <Tappable
      role="radio"
      label={title}
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.pill,
        icon && styles.tile,
        isChosen && styles.chosen,
        style,
      ]}
    >
      {icon && <Icon glyph={icon} size={19} tone={tone} />}
      <Text
        variant="row"
        tone={tone}
        style={icon ? styles.tileTitle : styles.title}
      >
        {title}
      </Text>
    </Tappable>
  );
}

/** Chooses the mood, activity or character that the store `settings` holds. */
export function SettingPills({ name, settings }) {
  const styles = useStyles();
  const { t } = useTranslation('wave');
  const chosen = useStore(settings)[name];
  const wraps = useLayout().cramped && WAVE_SETTING_VALUES[name].length > 4;
  const label = t(`settings.${name}`);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View style={styles.row}>
        {WAVE_SETTING_VALUES[name].map(value => (
          <Choice
            key={value}
            title={t(settingKey(name, value))}
            icon={name === 'activity' && ACTIVITY_ICONS[value]}
            isChosen={value === chosen}
            style={wraps && styles.threeToARow}
            onPress={() => settings.merge({ [name]: value })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
  pill: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 2,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  tile: {
    minWidth: '15%',
    minHeight: 62,
    paddingHorizontal: 1,
    gap: 4,
    borderRadius: RADIUS.input,
  },
  threeToARow: { minWidth: '32%' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tinted },
  title: { fontSize: 14 },
  tileTitle: {
    minWidth: TOUCH_SIZE - 4,
    textAlign: 'center',
    fontSize: 12,
    lineHeight: 16,
  },
}));
