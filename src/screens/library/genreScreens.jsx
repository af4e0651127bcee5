import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import {
  AlbumShelf,
  SHELF_ALBUMS,
} from '../../components/library/AlbumShelf.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { PagedList } from '../../components/library/PagedList.jsx';
import { useSorting } from '../../components/library/useLibrary.js';
import { useFirstPage } from '../../components/library/usePagedList.js';
import { Cover } from '../../components/ui/Cover.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { useLink } from '../../hooks/useLink.js';
import { GoneNotice } from './ItemPage.jsx';
import { TracksPage } from './TracksPage.jsx';

function GenreRow({ genre: { name, trackCount } }) {
  const { t } = useTranslation('library');
  return (
    <Row
      chevron
      lines={1}
      title={name}
      caption={t('count.tracks', { count: trackCount })}
      leading={<Cover name={name} size={48} />}
      {...useLink('Genre', { genre: name })}
    />
  );
}

export function GenresScreen() {
  const { t } = useTranslation('library');
  const header = () => <DetailHeader title={t('genres.title')} />;
  return (
    <PageFrame>
      <PagedList
        kind="genres"
        sorting={useSorting('genres', ['name', 'size'])}
        header={header}
        renderItem={genre => <GenreRow genre={genre} />}
        empty={
          <Notice
            icon={Tags}
            title={t('genres.empty')}
            caption={t('genres.emptyHint')}
          />
        }
      />
    </PageFrame>
  );
}

export function GenreScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { genre } = route.params;
  const albums = useFirstPage('albums', {
    genre,
    sort: 'added',
    limit: SHELF_ALBUMS,
  });
  return (
    <TracksPage
      heading={{ label: t('kinds.genres'), title: genre }}
      shelves={
        !albums.isLoadingError && (
          <AlbumShelf
            title={t('tabs.albums')}
            albums={albums.data?.items}
            total={albums.data?.total}
            onSeeAll={() => navigation.navigate('GenreAlbums', { genre })}
          />
        )
      }
      filter={{ genre }}
      sorting={useSorting('genreTracks', ['title', 'artist', 'year', 'added'])}
      context={{ kind: 'genre', name: genre }}
      empty={<GoneNotice />}
    />
  );
}
