import ListMinus from 'lucide-react-native/icons/list-minus';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchSpan } from '../../api/fetchAllPages.js';
import { ActionsButton } from '../../components/library/SubjectRow.jsx';
import {
  TrackList,
  useColumnSorting,
} from '../../components/library/TrackList.jsx';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { useWholePlaylist } from '../../components/playlists/usePlaylists.js';
import { Card } from '../../components/ui/Card.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';
import { playContext } from '../../library/library.js';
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

/** What a selection needs to know of the playlist beyond the entries that are loaded. */
function useWhole(playlist, { isInOrder, isPartial }) {
  const { t } = useTranslation('playlists');
  const { playlists, toasts } = useListener();
  const canEdit = !useOnlyDownloads() && playlists.takesTracks(playlist);
  return useMemo(() => {
    const { id, trackCount, durationMs } = playlist;
    const removal = ({ read }) => ({
      key: 'remove',
      icon: ListMinus,
      title: t('remove'),
      onPress: () =>
        read().then(
          entries => playlists.removeEntries(id, entries),
          toasts.showFailure,
        ),
    });
    return {
      ...(isPartial && { total: trackCount }),
      durationMs,
      query: isInOrder ? { playlistId: id } : undefined,
      context: playContext({ playlist }),
      read: span =>
        fetchSpan(place => playlists.sources.server.entries(id, place), span),
      actionsFor: picked => (canEdit ? [removal(picked)] : []),
    };
  }, [playlist, isInOrder, isPartial, canEdit, playlists, toasts, t]);
}

function Playlist({ playlist, entries: { query: paged, loadMore } }) {
  const { library, player, playlists, user } = useListener();
  const sorting = useColumnSorting();
  const isInOrder = sorting.isOwn;
  // Only all of it can be sorted.
  const needsAll = !isInOrder && paged.hasNextPage;
  const all = useWholePlaylist(playlist.id, needsAll);
  const query = needsAll ? all : paged;
  const isPartial = isInOrder && paged.hasNextPage;

  const playFrom = useCallback(
    (entries, index) =>
      isInOrder
        ? playlists.playFrom(playlist, entries, index)
        : player.playTracks(entries, {
            index,
            context: playContext({ playlist }),
          }),
    [isInOrder, player, playlists, playlist],
  );
  const play = ({ shuffle }) =>
    paged.data && !shuffle
      ? playlists.playFrom(playlist, paged.data, 0)
      : library.play({ playlist }, { shuffle });

  return (
    <PageFrame
      actions={
        <>
          <ActionsButton subject={{ playlist }} />
          {!useOnlyDownloads() && (
            <PlaylistTools
              playlist={playlist}
              isOwn={playlist.ownerId === user.id}
            />
          )}
        </>
      }
    >
      <TrackList
        tracks={query.data}
        whole={useWhole(playlist, { isInOrder, isPartial })}
        sorting={sorting}
        onPlay={playFrom}
        onEndReached={isPartial ? loadMore : undefined}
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
