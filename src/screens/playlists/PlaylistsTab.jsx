import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tile, TILE_GAP } from '../../components/library/tiles/Tile.jsx';
import {
  GridCell,
  LoadingTiles,
  TileGrid,
} from '../../components/library/tiles/TileGrid.jsx';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import {
  usePlaylistCaption,
  usePlaylistLink,
} from '../../components/playlists/PlaylistRow.jsx';
import { useNewPlaylist } from '../../components/playlists/useNewPlaylist.js';
import { usePlaylists } from '../../components/playlists/usePlaylists.js';
import { Chip, WrappedChips } from '../../components/ui/Chip.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { PageList } from '../../components/ui/PageList.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { GroupHeading } from '../../components/ui/Text.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { SectionHead } from '../library/LibraryHead.jsx';

const FROM_OTHERS = { id: 'fromOthers' };

const typeOf = item => (item === FROM_OTHERS ? 'heading' : 'playlist');

function spanHeading(layout, item, index, columns) {
  layout.span = item === FROM_OTHERS ? columns : 1;
}

function PlaylistTile({ playlist, size }) {
  return (
    <GridCell>
      <Tile
        title={playlist.name}
        caption={usePlaylistCaption(playlist)}
        artworkUrls={playlist.artworkUrls}
        size={size}
        {...usePlaylistLink(playlist)}
      />
    </GridCell>
  );
}

function NewPlaylistChips() {
  const { t } = useTranslation('playlists');
  const navigation = useNavigation();
  return (
    <WrappedChips style={styles.overTiles}>
      <Chip icon={Plus} title={t('new')} onPress={useNewPlaylist()} />
      <Chip
        icon={Sparkles}
        title={t('newSmart')}
        onPress={() => navigation.navigate('SmartPlaylist')}
      />
    </WrappedChips>
  );
}

export function PlaylistsTab() {
  const { t } = useTranslation('playlists');
  const { gutter } = useLayout();
  const { user } = useListener();
  const online = !useOnlyDownloads();
  const query = usePlaylists();
  const [own, others] = partition(
    query.data,
    ({ ownerId }) => !online || ownerId === user.id,
  );
  const empty = online ? 'empty' : 'emptyOffline';

  const renderGrid = ({ columns, size }) => (
    <PageList
      data={others.length > 0 ? [...own, FROM_OTHERS, ...others] : own}
      numColumns={columns}
      getItemType={typeOf}
      overrideItemLayout={spanHeading}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        item === FROM_OTHERS ? (
          <GroupHeading style={styles.overTiles}>
            {t('fromOthers')}
          </GroupHeading>
        ) : (
          <PlaylistTile playlist={item} size={size} />
        )
      }
      contentContainerStyle={{ paddingRight: gutter - TILE_GAP }}
      ListHeaderComponent={online ? <NewPlaylistChips /> : null}
      ListEmptyComponent={
        <QueryResult
          query={query}
          loading={<LoadingTiles columns={columns} size={size} />}
        >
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

  return (
    <>
      <SectionHead title={t('title')} />
      <TileGrid>{renderGrid}</TileGrid>
    </>
  );
}

const styles = StyleSheet.create({ overTiles: { paddingBottom: 12 } });
