import maxBy from 'lodash/maxBy.js';
import { LRUCache } from 'lru-cache';
import { findFinishCounts } from './pickingQueries.js';

const TOP = { share: 1 / 5, atLeast: 10 };
// Counting a long history takes a while, and one more play barely changes it.
const LONG_HISTORY = { tracks: 1000, keptMs: 10 * 60_000 };

function rank(counts) {
  const topCount = Math.max(TOP.atLeast, Math.ceil(counts.length * TOP.share));
  const [, fewestInTop = 1] = counts[topCount - 1] ?? [];
  const [highestId = 0] = maxBy(counts, 0) ?? [];
  const finishesById = new Int32Array(highestId + 1);
  for (const [id, count] of counts) {
    finishesById[id] = count;
  }
  const topIds = counts
    .filter(([, count]) => count >= fewestInTop)
    .map(([id]) => id);
  return { finishesById, fewestInTop, topIds };
}

/** Gives how often each track was finished on this server, and whether that puts it in the top fifth. */
export function createPopularity({ db }) {
  const kept = new LRUCache({
    max: 16,
    ttl: LONG_HISTORY.keptMs,
    ttlAutopurge: true,
  });

  async function rankFor(caller) {
    const counts = await findFinishCounts(db, caller);
    const ranks = rank(counts);
    if (counts.length > LONG_HISTORY.tracks) {
      kept.set(String(caller.folderIds), ranks);
    }
    return ranks;
  }

  return async (caller, { tracks, slotOf }) => {
    const { finishesById, fewestInTop, topIds } =
      kept.get(String(caller.folderIds)) ?? (await rankFor(caller));
    const finishesOf = slot => finishesById[tracks.id[slot]] ?? 0;
    return {
      finishesOf,
      isTop: slot => finishesOf(slot) >= fewestInTop,
      topSlots: topIds.map(slotOf).filter(slot => slot >= 0),
    };
  };
}
