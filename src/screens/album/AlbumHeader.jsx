import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DownloadButton } from '../../components/downloads/DownloadButton.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import {
  describeRelease,
  describeSubject,
  describeTracks,
} from '../../components/library/facts.js';
import { PlayButtons } from '../../components/library/PlayButtons.jsx';
import { LikeRing } from '../../components/listening/LikeRing.jsx';
import { Stars } from '../../components/listening/Stars.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { firstYear } from '../../library/releases.js';
import { AlbumArtists } from './AlbumArtists.jsx';

export function AlbumHeader({ album }) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const release = describeRelease(t, album);
  return (
    <DetailHeader
      cover={describeSubject(t, { album }).cover}
      label={joinFacts(
        t(`releaseType.${album.releaseType ?? 'album'}`),
        firstYear(album),
        album.tracks[0]?.genres[0],
      )}
      title={album.title}
    >
      <AlbumArtists album={album} />
      {release !== '' && (
        <Text variant="caption" tone="secondary">
          {release}
        </Text>
      )}
      <Text variant="caption" tone="secondary">
        {describeTracks(t, album.tracks)}
      </Text>
      <Stars subject={{ album }} starSize={20} style={styles.stars} />
      <PlayButtons
        playTitle={t('playAlbum')}
        shuffleLabel={t('shuffleAlbum')}
        onPlay={options => library.play({ album }, options)}
      >
        <LikeRing subject={{ album }} />
        <DownloadButton subject={{ album }} />
      </PlayButtons>
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  stars: { marginTop: -2, marginBottom: -8 },
});
