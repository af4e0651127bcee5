import clamp from 'lodash/clamp.js';
import { useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { TrackList } from '../../components/library/TrackList.jsx';
import { FOOT_CLEARANCE } from '../../components/table/columns.js';
import { TintedFrame } from '../../components/ui/TintedFrame.jsx';
import { useIsComputer } from '../../hooks/useLayout.js';
import { usePlayer } from '../../hooks/usePlayer.js';
import { useTint } from '../../hooks/useTint.js';
import { playContext } from '../../library/library.js';
import { SECTION_GAP } from '../../theme/metrics.js';
import { ItemPage } from '../library/ItemPage.jsx';
import { AlbumCredits, hasCredits } from './AlbumCredits.jsx';
import { AlbumHeader } from './AlbumHeader.jsx';
import { headingsOf } from './headings.jsx';
import { MoreByArtist } from './MoreByArtist.jsx';

// The head of the page says these.
const SAID_ABOVE = ['album', 'year', 'genre', 'added'];
const BY_ONE_ARTIST = [...SAID_ABOVE, 'artist'];
const SIDE = { fromPageWidth: 1000, share: 0.3, min: 330, max: 560 };

const hasGuest = track => track.artistName !== track.albumArtistName;

/** Credits and more by the artist: in a column of `width` beside the tracks, or else below them. */
function About({ album, width }) {
  const below = [styles.below, useIsComputer() && styles.belowTable];
  return (
    <View style={[styles.about, width ? { width } : below]}>
      {hasCredits(album) && <AlbumCredits album={album} />}
      <MoreByArtist album={album} minTileSize={width && width / 4} />
    </View>
  );
}

function Album({ album, pageWidth }) {
  const player = usePlayer();
  const { tracks } = album;
  // So that "Play album" sounds at once.
  useEffect(() => {
    tracks.slice(0, 1).forEach(track => player.prepare(track));
  }, [player, tracks]);
  const whole = useMemo(() => ({ context: playContext({ album }) }), [album]);
  const playFrom = useCallback(
    (some, index = 0) => player.playTracks(some, { index, ...whole }),
    [player, whole],
  );
  const headings = useMemo(
    () => headingsOf(album, playFrom),
    [album, playFrom],
  );
  const hasAbout = hasCredits(album) || album.moreByArtist?.length > 0;
  const hasSide = useIsComputer() && pageWidth >= SIDE.fromPageWidth;
  const sideWidth = clamp(pageWidth * SIDE.share, SIDE.min, SIDE.max);

  return (
    <TintedFrame
      tint={useTint(album.artworkUrl)}
      actions={<ActionsButton subject={{ album }} />}
    >
      {scrolling => (
        <TrackList
          onAlbum
          tracks={tracks}
          whole={whole}
          withoutColumns={tracks.some(hasGuest) ? SAID_ABOVE : BY_ONE_ARTIST}
          onPlay={playFrom}
          ListHeaderComponent={<AlbumHeader album={album} />}
          besideTable={
            hasAbout && hasSide && <About album={album} width={sideWidth} />
          }
          ListFooterComponent={hasAbout && !hasSide && <About album={album} />}
          {...headings}
          {...scrolling}
        />
      )}
    </TintedFrame>
  );
}

export default function AlbumScreen({ route }) {
  return (
    <ItemPage kind="albums" id={route.params.id}>
      {(album, width) => (
        <Album key={album.id} album={album} pageWidth={width} />
      )}
    </ItemPage>
  );
}

const styles = StyleSheet.create({
  about: { gap: SECTION_GAP },
  below: { paddingTop: SECTION_GAP },
  // The room that a table leaves for the selection's bar belongs at the page's foot.
  belowTable: { marginTop: -FOOT_CLEARANCE, paddingBottom: FOOT_CLEARANCE },
});
