import debounce from 'lodash/debounce.js';
import { FEATURE_NAMES, decodeFeatures } from '../../analysis/features.js';
import { LIBRARY_CHANGED } from '../../database/bus.js';
import { keepWhileUsed } from '../keepWhileUsed.js';
import {
  findFolderSets,
  findSnapshot,
  forEachChangedPage,
} from './indexQueries.js';
import { createIndex } from './trackIndex.js';

const INDEXES_KEPT = 50;
const WARM_AFTER_SCAN_MS = 2000;
const WARM_EVERY_MS = 60_000;

/** Gives a function that brings the folders' index up to date with the database, and returns it. */
function followFolders(db, folderIds) {
  const index = createIndex(FEATURE_NAMES);
  const features = new Float32Array(FEATURE_NAMES.length);
  let snapshot = null;
  let running = Promise.resolve();
  let waiting = null;

  function putTracks(tracks) {
    for (const track of tracks) {
      if (track.isInside || index.rowOf(track.id) >= 0) {
        track.features &&= decodeFeatures(track.features, features);
        index.put(track);
      }
    }
  }

  async function refresh() {
    waiting = null;
    const latest = await findSnapshot(db, snapshot);
    if (latest.tracksChanged || latest.analysisChanged) {
      await forEachChangedPage(db, folderIds, snapshot, putTracks);
      await index.update({ isAnalysisOnly: !latest.tracksChanged });
    }
    snapshot = latest;
    return index;
  }

  // All who come during one refresh share the next, or a scan would have each of them wait for their own.
  return () => {
    waiting ??= running.then(refresh, refresh);
    running = waiting;
    return waiting;
  };
}

/**
 * One index for each set of music folders. `indexFor` always gives it up to date;
 * warming does that work ahead of the requests, after a start, a scan or more analysis.
 */
export function createIndexes({ db, bus, log }) {
  const refresherOf = keepWhileUsed(INDEXES_KEPT, folderIds =>
    followFolders(db, folderIds),
  );
  const indexFor = ({ folderIds }) => refresherOf(folderIds)();
  let isClosed = false;

  async function warm() {
    for (const folderSet of await findFolderSets(db, INDEXES_KEPT)) {
      if (!isClosed) {
        await indexFor(folderSet);
      }
    }
  }
  // If it fails, the next request tries again and reports why.
  const warmSoon = debounce(
    () => warm().catch(error => log.debug(error)),
    WARM_AFTER_SCAN_MS,
  );
  const unsubscribe = bus.subscribe(LIBRARY_CHANGED, warmSoon);
  const timer = setInterval(warmSoon, WARM_EVERY_MS);
  warmSoon();

  return {
    indexFor,
    close() {
      isClosed = true;
      unsubscribe();
      clearInterval(timer);
      warmSoon.cancel();
    },
  };
}
