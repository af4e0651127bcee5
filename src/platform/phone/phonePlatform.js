import NetInfo from '@react-native-community/netinfo';
import {
  AppRegistry,
  AppState,
  Dimensions,
  NativeModules,
  Platform,
} from 'react-native';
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
import app from '../../../app.json';
import { createSocketChannel } from '../../api/socketChannel.js';
import { createStore } from '../../storage/store.js';
import { platformBasics } from '../basics.js';
import { createPhoneEngine } from './audio/phoneEngine.js';
import { createPhoneCompanions } from './companions/phoneCompanions.js';
import { describePhone } from './phoneDevice.js';
import { createPhoneDiscovery } from './phoneDiscovery.js';
import { createPhoneFiles } from './phoneFiles.js';
import { watchPhoneNetwork } from './phoneNetwork.js';
import { createPhoneOutputPicker } from './phoneOutputPicker.js';
import { createPhoneRecords } from './phoneRecords.js';
import { createPhoneSharing } from './phoneSharing.js';
import { createKeychainSecrets, createMmkvKeyValue } from './phoneStorage.js';

/** The only file that touches native libraries: every other part is handed what it needs. */
export function createPhonePlatform() {
  const files = createPhoneFiles(RNFS);
  const trackPlayer = { ...TrackPlayer, Capability, Event, RatingType, State };
  return {
    ...platformBasics,
    device: describePhone(Platform, Dimensions.get('screen')),
    basePath: null,
    ownServerUrl: null,
    demoServerUrl: app.demoServerUrl,
    keyValue: createMmkvKeyValue(new MMKV()),
    records: createPhoneRecords(() =>
      createMmkvKeyValue(new MMKV({ id: 'records' })),
    ),
    inCharge: createStore(true),
    secrets: createKeychainSecrets(Keychain),
    network: watchPhoneNetwork(NetInfo),
    push: createSocketChannel(platformBasics),
    files,
    sharing: createPhoneSharing(Share, RNFS),
    discovery: createPhoneDiscovery(Zeroconf, AppState),
    outputPicker: createPhoneOutputPicker({
      os: Platform.OS,
      outputPicker: NativeModules.WoodnoteOutputPicker,
    }),
    audioOutputs: null,
    audio: createPhoneEngine({
      ...platformBasics,
      os: Platform.OS,
      files,
      trackPlayer,
      mixer: NativeModules.WoodnoteMixer,
    }),
    companions: createPhoneCompanions({
      ...platformBasics,
      os: Platform.OS,
      appRegistry: AppRegistry,
      appState: AppState,
      fileSystem: RNFS,
      trackPlayer,
      watchConnectivity,
      commands: NativeModules.WoodnoteCommands,
      focus: NativeModules.WoodnoteFocus,
      wear: NativeModules.WoodnoteWear,
      widgets: NativeModules.WoodnoteWidgets,
    }),
  };
}
