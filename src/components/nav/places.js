import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import Disc from 'lucide-react-native/icons/disc-3';
import Feather from 'lucide-react-native/icons/feather';
import Folder from 'lucide-react-native/icons/folder';
import Heart from 'lucide-react-native/icons/heart';
import Music from 'lucide-react-native/icons/music';
import Sprout from 'lucide-react-native/icons/sprout';
import Tags from 'lucide-react-native/icons/tags';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useLibrarySummary } from '../library/useLibrary.js';

export const LIBRARY_TABS = [
  'artists',
  'albums',
  'tracks',
  'playlists',
  'downloaded',
];

export const libraryTabOf = params =>
  LIBRARY_TABS.find(name => name === params?.tab) ?? 'albums';

// A place is the screen called `name`, or a `tab` of the Library. It also stands for the `screens` that it leads to.
export const LIKED = { name: 'Liked', icon: Heart };
export const HISTORY = { name: 'History', icon: Clock };
export const LISTENING = {
  name: 'Listening',
  icon: Chart,
  screens: ['Ranking'],
};
export const RECENTLY_ADDED = { name: 'RecentlyAdded', icon: Sprout };
export const PLAYLISTS = { name: 'Playlists', tab: 'playlists' };
export const DOWNLOADED = {
  name: 'Downloaded',
  tab: 'downloaded',
  icon: CircleArrowDown,
};

export const MAIN_LISTS = [
  { name: 'Albums', tab: 'albums', icon: Disc, screens: ['Album'] },
  { name: 'Artists', tab: 'artists', icon: UsersRound, screens: ['Artist'] },
  { name: 'Tracks', tab: 'tracks', icon: Music },
];

export const WAYS_IN = [
  { name: 'Genres', icon: Tags, needs: 'genres', screens: ['Genre'] },
  {
    name: 'Composers',
    icon: Feather,
    needs: 'composers',
    screens: ['Composer', 'Work'],
  },
  { name: 'Folders', icon: Folder, needs: 'tracks' },
];

/** Those of WAYS_IN that have something in them. */
export function useWaysIn() {
  const summary = useLibrarySummary().data;
  return WAYS_IN.filter(({ needs }) => summary?.[needs] > 0);
}
