import ListEnd from 'lucide-react-native/icons/list-end';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DownloadButton } from '../../components/downloads/DownloadButton.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import {
  describeRelease,
  describeSubject,
  describeTracks,
} from '../../components/library/facts.js';
import {
  PlayButtons,
  RingButton,
} from '../../components/library/PlayButtons.jsx';
import { LikeRing } from '../../components/listening/LikeRing.jsx';
import { Stars } from '../../components/listening/Stars.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useIsComputer, useLayout } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { firstYear, mainGenres } from '../../library/releases.js';
import { AlbumArtists } from './AlbumArtists.jsx';
import { FormatBadge } from '../../components/library/FormatBadge.jsx';

export function AlbumHeader({ album }) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const { wide, cramped } = useLayout();
  const release = describeRelease(t, album);
  const badge = <FormatBadge tracks={album.tracks} />;
  const stars = (
    <Stars
      subject={{ album }}
      starSize={20}
      buttonSize={useIsComputer() ? 28 : undefined}
      style={wide && styles.starsBeside}
    />
  );
  return (
    <DetailHeader
      large
      cover={describeSubject(t, { album }).cover}
      label={joinFacts(
        t(`releaseType.${album.releaseType ?? 'album'}`),
        firstYear(album),
        mainGenres(album.tracks)[0],
      )}
      title={album.title}
    >
      <AlbumArtists album={album} />
      <View style={styles.facts}>
        <Text variant="caption" tone="secondary" style={styles.cut}>
          {joinFacts(release, describeTracks(t, album.tracks))}
        </Text>
        {(wide || cramped) && badge}
      </View>
      {!wide && (
        <View style={styles.starsAndBadge}>
          {stars}
          {!cramped && badge}
        </View>
      )}
      <View style={wide && styles.controls}>
        <PlayButtons
          playTitle={t('playAlbum')}
          shuffleLabel={t('shuffleAlbum')}
          onPlay={options => library.play({ album }, options)}
        >
          {wide && (
            <RingButton
              icon={ListEnd}
              label={t('queueAlbum')}
              onPress={() => library.addToQueue({ album })}
            />
          )}
          <LikeRing subject={{ album }} />
          <DownloadButton subject={{ album }} />
        </PlayButtons>
        {wide && stars}
      </View>
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  facts: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 6,
  },
  cut: { flexShrink: 1 },
  controls: {
    marginTop: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 24,
  },
  starsAndBadge: {
    marginTop: -2,
    marginBottom: -10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
  starsBeside: { alignSelf: 'center', marginTop: 10 },
});
