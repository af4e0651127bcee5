import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings-2';
import HomeScreen from '../screens/home/HomeScreen.jsx';
import LibraryScreen from '../screens/library/LibraryScreen.jsx';
import SettingsScreen from '../screens/settings/SettingsScreen.jsx';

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

/** The side rail has room for more than the tabs. */
export const RAIL_DESTINATIONS = [
  { name: 'Search', icon: Search, shortcut: '/' },
  ...TABS.slice(0, -1),
  { name: 'Downloads', icon: CircleArrowDown },
  { name: 'Party', icon: PartyPopper },
  ...TABS.slice(-1),
];
