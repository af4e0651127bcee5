import { realpathSync, statfsSync, statSync } from 'node:fs';
import { inflateRawSync } from 'node:zlib';
import memoize from 'lodash/memoize.js';
import { keepsChangeTimes } from '../../files/fileSystems.js';
import { systemPath } from '../../files/rawNames.js';

// A hash of text would take as long as asking the disk. The sum stays below 2 ** 53, and so exact.
const withStamp = (digest, { ctimeMs, size }) =>
  (31 * digest + Math.round(ctimeMs) + size) % 2 ** 47;

const isReliable = memoize((device, file) =>
  keepsChangeTimes(statfsSync(file).type),
);

/**
 * Notes all that the listing of the directory at `place` rests on. It has no `result` where
 * change times cannot vouch for that, as for anything changed from `cutoffMs` on.
 */
export function createStamps(place, cutoffMs) {
  let stamps = cutoffMs && { place, names: [], digest: 0 };
  const giveUp = () => (stamps = undefined);

  function add(name, stats) {
    if (stamps && stats?.ctimeMs < cutoffMs) {
      stamps.names.push(name);
      stamps.digest = withStamp(stamps.digest, stats);
    } else {
      giveUp();
    }
  }

  return {
    add,
    /** Call this before it is listed, so that nothing falls between the two. */
    addDirectory(name) {
      if (stamps) {
        const file = systemPath(`${place}/${name}`);
        const stats = statSync(file);
        add(name, isReliable(stats.dev, file) ? stats : undefined);
      }
    },
    giveUp,
    result: () => stamps,
  };
}

const stillHold = ({ place, names, digest }) =>
  digest ===
  names.reduce(
    (sum, name) => withStamp(sum, statSync(systemPath(`${place}/${name}`))),
    0,
  );

/** Whether every directory and file is as the snapshot has it. A hung disk blocks this. */
export function matchesDisk({ folders, pages }) {
  try {
    return (
      folders.every(
        ({ path, realRoot }) => realpathSync.native(path) === realRoot,
      ) &&
      pages.every(page => JSON.parse(inflateRawSync(page)).every(stillHold))
    );
  } catch {
    // The scan that follows says what is gone or unreadable.
    return false;
  }
}
