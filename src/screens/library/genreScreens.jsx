import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { rulesOfChips } from '../../../protocol/rules/chips.js';
import { AlbumShelf } from '../../components/library/tiles/AlbumShelf.jsx';
import { RingButton } from '../../components/library/PlayButtons.jsx';
import { SHELF_TILES } from '../../components/library/tiles/Shelf.jsx';
import { useFirstPage } from '../../components/library/paged/usePagedList.js';
import { useTrackSorting } from '../../components/library/useSorting.js';
import { useStartWaveWith } from '../../components/wave/useWaveActions.js';
import { GoneNotice } from './ItemPage.jsx';
import { TagsPage } from './TagsPage.jsx';
import { TracksPage } from './TracksPage.jsx';

export const GenresScreen = () => <TagsPage kind="genres" icon={Tags} />;

export function GenreScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { genre } = route.params;
  const startWaveWith = useStartWaveWith();
  const rules = rulesOfChips('tracks', [{ kind: 'genre', value: genre }]);
  const albums = useFirstPage('albums', {
    genre,
    sort: 'added',
    limit: SHELF_TILES,
  });
  return (
    <TracksPage
      heading={{ label: t('kinds.genres'), title: genre }}
      buttons={
        <RingButton
          icon={AudioWaveform}
          label={t('wave:from.these')}
          onPress={() => startWaveWith({ rules, rulesName: genre })}
        />
      }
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
