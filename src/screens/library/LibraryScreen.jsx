import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLibrarySummary } from '../../components/library/useLibrary.js';
import { Button } from '../../components/ui/Button.jsx';
import { IconButton } from '../../components/ui/IconButton.jsx';
import { TabStrip } from '../../components/ui/TabStrip.jsx';
import { Heading } from '../../components/ui/Text.jsx';
import { useLayout, usePagePadding } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { BAR, GUTTER } from '../../theme/metrics.js';
import { DownloadedTab } from '../downloads/DownloadedTab.jsx';
import { PlaylistsTab } from '../playlists/PlaylistsTab.jsx';
import {
  ALL_TRACKS,
  AlbumsTab,
  ArtistsTab,
  TracksTab,
} from './libraryTabs.jsx';

// Each fills the room under the tabs, and is titled by `tabs.NAME` in library.json.
const TABS = {
  artists: ArtistsTab,
  albums: AlbumsTab,
  tracks: TracksTab,
  playlists: PlaylistsTab,
  downloaded: DownloadedTab,
};
const FIRST_TAB = 'albums';
// A lower window, or one with large text, needs the title's room for its list.
const TITLE_FROM_HEIGHT = 620;

export default function LibraryScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const { paddingTop, paddingHorizontal } = usePagePadding({ tab: true });
  const { wide } = useLayout();
  const { height, fontScale } = useWindowDimensions();
  const titled = height >= TITLE_FROM_HEIGHT * fontScale;
  const names = Object.keys(TABS);
  const tab = names.find(name => name === route.params?.tab) ?? FIRST_TAB;
  const Content = TABS[tab];
  const shuffleAll = {
    icon: Shuffle,
    label: t('shuffleAll'),
    disabled: useLibrarySummary().data?.tracks === 0,
    onPress: () => library.playAll({}, { context: ALL_TRACKS, shuffle: true }),
  };
  return (
    <>
      <View style={[styles.top, { paddingTop, paddingHorizontal }]}>
        {titled && (
          <View style={styles.line}>
            <Heading style={styles.fill}>{t('title')}</Heading>
            <Button compact title={shuffleAll.label} {...shuffleAll} />
          </View>
        )}
        <View style={[styles.line, !wide && styles.tabs]}>
          <TabStrip
            label={t('title')}
            tabs={names.map(value => ({ value, title: t(`tabs.${value}`) }))}
            value={tab}
            onChange={value => navigation.setParams({ tab: value })}
            style={styles.fill}
          />
          {!titled && <IconButton solid iconSize={18} {...shuffleAll} />}
        </View>
      </View>
      <Content />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: 12, paddingBottom: 8 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tabs: { marginHorizontal: BAR.inset - GUTTER },
  fill: { flex: 1 },
});
