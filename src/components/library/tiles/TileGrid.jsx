import times from 'lodash/times.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout, usePageWidth } from '../../../hooks/useLayout.js';
import { Loading } from '../../ui/Loading.jsx';
import { PagedList } from '../paged/PagedList.jsx';
import { BlankTile, fitTiles, TILE_GAP } from './Tile.jsx';

// Three to a row on a phone.
const PHONE_TILE_SIZE = 92;

export const GridCell = ({ children }) => (
  <View style={styles.cell}>{children}</View>
);

export const LoadingTiles = ({ columns, ...tile }) => (
  <Loading style={styles.loading}>
    {times(columns * 2, key => (
      <GridCell key={key}>
        <BlankTile {...tile} />
      </GridCell>
    ))}
  </Loading>
);

/** Fills a page, and calls `children` with the `{ columns, size }` of the tiles that fit across it. */
export function TileGrid({ children }) {
  const { wide, gutter } = useLayout();
  const screen = useWindowDimensions();
  const [width, onLayout] = usePageWidth();
  const minSize = wide ? undefined : PHONE_TILE_SIZE * screen.fontScale;
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {width > 0 && children(fitTiles(width - 2 * gutter, minSize))}
    </View>
  );
}

/** A PagedList as a grid, whose tiles are drawn by `renderTile(item, size, position)`. */
export const PagedGrid = ({ renderTile, round, ...list }) => (
  <TileGrid>
    {({ columns, size }) => (
      <PagedList
        columns={columns}
        columnGap={TILE_GAP}
        blank={
          <GridCell>
            <BlankTile size={size} round={round} />
          </GridCell>
        }
        loading={<LoadingTiles columns={columns} size={size} round={round} />}
        renderItem={(item, position) => (
          <GridCell>{renderTile(item, size, position)}</GridCell>
        )}
        {...list}
      />
    )}
  </TileGrid>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { paddingBottom: 18 },
  loading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: TILE_GAP },
});
