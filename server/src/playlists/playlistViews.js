import { LRUCache } from 'lru-cache';
import { findTotals } from '../library/totalsQueries.js';
import { findArtworks, findTrackIds, tallyEntries } from './entryQueries.js';

const CACHE_BYTES = 8 * 1024 * 1024;
const roughBytes = ({ trackIds = [] }) => 600 + trackIds.length * 32;

/**
 * What a playlist holds for one caller. Working that out reads every entry, so it is
 * remembered under the revisions of the playlist and of the caller's library.
 */
export function createPlaylistViews(db) {
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: roughBytes,
  });

  return async function viewFor(caller) {
    const library = await findTotals(db, caller);

    async function remembered(find, { id, revision }) {
      const key = [find.name, id, revision, library.revision].join(' ');
      const found = cache.get(key) ?? (await find(db, caller, id));
      cache.set(key, found);
      return found;
    }

    const tally = ({ id, tallyRevision }) =>
      remembered(tallyEntries, { id, revision: tallyRevision });
    const describe = async (playlist, { trackIds = true } = {}) => ({
      ...playlist,
      ...(await tally(playlist)),
      artworks: await remembered(findArtworks, playlist),
      ...(trackIds && (await remembered(findTrackIds, playlist))),
    });
    return { tally, describe };
  };
}
