import ListMinus from 'lucide-react-native/icons/list-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TrackRow } from '../../components/library/TrackRow.jsx';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { Card } from '../../components/ui/Card.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { PlaylistHeader, PlaylistTools } from './PlaylistHeader.jsx';
import { NoEntries, PlaylistPage } from './PlaylistPage.jsx';

const UNMATCHED_SHOWN = 100;

function UnmatchedLines({ lines }) {
  const { t } = useTranslation('playlists');
  const rest = lines.length - UNMATCHED_SHOWN;
  return (
    lines.length > 0 && (
      <Card style={styles.unmatched}>
        <Text variant="row">{t('unmatched', { count: lines.length })}</Text>
        <Text selectable variant="caption" tone="secondary">
          {lines.slice(0, UNMATCHED_SHOWN).join('\n')}
          {rest > 0 && `\n${t('andMore', { count: rest })}`}
        </Text>
      </Card>
    )
  );
}

function Playlist({ playlist, entries: { query, loadMore } }) {
  const { t } = useTranslation('playlists');
  const { playlists, user } = useListener();
  const online = !useOnlyDownloads();
  const isOwn = playlist.ownerId === user.id;
  const playFrom = index => playlists.playFrom(playlist, query.data, index);
  const play = ({ shuffle }) =>
    query.data && !shuffle
      ? playFrom(0)
      : playlists.playAll(playlist, { shuffle });

  const removal = entry => ({
    key: 'remove',
    icon: ListMinus,
    title: t('remove'),
    onPress: () => playlists.removeEntry(playlist.id, entry),
  });
  const renderEntry = ({ item, index }) => (
    <TrackRow
      track={item}
      index={index}
      onPlay={playFrom}
      extraActions={
        isOwn && online && !playlist.rules ? [removal(item)] : undefined
      }
    />
  );

  return (
    <PageFrame
      actions={online && <PlaylistTools playlist={playlist} isOwn={isOwn} />}
    >
      <PageList
        data={query.data}
        renderItem={renderEntry}
        keyExtractor={({ entryId }) => entryId}
        onEndReached={loadMore}
        onEndReachedThreshold={3}
        ListHeaderComponent={
          <PlaylistHeader playlist={playlist} onPlay={play} />
        }
        ListEmptyComponent={<NoEntries playlist={playlist} query={query} />}
        ListFooterComponent={<UnmatchedLines lines={playlist.unmatchedLines} />}
      />
    </PageFrame>
  );
}

export default function PlaylistScreen({ route }) {
  return <PlaylistPage id={route.params.id} Content={Playlist} />;
}

const styles = StyleSheet.create({ unmatched: { marginTop: 22, gap: 6 } });
