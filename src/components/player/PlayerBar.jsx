import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { useCurrentTrack } from '../../hooks/usePlayer.js';
import { BAR, RADIUS } from '../../theme/metrics.js';
import { DevicesButton } from '../devices/DevicesButton.jsx';
import { PlayHereButton } from '../devices/PlayHereButton.jsx';
import {
  useDeviceToBringFrom,
  useRemotePlace,
} from '../devices/useRemoteDevice.js';
import { LikeButton } from '../listening/LikeButton.jsx';
import { OutputButton } from '../speakers/OutputButton.jsx';
import { Cover } from '../ui/Cover.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { TappableOver } from '../ui/TappableOver.jsx';
import { Text } from '../ui/Text.jsx';
import { HowPickedButton } from '../wave/HowPickedButton.jsx';
import { ArtistOrStatus } from './ArtistOrStatus.jsx';
import { Scrubber } from './Scrubber.jsx';
import { LyricsButton, QueueButton, SleepButton } from './ToolButtons.jsx';
import { TransportButtons } from './TransportButtons.jsx';
import { MuteButton, VolumeControl } from './VolumeControl.jsx';

/** The player along the foot of a wide screen. */
export function PlayerBar({ hasSideQueue }) {
  const { t } = useTranslation('player');
  const open = useOpenScreen();
  const { roomy } = useLayout();
  const track = useCurrentTrack();
  const place = useRemotePlace();
  const source = useDeviceToBringFrom();
  if (!track) {
    return null;
  }
  return (
    <FrostedPanel role="region" aria-label={t('player')} style={styles.bar}>
      <TappableOver
        label={t('open', { title: track.title })}
        onPress={() => open('NowPlaying')}
        style={[styles.track, styles.rounded]}
      >
        <Cover
          artworkUrl={track.artworkUrl}
          name={track.albumTitle}
          size={56}
          style={styles.rounded}
        />
        <View style={styles.words}>
          <Text variant="row" lines={1}>
            {track.title}
          </Text>
          <ArtistOrStatus track={track} variant="caption" />
          {place && (
            <Text variant="caption" tone="accent" lines={1}>
              {place}
            </Text>
          )}
        </View>
      </TappableOver>
      <LikeButton track={track} />
      <TransportButtons withModes={roomy} />
      <Scrubber times={roomy ? 'beside' : undefined} style={styles.scrubber} />
      <View style={styles.tools}>
        {(roomy || !source) && <HowPickedButton />}
        {roomy && <LyricsButton />}
        <QueueButton opensBeside={hasSideQueue} />
        {source ? (
          <PlayHereButton device={source} isNamed style={styles.playHere} />
        ) : (
          <OutputButton />
        )}
        <DevicesButton />
        {roomy && <SleepButton />}
        {roomy ? <VolumeControl style={styles.volume} /> : <MuteButton />}
      </View>
    </FrostedPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: BAR.inset,
    marginTop: 0,
    padding: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  track: {
    width: '22%',
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  rounded: { borderRadius: RADIUS.card },
  words: { flex: 1, gap: 1 },
  scrubber: { flex: 1, marginHorizontal: 8 },
  tools: { flexDirection: 'row', alignItems: 'center' },
  playHere: { marginHorizontal: 6 },
  volume: { width: 148 },
});
