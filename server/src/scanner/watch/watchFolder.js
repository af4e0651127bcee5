import debounce from 'lodash/debounce.js';
import PQueue from 'p-queue';
import { liesWithin } from '../../files/musicFiles.js';
import { watchTree } from './watchTree.js';

const QUIET_MS = 1500;
const LONGEST_WAIT_MS = 5000;

const LIMITS = {
  ENOSPC: 'fs.inotify.max_user_watches',
  EMFILE: 'fs.inotify.max_user_instances',
};

const causeOf = ({ code, syscall, message }) =>
  syscall === 'watch' && LIMITS[code]
    ? `the system's limit is reached: raise ${LIMITS[code]} with sysctl`
    : message;

/** Calls `onChange` once a burst of changes in a music folder is over, and its new directories are watched. */
export function watchFolder({ root, dataDir, onChange, onWarning }) {
  const refreshes = new PQueue({ concurrency: 1 });
  const tellSoon = debounce(() => refresh().then(onChange), QUIET_MS, {
    maxWait: LONGEST_WAIT_MS,
  });
  const tree = watchTree({
    root,
    ignoredDir: liesWithin(root, dataDir) && dataDir,
    onChange: tellSoon,
  });

  const refresh = options =>
    refreshes
      .add(() => tree.refresh(options))
      .catch(error =>
        onWarning(
          `Cannot watch all of ${root} (${causeOf(error)}). Changes there will show at the next regular scan.`,
        ),
      );

  return {
    watchAll: () => refresh({ isWhole: true }),
    close() {
      tellSoon.cancel();
      tree.close();
    },
  };
}
