import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { EmptyLibrary } from '../../components/library/EmptyLibrary.jsx';
import { PagedAlbums } from '../../components/library/paged/PagedAlbums.jsx';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { useSorting } from '../../components/library/useSorting.js';
import { PageFrame } from '../../components/ui/Page.jsx';
import { filterOfShelf } from '../../library/releases.js';
import { GoneNotice, ItemPage } from './ItemPage.jsx';

export function AlbumsPage({ label, title, ...list }) {
  const header = () => <DetailHeader label={label} title={title} />;
  return (
    <PageFrame>
      <PagedAlbums header={header} empty={<GoneNotice />} {...list} />
    </PageFrame>
  );
}

export function RecentlyAddedScreen() {
  const { t } = useTranslation('library');
  const onlyDownloads = useOnlyDownloads();
  return (
    <AlbumsPage
      title={t(onlyDownloads ? 'downloadedAlbums' : 'sorts.added')}
      sorting={{ sort: 'added' }}
      empty={<EmptyLibrary />}
    />
  );
}

export function ArtistAlbumsScreen({ route }) {
  const { t } = useTranslation('library');
  const sorting = useSorting('artistAlbums', ['year', 'title', 'added']);
  const { shelf } = route.params;
  return (
    <ItemPage kind="artists" id={route.params.id}>
      {({ id, name }) => (
        <AlbumsPage
          label={t([`releases.${shelf}`, 'tabs.albums'])}
          title={name}
          filter={{ artistId: id, ...filterOfShelf(shelf) }}
          sorting={sorting}
        />
      )}
    </ItemPage>
  );
}

export function GenreAlbumsScreen({ route }) {
  const { t } = useTranslation('library');
  const { genre } = route.params;
  const sorting = useSorting('genreAlbums', [
    'added',
    'title',
    'artist',
    'year',
  ]);
  return (
    <AlbumsPage
      label={t('tabs.albums')}
      title={genre}
      filter={{ genre }}
      sorting={sorting}
    />
  );
}

export function LabelScreen({ route }) {
  const { t } = useTranslation('library');
  const { label } = route.params;
  const sorting = useSorting('labelAlbums', [
    'year',
    'artist',
    'title',
    'added',
  ]);
  return (
    <AlbumsPage
      label={t('kinds.labels')}
      title={label}
      filter={{ label }}
      sorting={sorting}
    />
  );
}
