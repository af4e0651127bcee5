import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useSize } from '../../hooks/useSize.js';
import { listOfItems } from '../../selection/picks.js';
import {
  SelectableList,
  useSelectableList,
} from '../selection/useSelectableList.js';
import { Section } from '../ui/Section.jsx';
import { AlbumTile } from './AlbumTile.jsx';
import { BlankTile, fitTiles, TILE_GAP } from './Tile.jsx';

export const SHELF_ALBUMS = 12;
const SWIPED = { columns: SHELF_ALBUMS, size: 136 };
const LOADING = Array.from({ length: SHELF_ALBUMS });

/**
 * A titled row of albums: swiped on a phone, and as many as fit on a wide screen.
 * "See all" shows where some are left out. Without `albums` it shows blanks.
 */
export function AlbumShelf({
  title,
  albums = LOADING,
  total = albums.length,
  captionOf,
  onSeeAll,
}) {
  const { wide, gutter } = useLayout();
  const [{ width }, onLayout] = useSize();
  const { columns, size } = wide && width > 0 ? fitTiles(width) : SWIPED;
  const list = useMemo(
    () => ({ kind: 'albums', ...listOfItems(albums.slice(0, columns)) }),
    [albums, columns],
  );
  const handle = useSelectableList(list, { main: false });
  return (
    <Section title={title} onSeeAll={total > columns ? onSeeAll : undefined}>
      <View onLayout={onLayout}>
        <SelectableList value={handle}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={{ marginHorizontal: -gutter }}
            contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
          >
            {albums
              .slice(0, columns)
              .map((album, index) =>
                album ? (
                  <AlbumTile
                    key={album.id}
                    album={album}
                    index={index}
                    size={size}
                    caption={captionOf?.(album)}
                  />
                ) : (
                  <BlankTile key={index} size={size} />
                ),
              )}
          </ScrollView>
        </SelectableList>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { gap: TILE_GAP } });
