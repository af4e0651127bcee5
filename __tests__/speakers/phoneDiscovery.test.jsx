import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
} from 'react-native';
import { createPhoneDiscovery } from '../../src/platform/phone/phoneDiscovery.js';

// The library's own JavaScript runs. It looks for its native half as it loads, so it cannot be an import.
const native = { access: 'granted', scans: new Map() };
NativeModules.RNZeroconf = {
  checkLocalNetworkAccess: async () => native.access,
  scan: (scanId, type, protocol) =>
    native.scans.set(scanId, `_${type}._${protocol}`),
  stop: scanId => native.scans.delete(scanId),
};
const { default: Zeroconf } = require('react-native-zeroconf');

const settle = () => new Promise(resolve => setTimeout(resolve));

function tell(event, fields) {
  for (const scanId of native.scans.keys()) {
    DeviceEventEmitter.emit(`RNZeroconf${event}`, { scanId, ...fields });
  }
}

function watch(access) {
  const seen = [];
  const appListeners = new Set();
  const appState = {
    addEventListener(event, listener) {
      appListeners.add(listener);
      return { remove: () => appListeners.delete(listener) };
    },
  };
  Object.assign(native, { access, scans: new Map() });
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  return {
    stop: createPhoneDiscovery(Zeroconf, appState).watch(found =>
      seen.push(found),
    ),
    latest: () => seen.at(-1),
    comeBack: () => appListeners.forEach(listener => listener('active')),
  };
}

test('an announcement becomes the addresses to try, until it is withdrawn', async () => {
  const { latest, stop } = watch('granted');
  await settle();
  expect([...native.scans.values()]).toEqual(['_woodnote._tcp']);
  tell('Found', { name: 'Attic' });
  expect(latest()).toEqual([]);

  const addresses = ['fe80::1%en0', '2001:db8::5', '192.0.2.5'];
  tell('Resolved', {
    name: 'Attic',
    port: 4440,
    addresses,
    txt: { id: 'a', path: '/music' },
  });
  tell('Resolved', {
    name: 'Odd',
    port: 1,
    addresses,
    txt: { id: 'b', path: '@elsewhere.test/' },
  });
  expect(latest()).toEqual([
    {
      id: 'a',
      urls: ['http://192.0.2.5:4440/music', 'http://[2001:db8::5]:4440/music'],
    },
  ]);

  tell('Remove', { name: 'Attic' });
  expect(latest()).toEqual([]);
  stop();
  expect(native.scans.size).toBe(0);
});

test('nothing is scanned while the permission is denied, and it starts once that changes', async () => {
  const { latest, comeBack, stop } = watch('denied');
  await settle();
  expect([latest(), native.scans.size]).toEqual([null, 0]);
  native.access = 'granted';
  comeBack();
  await settle();
  expect([latest(), native.scans.size]).toEqual([[], 1]);
  stop();
});

test('leaving while the permission is asked for starts no scan', async () => {
  watch('granted').stop();
  await settle();
  expect(native.scans.size).toBe(0);
});
