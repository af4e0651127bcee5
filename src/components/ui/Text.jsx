import mapValues from 'lodash/mapValues.js';
import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { themedStyles } from '../../theme/theme.js';
import { TEXT_VARIANTS, largestScaleOf } from '../../theme/typography.js';

/** `variant` names one of TEXT_VARIANTS; `tone` names a theme colour, or is a colour. */
export function Text({
  variant = 'body',
  tone = 'text',
  lines,
  style,
  ...rest
}) {
  const tones = useTones();
  return (
    <PaperText
      numberOfLines={lines}
      maxFontSizeMultiplier={largestScaleOf(variant)}
      style={[
        variants[variant],
        tones[tone] ?? { color: tone },
        lines && styles.cut,
        style,
      ]}
      {...rest}
    />
  );
}

export function Heading({ level = 1, variant = 'page', ...rest }) {
  return <Text role="heading" aria-level={level} variant={variant} {...rest} />;
}

/** The small capitals over a group of rows or controls. */
export function GroupHeading(heading) {
  return <Heading level={2} variant="label" tone="secondary" {...heading} />;
}

const variants = StyleSheet.create(TEXT_VARIANTS);
// In a browser these become classes, where a plain object would be worked out at each drawing.
const useTones = themedStyles(colors =>
  mapValues(colors, color => ({ color })),
);
// A long right-to-left name loses its end, not its beginning.
const styles = StyleSheet.create({ cut: { writingDirection: 'auto' } });
