import { useTranslation } from 'react-i18next';
import { useTrackSorting } from '../../components/library/useSorting.js';
import { playContext } from '../../library/library.js';
import { GoneNotice, ItemPage } from '../library/ItemPage.jsx';
import { TracksPage } from '../library/TracksPage.jsx';

export default function ArtistTracksScreen({ route }) {
  const { t } = useTranslation('library');
  const { id } = route.params;
  const sorting = useTrackSorting('artistTracks', 'plays', 'year');
  return (
    <ItemPage kind="artists" id={id}>
      {artist => (
        <TracksPage
          heading={{ label: t('allTracks'), title: artist.name }}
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
