import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays } from '../../../protocol/calendar.js';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { TrackList } from '../../components/library/TrackList.jsx';
import { LISTENING } from '../../components/nav/places.js';
import { Chip, WrappedChips } from '../../components/ui/Chip.jsx';
import { FailureNotice } from '../../components/ui/Notice.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { GroupHeading, Text } from '../../components/ui/Text.jsx';
import { toggleState } from '../../components/ui/toggleState.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useNow } from '../../hooks/useNow.js';
import { useListener } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { historyQuery } from '../../listening/historyApi.js';
import {
  daysInParams,
  hoursInParams,
  localDay,
} from '../../listening/periods.js';
import { NothingPlayed } from './NothingPlayed.jsx';
import { useWholeHistory } from './useWholeHistory.js';
import { hoursName, playsName, spanName } from './words.js';

const NO_PARAMS = {};
const BY_TIME = { sort: 'time', isOwn: true };
const CONTEXT = { kind: 'library', nameKeys: ['library:history.title'] };

function dayHeadings(t, tracks, today) {
  const named = {
    [today]: t('history.today'),
    [addDays(today, -1)]: t('history.yesterday'),
  };
  return tracks
    .map(({ playedAt }) => localDay(playedAt))
    .flatMap((day, position, days) =>
      day === days[position - 1]
        ? []
        : {
            position,
            lines: 1,
            heading: (
              <GroupHeading lines={1} style={styles.day}>
                {named[day] ?? spanName(t, { from: day, to: day })}
              </GroupHeading>
            ),
          },
    );
}

function HistoryHeader({ navigation, facts, skips }) {
  const { t } = useTranslation('listening');
  const { fullRail } = useLayout();
  return (
    <DetailHeader title={t('library:history.title')}>
      {Boolean(facts) && <Text tone="secondary">{facts}</Text>}
      <WrappedChips>
        <Chip
          repeats
          icon={SkipForward}
          title={t('history.skips')}
          chosen={skips}
          {...toggleState(skips)}
          onPress={() =>
            navigation.setParams({ skips: skips ? undefined : 'true' })
          }
        />
        {facts ? (
          <Chip
            icon={X}
            title={t('history.whole')}
            onPress={() => navigation.replaceParams({})}
          />
        ) : (
          !fullRail && (
            <Chip
              icon={LISTENING.icon}
              title={t('title')}
              onPress={() => navigation.navigate(LISTENING.name)}
            />
          )
        )}
      </WrappedChips>
    </DetailHeader>
  );
}

export default function HistoryScreen({
  route: { params = NO_PARAMS },
  navigation,
}) {
  const { t } = useTranslation('listening');
  const { api, player } = useListener();
  const today = localDay(useNow());
  const [days, hours] = [daysInParams(params), hoursInParams(params)];
  const skips = params.skips === 'true';
  const asked = useMemo(
    () => ({ ...daysInParams(params), ...hoursInParams(params), skips }),
    [params, skips],
  );
  const query = useInfiniteQuery({
    ...historyQuery(api, asked),
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
  const tracks = useMemo(
    () => pages?.flatMap(page => page.tracks) ?? [],
    [pages],
  );
  const groups = useMemo(
    () => dayHeadings(t, tracks, today),
    [t, tracks, today],
  );
  const play = useCallback(
    (all, index) => player.playTracks(all, { index, context: CONTEXT }),
    [player],
  );
  const canLoadMore =
    query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const plays = pages?.[0].plays;
  const facts = joinFacts(
    days && spanName(t, days),
    hours && hoursName(t, hours),
    plays && playsName(t, plays),
  );

  return (
    <PageFrame>
      <TrackList
        tracks={tracks}
        whole={useWholeHistory(asked, pages)}
        groups={groups}
        sorting={BY_TIME}
        onPlay={play}
        onEndReached={() => canLoadMore && query.fetchNextPage()}
        ListHeaderComponent={
          <HistoryHeader navigation={navigation} facts={facts} skips={skips} />
        }
        ListEmptyComponent={
          <QueryResult query={query}>
            {() => <NothingPlayed ever={!facts} />}
          </QueryResult>
        }
        ListFooterComponent={
          query.isFetchNextPageError && (
            <FailureNotice error={query.error} onRetry={query.fetchNextPage} />
          )
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: 13, paddingBottom: 4 } });
