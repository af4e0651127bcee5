import { createElement } from 'react';
import { ActionSheet } from '../overlays/ActionSheet.jsx';
import { AddToPlaylistSheet } from '../overlays/AddToPlaylistSheet.jsx';
import { AppNameSheet } from '../overlays/naming/AppNameSheet.jsx';
import { ChangePasswordSheet } from '../overlays/household/ChangePasswordSheet.jsx';
import { ChoiceSheet } from '../overlays/ChoiceSheet.jsx';
import { ColumnsSheet } from '../overlays/lists/ColumnsSheet.jsx';
import { DeviceNameSheet } from '../overlays/naming/DeviceNameSheet.jsx';
import { DevicesSheet } from '../overlays/DevicesSheet.jsx';
import { FilterSheet } from '../overlays/lists/FilterSheet.jsx';
import { HomeScreenSheet } from '../overlays/HomeScreenSheet.jsx';
import { InfoSheet } from '../overlays/InfoSheet.jsx';
import { InitialsSheet } from '../overlays/lists/InitialsSheet.jsx';
import { MemberSheet } from '../overlays/household/MemberSheet.jsx';
import { NewInviteSheet } from '../overlays/household/NewInviteSheet.jsx';
import { OutputSheet } from '../overlays/OutputSheet.jsx';
import { PlaylistNameSheet } from '../overlays/naming/PlaylistNameSheet.jsx';
import { QuestionSheet } from '../overlays/QuestionSheet.jsx';
import { RecentSheet } from '../overlays/RecentSheet.jsx';
import { RemoveMemberSheet } from '../overlays/household/RemoveMemberSheet.jsx';
import { SecretLinkSheet } from '../overlays/household/SecretLinkSheet.jsx';
import { ServerAddressSheet } from '../overlays/ServerAddressSheet.jsx';
import { SheetHost } from '../overlays/host/SheetHost.jsx';
import { ShortcutsSheet } from '../overlays/ShortcutsSheet.jsx';
import { SleepTimerSheet } from '../overlays/SleepTimerSheet.jsx';
import { SortSheet } from '../overlays/lists/SortSheet.jsx';
import { SavedWaveSheet } from '../overlays/waveSetup/SavedWaveSheet.jsx';
import { WaveSetupSheet } from '../overlays/waveSetup/WaveSetupSheet.jsx';

/** What `sheets.open(name, props)` can show. Each also gets `close`. */
const SHEETS = {
  actions: ActionSheet,
  addToPlaylist: AddToPlaylistSheet,
  appName: AppNameSheet,
  changePassword: ChangePasswordSheet,
  choice: ChoiceSheet,
  columns: ColumnsSheet,
  deviceName: DeviceNameSheet,
  devices: DevicesSheet,
  filter: FilterSheet,
  homeScreen: HomeScreenSheet,
  info: InfoSheet,
  initials: InitialsSheet,
  member: MemberSheet,
  newInvite: NewInviteSheet,
  output: OutputSheet,
  playlistName: PlaylistNameSheet,
  question: QuestionSheet,
  recent: RecentSheet,
  removeMember: RemoveMemberSheet,
  savedWave: SavedWaveSheet,
  secretLink: SecretLinkSheet,
  serverAddress: ServerAddressSheet,
  shortcuts: ShortcutsSheet,
  sleepTimer: SleepTimerSheet,
  sort: SortSheet,
  waveSetup: WaveSetupSheet,
};

/** On a computer these open as popovers, at the pointer. */
const MENUS = [
  'actions',
  'addToPlaylist',
  'choice',
  'columns',
  'initials',
  'recent',
  'sort',
];

/** Beside a sidebar these are broad enough for two columns. */
const BROAD = ['savedWave', 'waveSetup'];

export default function ListedSheets() {
  return createElement(SheetHost, {
    sheetList: SHEETS,
    menus: MENUS,
    broad: BROAD,
  });
}
