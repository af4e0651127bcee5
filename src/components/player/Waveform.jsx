import clamp from 'lodash/clamp.js';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { useSize } from '../../hooks/useSize.js';
import { shareOf } from '../../playback/playhead.js';
import { gradient } from '../../theme/gradient.js';
import { RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles, useTheme } from '../../theme/theme.js';
import { loudnessPath } from './loudnessPath.js';
import { waveLine } from './waveLine.js';

const PLAIN = { maxAmplitude: 9, amplitudePerLength: 1 / 36, stroke: 2.2 };
/** The plain line drifts with the position, so it needs no animation of its own. */
const DRIFT_CYCLE_MS = 30_000;

/** The line's `path` and `stroke`, and the height `y` at which the knob rides on it. */
function useLine({ track, levels, positionMs, length, height }) {
  const isReduced = useReducedMotion();
  const middle = height / 2;
  const measured = useMemo(() => {
    const spacing = Math.max(3.6, height / 12);
    const amplitude = middle - 7;
    return (
      levels?.length > 0 && {
        path: loudnessPath({ levels, length, middle, amplitude, spacing }),
        stroke: clamp(spacing / 2.8, 1.6, 3.4),
        y: middle,
      }
    );
  }, [levels, length, height, middle]);
  if (measured) {
    return measured;
  }
  const { path, heightAt } = waveLine({
    trackId: track.id,
    length,
    middle,
    amplitude: Math.min(PLAIN.maxAmplitude, length * PLAIN.amplitudePerLength),
    drift: isReduced ? 0 : positionMs / DRIFT_CYCLE_MS,
  });
  const y = heightAt(shareOf(track, positionMs));
  return { path, stroke: PLAIN.stroke, y };
}

const Stroke = memo(({ length, height, ...path }) => (
  <Svg width={length} height={height}>
    <Path fill="none" strokeLinejoin="round" {...path} />
  </Svg>
));

/**
 * A track's position on a line that swings with its loudness `levels`; without them, on a plain one.
 * `blend` is the stretch `{ fromMs, toMs }` in which it gives way to the next track.
 */
export function Waveform({
  track,
  levels,
  positionMs,
  bufferedMs = track.durationMs,
  blend,
  height = TOUCH_SIZE,
  style,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [{ width: length }, onLayout] = useSize();
  const line = useLine({ track, levels, positionMs, length, height });
  const xOf = timeMs => shareOf(track, timeMs) * length;
  const halo = clamp(Math.round(height / 5) * 2, 18, 40);

  // A tick only uncovers more of a picture that is already drawn.
  const upTo = (timeMs, colour, opacity) => (
    <View style={[styles.layer, { width: xOf(timeMs) }]}>
      <Stroke
        length={length}
        height={height}
        d={line.path}
        strokeWidth={line.stroke}
        stroke={colour}
        strokeOpacity={opacity}
      />
    </View>
  );
  const knob = {
    width: halo,
    height: halo,
    left: xOf(positionMs) - halo / 2,
    top: line.y - halo / 2,
  };
  const blendSpan = blend && {
    left: xOf(blend.fromMs),
    width: xOf(blend.toMs) - xOf(blend.fromMs),
  };
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.frame, { height }, style]}
    >
      {length > 0 && (
        <>
          {blend && <View style={[styles.blend, blendSpan]} />}
          {upTo(track.durationMs, colors.text, 0.22)}
          {upTo(
            Math.min(bufferedMs, blend?.toMs ?? Infinity),
            colors.text,
            0.2,
          )}
          {upTo(positionMs, colors.accent, 1)}
          <View style={[styles.knob, knob]}>
            <View style={styles.dot} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ accent, glow }) => ({
  frame: { pointerEvents: 'none' },
  layer: { position: 'absolute', overflow: 'hidden' },
  blend: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    borderLeftWidth: 1.5,
    borderColor: accent,
    ...gradient(
      `radial-gradient(ellipse farthest-side at 0% 50%, ${withAlpha(glow, 0.42)}, ${withAlpha(glow, 0)})`,
    ),
  },
  knob: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: withAlpha(accent, 0.24),
  },
  dot: {
    width: '50%',
    height: '50%',
    borderRadius: RADIUS.pill,
    backgroundColor: accent,
  },
}));
