import { LIBRARY_TABS, libraryTabOf } from '../../components/nav/places.js';
import { useLayout } from '../../hooks/useLayout.js';
import { DownloadedTab } from '../downloads/DownloadedTab.jsx';
import { PlaylistsTab } from '../playlists/PlaylistsTab.jsx';
import { LibraryHead } from './LibraryHead.jsx';
import { AlbumsTab, ArtistsTab, TracksTab } from './libraryTabs.jsx';

// Each fills the room under the tabs, and is titled by `tabs.NAME` in library.json.
const TABS = {
  artists: ArtistsTab,
  albums: AlbumsTab,
  tracks: TracksTab,
  playlists: PlaylistsTab,
  downloaded: DownloadedTab,
};

export default function LibraryScreen({ route }) {
  const { fullRail } = useLayout();
  const tab = libraryTabOf(route.params);
  const Content = TABS[tab];
  return (
    <>
      {!fullRail && <LibraryHead tabs={LIBRARY_TABS} tab={tab} />}
      <Content />
    </>
  );
}
