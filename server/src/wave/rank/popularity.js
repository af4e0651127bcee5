import { LRUCache } from 'lru-cache';
import { POPULAR } from '../parameters.js';
import { findFinishCounts } from './rankQueries.js';

// Adding up many tracks takes a while, and one more play barely changes the result.
const CACHE_FROM_TRACKS = 1000;
const CACHE_MS = 10 * 60_000;

/** Gives how often each track was finished on this server, and whether that puts it at the top. */
export function createPopularity({ db }) {
  const cache = new LRUCache({ max: 16, ttl: CACHE_MS, ttlAutopurge: true });

  async function countFor(caller) {
    const counts = await findFinishCounts(db, caller);
    const share = Math.ceil(counts.length * POPULAR.topShare);
    const [, cutoff = 1] = counts[Math.max(POPULAR.minTracks, share) - 1] ?? [];
    const topIds = counts.flatMap(([id, count]) => (count >= cutoff ? id : []));
    const counted = { finishesById: new Map(counts), cutoff, topIds };
    if (counts.length > CACHE_FROM_TRACKS) {
      cache.set(String(caller.folderIds), counted);
    }
    return counted;
  }

  return async (caller, { tracks, rowOf, has }) => {
    const { finishesById, cutoff, topIds } =
      cache.get(String(caller.folderIds)) ?? (await countFor(caller));
    const finishesOf = row => finishesById.get(tracks.id[row]) ?? 0;
    return {
      finishesOf,
      isTop: row => finishesOf(row) >= cutoff,
      topRows: topIds.map(rowOf).filter(has),
    };
  };
}
