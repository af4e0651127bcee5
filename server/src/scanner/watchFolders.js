import { fork } from 'node:child_process';
import memoize from 'lodash/memoize.js';

const MAIN = new URL('./watch/watchMain.js', import.meta.url);

/**
 * Asks for a scan soon after files change. Network disks report no changes, so it also asks
 * every `intervalMs`. Another process does the watching, since a hung share holds whatever touches it.
 */
export function watchFolders({ folders, dataDir, intervalMs, log, onChange }) {
  const warnOnce = memoize(message => log.warn(message));
  const askForScan = () =>
    onChange().catch(error => log.warn(`No scan started: ${error.message}`));
  let child;

  const startWatcher = () =>
    fork(MAIN, [dataDir], {
      execArgv: ['--max-semi-space-size=1', '--v8-pool-size=1'],
      // Each folder uses one thread at a time.
      env: { ...process.env, UV_THREADPOOL_SIZE: folders.length + 1 },
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    })
      .on('message', ({ warning }) =>
        warning ? warnOnce(warning) : askForScan(),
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
      askForScan();
    }, intervalMs);

  return {
    close() {
      clearInterval(timer);
      child?.removeAllListeners('message').kill('SIGKILL');
    },
  };
}
