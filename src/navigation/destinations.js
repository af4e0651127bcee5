import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings-2';
import {
  DOWNLOADED,
  HISTORY,
  LIKED,
  LISTENING,
  MAIN_LISTS,
  PLAYLISTS,
  WAYS_IN,
} from '../components/nav/places.js';
import { lazyLoad, LOADING_TAB } from '../components/ui/lazyLoad.jsx';
import HomeScreen from '../screens/home/HomeScreen.jsx';
import SettingsScreen from '../screens/settings/SettingsScreen.jsx';

const LibraryScreen = lazyLoad(
  () => import('../screens/library/LibraryScreen.jsx'),
  {
    fallback: LOADING_TAB,
  },
);

export const TABS = [
  { name: 'Home', path: '', icon: House, component: HomeScreen },
  { name: 'Library', path: 'library', icon: Library, component: LibraryScreen },
  {
    name: 'Settings',
    path: 'settings',
    icon: Settings,
    component: SettingsScreen,
  },
];

const [HOME, LIBRARY, SETTINGS] = TABS;
const SEARCH = { name: 'Search', icon: Search, shortcut: '/' };
const DOWNLOADS = { name: 'Downloads', icon: HardDriveDownload };
const PARTY = { name: 'Party', icon: PartyPopper };

/** The side rail has room for more than the tabs. */
export const RAIL = {
  slim: [SEARCH, HOME, LIBRARY, DOWNLOADS, PARTY, SETTINGS],
  top: [SEARCH, HOME, LISTENING, HISTORY, PARTY],
  foot: [DOWNLOADS, SETTINGS],
};

/** All that the sidebar can mark as open. */
export const SIDEBAR = [
  ...RAIL.top,
  ...MAIN_LISTS,
  ...WAYS_IN,
  DOWNLOADED,
  PLAYLISTS,
  LIKED,
  { name: 'Playlist' },
  ...RAIL.foot,
];
