import times from 'lodash/times.js';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '../../components/ui/Cover.jsx';
import { Picture } from '../../components/ui/Picture.jsx';
import { useArtworkUrl } from '../../hooks/useArtworkUrl.js';
import { fadeTo } from '../../theme/gradient.js';
import { useTheme } from '../../theme/theme.js';

const WALL = { rows: 3, columns: 4 };

function Photo({ artworkUrl, width }) {
  const uri = useArtworkUrl(artworkUrl, width);
  return (
    <View style={styles.photo}>
      {uri && <Picture artworkUrl={artworkUrl} uri={uri} />}
    </View>
  );
}

function CoverWall({ artworkUrls, width }) {
  const { length } = artworkUrls;
  // So that no cover lies above itself.
  const rowStep = WALL.columns % length === 0 ? length / 2 : WALL.columns;
  return (
    <View style={styles.wall}>
      {times(WALL.rows, row => (
        <View key={row} style={styles.wallRow}>
          {times(WALL.columns, column => (
            <Cover
              key={column}
              artworkUrl={artworkUrls[(row * rowStep + column) % length]}
              size={Math.round(width * 0.3)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/**
 * An artist's photo, or else a wall of their `covers`, in the page's top right corner. It fades into
 * the `tint` at the edges where words begin: below, and at its left where it `isBeside` them.
 */
export function ArtistBackdrop({
  artist,
  covers,
  tint,
  width,
  height,
  isBeside,
}) {
  const { colors } = useTheme();
  const statusBar = useSafeAreaInsets().top;
  const fade = (how, style) => (
    <View
      style={[styles.fade, fadeTo(tint ?? colors.background, how), style]}
    />
  );
  return (
    <View style={[styles.corner, { width, height }]}>
      <View style={styles.clip}>
        {artist.hasPicture ? (
          <Photo artworkUrl={artist.artworkUrl} width={width} />
        ) : (
          <CoverWall artworkUrls={covers} width={width} />
        )}
      </View>
      {fade({ from: 56 })}
      {isBeside
        ? fade({ degrees: 270, from: 58 })
        : fade({ degrees: 0 }, { height: statusBar * 2 })}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-end' },
  clip: { flex: 1, overflow: 'hidden' },
  // Past the picture's edge, of which rounding would leave a line.
  fade: { position: 'absolute', inset: -1 },
  // Faces are above the middle, so more is cut from the foot.
  photo: { width: '100%', height: '114%' },
  wall: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    transform: [{ rotate: '-9deg' }],
  },
  wallRow: { flexDirection: 'row', gap: 8 },
});
