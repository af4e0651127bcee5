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
import { GoneNotice } from './ItemPage.jsx';
import { TracksPage } from './TracksPage.jsx';

export function GenresScreen({ navigation }) {
  const { t } = useTranslation('library');
  const header = () => <DetailHeader title={t('genres.title')} />;
  const renderGenre = ({ name, trackCount }) => (
    <Row
      chevron
      lines={1}
      title={name}
      caption={t('count.tracks', { count: trackCount })}
      leading={<Cover name={name} size={48} />}
      onPress={() => navigation.navigate('Genre', { genre: name })}
    />
  );
  return (
    <PageFrame>
      <PagedList
        kind="genres"
        sorting={useSorting('genres', ['name', 'size'])}
        header={header}
        renderItem={renderGenre}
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
      heading={{ label: t('genre'), title: genre }}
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
