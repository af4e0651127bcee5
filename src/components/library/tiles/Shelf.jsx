import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout.js';
import { useSize } from '../../../hooks/useSize.js';
import { Section } from '../../ui/Section.jsx';
import { fitTiles, TILE_GAP } from './Tile.jsx';

export const SHELF_TILES = 12;
const SWIPED = { columns: SHELF_TILES, size: 136 };
// Room for the ring of a focused or selected tile.
const RING_ROOM = 6;

/** The `columns` and `size` of a Shelf's tiles: swiped on a phone, and as many as fit on a wide screen. */
export function useShelfFit(minSize) {
  const { wide } = useLayout();
  const [{ width }, onLayout] = useSize();
  const fitting =
    width < 2 * minSize + TILE_GAP
      ? { columns: 1, size: minSize }
      : fitTiles(width, minSize);
  return { ...(wide && width > 0 ? fitting : SWIPED), onLayout };
}

/** A titled row of the tiles that `fit`. "See all" shows where those are fewer than the `total`. */
export function Shelf({ fit, total, onSeeAll, children, ...section }) {
  const { wide, gutter } = useLayout();
  const bleed = wide ? RING_ROOM : gutter;
  return (
    <Section {...section} onSeeAll={total > fit.columns ? onSeeAll : undefined}>
      <View onLayout={fit.onLayout}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={[styles.scroller, { marginHorizontal: -bleed }]}
          contentContainerStyle={[styles.row, { paddingHorizontal: bleed }]}
        >
          {children}
        </ScrollView>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginVertical: -RING_ROOM },
  row: { paddingVertical: RING_ROOM, gap: TILE_GAP },
});
