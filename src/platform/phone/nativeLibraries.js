import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Dimensions, NativeModules, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import * as Keychain from 'react-native-keychain';
import { MMKV } from 'react-native-mmkv';
import Share from 'react-native-share';
import TrackPlayer, {
  Capability,
  Event,
  RatingType,
  State,
} from 'react-native-track-player';
// On Android this resolves to a stub that needs no native module.
import * as watchConnectivity from 'react-native-watch-connectivity';
import Zeroconf from 'react-native-zeroconf';
import { describePhone } from './phoneDevice.js';

/** The only file that touches native libraries: every other part is handed what it needs. */
export const nativeLibraries = {
  os: Platform.OS,
  device: describePhone(Platform, Dimensions.get('screen')),
  appState: AppState,
  clipboard: Clipboard,
  fileSystem: RNFS,
  keychain: Keychain,
  netInfo: NetInfo,
  share: Share,
  trackPlayer: { ...TrackPlayer, Capability, Event, RatingType, State },
  watchConnectivity,
  MMKV,
  Zeroconf,

  // Our own modules. Any of them may be left out of a build.
  commands: NativeModules.WoodnoteCommands,
  focus: NativeModules.WoodnoteFocus,
  mixer: NativeModules.WoodnoteMixer,
  outputPicker: NativeModules.WoodnoteOutputPicker,
  wear: NativeModules.WoodnoteWear,
  widgets: NativeModules.WoodnoteWidgets,
};
