import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from './Icon.jsx';
import { ReorderGrip } from './ReorderGrip.jsx';
import { Text } from './Text.jsx';

const REMOVE_AFTER_SWIPE = 80;

function RemoveSign() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={useStyles().removeSign}>
      <Icon glyph={Trash} size={17} tone="onAccent" />
      <Text variant="row" tone="onAccent">
        {t('remove')}
      </Text>
    </View>
  );
}

const renderRemoveSign = () => <RemoveSign />;

/** A row of ReorderableList. Without `onRemove` it cannot be swiped. */
export function ReorderableRow({
  height,
  isLifted,
  isHighlighted,
  children,
  ...grip
}) {
  const styles = useStyles();
  // The row moves with a mouse, so letting go of a swipe would also click it.
  const [isSwiping, setSwiping] = useState(false);
  return (
    <Swipeable
      enabled={Boolean(grip.onRemove) && !isLifted}
      rightThreshold={REMOVE_AFTER_SWIPE}
      renderRightActions={renderRemoveSign}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillClose={() => setSwiping(false)}
      onSwipeableWillOpen={() => grip.onRemove?.({ passFocus: false })}
      containerStyle={[styles.frame, isLifted && styles.lifted]}
    >
      <View
        style={[
          styles.row,
          { height },
          isLifted && styles.liftedRow,
          isHighlighted && styles.highlighted,
        ]}
      >
        <ReorderGrip {...grip} />
        <View style={styles.content}>{children}</View>
        {isSwiping && <View style={styles.shield} />}
      </View>
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  frame: { borderRadius: RADIUS.input },
  lifted: { boxShadow: `0 6px 20px ${withAlpha('#000000', 0.22)}` },
  row: { flexDirection: 'row', backgroundColor: colors.background },
  liftedRow: { backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.tinted },
  content: { flex: 1, justifyContent: 'center' },
  shield: { position: 'absolute', inset: 0 },
  removeSign: {
    flex: 1,
    paddingHorizontal: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    backgroundColor: colors.danger,
  },
}));
