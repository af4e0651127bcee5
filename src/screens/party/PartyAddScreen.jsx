import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SEARCH_RESULTS } from '../../../protocol/browsing.js';
import { SEARCH_MIN_CHARS } from '../../../protocol/library.js';
import { useSearch } from '../../components/library/useLibrary.js';
import { useFirstPage } from '../../components/library/usePagedList.js';
import { PartyTrackRow } from '../../components/party/PartyTrackRow.jsx';
import { useParty, usePartyQuery } from '../../components/party/useParty.js';
import { Icon } from '../../components/ui/Icon.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { SearchField, TYPING_PAUSE_MS } from '../search/SearchField.jsx';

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

function Choices({ title, query, tracks, empty }) {
  return (
    <PageList
      data={tracks}
      renderItem={renderTrack}
      ListHeaderComponent={
        tracks?.length > 0 ? (
          <GroupHeading style={styles.title}>{title}</GroupHeading>
        ) : null
      }
      ListEmptyComponent={
        <QueryResult query={query}>{() => empty}</QueryResult>
      }
    />
  );
}

function Found({ text }) {
  const { t } = useTranslation('library');
  const search = useSearch({ q: text, limit: SEARCH_RESULTS.max });
  return (
    <Choices
      key={text}
      title={t('party:add')}
      query={search.isPlaceholderData ? {} : search}
      tracks={search.data?.tracks}
      empty={
        <Notice
          role="status"
          icon={SearchX}
          title={t('search.none.tracks', { text })}
          caption={t('search.noneHint')}
        />
      }
    />
  );
}

function Liked() {
  const { t } = useTranslation('party');
  const liked = useFirstPage('tracks', { liked: true, sort: 'liked' });
  return (
    <Choices
      title={t('library:liked.title')}
      query={liked}
      tracks={liked.data?.items}
      empty={
        <Notice icon={Search} title={t('add')} caption={t('searchHint')} />
      }
    />
  );
}

export default function PartyAddScreen({ navigation }) {
  const { clock } = useListener().platform;
  const isOver = usePartyQuery().data === null;
  const [typed, setTyped] = useState('');
  const [searched, setSearched] = useState('');
  useEffect(
    () => clock.after(TYPING_PAUSE_MS, () => setSearched(typed.trim())),
    [clock, typed],
  );
  useEffect(() => {
    if (isOver) {
      navigation.popTo('Party');
    }
  }, [isOver, navigation]);
  return (
    <PageFrame actions={<SearchField value={typed} onChange={setTyped} />}>
      {searched.length >= SEARCH_MIN_CHARS ? (
        <Found text={searched} />
      ) : (
        <Liked />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: 16, paddingBottom: 6 },
});
