import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import {
  usePlayer,
  usePlayerState,
  usePosition,
} from '../../hooks/usePlayer.js';
import { shareOf } from '../../playback/playhead.js';
import { BAR, RADIUS } from '../../theme/metrics.js';
import { BAR_TEXT_SCALE, FONTS } from '../../theme/typography.js';
import { DeviceBadge } from '../devices/DeviceBadge.jsx';
import { useRemoteDevice } from '../devices/useRemoteDevice.js';
import { useSpeaker } from '../speakers/useSpeaker.js';
import { Cover } from '../ui/Cover.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { ProgressRing } from '../ui/Progress.jsx';
import { TappableOver } from '../ui/TappableOver.jsx';
import { Text } from '../ui/Text.jsx';
import { ArtistOrStatus } from './ArtistOrStatus.jsx';
import { PlayButton } from './PlayButton.jsx';
import { useSwipeToSkip } from './useSwipeToSkip.js';

const DISC_SIZE = BAR.height - 4;
/** About a point of the ring each, so that it redraws only when that shows. */
const RING_STEPS = 150;
const ONE_LINE = { lines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE };
const SKIPS = ['next', 'previous'];

function Ring({ track }) {
  const steps = usePosition(({ positionMs }) =>
    Math.round(shareOf(track, positionMs) * RING_STEPS),
  );
  return <ProgressRing value={steps / RING_STEPS} size={DISC_SIZE} />;
}

/** The title, over the artist or else the device or speaker that the music is on. */
function Words({ track }) {
  const [device, speaker] = [useRemoteDevice(), useSpeaker()];
  const outputName = usePlayerState(state => state.outputName);
  const place = device ? (outputName ?? device.name) : speaker?.name;
  const caption = { ...ONE_LINE, variant: 'caption', style: styles.caption };
  return (
    <>
      <Text {...ONE_LINE} variant="row" style={styles.title}>
        {track.title}
      </Text>
      {place ? (
        <Text {...caption} tone="accent">
          {place}
        </Text>
      ) : (
        <ArtistOrStatus {...caption} track={track} />
      )}
    </>
  );
}

/** The playing track in the phone's dock. A tap opens the player, and a swipe skips. */
export function Bead({ track, style }) {
  const { t } = useTranslation('player');
  const open = useOpenScreen();
  const player = usePlayer();
  const { cramped } = useLayout();
  const swipe = useSwipeToSkip();
  return (
    <FrostedPanel
      role="region"
      aria-label={t('player')}
      style={[styles.bead, swipe.areaStyle, style]}
      {...swipe.handlers}
    >
      <TappableOver
        label={t('open', { title: track.title })}
        accessibilityActions={SKIPS.map(name => ({ name, label: t(name) }))}
        onAccessibilityAction={({ nativeEvent }) =>
          player[nativeEvent.actionName]()
        }
        onPress={() => open('NowPlaying')}
        style={[styles.track, !cramped && styles.fill]}
      >
        <View>
          <Ring track={track} />
          <Cover
            round
            artworkUrl={track.artworkUrl}
            name={track.albumTitle}
            size={DISC_SIZE - 8}
            style={styles.cover}
          />
          <DeviceBadge />
        </View>
        {!cramped && (
          <View style={styles.words}>
            <Animated.View style={swipe.followingStyle}>
              <Words track={track} />
            </Animated.View>
          </View>
        )}
      </TappableOver>
      <PlayButton solid={false} iconSize={20} />
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  bead: {
    paddingRight: 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
  },
  track: {
    padding: 3,
    paddingRight: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    borderRadius: RADIUS.pill,
  },
  fill: { flex: 1 },
  cover: { position: 'absolute', top: 4, left: 4 },
  // The pause is drawn smaller than its target, which leaves the title a little more room.
  words: { flex: 1, marginRight: -8, overflow: 'hidden' },
  title: { fontFamily: FONTS.semibold, fontSize: 13.5, lineHeight: 18 },
  caption: { fontSize: 12.5, lineHeight: 16 },
});
