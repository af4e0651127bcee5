import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useContext } from 'react';
import { View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { InPopover } from './InPopover.js';
import { Tappable } from './Tappable.jsx';
import { TappableOver } from './TappableOver.jsx';
import { Text } from './Text.jsx';

const BLEED = 10;

function RowIcon({ icon, tone }) {
  return useContext(InPopover) ? (
    <Icon glyph={icon} size={17} tone={tone} />
  ) : (
    <IconTile icon={icon} tone={tone} />
  );
}

/**
 * A title over a caption. `icon` or `leading` goes before them and `trailing`
 * after, all inside the press; `action` is a control of its own at the end.
 */
export function Row({
  title,
  caption,
  tone,
  lines,
  icon,
  leading,
  trailing,
  chevron,
  isTinted,
  compact,
  action,
  onPress,
  style,
  ...press
}) {
  const styles = useStyles();
  const Control = press.label ? TappableOver : Tappable;
  const isDense = useContext(InPopover);
  const Body = onPress ? Control : View;
  return (
    <View style={[styles.row, style]}>
      {isTinted && <View style={styles.tint} />}
      <Body
        onPress={onPress}
        style={[
          styles.body,
          compact && styles.compact,
          isDense && styles.dense,
          action && styles.beforeAction,
        ]}
        {...press}
      >
        {icon ? <RowIcon icon={icon} tone={tone} /> : leading}
        <View style={styles.words}>
          <Text variant="row" tone={tone} lines={lines}>
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" tone="secondary" lines={lines}>
              {caption}
            </Text>
          ) : null}
        </View>
        {trailing}
        {chevron && <Icon glyph={ChevronRight} size={18} tone="secondary" />}
      </Body>
      {action}
    </View>
  );
}

/** An icon as a Row's last `action`, drawn in line with the edge of the page. */
export function RowButton(button) {
  return (
    <IconButton
      iconSize={18}
      tone="secondary"
      style={useStyles().atEdge}
      {...button}
    />
  );
}

/** A few words as a Row's last `action`. */
export function RowLink(button) {
  const styles = useStyles();
  return (
    <Button
      compact
      kind="link"
      style={[styles.atEdge, styles.link]}
      {...button}
    />
  );
}

export function IconTile({ icon, tone = 'accent', size = 38 }) {
  return (
    <View style={[useStyles().tile, { width: size, height: size }]}>
      <Icon glyph={icon} size={19} tone={tone} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The tint of a press reaches a little past the text on both sides.
  body: {
    flex: 1,
    minHeight: 54,
    marginHorizontal: -BLEED,
    paddingHorizontal: BLEED,
    paddingVertical: 7,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADIUS.input,
  },
  compact: { minHeight: TOUCH_SIZE, paddingVertical: 4 },
  dense: { minHeight: 34, paddingVertical: 5, borderRadius: RADIUS.cover },
  tint: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: -BLEED,
    right: -BLEED,
    borderRadius: RADIUS.input,
    backgroundColor: colors.tinted,
  },
  beforeAction: { marginRight: 0 },
  atEdge: { marginRight: -12 },
  link: { paddingHorizontal: 11 },
  words: { flex: 1, gap: 1 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.wash,
  },
}));
