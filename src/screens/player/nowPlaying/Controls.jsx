import Disc from 'lucide-react-native/icons/disc-3';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DevicesButton } from '../../../components/devices/DevicesButton.jsx';
import { RemoteLine } from '../../../components/devices/RemoteLine.jsx';
import { useRemoteDevice } from '../../../components/devices/useRemoteDevice.js';
import { ArtistLink } from '../../../components/library/ArtistLink.jsx';
import { LikeButton } from '../../../components/listening/LikeButton.jsx';
import { ArtistOrStatus } from '../../../components/player/ArtistOrStatus.jsx';
import { Scrubber } from '../../../components/player/Scrubber.jsx';
import {
  LyricsButton,
  QueueButton,
  SleepButton,
  SoundButton,
} from '../../../components/player/ToolButtons.jsx';
import { TransportButtons } from '../../../components/player/TransportButtons.jsx';
import { VolumeControl } from '../../../components/player/VolumeControl.jsx';
import { OutputButton } from '../../../components/speakers/OutputButton.jsx';
import { SpeakerLine } from '../../../components/speakers/SpeakerLine.jsx';
import { useSpeaker } from '../../../components/speakers/useSpeaker.js';
import { Button } from '../../../components/ui/Button.jsx';
import { Heading } from '../../../components/ui/Text.jsx';
import { HowPickedButton } from '../../../components/wave/HowPickedButton.jsx';
import { useLayout } from '../../../hooks/useLayout.js';
import { useLink } from '../../../hooks/useLink.js';
import { usePlayerState } from '../../../hooks/usePlayer.js';
import { NextPill } from './NextPill.jsx';

/** A shorter screen has no room for the pill that shows the next track. */
const TALL_FROM = 700;

/** Leads to the track's album. In the wave, "How it was picked" has its place. */
function AlbumPill({ track, style }) {
  const { t } = useTranslation('player');
  const link = useLink('Album', { id: track.albumId });
  const isFromWave = usePlayerState(state => state.current?.source === 'wave');
  if (isFromWave) {
    return null;
  }
  return (
    <Button
      compact
      kind="quiet"
      icon={Disc}
      title={t('showAlbum')}
      {...link}
      style={style}
    />
  );
}

/** Everything on Now Playing but the header and the cover. */
export function Controls({ track, style }) {
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const { wide, cramped, upright } = useLayout();
  const titleLines = upright || wide ? 2 : 1;
  const isAiry = wide && isTall;
  const isRemote = useRemoteDevice() !== null;
  const isOnSpeaker = useSpeaker() !== null;
  // A phone's own volume keys reach neither.
  const hasVolume = isRemote || isOnSpeaker || isAiry;
  return (
    <View style={[isAiry ? styles.airy : styles.snug, style]}>
      <View style={styles.words}>
        <Heading variant="title" lines={titleLines} style={styles.title}>
          {track.title}
        </Heading>
        <ArtistLink artistId={track.artistId} style={styles.centred}>
          <ArtistOrStatus track={track} style={styles.artist} />
        </ArtistLink>
        <SpeakerLine />
      </View>
      <RemoteLine />
      <View>
        <Scrubber
          times="below"
          height={isTall ? 56 : undefined}
          style={styles.scrubber}
        />
        <TransportButtons large withModes />
      </View>
      <View style={styles.pills}>
        <LikeButton
          worded={!cramped}
          track={track}
          style={!cramped && styles.like}
        />
        <AlbumPill track={track} style={styles.pill} />
        <HowPickedButton worded style={styles.pill} />
      </View>
      <View style={styles.tools}>
        <LyricsButton />
        {!isTall && <QueueButton />}
        <OutputButton />
        <DevicesButton />
        <SleepButton />
        <SoundButton />
      </View>
      {hasVolume && <VolumeControl />}
      {isTall && <NextPill />}
    </View>
  );
}

const styles = StyleSheet.create({
  snug: { gap: 10 },
  airy: { gap: 16 },
  words: { gap: 2 },
  title: { textAlign: 'center' },
  centred: { alignSelf: 'center' },
  artist: { textAlign: 'center', fontSize: 16, lineHeight: 22 },
  scrubber: { marginBottom: 5 },
  pills: {
    marginTop: 3,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 10,
  },
  like: { minWidth: 104 },
  pill: { flexGrow: 1 },
  tools: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
