import { Platform } from 'react-native';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';

// react-native-web passes no `title` on, and that is what a browser shows under the pointer.
const tooltip = label =>
  Platform.select({ web: node => node?.setAttribute('title', label) });

/** A round control. `solid` makes it an accent disc; `label` is required. */
export function IconButton({
  icon,
  iconSize,
  size = TOUCH_SIZE,
  tone,
  filled,
  solid,
  style,
  ...rest
}) {
  const styles = useStyles();
  return (
    <Tappable
      ref={tooltip(rest.label)}
      feedback={solid ? 'shrink' : 'tint'}
      style={[
        styles.round,
        { width: size, height: size },
        solid && styles.solid,
        style,
      ]}
      {...rest}
    >
      <Icon
        glyph={icon}
        size={iconSize}
        tone={tone ?? (solid ? 'onAccent' : 'text')}
        filled={filled}
      />
    </Tappable>
  );
}

const useStyles = themedStyles(colors => ({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  solid: { backgroundColor: colors.accent },
}));
