import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { followsLibraryAlone } from '../library/rules/listFilters.js';
import { findTotals } from '../library/totalsQueries.js';
import { findArtworks, findTrackIds, tallyEntries } from './entryQueries.js';

const CACHE_BYTES = 8 * 1024 * 1024;
const roughBytes = ({ trackIds = [] }) => 600 + trackIds.length * 32;

/**
 * What a playlist holds for one caller. Working that out reads every entry, so it is
 * remembered under the revisions of the playlist and of the caller's library.
 */
export function createPlaylistViews({ db, ruleResolver }) {
  const cache = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: roughBytes,
  });

  async function remembered(about, find) {
    const key = about.join(' ');
    const found = cache.get(key) ?? (await find());
    cache.set(key, found);
    return found;
  }

  /** Gives a smart playlist the `chosenIds` that fit now, for its owner. The entry queries need them. */
  async function filled(playlist) {
    const { id, revision, rules, owner } = playlist;
    if (!rules) {
      return playlist;
    }
    async function choose() {
      const trackIds = await ruleResolver.select(db, owner, rules);
      return { trackIds, digest: hash('sha1', trackIds.join()) };
    }
    const library = await findTotals(db, owner);
    const moment = followsLibraryAlone(rules) || library.moment;
    const { trackIds, digest } = await remembered(
      [id, revision, library.revision, moment],
      choose,
    );
    return { ...playlist, chosenIds: trackIds, digest };
  }

  async function viewFor(caller) {
    const library = await findTotals(db, caller);
    const read = (find, playlist, revision = playlist.revision) =>
      remembered(
        [find.name, playlist.id, playlist.digest ?? revision, library.revision],
        () => find(db, caller, playlist),
      );

    const tally = playlist =>
      read(tallyEntries, playlist, playlist.tallyRevision);
    async function describe(found, { trackIds = true } = {}) {
      const playlist = await filled(found);
      return {
        ...found,
        ...(await tally(playlist)),
        artworks: await read(findArtworks, playlist),
        ...(trackIds && (await read(findTrackIds, playlist))),
      };
    }
    return { tally, describe };
  }

  return { filled, viewFor };
}
