import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  SelectableList,
  useSelectableList,
} from '../../components/selection/useSelectableList.js';
import { Button } from '../../components/ui/Button.jsx';
import { RowCard } from '../../components/ui/Card.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { TabStrip } from '../../components/ui/TabStrip.jsx';
import { GroupHeading, Heading, Text } from '../../components/ui/Text.jsx';
import { useDownloads } from '../../components/downloads/useDownloads.js';
import { useListener } from '../../hooks/useServices.js';
import { fileSize } from '../../i18n/fileSize.js';
import { listOfItems } from '../../selection/picks.js';
import { DownloadOptions } from './DownloadOptions.jsx';
import { CollectionRow, EntryRow, KINDS_WITH_A_PAGE } from './downloadRows.jsx';
import { OfflineWaveOptions } from './OfflineWaveOptions.jsx';
import { StorageCard } from './StorageCard.jsx';
import { usePlayDownloads } from './usePlayDownloads.js';

const LISTS = ['tracks', 'collections'];

const keyOf = item => item.key ?? item.track.id;

function RemoveAllButton({ bytes }) {
  const { t } = useTranslation('downloads');
  const { sheets, downloads } = useListener();
  const ask = () =>
    sheets.open('question', {
      question: t('removal.allQuestion'),
      detail: t('removal.allDetail', { size: fileSize(t, bytes) }),
      verb: t('removal.all'),
      onConfirm: downloads.removeAll,
    });
  return (
    <Button
      compact
      kind="link"
      title={t('removal.all')}
      label={t('removal.allLabel')}
      onPress={ask}
    />
  );
}

export default function DownloadsScreen({ navigation }) {
  const { t } = useTranslation('downloads');
  const downloads = useDownloads();
  const { files } = useListener().platform;
  const play = usePlayDownloads();
  const [list, setList] = useState(LISTS[0]);
  const totals = downloads.totals();
  const collections = downloads.collections(...KINDS_WITH_A_PAGE);
  const hasCollections = collections.length > 0;
  const entries = downloads.chosenEntries();
  const tracks = useMemo(
    () => ({
      kind: 'tracks',
      ...listOfItems(entries.map(({ track }) => track)),
    }),
    [entries],
  );
  const items =
    list === 'collections' && hasCollections ? collections : entries;
  const handle = useSelectableList(tracks, { main: items === entries });

  const renderItem = useCallback(
    ({ item, index }) =>
      item.track ? (
        <SelectableList value={handle}>
          <EntryRow entry={item} index={index} onPlay={play} />
        </SelectableList>
      ) : (
        <CollectionRow collection={item} />
      ),
    [handle, play],
  );
  const openLibrary = () =>
    navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });

  return (
    <PageFrame
      narrow
      actions={totals.total > 0 && <RemoveAllButton bytes={totals.bytes} />}
    >
      <PageList
        narrow
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.header}>
            <Heading>{t('title')}</Heading>
            <StorageCard totals={totals} />
            <RowCard>
              <OfflineWaveOptions />
              <DownloadOptions />
            </RowCard>
            {files.needsOpenTab && (
              <Text variant="caption" tone="secondary">
                {t('needsOpenTab')}
              </Text>
            )}
            {items.length > 0 && (
              <GroupHeading style={styles.label}>
                {t('onThisDevice')}
              </GroupHeading>
            )}
            {hasCollections && (
              <TabStrip
                label={t('onThisDevice')}
                tabs={LISTS.map(value => ({
                  value,
                  title: t(`lists.${value}`),
                }))}
                value={list}
                onChange={setList}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <Notice
            icon={CircleArrowDown}
            title={t('empty')}
            caption={t('emptyHint')}
          >
            <Button
              compact
              kind="quiet"
              title={t('openLibrary')}
              onPress={openLibrary}
            />
          </Notice>
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingBottom: 8 },
  label: { marginTop: 12, marginBottom: -4 },
});
