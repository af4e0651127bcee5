import NetInfo from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { describePhone } from '../../../src/platform/phone/phoneDevice.js';
import { createPhonePlatform } from '../../../src/platform/phone/phonePlatform.js';
import { findButton } from '../../support/renderApp.jsx';
import { item } from './fakePhone.js';

// The libraries' own JavaScript runs. Only their native halves are stood in for.
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

const keychainEntries = new Map();
const anyMethod = (given = {}) =>
  new Proxy(given, {
    get: (methods, name) => (methods[name] ??= jest.fn(async () => ({}))),
  });
Object.assign(NativeModules, {
  RNFSManager: anyMethod({ RNFSDocumentDirectoryPath: '/documents' }),
  WatchConnectivity: anyMethod(),
  RNShare: anyMethod({ getConstants: () => ({}) }),
  RNCClipboard: anyMethod(),
  TrackPlayerModule: anyMethod({ getActiveTrackIndex: async () => 0 }),
  RNKeychainManager: {
    setGenericPasswordForOptions: async (options, username, password) =>
      keychainEntries.set(options.service, { options, password }),
    getGenericPasswordForOptions: async ({ service }) =>
      keychainEntries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      keychainEntries.delete(service),
  },
});
Platform.constants.Model = 'Handset';
const register = jest.spyOn(AppRegistry, 'registerComponent');

// The libraries look for their native modules as they load, so these cannot be imports.
require('../../../index.js');
const {
  nativeLibraries,
} = require('../../../src/platform/phone/nativeLibraries.js');

test('the entry point registers an app that opens on Welcome, with no demo', async () => {
  const [name, provideRoot] = register.mock.lastCall;
  const { queryByText } = render(createElement(provideRoot()));
  await findButton('Add server');
  expect(name).toBe('Woodnote');
  expect(queryByText('Try the demo')).toBeNull();
});

test('a download reaches track-player’s native module as a file, with icons it can find', async () => {
  const { audio } = createPhonePlatform(nativeLibraries);
  const { load, updateOptions } = NativeModules.TrackPlayerModule;
  const loaded = new Promise(resolve => load.mockImplementation(resolve));
  audio.load(item('a', { source: { localFiles: ['a/0.flac'] } }), {
    play: false,
  });
  expect(await loaded).toMatchObject({
    url: 'file:///documents/downloads/a/0.flac',
  });
  expect(updateOptions.mock.lastCall[0]).toMatchObject({
    forwardIcon: { uri: 'ic_like' },
  });
});

test('the watch library carries presses and snapshots on iOS, and is left alone on Android', async () => {
  const { companions } = createPhonePlatform(nativeLibraries);
  const { updateApplicationContext, sendMessage, replyToMessageWithId } =
    NativeModules.WatchConnectivity;
  const dispatch = jest.fn();
  companions.onCommand(dispatch);
  DeviceEventEmitter.emit('WatchReceiveMessage', {
    id: 'first',
    name: 'refresh',
  });
  await companions.displays[0]?.show({ cover: 'AA==' });

  const onIos = call =>
    Platform.OS === 'ios' ? expect.arrayContaining([call]) : [];
  expect(dispatch.mock.calls).toEqual(onIos([{ name: 'refresh' }]));
  expect(replyToMessageWithId.mock.calls).toEqual(onIos(['first', {}]));
  const news = snapshot => onIos([{ snapshot, sentAtMs: expect.any(Number) }]);
  expect(updateApplicationContext.mock.calls).toEqual(news('{"cover":"AA=="}'));
  expect(sendMessage.mock.calls).toEqual(news('{"cover":""}'));
});

test('secrets stay on this device, and can be read while it is locked', async () => {
  const { secrets } = createPhonePlatform(nativeLibraries);
  await secrets.set('home', 'first token');
  await secrets.set('work', 'second token');
  await secrets.remove('home');
  expect([await secrets.get('home'), await secrets.get('work')]).toEqual([
    null,
    'second token',
  ]);
  expect([...keychainEntries.values()]).toMatchObject([
    {
      options: {
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    },
  ]);
});

test('the key-value store answers null for what it lacks', () => {
  const { keyValue } = createPhonePlatform(nativeLibraries);
  keyValue.set('kept', '');
  keyValue.set('dropped', 'text');
  keyValue.remove('dropped');
  expect([
    keyValue.get('kept'),
    keyValue.get('dropped'),
    keyValue.keys(),
  ]).toEqual(['', null, ['kept']]);
});

test('the network is followed without probing the internet', () => {
  const { network } = createPhonePlatform(nativeLibraries);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );

  const [report] = NetInfo.addEventListener.mock.lastCall;
  report({
    isConnected: true,
    isInternetReachable: false,
    details: { isConnectionExpensive: true },
  });
  expect(network.get()).toEqual({ connected: true, metered: true });
  report({ isConnected: false, details: null });
  expect(network.get()).toEqual({ connected: false, metered: false });
});

test('a tablet is told from a phone on its side', () => {
  const system = isPad => ({
    OS: Platform.OS,
    isPad,
    constants: { Model: 'Slate' },
  });
  expect(describePhone(system(true), { width: 1280, height: 800 }).kind).toBe(
    'tablet',
  );
  expect(describePhone(system(false), { width: 915, height: 412 }).kind).toBe(
    'phone',
  );
});
