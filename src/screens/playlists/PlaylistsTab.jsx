import { useNavigation } from '@react-navigation/native';
import ListMusic from 'lucide-react-native/icons/list-music';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { NewPlaylistRow } from '../../components/playlists/NewPlaylistRow.jsx';
import { PlaylistRow } from '../../components/playlists/PlaylistRow.jsx';
import { usePlaylists } from '../../components/playlists/usePlaylists.js';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { useListener } from '../../hooks/useServices.js';

export function PlaylistsTab() {
  const { t } = useTranslation('playlists');
  const navigation = useNavigation();
  const { playlists, user } = useListener();
  const online = !useOnlyDownloads();
  const query = usePlaylists();
  const firstOfOthers =
    online && query.data?.find(({ ownerId }) => ownerId !== user.id);
  const empty = online ? 'empty' : 'emptyOffline';

  async function create(name) {
    const { id } = await playlists.create(name, []);
    navigation.navigate('Playlist', { id });
  }

  const renderPlaylist = ({ item }) => (
    <>
      {item === firstOfOthers && (
        <GroupHeading style={styles.label}>{t('fromOthers')}</GroupHeading>
      )}
      <PlaylistRow playlist={item} />
    </>
  );

  return (
    <PageList
      data={query.data}
      renderItem={renderPlaylist}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={online ? <NewPlaylistRow onName={create} /> : null}
      ListEmptyComponent={
        <QueryResult query={query}>
          {() => (
            <Notice
              icon={ListMusic}
              title={t(empty)}
              caption={t(`${empty}Hint`)}
            />
          )}
        </QueryResult>
      }
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: 22, paddingBottom: 6 },
});
