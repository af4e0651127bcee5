import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TrackRow } from '../../components/library/TrackRow.jsx';
import { useFirstPage } from '../../components/library/paged/usePagedList.js';
import {
  SelectableList,
  useSelectableList,
} from '../../components/selection/useSelectableList.js';
import { LoadingRows } from '../../components/ui/Loading.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { useListener } from '../../hooks/useServices.js';
import { playContext } from '../../library/library.js';
import { listOfItems } from '../../selection/picks.js';
import { useLayout } from '../../hooks/useLayout.js';
import { joinFacts } from '../../i18n/joinFacts.js';

const SHOWN_TRACKS = 5;

const byPlays = artistId => ({ artistId, sort: 'plays' });

export const useTopTracks = artistId =>
  useFirstPage('tracks', { ...byPlays(artistId), limit: SHOWN_TRACKS });

function Rows({ artist, page }) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const { wide } = useLayout();
  const tracks = useMemo(
    () => page.items.filter(track => track.playCount > 0 || !artist.playCount),
    [page, artist],
  );
  const list = useMemo(
    () => ({
      kind: 'tracks',
      context: playContext({ artist }),
      ...listOfItems(tracks),
    }),
    [artist, tracks],
  );
  const playFrom = useCallback(
    index =>
      library.playFrom(byPlays(artist.id), {
        page,
        index,
        context: list.context,
      }),
    [library, artist, page, list],
  );
  const playsOf = ({ playCount: count }) =>
    artist.playCount > 0 && t('count.timesPlayed', { count });
  return (
    <SelectableList value={useSelectableList(list)}>
      <View>
        {tracks.map((track, index) => (
          <TrackRow
            key={track.id}
            track={track}
            index={index}
            onPlay={playFrom}
            {...(wide
              ? { compact: true, caption: null, note: playsOf(track) }
              : { caption: joinFacts(playsOf(track), track.albumTitle) })}
          />
        ))}
      </View>
    </SelectableList>
  );
}

/** The tracks of an artist that the listener played most, or just the first few until they have played any. Each plays on through the rest. */
export function TopTracks({ artist, query }) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  return (
    <Section
      title={t(artist.playCount > 0 ? 'topTracks' : 'tabs.tracks')}
      onSeeAll={() => navigation.navigate('ArtistTracks', { id: artist.id })}
    >
      <QueryResult
        query={query}
        loading={<LoadingRows count={Math.min(3, artist.trackCount)} />}
      >
        {page => <Rows artist={artist} page={page} />}
      </QueryResult>
    </Section>
  );
}
