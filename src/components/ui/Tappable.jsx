import { useId } from 'react';
import { Platform, Pressable } from 'react-native';
import { useServices } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { shownName } from '../../i18n/index.js';
import { themedStyles } from '../../theme/theme.js';

// react-native-web presses on Space only for buttons, though these need it as much.
const SPACE_ROLES = /^(radio|switch|checkbox|tab|menuitem.*)$/;

/**
 * The base of every control. `feedback` is `shrink` for shapes with a fill of
 * their own, and `tint` for rows and bare icons. A double tap presses it once,
 * unless it `repeats`, as Next, a stepper and a switch do. A right click or the
 * menu key calls `onMenu`, or else does what a long press does.
 */
export function Tappable({
  label,
  role = 'button',
  feedback = 'tint',
  repeats,
  disabled,
  onPress,
  onLongPress,
  onMenu = onLongPress,
  style,
  ...rest
}) {
  const styles = useStyles();
  const { tapGuard } = useServices();
  const id = useId();
  // The shield takes the pointer off the control, which would make it blink.
  const isShielded = useStore(tapGuard.shield, spot => spot?.controlId === id);

  function pressOnSpace(event) {
    if (event.key === ' ' && !disabled) {
      event.preventDefault();
      onPress(event);
    }
  }

  // A finger that asks for the menu has already made its long press.
  function openMenu(event) {
    if (event.nativeEvent.pointerType !== 'touch') {
      event.preventDefault();
      onMenu();
    }
  }
  return (
    <Pressable
      role={role}
      aria-label={shownName(label)}
      // Phones have no aria-current, and would not say which tab or track it is.
      aria-selected={
        Platform.OS !== 'web' && rest['aria-current'] ? true : undefined
      }
      disabled={disabled}
      onPress={repeats ? onPress : onPress && tapGuard.guard(onPress, id)}
      onLongPress={onLongPress}
      onContextMenu={onMenu && openMenu}
      onKeyDown={SPACE_ROLES.test(role) ? pressOnSpace : undefined}
      style={({ pressed, hovered }) => [
        styles.base,
        (hovered || isShielded) && styles[`${feedback}Hovered`],
        style,
        pressed && styles[`${feedback}Pressed`],
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles(colors => ({
  base: Platform.select({
    web: {
      userSelect: 'none',
      outlineColor: colors.accent,
      transitionProperty: 'transform, background-color, opacity',
      transitionDuration: '120ms',
    },
    default: {},
  }),
  tintHovered: { backgroundColor: colors.hover },
  tintPressed: { backgroundColor: colors.hairline },
  shrinkHovered: { opacity: 0.92 },
  shrinkPressed: { transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.45 },
}));
