import { TextInput } from 'react-native';
import { VERBATIM } from '../../../components/ui/TextField.jsx';
import { RADIUS, TOUCH_SIZE } from '../../../theme/metrics.js';
import { themedStyles, useTheme } from '../../../theme/theme.js';
import { FONTS, TEXT_SCALE_MAX } from '../../../theme/typography.js';

/** An input as high as a Select, which the sentence around it labels. */
export function BoxedInput({ label, invalid, style, ...input }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      maxFontSizeMultiplier={TEXT_SCALE_MAX}
      placeholderTextColor={colors.tertiary}
      selectionColor={colors.glow}
      style={[styles.input, style, invalid && styles.invalid]}
      {...VERBATIM}
      {...input}
    />
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
