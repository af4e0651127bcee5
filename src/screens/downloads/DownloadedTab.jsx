import { useNavigation } from '@react-navigation/native';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TrackRow } from '../../components/library/TrackRow.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { useDownloads } from '../../components/downloads/useDownloads.js';
import { SectionHead } from '../library/LibraryHead.jsx';
import { CollectionRow, KINDS_WITH_A_PAGE } from './downloadRows.jsx';
import { usePlayDownloads } from './usePlayDownloads.js';

const typeOf = row => row.type;
const keyOf = row => row.key;

const section = (title, type, items) =>
  items.length === 0
    ? []
    : [
        { type: 'heading', key: type, item: title },
        ...items.map(item => ({ type, key: item.key ?? item.id, item })),
      ];

function ListRow({ type, item, onPlay }) {
  if (type === 'track') {
    return <TrackRow track={item} onPlay={() => onPlay(item)} />;
  }
  return type === 'collection' ? (
    <CollectionRow collection={item} />
  ) : (
    <GroupHeading style={styles.heading}>{item}</GroupHeading>
  );
}

/** The Library's tab of what the listener chose to keep on this device. */
export function DownloadedTab() {
  const { t } = useTranslation('downloads');
  const navigation = useNavigation();
  const downloads = useDownloads();
  const play = usePlayDownloads();
  const tracks = downloads.tracks.get();
  const rows = [
    ...section(
      t('lists.collections'),
      'collection',
      downloads.collections(...KINDS_WITH_A_PAGE),
    ),
    ...section(
      t('library:count.tracks', { count: tracks.length }),
      'track',
      tracks,
    ),
  ];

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
      <PageList
        data={rows}
        getItemType={typeOf}
        keyExtractor={keyOf}
        renderItem={({ item: { type, item } }) => (
          <ListRow type={type} item={item} onPlay={play} />
        )}
        ListHeaderComponent={
          rows.length > 0 ? (
            <View style={styles.buttons}>
              <Button
                compact
                kind="quiet"
                icon={Shuffle}
                title={t('shuffle')}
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
