import mapValues from 'lodash/mapValues.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { shownName } from '../../i18n/index.js';
import { MADE_UP_NAMES } from '../../i18n/madeUpNames.js';
import { themedStyles } from '../../theme/theme.js';
import { TEXT_VARIANTS, largestScaleOf } from '../../theme/typography.js';

function MadeUpName({ name }) {
  // It follows a change of language even inside a tile that has no other words.
  useTranslation();
  return shownName(name);
}

/** `variant` names one of TEXT_VARIANTS; `tone` names a theme colour, or is a colour. */
export function Text({
  variant = 'body',
  tone = 'text',
  lines,
  style,
  children,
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
    >
      {MADE_UP_NAMES.has(children) ? <MadeUpName name={children} /> : children}
    </PaperText>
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
