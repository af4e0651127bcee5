import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import once from 'lodash/once.js';

const SCALER = new URL('./scaleCover.js', import.meta.url);

/** `scaleCover`, or null where sharp does not run. It takes 30 MB, so it waits for the first cover to be drawn. */
export const loadScaler = once(() =>
  import(SCALER).then(
    ({ scaleCover }) => scaleCover,
    () => null,
  ),
);

/** Tries sharp in a process of its own, which gives its memory back. */
export const warnIfCoversCannotBeScaled = log =>
  promisify(execFile)(process.execPath, [fileURLToPath(SCALER)]).catch(
    ({ code, stderr }) => {
      log.debug(stderr);
      // Without an exit code it was stopped, along with the server.
      if (code) {
        log.warn(
          'The picture library sharp does not run here, so covers are sent at their full size. It needs an x86-64-v2 processor: give a virtual machine the CPU type "host", not "kvm64". For other causes, see what `node -e "require(\'sharp\')"` says.',
        );
      }
    },
  );
