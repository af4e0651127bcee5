import once from 'lodash/once.js';
import { createSocketChannel } from '../../api/socketChannel.js';
import { platformBasics } from '../basics.js';
import { createWebEngine } from './audio/webEngine.js';
import { describeBrowser } from './browserDevice.js';
import { createDragging } from './browserDragging.js';
import { createKeyboard } from './keyboard/browserKeyboard.js';
import { filePicker } from './browserFilePicker.js';
import { createBrowserFiles } from './storage/browserFiles.js';
import { watchNetwork } from './browserNetwork.js';
import { createBrowserOutputs } from './browserOutputs.js';
import { createBrowserPage } from './browserPage.js';
import { createPictureQueue } from './browserPictureQueue.js';
import { createBrowserRecords } from './storage/browserRecords.js';
import { sharing } from './browserSharing.js';
import { keyValue, secrets } from './storage/browserStorage.js';
import { createBrowserTabs } from './browserTabs.js';
import { watchTabInCharge } from './tabInCharge.js';

export function createWebPlatform() {
  // The server writes BASE_PATH into the page's <base>.
  const { origin, pathname } = new URL(document.baseURI);
  const basePath = pathname.replace(/\/$/, '');
  const files = createBrowserFiles(platformBasics);
  const audioOutputs = createBrowserOutputs();
  return {
    ...platformBasics,
    device: describeBrowser(),
    languages: navigator.languages,
    keyboard: createKeyboard(),
    page: createBrowserPage(),
    dragging: createDragging(),
    loadRemoteControl: once(() => import('./keyboard/remoteControl.js')),
    basePath,
    ownServerUrl: origin + basePath,
    demoServerUrl: origin + basePath,
    keyValue,
    secrets,
    files,
    sharing,
    filePicker,
    pictureQueue: createPictureQueue(),
    discovery: null,
    outputPicker: null,
    audioOutputs,
    audio: createWebEngine({
      createContext:
        audioOutputs?.createContext ?? (options => new AudioContext(options)),
      clock: platformBasics.clock,
      fetch: platformBasics.fetch,
      files,
    }),
    records: createBrowserRecords(),
    inCharge: watchTabInCharge(),
    tabs: createBrowserTabs(),
    network: watchNetwork(window, keyValue),
    push: createSocketChannel(platformBasics),
  };
}
