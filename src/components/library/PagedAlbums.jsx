import times from 'lodash/times.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { useSize } from '../../hooks/useSize.js';
import { Loading } from '../ui/Loading.jsx';
import { AlbumTile, BlankTile, fitTiles, TILE_GAP } from './AlbumTile.jsx';
import { PagedList } from './PagedList.jsx';

const Cell = ({ children }) => <View style={styles.cell}>{children}</View>;

/** A PagedList of albums, as a grid that fills its width. */
export function PagedAlbums(list) {
  const { wide, gutter } = useLayout();
  const windowWidth = useWindowDimensions().width;
  const [measured, onLayout] = useSize();
  // On a phone the grid is as wide as the window, and need not wait to be measured.
  const width = measured.width || (wide ? 0 : windowWidth);
  const { columns, size } = fitTiles(width - 2 * gutter);
  const blank = key => (
    <Cell key={key}>
      <BlankTile size={size} />
    </Cell>
  );
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {width > 0 && (
        <PagedList
          kind="albums"
          columns={columns}
          columnGap={TILE_GAP}
          blank={blank()}
          loading={
            <Loading style={styles.loading}>
              {times(columns * 2, blank)}
            </Loading>
          }
          renderItem={album => (
            <Cell>
              <AlbumTile album={album} size={size} />
            </Cell>
          )}
          {...list}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { paddingBottom: 18 },
  loading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: TILE_GAP },
});
