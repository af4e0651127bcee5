import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SubjectRow } from '../../components/library/SubjectRow.jsx';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { usePlaylist } from '../../components/playlists/usePlaylists.js';
import { RowCard } from '../../components/ui/Card.jsx';
import { Icon } from '../../components/ui/Icon.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { PageFrame } from '../../components/ui/Page.jsx';
import { ReorderableList } from '../../components/ui/ReorderableList.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { SwitchRow } from '../../components/ui/SwitchRow.jsx';
import { Heading } from '../../components/ui/Text.jsx';
import { usePagePadding } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { READABLE_WIDTH } from '../../theme/metrics.js';
import { DeletePlaylistButton } from './DeletePlaylistButton.jsx';
import { NoEntries, PlaylistPage } from './PlaylistPage.jsx';
import PlaylistScreen from './PlaylistScreen.jsx';

const keyOf = entry => entry.entryId;
const titleOf = entry => entry.title;

function NameAndSharing({ playlist }) {
  const { t } = useTranslation('playlists');
  const { playlists, sheets, toasts, user } = useListener();
  const latest = useRef(playlist);
  latest.current = playlist;
  const share = useMutation({
    mutationFn: shared => playlists.change(playlist, { shared }),
    onError: toasts.showFailure,
  });

  function rename() {
    let isRetry = false;
    // Another device's rename is hidden behind the sheet, so the first save over it is refused.
    function save(name) {
      const isKnown = isRetry || latest.current.name === playlist.name;
      const { revision } = isKnown ? latest.current : playlist;
      isRetry = true;
      return playlists.change(playlist, { name, revision });
    }
    sheets.open('playlistName', {
      title: t('rename'),
      verb: t('common:save'),
      name: playlist.name,
      onName: save,
    });
  }

  return (
    <RowCard>
      <Row
        label={t('rename')}
        title={playlist.name}
        lines={2}
        trailing={<Icon glyph={Pencil} size={18} tone="secondary" />}
        onPress={rename}
      />
      {user.role !== 'guest' && (
        <SwitchRow
          title={t('shared')}
          caption={t('sharedHint')}
          value={playlist.shared}
          onChange={shared => share.mutate(shared)}
        />
      )}
    </RowCard>
  );
}

function Editor({ playlist, entries: { query, loadMore } }) {
  const { t } = useTranslation('playlists');
  const { playlists } = useListener();
  const { paddingHorizontal, paddingBottom } = usePagePadding();
  const { id, name } = playlist;

  const move = useCallback(
    (entry, toIndex) => playlists.moveEntry(id, entry, toIndex),
    [playlists, id],
  );
  const remove = useCallback(
    entry => playlists.removeEntries(id, [entry]),
    [playlists, id],
  );
  const renderRow = useCallback(
    track => (
      <SubjectRow
        subject={{ track }}
        action={
          <IconButton
            icon={X}
            iconSize={18}
            tone="secondary"
            label={t('removeNamed', { title: track.title })}
            onPress={() => remove(track)}
          />
        }
      />
    ),
    [remove, t],
  );

  return (
    <PageFrame narrow actions={<DeletePlaylistButton playlist={playlist} />}>
      <View style={styles.column}>
        <ScrollView
          style={query.data?.length > 0 && styles.overList}
          contentContainerStyle={[styles.top, { paddingHorizontal }]}
        >
          <Heading>{t('editTitle')}</Heading>
          <NameAndSharing playlist={playlist} />
          {!query.data?.length && (
            <NoEntries playlist={playlist} query={query} />
          )}
        </ScrollView>
        {query.data?.length > 0 && (
          <ReorderableList
            label={name}
            items={query.data}
            keyOf={keyOf}
            titleOf={titleOf}
            renderRow={renderRow}
            onMove={move}
            onRemove={remove}
            onEndReached={loadMore}
            contentContainerStyle={{
              paddingHorizontal: paddingHorizontal - 12,
              paddingBottom,
            }}
          />
        )}
      </View>
    </PageFrame>
  );
}

export default function EditPlaylistScreen({ route }) {
  const { user } = useListener();
  const { data: playlist } = usePlaylist(route.params.id);
  const isOffline = useOnlyDownloads();
  return playlist?.ownerId === user.id && !playlist.rules && !isOffline ? (
    <PlaylistPage id={playlist.id} Content={Editor} />
  ) : (
    <PlaylistScreen route={route} />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, maxWidth: READABLE_WIDTH },
  // On its side or with large text, a phone would have no room left for the list.
  overList: { flexGrow: 0, maxHeight: '45%' },
  top: { gap: 14, paddingBottom: 10 },
});
