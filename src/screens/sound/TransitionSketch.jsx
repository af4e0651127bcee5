import { StyleSheet, View } from 'react-native';
import Svg, { G, Polygon, Polyline } from 'react-native-svg';
import { useSize } from '../../hooks/useSize.js';
import { MAX_CROSSFADE_SEC } from '../../playback/sound/transitionPlan.js';
import { useTheme } from '../../theme/theme.js';

const HEIGHT = 48;
const MARGIN = 3;
const STEPS = 24;
/** The share of the width that the longest overlap takes up. */
const WIDEST_SHARE = 0.8;

const underneath = line =>
  [...line, [line.at(-1)[0], HEIGHT - MARGIN]].join(' ');

/** Two tracks' loudness over time, overlapping for `overlapSec`. */
export function TransitionSketch({ overlapSec }) {
  const { colors } = useTheme();
  const [{ width }, onLayout] = useSize();
  const overlapWidth = (overlapSec / MAX_CROSSFADE_SEC) * WIDEST_SHARE * width;
  const rise = Array.from({ length: STEPS + 1 }, (_, step) => [
    width / 2 + (step / STEPS - 0.5) * overlapWidth,
    HEIGHT -
      MARGIN -
      Math.sin((step / STEPS) * (Math.PI / 2)) * (HEIGHT - 2 * MARGIN),
  ]);
  const incoming = [...rise, [width - MARGIN, MARGIN]];
  const outgoing = incoming.map(([x, y]) => [width - x, y]);
  return (
    <View aria-hidden onLayout={onLayout} style={styles.frame}>
      <Svg width={width} height={HEIGHT} style={styles.picture}>
        <Polygon points={underneath(outgoing)} fill={colors.hover} />
        <Polygon points={underneath(incoming)} fill={colors.wash} />
        <G
          fill="none"
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Polyline
            points={outgoing.join(' ')}
            stroke={colors.text}
            strokeOpacity={0.55}
          />
          <Polyline points={incoming.join(' ')} stroke={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
  picture: { position: 'absolute' },
});
