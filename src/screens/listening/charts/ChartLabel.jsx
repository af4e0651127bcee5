import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text.jsx';
import { BAR_TEXT_SCALE } from '../../../theme/typography.js';

const WIDTH = 64;
export const LABEL_HEIGHT = 20;

/** A small word in a chart, centred on `x` unless it has none. The chart's targets say it to a screen reader. */
export const ChartLabel = ({ x, top, tone = 'secondary', children }) => (
  <Text
    aria-hidden
    variant="small"
    tone={tone}
    maxFontSizeMultiplier={BAR_TEXT_SCALE}
    style={[
      styles.label,
      { top },
      x !== undefined && [styles.centred, { left: x - WIDTH / 2 }],
    ]}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    lineHeight: LABEL_HEIGHT,
    pointerEvents: 'none',
  },
  centred: { width: WIDTH, maxWidth: WIDTH, textAlign: 'center' },
});
