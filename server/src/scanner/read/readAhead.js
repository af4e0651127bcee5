import fs from 'node:fs';
import { promisify } from 'node:util';
import { systemPath } from '../../files/rawNames.js';
import { sampledPlaces } from '../../tags/fingerprint.js';
import { FILES_AHEAD } from '../process/threadCounts.js';

// From here on, waiting for a file costs more than having another thread fetch it.
const SLOW_MS = 0.2;
// A busy machine holds up any one call now and then.
const SLOW_IN_A_ROW = 8;

const [open, read] = [fs.open, fs.read].map(call => promisify(call));
// What is fetched need only reach the system's cache.
const discarded = Buffer.allocUnsafeSlow(16 * 1024);
// By music folder, for as long as this thread lives.
const slowCounts = new Map();

/** Opens a file, and brings in its start, its end and the place that its fingerprint likely samples. */
async function fetchFile(file, size) {
  const descriptor = await open(systemPath(file), 'r');
  const { middle } = sampledPlaces({ start: 0, end: size });
  const { length } = discarded;
  const later = [middle - length / 2, size - length].filter(at => at > 0);
  for (const position of [0, ...later]) {
    // Whoever reads the file will meet the same error.
    await read(descriptor, discarded, 0, length, position).catch(() => {});
  }
  return descriptor;
}

/**
 * While a music folder is slow, has Node's file threads fetch the next of `items` side by side.
 * All reading threads share the count of `freeFetches`, so that hung ones never take the last file threads.
 */
export function createReadAhead({ items, folder, freeFetches, whileSilent }) {
  const { realRoot } = folder;
  const fetches = new Map();
  const slowCount = () => slowCounts.get(realRoot) ?? 0;
  const release = () => Atomics.add(freeFetches, 0, 1);

  function startFetch(item) {
    if (Atomics.sub(freeFetches, 0, 1) > 0) {
      fetches.set(item, fetchFile(`${realRoot}/${item.path}`, item.size));
      fetches.get(item).then(release, release);
    } else {
      release();
    }
  }

  return {
    /** Call this for each item in turn. Gives the promise of its descriptor, if it was fetched. */
    take(item) {
      if (slowCount() >= SLOW_IN_A_ROW) {
        const next = items.indexOf(item) + 1;
        const coming = items.slice(next, next + FILES_AHEAD);
        coming.filter(each => !fetches.has(each)).forEach(startFetch);
      }
      return fetches.has(item) ? whileSilent(fetches.get(item)) : undefined;
    },
    /** How long an item took to give its first bytes. The first is never fetched, so it tells when the disk is quick again. */
    noteWait(item, ms) {
      if (!fetches.has(item)) {
        slowCounts.set(realRoot, ms > SLOW_MS ? slowCount() + 1 : 0);
      }
    },
  };
}
