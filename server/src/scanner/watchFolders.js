import { realpath } from 'node:fs/promises';
import path from 'node:path';
import watcher from '@parcel/watcher';
import debounce from 'lodash/debounce.js';
import { kindOfFile } from '../files/fileKinds.js';
import { liesWithin } from '../files/musicFiles.js';
import { isClutter } from './walk/folderNames.js';

const QUIET_MS = 1500;
const LONGEST_WAIT_MS = 5000;
// Left to choose, the watcher looks for Watchman and leaves a zombie process behind.
const BACKEND = process.platform === 'linux' ? 'inotify' : undefined;

/**
 * Asks for a scan soon after files change. Network disks report no changes,
 * so it also asks every `intervalMs`.
 */
export function watchFolders({ folders, dataDir, intervalMs, log, onChange }) {
  const subscriptions = new Map();
  const askNow = () =>
    onChange().catch(error => log.warn(`No scan started: ${error.message}`));
  const askSoon = debounce(askNow, QUIET_MS, { maxWait: LONGEST_WAIT_MS });
  let closed = false;

  async function subscribe(folderPath) {
    const root = await realpath(folderPath);
    // What was made or removed may be a directory, whatever it is called.
    const matters = ({ type, path: file }) =>
      (type !== 'update' || kindOfFile(file)) &&
      !(liesWithin(root, dataDir) && liesWithin(dataDir, file)) &&
      !path.relative(root, file).split(path.sep).some(isClutter);
    return watcher.subscribe(
      root,
      (error, events) => {
        if (!closed && (error || events.some(matters))) {
          askSoon();
        }
      },
      { backend: BACKEND },
    );
  }

  function watchTheUnwatched(logLevel) {
    for (const folder of folders.filter(each => !subscriptions.has(each))) {
      const subscription = subscribe(folder.path).catch(error => {
        subscriptions.delete(folder);
        log[logLevel](
          `Cannot watch ${folder.path} (${error.message}). Changes there will show at the next regular scan.`,
        );
      });
      subscriptions.set(folder, subscription);
    }
  }

  watchTheUnwatched('warn');
  const timer =
    intervalMs > 0 &&
    setInterval(() => {
      watchTheUnwatched('debug');
      askNow();
    }, intervalMs);

  return {
    close() {
      closed = true;
      clearInterval(timer);
      askSoon.cancel();
      return Promise.allSettled(
        [...subscriptions.values()].map(async pending =>
          (await pending)?.unsubscribe(),
        ),
      );
    },
  };
}
