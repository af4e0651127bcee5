import { platformBasics } from '../../src/platform/basics.js';
import { createPhoneRecords } from '../../src/platform/phone/phoneRecords.js';
import { createStore } from '../../src/storage/store.js';
import { createFakeClock } from './fakeClock.js';
import { createFakeDiscovery } from './fakeDiscovery.js';
import { createFakeEngine } from './fakeEngine.js';
import { createFakeFiles } from './fakeFiles.js';
import { createFakePushChannel } from './fakePushChannel.js';

function createFakeKeyValue() {
  const entries = new Map();
  return {
    get: key => entries.get(key) ?? null,
    set: (key, text) => entries.set(key, text),
    remove: key => entries.delete(key),
    keys: () => [...entries.keys()],
  };
}

function createFakeSecrets() {
  const { get, set, remove } = createFakeKeyValue();
  return {
    get: async name => get(name),
    set: async (name, text) => set(name, text),
    remove: async name => remove(name),
  };
}

/** A phone that exists only in memory. Pass an earlier one's `keyValue`, `secrets` and `files` to restart it. */
export function createFakePlatform({
  clock = createFakeClock(),
  keyValue = createFakeKeyValue(),
  fetch = () => Promise.reject(new TypeError('Network request failed')),
  ...parts
} = {}) {
  return {
    ...platformBasics,
    clock,
    device: { name: 'Test phone', kind: 'phone' },
    languages: ['en-US'],
    basePath: null,
    ownServerUrl: null,
    demoServerUrl: null,
    fetch,
    keyValue,
    records: createPhoneRecords(() => keyValue, platformBasics.clock),
    files: createFakeFiles(fetch),
    inCharge: createStore(true),
    secrets: createFakeSecrets(),
    network: createStore({ connected: true, metered: false }),
    push: createFakePushChannel(),
    discovery: createFakeDiscovery(),
    filePicker: null,
    pictureQueue: null,
    outputPicker: null,
    audioOutputs: null,
    audio: createFakeEngine({ clock }),
    ...parts,
  };
}
