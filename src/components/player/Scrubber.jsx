import identity from 'lodash/identity.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  usePlayer,
  usePlayerState,
  usePosition,
} from '../../hooks/usePlayer.js';
import { useStore } from '../../hooks/useStore.js';
import { clockTime } from '../../i18n/durations.js';
import { SEEK_STEP_MS } from '../../playback/winding.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { SLIDE_INSET, SlideArea } from '../ui/SlideArea.jsx';
import { Text } from '../ui/Text.jsx';
import { useOutline } from './useOutline.js';
import { Waveform } from './Waveform.jsx';

/** The position slider, drawn as the track's waveform. `times` puts the elapsed and remaining time `below` or `beside` it. */
export function Scrubber({ times, height = TOUCH_SIZE, style }) {
  const { t } = useTranslation('player');
  const player = usePlayer();
  const { positionMs, bufferedMs } = usePosition(identity);
  const current = usePlayerState(state => state.current);
  // Under a finger it stays with its track, though the next may have begun.
  const [held, setHeld] = useState(null);
  const item = held?.item ?? current;
  const { track } = item;
  const levels = useOutline(track.id);
  // Fetched ahead, so that the next track begins with its own line.
  useOutline(usePlayerState(state => state.next?.track.id));
  const planned = useStore(player.blend);
  // After a seek beyond the blend, the track plays to its end.
  const blend =
    item.id === current.id && positionMs < planned?.toMs ? planned : null;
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
          style={[styles.area, { height }]}
        >
          {() => (
            <Waveform
              track={track}
              levels={levels}
              positionMs={shownMs}
              bufferedMs={bufferedMs}
              blend={blend}
              height={height}
              style={styles.line}
            />
          )}
        </SlideArea>
        {times === 'beside' && remaining}
      </View>
      {times === 'below' && (
        <View style={styles.times}>
          {elapsed}
          <Text variant="time" tone="accent" lines={1} style={styles.blend}>
            {blend &&
              t(`blend.${blend.kind}`, { time: clockTime(blend.fromMs) })}
          </Text>
          {remaining}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  area: { flex: 1 },
  line: { marginHorizontal: SLIDE_INSET },
  blend: { flex: 1, textAlign: 'right' },
  times: {
    flexDirection: 'row',
    gap: 14,
    paddingHorizontal: SLIDE_INSET,
  },
});
