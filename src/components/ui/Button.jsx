import { ActivityIndicator } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles, useTheme } from '../../theme/theme.js';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';

const TONES = {
  filled: 'onAccent',
  danger: 'onAccent',
  outlined: 'accent',
  chosen: 'accent',
  quiet: 'text',
  link: 'accent',
};

/** A pill with words. `kind` is one of TONES; `label` replaces `title` for screen readers. */
export function Button({
  title,
  label = title,
  kind = 'filled',
  icon,
  iconFilled,
  compact,
  busy,
  onPress,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[kind];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      feedback={tone === 'onAccent' ? 'shrink' : 'tint'}
      onPress={busy ? undefined : onPress}
      style={[styles.pill, compact && styles.compact, styles[kind], style]}
      {...rest}
    >
      {busy && (
        <ActivityIndicator aria-hidden size="small" color={colors[tone]} />
      )}
      {icon && !busy && (
        <Icon glyph={icon} size={17} tone={tone} filled={iconFilled} />
      )}
      {title ? (
        <Text
          variant={compact ? 'row' : 'button'}
          tone={tone}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    minHeight: 52,
    paddingHorizontal: 24,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: 16 },
  title: { flexShrink: 1, textAlign: 'center' },
  filled: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outlined: { borderColor: colors.accent },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tinted },
  quiet: { borderColor: colors.outline },
}));
