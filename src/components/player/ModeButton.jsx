import { themedStyles } from '../../theme/theme.js';
import { IconButton } from '../ui/IconButton.jsx';

/** An icon for something that can be on. It then gains a disc, so colour is not the only sign. */
export function ModeButton({ isOn, ...button }) {
  const styles = useStyles();
  return (
    <IconButton
      repeats
      iconSize={21}
      tone={isOn ? 'accent' : 'text'}
      style={isOn && styles.on}
      {...button}
    />
  );
}

const useStyles = themedStyles(colors => ({
  on: { backgroundColor: colors.wash },
}));
