import memoize from 'lodash/memoize.js';
import { SMALL_PROCESS_FLAGS, forkChild } from '../processes/forkChild.js';

const MAIN = new URL('./watch/watchMain.js', import.meta.url);
const FLAGS = [
  ...SMALL_PROCESS_FLAGS,
  '--single-threaded',
  '--optimize-for-size',
  '--expose-gc',
];
const STALL_MS = 30_000;

/**
 * Asks for a scan soon after files change. Network disks report no changes, so it also asks
 * every `intervalMs`. Another process does the watching, since a hung share holds whatever touches it.
 */
export function watchFolders({
  folders,
  dataDir,
  intervalMs,
  stallMs = STALL_MS,
  log,
  onChange,
}) {
  const warnOnce = memoize(message => log.warn(message));
  let child;
  let answer;

  function hear({ warning, isChanged, isMatch }) {
    if (warning) {
      warnOnce(warning);
    } else if (isChanged) {
      onChange();
    } else {
      answer(isMatch);
    }
  }

  const startWatcher = () =>
    forkChild(MAIN, {
      args: [dataDir],
      flags: FLAGS,
      // Each folder uses one thread at a time.
      fileThreads: folders.length + 1,
    })
      .on('message', hear)
      .on('exit', () => answer?.(false))
      .on('error', error =>
        warnOnce(`Cannot watch the music: ${error.message}`),
      );

  function watchAll() {
    for (const { path } of folders) {
      child = child?.connected ? child : startWatcher();
      child.send?.({ root: path });
    }
  }

  function stopWatcher() {
    child?.removeAllListeners('message').removeAllListeners('exit');
    child?.kill('SIGKILL');
    child = undefined;
    answer?.(false);
  }

  watchAll();
  const timer =
    intervalMs > 0 &&
    setInterval(() => {
      watchAll();
      onChange();
    }, intervalMs);

  return {
    /** Has the watcher, which is running anyway, compare a scan's snapshot with the disks. One at a time. */
    async matchesDisk(snapshot) {
      if (!child?.connected) {
        return false;
      }
      const stall = setTimeout(() => {
        stopWatcher();
        watchAll();
      }, stallMs);
      // A watcher that cannot be sent to has ended, which is an answer too.
      child.send({ snapshot }, () => {});
      const isMatch = await new Promise(resolve => (answer = resolve));
      clearTimeout(stall);
      return isMatch;
    },
    close() {
      clearInterval(timer);
      stopWatcher();
    },
  };
}
