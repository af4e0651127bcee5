import once from 'lodash/once.js';
import sumBy from 'lodash/sumBy.js';
import { ApiError } from '../../api/ApiError.js';
import {
  SILENCE_DEADLINE_MS,
  checkAnswer,
  checkLength,
  cutOff,
  noSpace,
} from '../../downloads/downloadChecks.js';
import { connectTo } from './browserDatabase.js';
import { isIosTab } from './browserDevice.js';
import { watchedRequest } from './watchedRequest.js';

const STORE = 'folders';
const TRIAL_KEY = 'trial';
// Counting bytes takes each through the main thread, at three times the cost. A segment or cover is not worth it.
const SMALL_PART_BYTES = 4_000_000;
const SLOWEST_BYTES_PER_MS = 10;

const inside = folder => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

function fetchBlob(url, signal, onProgress) {
  const limits = { signal, silenceMs: SILENCE_DEADLINE_MS };
  return watchedRequest(limits, async request => {
    let response = await fetch(url, {
      signal: request.signal,
      cache: 'no-store',
      priority: 'low',
    });
    checkAnswer(response.status, response.headers.get('content-type'));
    const announcedBytes = Number(response.headers.get('content-length'));
    if (announcedBytes > 0 && announcedBytes <= SMALL_PART_BYTES) {
      request.extend(announcedBytes / SLOWEST_BYTES_PER_MS);
    } else {
      response = request.watch(response, bytes =>
        onProgress(announcedBytes && bytes / announcedBytes),
      );
    }
    const blob = await response.blob();
    checkLength(blob.size, announcedBytes);
    onProgress(1);
    return blob;
  }).catch(error => {
    throw error instanceof ApiError ? error : cutOff(error);
  });
}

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

/** Downloads in IndexedDB. A folder is one record, so it is there whole or not at all. */
export function createBrowserFiles() {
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

    async download(folder, parts, { signal, onProgress }) {
      askToKeep();
      await checkWindow();
      const blobs = {};
      for (const [index, { url, name }] of parts.entries()) {
        blobs[name] = await fetchBlob(url, signal, share =>
          onProgress((index + share) / parts.length),
        );
      }
      const connection = await database();
      signal.throwIfAborted();
      try {
        await connection.put(STORE, blobs, `${folder}/`);
      } catch (error) {
        throw noSpace(error);
      }
      return sumBy(Object.values(blobs), 'size');
    },

    async list(folder) {
      const keys = await (await database()).getAllKeys(STORE, inside(folder));
      return keys.map(key => key.slice(folder.length + 1, -1));
    },

    async remove(folder) {
      await (await database()).delete(STORE, inside(folder));
    },

    async freeBytes() {
      const estimate = await navigator.storage?.estimate();
      return estimate ? estimate.quota - estimate.usage : null;
    },
  };
}
