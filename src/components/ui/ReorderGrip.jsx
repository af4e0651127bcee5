import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from './Icon.jsx';

// Not a Pressable: that would also grab on Enter, and after a delay that a quick drag outruns.
export function ReorderGrip({ gripRef, title, onGrab, onNudge, onRemove }) {
  const styles = useStyles();
  const { t } = useTranslation('player');
  const actions = [
    {
      name: 'up',
      label: t('reorder.up'),
      keys: ['ArrowUp'],
      run: () => onNudge(-1),
    },
    {
      name: 'down',
      label: t('reorder.down'),
      keys: ['ArrowDown'],
      run: () => onNudge(1),
    },
    {
      name: 'remove',
      label: t('common:remove'),
      keys: ['Delete', 'Backspace'],
      run: onRemove && (() => onRemove({ passFocus: true })),
    },
  ].filter(action => action.run);

  function handleKey(event) {
    const action = actions.find(({ keys }) => keys.includes(event.key));
    if (action && !event.shiftKey) {
      event.preventDefault();
      action.run();
    }
  }

  return (
    <View
      ref={gripRef}
      accessible
      tabIndex={0}
      role="button"
      aria-label={t('reorder.handle', { title })}
      aria-keyshortcuts={actions.map(({ keys }) => keys[0]).join(' ')}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      onKeyDown={handleKey}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => onGrab()}
      style={styles.grip}
    >
      <Icon glyph={GripVertical} size={18} tone="tertiary" />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  grip: {
    zIndex: 1,
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    ...Platform.select({
      web: {
        cursor: 'grab',
        touchAction: 'none',
        outlineColor: colors.accent,
        outlineOffset: -2,
      },
    }),
  },
}));
