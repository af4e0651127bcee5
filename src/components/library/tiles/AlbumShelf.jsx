import { useMemo } from 'react';
import { listOfItems } from '../../../selection/picks.js';
import {
  SelectableList,
  useSelectableList,
} from '../../selection/useSelectableList.js';
import { AlbumTile } from './AlbumTile.jsx';
import { Shelf, SHELF_TILES, useShelfFit } from './Shelf.jsx';
import { BlankTile } from './Tile.jsx';

const LOADING = Array.from({ length: SHELF_TILES });

/** A Shelf of albums, which can be selected. Without `albums` it shows blanks. */
export function AlbumShelf({
  albums = LOADING,
  total = albums.length,
  minTileSize,
  captionOf,
  ...shelf
}) {
  const fit = useShelfFit(minTileSize);
  const { columns, size } = fit;
  const list = useMemo(
    () => ({ kind: 'albums', ...listOfItems(albums.slice(0, columns)) }),
    [albums, columns],
  );
  return (
    <SelectableList value={useSelectableList(list, { main: false })}>
      <Shelf fit={fit} total={total} {...shelf}>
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
      </Shelf>
    </SelectableList>
  );
}
