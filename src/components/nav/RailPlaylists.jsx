import intersection from 'lodash/intersection.js';
import orderBy from 'lodash/orderBy.js';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListener } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { useOnlyDownloads } from '../library/useLibrary.js';
import { PlaylistCover } from '../playlists/PlaylistCover.jsx';
import { useNewPlaylist } from '../playlists/useNewPlaylist.js';
import { usePlaylists } from '../playlists/usePlaylists.js';
import { useDropTarget } from '../selection/useDragging.js';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';
import { LIKED, PLAYLISTS } from './places.js';
import { RAIL_PICTURE_SIZE, RailItem, useRailRowHeight } from './RailItem.jsx';

// Those changed last. The heading leads to them all.
const SHOWN_PLAYLISTS = 30;

/** A RailItem on which rows can be dropped, if it has an `onDrop`. */
function DropItem({ onDrop, ...item }) {
  const styles = useStyles();
  const { ref, isOver } = useDropTarget(onDrop);
  return <RailItem ref={ref} style={isOver && styles.over} {...item} />;
}

function RailPlaylist({ playlist, menu }) {
  const { playlists, sheets } = useListener();
  const takesTracks = !useOnlyDownloads() && playlists.takesTracks(playlist);
  const { id, name, rules } = playlist;
  return (
    <DropItem
      onDrop={
        takesTracks && (subject => playlists.addSubject(playlist, subject))
      }
      onLongPress={() => sheets.open('actions', { playlist })}
      destination={{
        name: 'Playlist',
        params: { id },
        title: name,
        icon: Sparkles,
      }}
      menu={menu}
      picture={
        !rules && <PlaylistCover playlist={playlist} size={RAIL_PICTURE_SIZE} />
      }
    />
  );
}

export function RailPlaylists({ menu }) {
  const styles = useStyles();
  const { t } = useTranslation('playlists');
  const { data: all = [] } = usePlaylists();
  const latest = orderBy(all, 'updatedAt', 'desc').slice(0, SHOWN_PLAYLISTS);
  const { library } = useListener();
  const minHeight = useRailRowHeight();
  const create = useNewPlaylist();
  const isCurrent = menu.isCurrent(PLAYLISTS);
  const tone = isCurrent ? 'accent' : 'secondary';
  return (
    <>
      <View style={styles.head}>
        <Tappable
          aria-current={isCurrent && 'page'}
          onPress={() => menu.open(PLAYLISTS)}
          style={[styles.heading, { minHeight }, isCurrent && styles.current]}
        >
          <Text variant="label" tone={tone}>
            {t('title')}
          </Text>
          <Icon glyph={ChevronRight} size={13} tone={tone} />
        </Tappable>
        {!useOnlyDownloads() && (
          <IconButton
            icon={Plus}
            iconSize={17}
            size={minHeight}
            tone="secondary"
            label={t('add')}
            onPress={create}
          />
        )}
      </View>
      <DropItem
        destination={LIKED}
        menu={menu}
        onDrop={subject => library.like(subject, true)}
      />
      {intersection(all, latest).map(playlist => (
        <RailPlaylist key={playlist.id} playlist={playlist} menu={menu} />
      ))}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  head: { marginTop: 10, flexDirection: 'row', alignItems: 'center' },
  heading: {
    flex: 1,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderRadius: RADIUS.pill,
  },
  over: {
    backgroundColor: colors.tinted,
    boxShadow: `inset 0 0 0 2px ${colors.accent}`,
  },
  current: { backgroundColor: colors.tinted },
}));
