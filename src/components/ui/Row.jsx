import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { Tappable } from './Tappable.jsx';
import { TappableOver } from './TappableOver.jsx';
import { Text } from './Text.jsx';

const BLEED = 10;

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
  action,
  onPress,
  style,
  ...press
}) {
  const styles = useStyles();
  const Control = press.label ? TappableOver : Tappable;
  const Body = onPress ? Control : View;
  return (
    <View style={[styles.row, style]}>
      <Body
        onPress={onPress}
        style={[styles.body, action && styles.beforeAction]}
        {...press}
      >
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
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
