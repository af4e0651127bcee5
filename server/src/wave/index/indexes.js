import { FEATURE_NAMES, decodeFeatures } from '../../analysis/features.js';
import { keepWhileUsed } from '../keepWhileUsed.js';
import { findSnapshot, forEachChangedPage } from './indexQueries.js';
import { createIndex } from './trackIndex.js';

const INDEXES_KEPT = 50;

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

/** Gives `indexFor(caller)`: the one index of their set of music folders, up to date. */
export function createIndexes({ db }) {
  const refresherOf = keepWhileUsed(INDEXES_KEPT, folderIds =>
    followFolders(db, folderIds),
  );
  return ({ folderIds }) => refresherOf(folderIds)();
}
