import clamp from 'lodash/clamp.js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DownloadsRow } from '../../components/downloads/DownloadsRow.jsx';
import { ImportOffer } from '../../components/imports/ImportOffer.jsx';
import { useImportOffer } from '../../components/imports/useImportOffer.js';
import {
  RecentAlbums,
  useRecentAlbums,
} from '../../components/library/RecentAlbums.jsx';
import {
  BlankTile,
  fitTiles,
  TILE_GAP,
} from '../../components/library/tiles/Tile.jsx';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { PlaylistShelf } from '../../components/playlists/PlaylistShelf.jsx';
import { Blank, Loading } from '../../components/ui/Loading.jsx';
import { keyOfRecent } from '../../home/recentsIn.js';
import { useLayout } from '../../hooks/useLayout.js';
import { JumpBackIn } from './JumpBackIn.jsx';
import { keyOfMix, Suggestions } from './Suggestions.jsx';
import { useHeldStill } from './useHeldStill.js';
import { useOwnShelves } from './useOwnShelves.js';
import { ListeningRows } from './YourWeek.jsx';

const TILE = { shareOfPage: 0.1, min: 140, max: 200 };
const ON_PHONE = { columns: 3, size: 136 };

const idOf = ({ id }) => id;

const BlankShelf = ({ columns, size }) => (
  <Loading style={styles.blankShelf}>
    <Blank width={150} height={24} />
    <View style={styles.blankTiles}>
      {Array.from({ length: columns }, (_, at) => (
        <BlankTile key={at} size={size} />
      ))}
    </View>
  </Loading>
);

function OwnShelves({ recents, mixes, forgotten, isInUse, width, tiles }) {
  return (
    <>
      <JumpBackIn
        recents={useHeldStill(recents, keyOfRecent, isInUse)}
        width={width}
      />
      <Suggestions
        mixes={useHeldStill(mixes, keyOfMix, isInUse)}
        forgotten={useHeldStill(forgotten, idOf, isInUse)}
        width={width}
        tiles={tiles}
      />
    </>
  );
}

const LibraryShelves = memo(({ tileSize }) => (
  <>
    <ImportOffer />
    <RecentAlbums minTileSize={tileSize} />
    <PlaylistShelf />
    <DownloadsRow />
  </>
));

/** All below the wave. They first show together, once it is known which there are. */
export function Shelves({ width, isInUse }) {
  const { wide } = useLayout();
  const { isAwaited, ...own } = useOwnShelves();
  const onlyDownloads = useOnlyDownloads();
  const offer = useImportOffer();
  // Asked for meanwhile.
  useRecentAlbums();
  const tiles =
    wide && width > 0
      ? fitTiles(width, clamp(width * TILE.shareOfPage, TILE.min, TILE.max))
      : ON_PHONE;
  return isAwaited || (offer.isAwaited && !onlyDownloads) ? (
    <BlankShelf {...tiles} />
  ) : (
    <>
      <OwnShelves {...own} isInUse={isInUse} width={width} tiles={tiles} />
      <LibraryShelves tileSize={tiles.size} />
      {!wide && <ListeningRows />}
    </>
  );
}

const styles = StyleSheet.create({
  blankShelf: { gap: 16, overflow: 'hidden' },
  blankTiles: { flexDirection: 'row', gap: TILE_GAP },
});
