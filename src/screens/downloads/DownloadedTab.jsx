import { useNavigation } from '@react-navigation/native';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  TrackList,
  useColumnSorting,
} from '../../components/library/TrackList.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { useDownloads } from '../../components/downloads/useDownloads.js';
import { SectionHead } from '../library/LibraryHead.jsx';
import { CollectionRow, KINDS_WITH_A_PAGE } from './downloadRows.jsx';
import { usePlayDownloads } from './usePlayDownloads.js';

const heading = (key, item) => ({ type: 'heading', key, item });

const renderAbove = ({ type, item }) =>
  type === 'collection' ? (
    <CollectionRow collection={item} />
  ) : (
    <GroupHeading style={styles.heading}>{item}</GroupHeading>
  );

/** The Library's tab of what the listener chose to keep on this device. */
export function DownloadedTab() {
  const { t } = useTranslation('downloads');
  const navigation = useNavigation();
  const downloads = useDownloads();
  const play = usePlayDownloads();
  const tracks = downloads.tracks.get();
  const collections = downloads.collections(...KINDS_WITH_A_PAGE);
  const rows = [
    collections.length > 0 && heading('collections', t('lists.collections')),
    ...collections.map(item => ({ type: 'collection', key: item.key, item })),
    tracks.length > 0 &&
      heading('tracks', t('library:count.tracks', { count: tracks.length })),
  ].filter(Boolean);
  const sorting = useColumnSorting();
  const playFrom = useCallback(
    (sorted, index) => play(sorted[index], sorting.isOwn ? undefined : sorted),
    [play, sorting],
  );

  const manage = (
    <Button
      compact
      kind="quiet"
      title={t('manage')}
      label={t('manageLabel')}
      onPress={() => navigation.navigate('Downloads')}
    />
  );

  return (
    <>
      <SectionHead title={t('library:tabs.downloaded')} />
      <TrackList
        tracks={tracks}
        sorting={sorting}
        above={rows}
        renderAbove={renderAbove}
        onPlay={playFrom}
        ListHeaderComponent={
          rows.length > 0 ? (
            <View style={styles.buttons}>
              <Button
                compact
                kind="quiet"
                icon={Shuffle}
                title={t('library:shuffle')}
                label={t('shuffle')}
                disabled={tracks.length === 0}
                onPress={() => play()}
              />
              {manage}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <Notice
            icon={CircleArrowDown}
            title={t('empty')}
            caption={t('emptyHint')}
          >
            {manage}
          </Notice>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingTop: 3, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  heading: { paddingTop: 18, paddingBottom: 6 },
});
