import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useCurrentTrack, usePosition } from '../../hooks/usePlayer.js';
import { shareOf } from '../../playback/playhead.js';
import { BAR, RADIUS } from '../../theme/metrics.js';
import { DeviceBadge } from '../devices/DeviceBadge.jsx';
import { Cover } from '../ui/Cover.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { ProgressRing } from '../ui/Progress.jsx';
import { Tappable } from '../ui/Tappable.jsx';

const SIZE = BAR.height + 4;
/** About a point of the ring each, so that it redraws only when that shows. */
const RING_STEPS = 160;

function Ring({ track }) {
  const steps = usePosition(({ positionMs }) =>
    Math.round(shareOf(track, positionMs) * RING_STEPS),
  );
  return (
    <View style={styles.ring}>
      <ProgressRing value={steps / RING_STEPS} size={SIZE} />
    </View>
  );
}

/** The playing track in the phone's dock. It is one target, as two would not fit a thumb. */
export function DockDisc() {
  const { t } = useTranslation('player');
  const open = useOpenScreen();
  const track = useCurrentTrack();
  if (!track) {
    return null;
  }
  return (
    <View>
      <Tappable
        feedback="shrink"
        label={t('open', { title: track.title })}
        onPress={() => open('NowPlaying')}
        style={styles.round}
      >
        <FrostedPanel style={[styles.round, styles.disc]}>
          <Cover
            round
            artworkUrl={track.artworkUrl}
            name={track.albumTitle}
            size={SIZE - 10}
          />
        </FrostedPanel>
        <Ring track={track} />
      </Tappable>
      <DeviceBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: RADIUS.pill },
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute' },
});
