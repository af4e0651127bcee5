import { useTranslation } from 'react-i18next';
import { ArtistTile } from '../../components/library/tiles/ArtistTile.jsx';
import { EmptyLibrary } from '../../components/library/EmptyLibrary.jsx';
import { PagedAlbums } from '../../components/library/paged/PagedAlbums.jsx';
import { PagedTracks } from '../../components/library/paged/PagedTracks.jsx';
import { PagedGrid } from '../../components/library/tiles/TileGrid.jsx';
import {
  orderOf,
  useSorting,
  useTrackSorting,
} from '../../components/library/useSorting.js';
import { FilteredTab } from './FilteredTab.jsx';
import { SectionHead } from './LibraryHead.jsx';
import { shortcutsOver } from './Shortcuts.jsx';

const ALBUM_SORTS = ['title', 'artist', 'year', 'added', 'rating'];

export function ArtistsTab() {
  const { t } = useTranslation('library');
  return (
    <>
      <SectionHead title={t('tabs.artists')} />
      <PagedGrid
        round
        kind="artists"
        sorting={useSorting('artists', ['name', 'size'])}
        renderTile={(artist, size) => (
          <ArtistTile artist={artist} size={size} />
        )}
        header={shortcutsOver}
        empty={<EmptyLibrary />}
      />
    </>
  );
}

export function AlbumsTab() {
  const sorting = useSorting('albums', ALBUM_SORTS);
  const { sort, reverse } = sorting;
  // Tracks have a title and a rating of their own, which would take the albums apart.
  const trackOrder = orderOf({
    sort: ['title', 'rating'].includes(sort) ? 'album' : sort,
    reverse,
  });
  return (
    <FilteredTab
      list="albums"
      List={PagedAlbums}
      sorting={sorting}
      trackOrder={trackOrder}
    />
  );
}

export function TracksTab() {
  const sorting = useTrackSorting('tracks', 'title');
  return (
    <FilteredTab
      list="tracks"
      List={PagedTracks}
      sorting={sorting}
      trackOrder={orderOf(sorting)}
    />
  );
}
