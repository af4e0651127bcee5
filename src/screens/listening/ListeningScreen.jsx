import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HISTORY } from '../../components/nav/places.js';
import { Chip } from '../../components/ui/Chip.jsx';
import { Page } from '../../components/ui/Page.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { Heading, Text } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { paramsOf } from '../../listening/periods.js';
import { DiscoveriesCard } from './cards/DiscoveriesCard.jsx';
import { CARD_GAP, CardRow, LoadingCards } from './cards/FigureCard.jsx';
import { HoursCard } from './cards/HoursCard.jsx';
import { RankingCard } from './cards/RankingCard.jsx';
import { TimeCard } from './cards/TimeCard.jsx';
import { WaveTrendCard } from './cards/WaveTrendCard.jsx';
import { NothingPlayed } from './NothingPlayed.jsx';
import { PeriodControls } from './PeriodControls.jsx';
import { useFigures } from './useFigures.js';

const TALL_WINDOW = 1250;

function Cards({ figures, period, today, onSeeAll }) {
  const ranking = list => ({ list, figures, onSeeAll: () => onSeeAll(list) });
  return (
    <>
      <CardRow>
        <TimeCard figures={figures} today={today} />
        {figures.waveFinishes + figures.waveSkips > 0 && (
          <WaveTrendCard figures={figures} />
        )}
      </CardRow>
      <CardRow>
        <RankingCard {...ranking('topArtists')} />
        <RankingCard {...ranking('topAlbums')} />
        <RankingCard {...ranking('topTracks')} />
      </CardRow>
      <CardRow>
        <HoursCard figures={figures} />
        {period.kind !== 'all' && figures.counts.newAlbums > 0 && (
          <DiscoveriesCard {...ranking('newAlbums')} />
        )}
      </CardRow>
    </>
  );
}

function Footnotes({ undatedPlays: count }) {
  const { t } = useTranslation('listening');
  return (
    <View>
      {count > 0 && (
        <Text variant="caption" tone="secondary">
          {t('undated', { count })}
        </Text>
      )}
      <Text variant="caption" tone="secondary">
        {t('private')}
      </Text>
    </View>
  );
}

export default function ListeningScreen({ route, navigation }) {
  const { t } = useTranslation('listening');
  const { fullRail } = useLayout();
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const { period, today, query } = useFigures(route.params, isTall ? 10 : 5);
  const seeAll = list =>
    navigation.navigate('Ranking', { list, ...paramsOf(period, today) });
  const toHistory = (
    <View style={styles.action}>
      <Chip
        icon={HISTORY.icon}
        title={t('library:history.title')}
        onPress={() => navigation.navigate(HISTORY.name)}
      />
    </View>
  );
  return (
    <Page refreshable tab={fullRail} actions={toHistory}>
      <View style={styles.page}>
        <PeriodControls
          title={<Heading>{t('title')}</Heading>}
          period={period}
          today={today}
          firstDay={query.data?.firstDay}
          onChange={chosen => navigation.replaceParams(paramsOf(chosen, today))}
        />
        <QueryResult query={query} loading={<LoadingCards />}>
          {figures => (
            <View
              aria-busy={query.isPlaceholderData}
              style={[styles.page, query.isPlaceholderData && styles.outdated]}
            >
              {figures.plays > 0 ? (
                <Cards
                  figures={figures}
                  period={period}
                  today={today}
                  onSeeAll={seeAll}
                />
              ) : (
                <NothingPlayed
                  ever={!figures.firstDay && !figures.undatedPlays}
                />
              )}
              {figures.plays + figures.undatedPlays > 0 && (
                <Footnotes {...figures} />
              )}
            </View>
          )}
        </QueryResult>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1680, alignSelf: 'center', gap: CARD_GAP },
  outdated: { opacity: 0.55 },
  action: { marginRight: 14 },
});
