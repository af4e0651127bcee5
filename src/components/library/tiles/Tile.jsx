import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../../theme/metrics.js';
import { Blank } from '../../ui/Loading.jsx';
import { Mosaic } from '../../ui/Mosaic.jsx';
import { Tappable } from '../../ui/Tappable.jsx';
import { Text } from '../../ui/Text.jsx';

export const TILE_GAP = 14;
const MIN_TILE_SIZE = 150;
const SMALL_WORDS_UNDER_SIZE = 130;
const NO_MOSAIC = [];

/** How many tiles fill `width`, and the size of each. */
export function fitTiles(width, minSize = MIN_TILE_SIZE) {
  const columns = Math.max(
    2,
    Math.floor((width + TILE_GAP) / (minSize + TILE_GAP)),
  );
  return { columns, size: Math.floor((width + TILE_GAP) / columns - TILE_GAP) };
}

function Words({ title, caption, size, centred }) {
  const small = size < SMALL_WORDS_UNDER_SIZE;
  const place = centred && styles.centred;
  return (
    <View style={styles.words}>
      <Text variant="row" lines={1} style={[place, small && styles.smallTitle]}>
        {title}
      </Text>
      <Text
        variant="caption"
        tone="secondary"
        lines={1}
        style={[place, small && styles.smallCaption]}
      >
        {caption}
      </Text>
    </View>
  );
}

/** A picture over a title and a caption: a mosaic of `artworkUrls`, or else the `artworkUrl`. */
export function Tile({
  title,
  caption,
  artworkUrls = NO_MOSAIC,
  artworkUrl = artworkUrls[0],
  size,
  round,
  children,
  ...press
}) {
  return (
    <Tappable
      feedback="shrink"
      style={[styles.tile, { width: size }]}
      {...press}
    >
      <Mosaic
        name={title}
        artworkUrl={artworkUrl}
        artworkUrls={artworkUrls}
        size={size}
        round={round}
      />
      <Words title={title} caption={caption} size={size} centred={round} />
      {children}
    </Tappable>
  );
}

export function BlankTile({ size, round }) {
  return (
    <View aria-hidden style={{ width: size }}>
      <Blank
        width={size}
        height={size}
        radius={round ? RADIUS.pill : RADIUS.cover}
      />
      <Words
        title={<Blank width={size * 0.7} height={11} />}
        caption={<Blank width={size * 0.45} height={9} />}
        size={size}
        centred={round}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.cover },
  words: { paddingTop: 8, gap: 1 },
  centred: { textAlign: 'center' },
  smallTitle: { fontSize: 14, lineHeight: 18 },
  smallCaption: { fontSize: 12.5, lineHeight: 16 },
});
