import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../hooks/useLayout.js';
import { QueryResult } from '../ui/QueryResult.jsx';
import { AlbumShelf } from './tiles/AlbumShelf.jsx';
import { EmptyLibrary } from './EmptyLibrary.jsx';
import { RunningJob } from './RunningJob.jsx';
import { SHELF_TILES } from './tiles/Shelf.jsx';
import { useOnlyDownloads } from './useLibrary.js';
import { useFirstPage } from './paged/usePagedList.js';

export const useRecentAlbums = () =>
  useFirstPage(
    'albums',
    { sort: 'added', limit: SHELF_TILES },
    { saved: true },
  );

/** Home's newest albums, or else why there are none. */
export function RecentAlbums({ minTileSize }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { fullRail } = useLayout();
  const onlyDownloads = useOnlyDownloads();
  const recent = useRecentAlbums();
  const shelf = page => (
    <AlbumShelf
      title={t(onlyDownloads ? 'downloadedAlbums' : 'recentAlbums')}
      albums={page?.items}
      total={page?.total}
      minTileSize={minTileSize}
      onSeeAll={() => navigation.navigate('RecentlyAdded')}
    />
  );
  return (
    <>
      {!fullRail && <RunningJob jobs={['scan']} />}
      <QueryResult query={recent} loading={shelf()}>
        {page =>
          page.total > 0 ? shelf(page) : !onlyDownloads && <EmptyLibrary />
        }
      </QueryResult>
    </>
  );
}
