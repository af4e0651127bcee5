import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AlbumShelf } from '../../components/library/tiles/AlbumShelf.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { PagedList } from '../../components/library/paged/PagedList.jsx';
import { SHELF_TILES } from '../../components/library/tiles/Shelf.jsx';
import { sortedValue } from '../../components/library/sortedValue.js';
import { PageRow } from '../../components/library/SubjectRow.jsx';
import { useFirstPage } from '../../components/library/paged/usePagedList.js';
import {
  useSorting,
  useTrackSorting,
} from '../../components/library/useSorting.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { AlbumsPage } from './albumListScreens.jsx';
import { TracksPage } from './TracksPage.jsx';

const LIKED = { liked: true };
const SHOWN_ARTISTS = 3;

function NothingLiked({ kind }) {
  const { t } = useTranslation('library', { keyPrefix: 'liked' });
  return (
    <Notice
      icon={Heart}
      title={t(`empty.${kind}`)}
      caption={t(`emptyHint.${kind}`)}
    />
  );
}

/** The first page of what was liked last, once it is known to hold something. */
function useLastLiked(kind, limit) {
  const { data } = useFirstPage(kind, { ...LIKED, sort: 'liked', limit });
  return data?.total > 0 && data;
}

export function LikedScreen({ navigation }) {
  const { t } = useTranslation('library');
  const albums = useLastLiked('albums', SHELF_TILES);
  const artists = useLastLiked('artists', SHOWN_ARTISTS);
  const shelves = (albums || artists) && (
    <>
      {albums && (
        <AlbumShelf
          title={t('tabs.albums')}
          albums={albums.items}
          total={albums.total}
          onSeeAll={() => navigation.navigate('LikedAlbums')}
        />
      )}
      {artists && (
        <Section
          title={t('tabs.artists')}
          onSeeAll={
            artists.total > SHOWN_ARTISTS &&
            (() => navigation.navigate('LikedArtists'))
          }
        >
          <View>
            {artists.items.map(artist => (
              <PageRow key={artist.id} artist={artist} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
  return (
    <TracksPage
      heading={{ title: t('liked.title') }}
      shelves={shelves}
      shelvesStandAlone
      filter={LIKED}
      download={LIKED}
      sorting={useTrackSorting('liked', 'liked')}
      context={{ kind: 'library', nameKeys: ['library:liked.title'] }}
      empty={<NothingLiked kind={shelves ? 'tracks' : 'all'} />}
    />
  );
}

export function LikedAlbumsScreen() {
  const { t } = useTranslation('library');
  return (
    <AlbumsPage
      label={t('liked.title')}
      title={t('tabs.albums')}
      filter={LIKED}
      sorting={useSorting('likedAlbums', [
        'liked',
        'title',
        'artist',
        'year',
        'rating',
      ])}
      empty={<NothingLiked kind="albums" />}
    />
  );
}

export function LikedArtistsScreen() {
  const { t } = useTranslation('library');
  const sorting = useSorting('likedArtists', ['liked', 'name']);
  const header = () => (
    <DetailHeader label={t('liked.title')} title={t('tabs.artists')} />
  );
  return (
    <PageFrame>
      <PagedList
        kind="artists"
        header={header}
        filter={LIKED}
        sorting={sorting}
        renderItem={artist => (
          <PageRow
            artist={artist}
            lead={sortedValue(t, artist, sorting.sort)}
          />
        )}
        empty={<NothingLiked kind="artists" />}
      />
    </PageFrame>
  );
}
