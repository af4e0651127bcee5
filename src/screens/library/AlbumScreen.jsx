import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { TrackRow } from '../../components/library/TrackRow.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { usePlayer } from '../../hooks/usePlayer.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { playContext } from '../../library/library.js';
import { AlbumHeader } from './AlbumHeader.jsx';
import { ItemPage } from './ItemPage.jsx';

const discOf = track => track && (track.discNumber ?? 1);

function Album({ album }) {
  const { t } = useTranslation('library');
  const player = usePlayer();
  const { tracks, discSubtitles = [] } = album;
  const discHeading = number =>
    joinFacts(
      t('disc', { number }),
      discSubtitles.find(disc => disc.number === number)?.subtitle,
    );
  const hasDiscs =
    discSubtitles.length > 0 || discOf(tracks[0]) !== discOf(tracks.at(-1));
  // So that "Play album" sounds at once.
  useEffect(() => {
    tracks.slice(0, 1).forEach(track => player.prepare(track));
  }, [player, tracks]);
  const playFrom = index =>
    player.playTracks(tracks, { index, context: playContext({ album }) });

  const renderTrack = ({ item: track, index }) => (
    <>
      {hasDiscs && discOf(track) !== discOf(tracks[index - 1]) && (
        <GroupHeading style={styles.disc}>
          {discHeading(discOf(track))}
        </GroupHeading>
      )}
      <TrackRow onAlbum track={track} index={index} onPlay={playFrom} />
    </>
  );

  return (
    <PageFrame actions={<ActionsButton subject={{ album }} />}>
      <PageList
        data={tracks}
        renderItem={renderTrack}
        keyExtractor={track => track.id}
        ListHeaderComponent={<AlbumHeader album={album} />}
      />
    </PageFrame>
  );
}

export default function AlbumScreen({ route }) {
  return (
    <ItemPage kind="albums" id={route.params.id}>
      {album => <Album key={album.id} album={album} />}
    </ItemPage>
  );
}

const styles = StyleSheet.create({
  disc: { paddingTop: 16, paddingBottom: 4 },
});
