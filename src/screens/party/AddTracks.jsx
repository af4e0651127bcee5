import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SEARCH_MIN_CHARS } from '../../../protocol/library.js';
import { PartyTrackRow } from '../../components/party/PartyTrackRow.jsx';
import { useParty } from '../../components/party/useParty.js';
import { Icon } from '../../components/ui/Icon.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { fetchChoices } from '../../devices/party/partyApi.js';
import { useDebounced } from '../../hooks/useDebounced.js';
import { useListener } from '../../hooks/useServices.js';
import { SearchField } from '../search/SearchField.jsx';

function AddableTrack({ track }) {
  const { t } = useTranslation('party');
  const { party } = useListener();
  const isWaiting = useParty(current =>
    current?.queue.some(entry => entry.track.id === track.id),
  );
  return (
    <PartyTrackRow
      track={track}
      label={t(isWaiting ? 'waiting' : 'addTitle', { title: track.title })}
      trailing={
        <Icon
          glyph={isWaiting ? Check : CirclePlus}
          tone={isWaiting ? 'success' : 'accent'}
        />
      }
      onPress={() => party.add(track)}
    />
  );
}

const renderTrack = ({ item }) => <AddableTrack track={item} />;

function NoChoices({ words }) {
  const { t } = useTranslation('library');
  return words ? (
    <Notice
      role="status"
      icon={SearchX}
      title={t('search.none.tracks', { text: words })}
      caption={t('search.noneHint')}
    />
  ) : (
    <Notice
      icon={Search}
      title={t('party:add')}
      caption={t('party:searchHint')}
    />
  );
}

function Choices({ words }) {
  const { t } = useTranslation('party');
  const { api } = useListener();
  const query = useQuery({
    queryKey: ['party', 'tracks', words],
    queryFn: ({ signal }) => fetchChoices(api, words, signal),
    // The host may have changed the visitors' folders.
    staleTime: 0,
  });
  const tracks = query.data?.tracks;
  return (
    <PageList
      data={tracks}
      renderItem={renderTrack}
      ListHeaderComponent={
        tracks?.length > 0 ? (
          <GroupHeading style={styles.title}>
            {t(words ? 'add' : 'ideas')}
          </GroupHeading>
        ) : null
      }
      ListEmptyComponent={
        <QueryResult query={query}>
          {() => <NoChoices words={words} />}
        </QueryResult>
      }
    />
  );
}

export function AddTracks() {
  const [typed, setTyped] = useState('');
  const searched = useDebounced(typed).trim();
  const words = searched.length >= SEARCH_MIN_CHARS ? searched : '';
  return (
    <PageFrame actions={<SearchField value={typed} onChange={setTyped} />}>
      <Choices key={words} words={words} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 16, paddingBottom: 6 },
});
