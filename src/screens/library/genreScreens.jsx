import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import {
  AlbumShelf,
  SHELF_ALBUMS,
} from '../../components/library/AlbumShelf.jsx';
import { useTrackSorting } from '../../components/library/useLibrary.js';
import { useFirstPage } from '../../components/library/usePagedList.js';
import { GoneNotice } from './ItemPage.jsx';
import { TagsPage } from './TagsPage.jsx';
import { TracksPage } from './TracksPage.jsx';

export const GenresScreen = () => <TagsPage kind="genres" icon={Tags} />;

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
      sorting={useTrackSorting('genreTracks', 'title')}
      context={{ kind: 'genre', name: genre }}
      empty={<GoneNotice />}
    />
  );
}
