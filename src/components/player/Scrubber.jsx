import identity from 'lodash/identity.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import {
  usePlayer,
  usePlayerState,
  usePosition,
} from '../../hooks/usePlayer.js';
import { useReducedMotion } from '../../hooks/useReducedMotion.js';
import { clockTime } from '../../i18n/durations.js';
import { shareOf } from '../../playback/playhead.js';
import { SEEK_STEP_MS } from '../../playback/winding.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import { SLIDE_INSET, SlideArea } from '../ui/SlideArea.jsx';
import { Text } from '../ui/Text.jsx';
import { waveLine } from './waveLine.js';

const MAX_AMPLITUDE = 9;
const AMPLITUDE_PER_LENGTH = 1 / 36;
/** The line drifts with the position, so it needs no animation of its own. */
const DRIFT_CYCLE_MS = 30_000;

function Line({ track, length, positionMs, bufferedMs, drift }) {
  const { colors } = useTheme();
  const played = shareOf(track, positionMs);
  const buffered = Math.max(played, shareOf(track, bufferedMs));
  const { pointAt, pathBetween } = waveLine({
    trackId: track.id,
    left: SLIDE_INSET,
    length,
    middle: TOUCH_SIZE / 2,
    amplitude: Math.min(MAX_AMPLITUDE, length * AMPLITUDE_PER_LENGTH),
    drift,
  });
  const { x, y } = pointAt(played);
  return (
    <Svg
      width={length + 2 * SLIDE_INSET}
      height={TOUCH_SIZE}
      style={styles.line}
    >
      <G fill="none" strokeWidth={2.2} strokeLinecap="round">
        <Path
          d={pathBetween(played, 1)}
          stroke={colors.text}
          strokeOpacity={0.18}
        />
        <Path
          d={pathBetween(played, buffered)}
          stroke={colors.text}
          strokeOpacity={0.24}
        />
        <Path d={pathBetween(0, played)} stroke={colors.accent} />
      </G>
      <Circle cx={x} cy={y} r={9} fill={colors.accent} fillOpacity={0.24} />
      <Circle cx={x} cy={y} r={4} fill={colors.accent} />
    </Svg>
  );
}

/** The wavy position slider. `times` puts the elapsed and remaining time `below` or `beside` it. */
export function Scrubber({ times, style }) {
  const { t } = useTranslation('player');
  const player = usePlayer();
  const { positionMs, bufferedMs } = usePosition(identity);
  const current = usePlayerState(state => state.current);
  // Under a finger it stays with its track, though the next may have begun.
  const [held, setHeld] = useState(null);
  const item = held?.item ?? current;
  const { track } = item;
  const drift = useReducedMotion() ? 0 : positionMs / DRIFT_CYCLE_MS;
  const shownMs = Math.min(held?.positionMs ?? positionMs, track.durationMs);
  // Both times turn over at the same instant.
  const elapsedMs = shownMs - (shownMs % 1000);

  const time = text => (
    <Text aria-hidden variant="time" tone="secondary">
      {text}
    </Text>
  );
  const elapsed = time(clockTime(elapsedMs));
  const remaining = time(`−${clockTime(track.durationMs - elapsedMs)}`);

  return (
    <View style={style}>
      <View style={styles.row}>
        {times === 'beside' && elapsed}
        <SlideArea
          label={t('position')}
          value={shownMs / 1000}
          valueText={t('positionOf', {
            position: clockTime(shownMs),
            length: clockTime(track.durationMs),
          })}
          max={track.durationMs / 1000}
          step={0.1}
          nudge={SEEK_STEP_MS / 1000}
          onNudge={seconds => player.seekBy(seconds * 1000)}
          onGrab={() => setHeld({ item, positionMs })}
          onSlide={seconds => setHeld({ item, positionMs: seconds * 1000 })}
          onChange={seconds => player.seek(Math.round(seconds * 1000), item)}
          onRelease={() => setHeld(null)}
          style={styles.area}
        >
          {length => (
            <Line
              track={track}
              length={length}
              positionMs={shownMs}
              bufferedMs={bufferedMs}
              drift={drift}
            />
          )}
        </SlideArea>
        {times === 'beside' && remaining}
      </View>
      {times === 'below' && (
        <View style={styles.times}>
          {elapsed}
          {remaining}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  area: { flex: 1, height: TOUCH_SIZE },
  line: { position: 'absolute' },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SLIDE_INSET,
  },
});
