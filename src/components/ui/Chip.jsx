import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';

const Aside = ({ children }) =>
  children && (
    <Text variant="caption" tone="secondary">
      {children}
    </Text>
  );

/** A small pill in a target of the full size. `lead` and `note` are quiet words on either side of its title. */
export function Chip({
  title,
  lead,
  note,
  icon,
  endIcon,
  chosen,
  style,
  ...press
}) {
  const styles = useStyles();
  return (
    <Tappable feedback="shrink" style={[styles.target, style]} {...press}>
      {({ hovered }) => (
        <View
          style={[
            styles.face,
            hovered && styles.hovered,
            chosen && styles.chosen,
          ]}
        >
          {icon && <Icon glyph={icon} size={15} tone="accent" />}
          <Aside>{lead}</Aside>
          <Text
            variant="row"
            tone={chosen ? 'accent' : 'text'}
            lines={1}
            style={styles.title}
          >
            {title}
          </Text>
          <Aside>{note}</Aside>
          {endIcon && <Icon glyph={endIcon} size={14} tone="accent" />}
        </View>
      )}
    </Tappable>
  );
}

export function WrappedChips({ style, ...view }) {
  const styles = useStyles();
  return <View style={[styles.row, styles.wrapped, style]} {...view} />;
}

/** One line of chips inside a page's gutters. On a phone it is swiped where it does not fit. */
export function ChipRow({ children }) {
  const styles = useStyles();
  const { wide, gutter } = useLayout();
  return wide ? (
    <WrappedChips>{children}</WrappedChips>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.swiped, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    minHeight: TOUCH_SIZE,
    maxWidth: 276,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    outlineOffset: -3,
    // Fading under the pointer would take a chosen chip's words below their contrast.
    opacity: 1,
  },
  face: {
    flexGrow: 1,
    paddingHorizontal: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  hovered: { backgroundColor: colors.hover },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tinted },
  title: { flexShrink: 1, fontSize: 14 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  swiped: { flexGrow: 0, flexShrink: 0 },
  wrapped: { flexWrap: 'wrap' },
}));
