import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import { PlayButtons } from '../../components/library/PlayButtons.jsx';
import {
  SelectableList,
  useSelectableList,
} from '../../components/selection/useSelectableList.js';
import { PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { TabStrip } from '../../components/ui/TabStrip.jsx';
import { SUBJECT_OF } from '../../library/librarySource.js';
import { listOfItems } from '../../selection/picks.js';
import { NothingPlayed } from './NothingPlayed.jsx';
import { RankedRow, usePlayRanking } from './RankedRow.jsx';
import { useFigures } from './useFigures.js';
import { periodName } from './words.js';

const RANKED = 100;
const NONE = [];
const DISCOVERIES = ['newAlbums', 'newArtists'];
const KINDS = {
  topTracks: 'tracks',
  topAlbums: 'albums',
  topArtists: 'artists',
  newAlbums: 'albums',
  newArtists: 'artists',
};

export default function RankingScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('listening');
  const list =
    Object.keys(KINDS).find(name => name === params.list) ?? 'topTracks';
  const kind = KINDS[list];
  const { period, query } = useFigures(params, RANKED);
  const entries = query.data?.[list] ?? NONE;
  const play = usePlayRanking(entries);
  const items = useMemo(
    () => ({
      kind,
      ...listOfItems(entries.map(entry => entry[SUBJECT_OF[kind]])),
    }),
    [kind, entries],
  );
  const canSelect = kind !== 'artists';

  const header = (
    <DetailHeader label={periodName(t, period)} title={t(`rankings.${list}`)}>
      {kind === 'tracks' && entries.length > 0 && (
        <PlayButtons
          playTitle={t('library:playAll')}
          shuffleLabel={t('library:shuffleThese')}
          onPlay={play}
        />
      )}
      {DISCOVERIES.includes(list) && (
        <TabStrip
          label={t(`rankings.${list}`)}
          tabs={DISCOVERIES.map(value => ({
            value,
            title: t(`library:tabs.${KINDS[value]}`),
          }))}
          value={list}
          onChange={chosen => navigation.setParams({ list: chosen })}
          style={styles.tabs}
        />
      )}
    </DetailHeader>
  );
  return (
    <PageFrame>
      <SelectableList value={useSelectableList(items, { main: canSelect })}>
        <PageList
          narrow
          data={entries}
          renderItem={({ index }) => (
            <RankedRow
              list={list}
              entries={entries}
              place={index}
              index={canSelect ? index : undefined}
              coverSize={48}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <QueryResult query={query}>
              {({ plays }) =>
                plays > 0 ? (
                  <Notice
                    title={t('discoveries.none')}
                    caption={t('discoveries.noneHint')}
                  />
                ) : (
                  <NothingPlayed />
                )
              }
            </QueryResult>
          }
        />
      </SelectableList>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ tabs: { marginTop: 10, maxWidth: 380 } });
