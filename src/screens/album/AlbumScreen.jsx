import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { TrackList } from '../../components/library/TrackList.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { usePlayer } from '../../hooks/usePlayer.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { playContext } from '../../library/library.js';
import { AlbumHeader } from './AlbumHeader.jsx';
import { ItemPage } from '../library/ItemPage.jsx';

// The head of the page says these.
const SAID_ABOVE = ['album', 'year', 'genre', 'added'];
const BY_ONE_ARTIST = [...SAID_ABOVE, 'artist'];

const hasGuest = track => track.artistName !== track.albumArtistName;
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
  const whole = useMemo(() => ({ context: playContext({ album }) }), [album]);
  const playFrom = useCallback(
    (sorted, index) => player.playTracks(sorted, { index, ...whole }),
    [player, whole],
  );
  const discs = tracks.flatMap((track, position) =>
    hasDiscs && discOf(track) !== discOf(tracks[position - 1])
      ? { position, title: discHeading(discOf(track)) }
      : [],
  );

  return (
    <PageFrame actions={<ActionsButton subject={{ album }} />}>
      <TrackList
        onAlbum
        tracks={tracks}
        whole={whole}
        groups={discs}
        withoutColumns={tracks.some(hasGuest) ? SAID_ABOVE : BY_ONE_ARTIST}
        onPlay={playFrom}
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
