import memoize from 'lodash/memoize.js';
import { SMALL_PROCESS_FLAGS, forkChild } from '../processes/forkChild.js';

const MAIN = new URL('./watch/watchMain.js', import.meta.url);

/**
 * Asks for a scan soon after files change. Network disks report no changes, so it also asks
 * every `intervalMs`. Another process does the watching, since a hung share holds whatever touches it.
 */
export function watchFolders({ folders, dataDir, intervalMs, log, onChange }) {
  const warnOnce = memoize(message => log.warn(message));
  let child;

  const startWatcher = () =>
    forkChild(MAIN, {
      args: [dataDir],
      flags: SMALL_PROCESS_FLAGS,
      // Each folder uses one thread at a time.
      fileThreads: folders.length + 1,
    })
      .on('message', ({ warning }) =>
        warning ? warnOnce(warning) : onChange(),
      )
      .on('error', error =>
        warnOnce(`Cannot watch the music: ${error.message}`),
      );

  function watchAll() {
    for (const { path } of folders) {
      child = child?.connected ? child : startWatcher();
      child.send?.(path);
    }
  }

  watchAll();
  const timer =
    intervalMs > 0 &&
    setInterval(() => {
      watchAll();
      onChange();
    }, intervalMs);

  return {
    close() {
      clearInterval(timer);
      child?.removeAllListeners('message').kill('SIGKILL');
    },
  };
}
