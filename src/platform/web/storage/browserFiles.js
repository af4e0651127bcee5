import once from 'lodash/once.js';
import { ApiError } from '../../../api/ApiError.js';
import { noSpace } from '../../../downloads/downloadChecks.js';
import { createResumableDownloads } from '../../../downloads/resumableDownloads.js';
import { openArrivingBlob } from './arrivingBlob.js';
import { connectTo } from './browserDatabase.js';
import { isIosTab } from '../browserDevice.js';

const STORE = 'folders';
const TRIAL_KEY = 'trial';

const inside = folder => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

/** A private window in WebKit stores no Blob of any size. Found out first, that wastes no network. */
async function checkKeepsBlobs(connection) {
  try {
    await connection.put(STORE, new Blob(['trial']), TRIAL_KEY);
    await connection.delete(STORE, TRIAL_KEY);
  } catch (cause) {
    if (cause?.name !== 'QuotaExceededError') {
      throw new ApiError('private_window', { cause });
    }
  }
}

/**
 * Downloads in IndexedDB. A folder is one record, so it is there whole or not at all.
 * There is no `freeBytes`: against fingerprinting, browsers state a quota that ignores the disk.
 */
export function createBrowserFiles({ clock }) {
  const arriving = createResumableDownloads({
    clock,
    openFile: openArrivingBlob,
  });
  const database = connectTo(STORE);
  // Asks the browser not to evict downloads. Plain http has no `navigator.storage`.
  const askToKeep = once(() => navigator.storage?.persist());
  const checkWindow = once(async () => checkKeepsBlobs(await database()));

  async function read(path) {
    const nameStart = path.lastIndexOf('/') + 1;
    const folder = await (
      await database()
    ).get(STORE, path.slice(0, nameStart));
    const blob = folder?.[path.slice(nameStart)];
    if (!blob) {
      throw new Error(`${path} is not stored`);
    }
    return blob;
  }

  return {
    /** Without a service worker, the app cannot be opened afresh while offline. */
    needsOpenTab: !navigator.serviceWorker,
    /** iOS keeps a site's storage for good only once the site is on the Home Screen. */
    needsHomeScreen: isIosTab(),
    read,
    imageUrl: async path => URL.createObjectURL(await read(path)),

    async download(folder, parts, options) {
      askToKeep();
      await checkWindow();
      const { files, bytes } = await arriving.fetch(folder, parts, options);
      arriving.forget(folder);
      const blobs = Object.fromEntries(
        parts.map(({ name }, index) => [name, files[index].toBlob()]),
      );
      const connection = await database();
      options.signal.throwIfAborted();
      try {
        await connection.put(STORE, blobs, `${folder}/`);
      } catch (error) {
        throw noSpace(error);
      }
      return bytes;
    },

    async list(folder) {
      const keys = await (await database()).getAllKeys(STORE, inside(folder));
      return keys.map(key => key.slice(folder.length + 1, -1));
    },

    async remove(folder) {
      arriving.forget(folder);
      await (await database()).delete(STORE, inside(folder));
    },
  };
}
