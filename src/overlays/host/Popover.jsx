import { ScrollView, useWindowDimensions, View } from 'react-native';
import { InPopover } from '../../components/ui/InPopover.js';
import { useSize } from '../../hooks/useSize.js';
import { RADIUS } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';

const WIDTH = 264;
const EDGE = 8;

/** Where something of `length` starts: at `after`, or else ending at `before`, or else wherever it fits. */
function placeAlong({ before, after }, length, room) {
  if (after + length <= room - EDGE) {
    return after;
  }
  return before - length >= EDGE ? before - length : room - EDGE - length;
}

/** A menu on a computer. `anchor` has the edges of the pointer, or of the control that a key opened it from. */
export function Popover({ open, anchor, children }) {
  const styles = useStyles();
  const room = useWindowDimensions();
  const [{ height }, onLayout] = useSize();
  const { left, right, top, bottom } = anchor;
  const place = {
    left: placeAlong({ before: right, after: left }, WIDTH, room.width),
    top: placeAlong({ before: top, after: bottom }, height, room.height),
    maxHeight: room.height - 2 * EDGE,
  };
  return (
    open && (
      <View
        onLayout={onLayout}
        onContextMenu={event => event.preventDefault()}
        style={[styles.card, place, height === 0 && styles.unmeasured]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <InPopover value>{children}</InPopover>
        </ScrollView>
      </View>
    )
  );
}

const useStyles = themedStyles((colors, { dark }) => ({
  card: {
    position: 'absolute',
    width: WIDTH,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: dark ? colors.outline : colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 32px ${withAlpha('#1a1008', dark ? 0.6 : 0.22)}`,
  },
  unmeasured: { opacity: 0 },
  content: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 6, gap: 6 },
}));
