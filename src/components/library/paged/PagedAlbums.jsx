import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../i18n/joinFacts.js';
import { AlbumTile } from '../tiles/AlbumTile.jsx';
import { sortedValue } from '../sortedValue.js';
import { PagedGrid } from '../tiles/TileGrid.jsx';

/** A PagedList of albums, as a grid that fills its width. */
export function PagedAlbums(list) {
  const { t } = useTranslation();
  const captionOf = album =>
    joinFacts(sortedValue(t, album, list.sorting.sort), album.artistName);
  return (
    <PagedGrid
      kind="albums"
      renderTile={(album, size, index) => (
        <AlbumTile
          album={album}
          index={index}
          size={size}
          caption={captionOf(album)}
        />
      )}
      {...list}
    />
  );
}
