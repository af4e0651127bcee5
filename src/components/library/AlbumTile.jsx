import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLink } from '../../hooks/useLink.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/metrics.js';
import { Cover } from '../ui/Cover.jsx';
import { Blank } from '../ui/Loading.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

export const TILE_GAP = 14;
const MIN_TILE_SIZE = 150;

/** How many tiles fill `width`, and the size of each. */
export function fitTiles(width, minSize = MIN_TILE_SIZE) {
  const columns = Math.max(
    2,
    Math.floor((width + TILE_GAP) / (minSize + TILE_GAP)),
  );
  return { columns, size: Math.floor((width + TILE_GAP) / columns - TILE_GAP) };
}

function Words({ title, caption }) {
  return (
    <View style={styles.words}>
      <Text variant="row" lines={1}>
        {title}
      </Text>
      <Text variant="caption" tone="secondary" lines={1}>
        {caption}
      </Text>
    </View>
  );
}

export const AlbumTile = memo(function AlbumTile({
  album,
  size,
  caption = album.artistName,
}) {
  const { sheets } = useServices();
  return (
    <Tappable
      feedback="shrink"
      {...useLink('Album', { id: album.id })}
      onLongPress={() => sheets.open('actions', { album })}
      style={[styles.tile, { width: size }]}
    >
      <Cover artworkUrl={album.artworkUrl} name={album.title} size={size} />
      <Words title={album.title} caption={caption} />
    </Tappable>
  );
});

export function BlankTile({ size }) {
  return (
    <View aria-hidden>
      <Blank width={size} height={size} radius={RADIUS.cover} />
      <Words
        title={<Blank width={size * 0.7} height={11} />}
        caption={<Blank width={size * 0.45} height={9} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.cover },
  words: { paddingTop: 8, gap: 1 },
});
