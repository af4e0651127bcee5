import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DownloadButton } from '../../components/downloads/DownloadButton.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import {
  describeSubject,
  describeTracks,
} from '../../components/library/facts.js';
import {
  PlayButtons,
  RingButton,
} from '../../components/library/PlayButtons.jsx';
import { Tappable } from '../../components/ui/Tappable.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';

function LikeAlbumButton({ album }) {
  const { t } = useTranslation('library');
  const { library, likes } = useListener();
  const liked = useSyncExternalStore(likes.subscribe, () =>
    album.tracks.every(likes.isLiked),
  );
  return (
    <RingButton
      icon={Heart}
      filled={liked}
      tone={liked ? 'accent' : 'text'}
      label={t(liked ? 'actions.unlikeAll' : 'actions.likeAll')}
      onPress={() => library.likeAll({ album }, !liked)}
    />
  );
}

export function AlbumHeader({ album }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { library } = useListener();
  return (
    <DetailHeader
      cover={describeSubject(t, { album }).cover}
      label={joinFacts(t('album'), album.year, album.tracks[0]?.genres[0])}
      title={album.title}
    >
      <Tappable
        feedback="shrink"
        onPress={() => navigation.navigate('Artist', { id: album.artistId })}
        style={styles.artist}
      >
        <Text variant="block" tone="accent">
          {album.artistName}
        </Text>
      </Tappable>
      <Text variant="caption" tone="secondary">
        {describeTracks(t, album.tracks)}
      </Text>
      <PlayButtons
        playTitle={t('playAlbum')}
        shuffleLabel={t('shuffleAlbum')}
        onPlay={options => library.play({ album }, options)}
      >
        <LikeAlbumButton album={album} />
        <DownloadButton subject={{ album }} />
      </PlayButtons>
    </DetailHeader>
  );
}

const styles = StyleSheet.create({
  // A thumb's height, reaching over the lines round it.
  artist: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minWidth: TOUCH_SIZE,
    paddingVertical: 11,
    marginVertical: -11,
  },
});
