import Heart from 'lucide-react-native/icons/heart';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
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
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { firstYear } from '../../library/releases.js';
import { AlbumArtists } from './AlbumArtists.jsx';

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
