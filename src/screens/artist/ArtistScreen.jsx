import groupBy from 'lodash/groupBy.js';
import { useTranslation } from 'react-i18next';
import { AlbumShelf } from '../../components/library/AlbumShelf.jsx';
import { describeSubject } from '../../components/library/facts.js';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import { useTrackSorting } from '../../components/library/useLibrary.js';
import { LikeRing } from '../../components/listening/LikeRing.jsx';
import { joinFacts } from '../../i18n/joinFacts.js';
import { playContext } from '../../library/library.js';
import { firstYear, shelfOf, SHELVES } from '../../library/releases.js';
import { Biography } from './Biography.jsx';
import { GoneNotice, ItemPage } from '../library/ItemPage.jsx';
import { TracksPage } from '../library/TracksPage.jsx';

function Shelves({ artist: { id, albums }, onSeeAll }) {
  const { t } = useTranslation('library');
  const byShelf = groupBy(albums, album => shelfOf(album, id));
  return SHELVES.filter(shelf => byShelf[shelf]).map(shelf => (
    <AlbumShelf
      key={shelf}
      title={t(`releases.${shelf}`)}
      albums={byShelf[shelf]}
      captionOf={album =>
        shelf === 'appearance'
          ? album.artistName
          : joinFacts(firstYear(album), album.edition)
      }
      onSeeAll={() => onSeeAll(shelf)}
    />
  ));
}

export default function ArtistScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { id } = route.params;
  const sorting = useTrackSorting('artistTracks', 'year');
  return (
    <ItemPage kind="artists" id={id}>
      {artist => (
        <TracksPage
          heading={{ ...describeSubject(t, { artist }), label: t('artist') }}
          actions={<ActionsButton subject={{ artist }} />}
          buttons={<LikeRing subject={{ artist }} />}
          shelves={
            <>
              {artist.biography && (
                <Biography key={id} text={artist.biography} />
              )}
              <Shelves
                artist={artist}
                onSeeAll={shelf =>
                  navigation.navigate('ArtistAlbums', { id, shelf })
                }
              />
            </>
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
