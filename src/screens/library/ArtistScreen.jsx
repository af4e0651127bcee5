import partition from 'lodash/partition.js';
import { useTranslation } from 'react-i18next';
import { AlbumShelf } from '../../components/library/AlbumShelf.jsx';
import { describeSubject } from '../../components/library/facts.js';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { useSorting } from '../../components/library/useLibrary.js';
import { playContext } from '../../library/library.js';
import { GoneNotice, ItemPage } from './ItemPage.jsx';
import { TracksPage } from './TracksPage.jsx';

function Shelves({ artist, onSeeAll }) {
  const { t } = useTranslation('library');
  const [own, others] = partition(artist.albums, { artistId: artist.id });
  return (
    <>
      {own.length > 0 && (
        <AlbumShelf
          title={t('tabs.albums')}
          albums={own}
          captionOf={album => album.year}
          onSeeAll={onSeeAll}
        />
      )}
      {others.length > 0 && (
        <AlbumShelf
          title={t('appearsOn')}
          albums={others}
          onSeeAll={onSeeAll}
        />
      )}
    </>
  );
}

export default function ArtistScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { id } = route.params;
  const sorting = useSorting('artistTracks', ['year', 'title', 'plays']);
  return (
    <ItemPage kind="artists" id={id}>
      {artist => (
        <TracksPage
          heading={{ ...describeSubject(t, { artist }), label: t('artist') }}
          actions={<ActionsButton subject={{ artist }} />}
          shelves={
            <Shelves
              artist={artist}
              onSeeAll={() => navigation.navigate('ArtistAlbums', { id })}
            />
          }
          download={{ artist }}
          filter={{ artistId: id }}
          sorting={sorting}
          context={playContext({ artist })}
          empty={<GoneNotice />}
        />
      )}
    </ItemPage>
  );
}
