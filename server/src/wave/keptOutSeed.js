import { KEEP_OUT_TARGETS } from '../../../protocol/keepOuts.js';
import { findTracks } from '../library/trackQueries.js';
import { listKeepOuts } from './keepOuts/keepOuts.js';
import { findTrackIdsOf } from './rank/rankQueries.js';

/**
 * Undefined if a wave opens with the track, album or artist that it was started from. Otherwise all
 * of that is kept out, and this says `by` which entry: by none where one-star ratings do it.
 */
export async function whySeedIsOut(db, caller, seed, openingIds) {
  const seedIds = seed?.id ? await findTrackIdsOf(db, caller, seed) : [];
  if (seedIds.length === 0 || seedIds.some(id => openingIds.includes(id))) {
    return undefined;
  }
  const [{ items }, tracks] = await Promise.all([
    listKeepOuts(db, caller),
    findTracks(db, caller, seedIds),
  ]);
  const covers = entry => track =>
    KEEP_OUT_TARGETS[entry.kind](track).includes(entry.target);
  const by =
    items.find(entry => tracks.every(covers(entry))) ??
    items.find(entry => tracks.some(covers(entry)));
  return { by };
}
