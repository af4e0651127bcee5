import clamp from 'lodash/clamp.js';
import uniq from 'lodash/uniq.js';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { PullToRefresh } from '../../components/ui/PullToRefresh.jsx';
import { TintedFrame } from '../../components/ui/TintedFrame.jsx';
import { useLayout, usePagePadding } from '../../hooks/useLayout.js';
import { useTint } from '../../hooks/useTint.js';
import { ItemPage } from '../library/ItemPage.jsx';
import { ArtistBackdrop } from './ArtistBackdrop.jsx';
import { ArtistHeader } from './ArtistHeader.jsx';
import { ArtistSections } from './ArtistSections.jsx';
import { useTopTracks } from './TopTracks.jsx';

// Fewer make a round mosaic beside the name.
const WALL_FROM_COVERS = 3;
// The page's bar lies over the picture's top, and its last few points are faded out.
const UNSEEN_HEIGHT = 62;

/** The size of the `backdrop`, and the style that keeps the `header`'s words off it. */
function useBackdropLayout(pageWidth) {
  const { wide, upright, gutter } = useLayout();
  const { top } = useSafeAreaInsets();
  if (!wide && upright) {
    const height = Math.min(pageWidth * 0.82, 380);
    return {
      backdrop: { width: pageWidth, height: height + top },
      header: { paddingTop: height - UNSEEN_HEIGHT },
    };
  }
  const width = Math.round(Math.min(pageWidth * 0.46, 900));
  const height = Math.round(clamp(width * 0.64, 260, 520));
  return {
    backdrop: { width, height, isBeside: true },
    header: {
      minHeight: height - UNSEEN_HEIGHT,
      marginRight: width - gutter,
      justifyContent: 'flex-end',
    },
  };
}

function Artist({ artist, topTracks, pageWidth }) {
  const padding = usePagePadding();
  const tint = useTint(artist.artworkUrl);
  const { backdrop, header } = useBackdropLayout(pageWidth);
  const covers = uniq(artist.albums.flatMap(album => album.artworkUrl ?? []));
  const hasBackdrop = artist.hasPicture || covers.length >= WALL_FROM_COVERS;
  return (
    <TintedFrame
      tint={tint}
      picture={
        hasBackdrop && (
          <ArtistBackdrop
            artist={artist}
            covers={covers}
            tint={tint}
            {...backdrop}
          />
        )
      }
      actions={<ActionsButton subject={{ artist }} />}
    >
      {scrolling => (
        <ScrollView
          refreshControl={<PullToRefresh />}
          contentContainerStyle={padding}
          {...scrolling}
        >
          <View style={hasBackdrop && header}>
            <ArtistHeader
              artist={artist}
              covers={hasBackdrop ? undefined : covers}
            />
          </View>
          <ArtistSections
            artist={artist}
            topTracks={topTracks}
            pageWidth={pageWidth}
          />
        </ScrollView>
      )}
    </TintedFrame>
  );
}

export default function ArtistScreen({ route }) {
  const { id } = route.params;
  // Asked for beside the artist, not after.
  const topTracks = useTopTracks(id);
  return (
    <ItemPage kind="artists" id={id}>
      {(artist, width) => (
        <Artist
          key={id}
          artist={artist}
          topTracks={topTracks}
          pageWidth={width}
        />
      )}
    </ItemPage>
  );
}
