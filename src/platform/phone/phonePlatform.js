import app from '../../../app.json';
import { createSocketChannel } from '../../api/socketChannel.js';
import { createStore } from '../../storage/store.js';
import { platformBasics } from '../basics.js';
import { createPhoneEngine } from './audio/phoneEngine.js';
import { createPhoneCompanions } from './companions/phoneCompanions.js';
import { createPhoneClock } from './phoneClock.js';
import { createPhoneDiscovery } from './phoneDiscovery.js';
import { createPhoneFiles } from './phoneFiles.js';
import { watchPhoneNetwork } from './phoneNetwork.js';
import { createPhoneOutputPicker } from './phoneOutputPicker.js';
import { createPhoneRecords } from './phoneRecords.js';
import { createPhoneSharing } from './phoneSharing.js';
import { createKeychainSecrets, createMmkvKeyValue } from './phoneStorage.js';

export function createPhonePlatform(libraries) {
  const { fileSystem, MMKV } = libraries;
  const basics = { ...platformBasics, clock: createPhoneClock(libraries) };
  const parts = { ...basics, ...libraries };
  const files = createPhoneFiles(
    parts,
    `${fileSystem.DocumentDirectoryPath}/downloads`,
  );
  const cacheFiles = createPhoneFiles(parts, fileSystem.CachesDirectoryPath);
  const network = watchPhoneNetwork(libraries.netInfo);
  return {
    ...basics,
    device: libraries.device,
    languages: [new Intl.DateTimeFormat().resolvedOptions().locale],
    basePath: null,
    ownServerUrl: null,
    demoServerUrl: app.demoServerUrl,
    keyValue: createMmkvKeyValue(new MMKV()),
    records: createPhoneRecords(
      () => createMmkvKeyValue(new MMKV({ id: 'records' })),
      basics.clock,
    ),
    inCharge: createStore(true),
    secrets: createKeychainSecrets(libraries.keychain),
    network,
    push: createSocketChannel(basics),
    files,
    sharing: createPhoneSharing(
      libraries.share,
      libraries.clipboard,
      fileSystem,
    ),
    filePicker: null,
    pictureQueue: null,
    discovery: createPhoneDiscovery(libraries.Zeroconf, libraries.appState),
    outputPicker: createPhoneOutputPicker(libraries),
    audioOutputs: null,
    audio: createPhoneEngine({ ...parts, files, cacheFiles, network }),
    companions: createPhoneCompanions(parts),
  };
}
