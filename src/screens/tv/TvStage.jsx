import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRemotePlace } from '../../components/devices/useRemoteDevice.js';
import { ArtistOrStatus } from '../../components/player/ArtistOrStatus.jsx';
import { Scrubber } from '../../components/player/Scrubber.jsx';
import { PlayButton } from '../../components/player/PlayButton.jsx';
import { Cover } from '../../components/ui/Cover.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { usePlayer } from '../../hooks/usePlayer.js';
import { useSize } from '../../hooks/useSize.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { FIRST_FOCUS } from './TvFrame.jsx';

// The page is zoomed, so the cover needs more pixels than its size says.
const COVER_PIXELS = 544;

/** Takes the height that the words and controls leave, which is less under a banner. */
function StageCover({ track }) {
  const [{ height }, onLayout] = useSize();
  return (
    <View onLayout={onLayout} style={styles.coverRoom}>
      {height > 0 && (
        <Cover
          artworkUrl={track.artworkUrl}
          name={track.albumTitle}
          size={track.artworkUrl ? COVER_PIXELS : height}
          style={[styles.cover, { width: height, height }]}
        />
      )}
    </View>
  );
}

/** The playing track, large, over its controls. `children` are further buttons. */
export function TvStage({ track, source, withPrevious, children }) {
  const { t } = useTranslation('player');
  const player = usePlayer();
  const place = useRemotePlace();
  const skip = (name, icon) => (
    <IconButton filled icon={icon} label={t(name)} onPress={player[name]} />
  );
  return (
    <>
      <StageCover track={track} />
      <Text variant="label" tone="secondary" lines={1} style={styles.source}>
        {joinFacts(source, place)}
      </Text>
      <Heading variant="title" lines={1} style={styles.title}>
        {track.title}
      </Heading>
      <ArtistOrStatus track={track} style={styles.artist} />
      <Scrubber times="beside" style={styles.forKeys} />
      <View style={styles.buttons}>
        {withPrevious && skip('previous', SkipBack)}
        <View {...FIRST_FOCUS}>
          <PlayButton size={48} />
        </View>
        {skip('next', SkipForward)}
        <View style={styles.rest}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  coverRoom: { flex: 1, maxHeight: 320 },
  cover: {
    position: 'absolute',
    boxShadow: '0 16px 48px #00000066',
  },
  // Zoom throws off where a pointer lands on it.
  forKeys: { pointerEvents: 'none' },
  source: { marginTop: 14 },
  title: { fontSize: 36, lineHeight: 46 },
  artist: { fontSize: 18, lineHeight: 24, marginBottom: 4 },
  buttons: {
    marginTop: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  rest: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 10 },
});
