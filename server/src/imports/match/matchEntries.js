import { groupBy } from '../../groupBy.js';
import { albumKey, artistKeys, exactKey } from './keys.js';
import { findLibraryAlbums, findLibraryArtists } from './matchQueries.js';
import { loadTrackMatcher } from './matchTracks.js';

const byMbid = ({ mbid }) => mbid;
const byArtist = ({ artist }) => artist && artistKeys(artist)[0];
const byTitle = keyOf => names =>
  names.title && `${byArtist(names)} ${keyOf(names.title)}`;

/** Albums and artists match by the first key that gives exactly one. None is ever unsure. */
const matcherByKeys = (findAll, keys) => async (connection, caller) => {
  const all = await findAll(connection, caller);
  const indexes = keys.map(keyOf => groupBy(all.filter(keyOf), keyOf));
  return names => {
    const found = keys
      .map((keyOf, at) => indexes[at].get(keyOf(names)))
      .find(some => some?.length === 1);
    return { verdict: found ? 'matched' : 'missing', found: found ?? [] };
  };
};

const MATCHERS = {
  track: loadTrackMatcher,
  album: matcherByKeys(findLibraryAlbums, [
    byMbid,
    byTitle(exactKey),
    byTitle(albumKey),
  ]),
  artist: matcherByKeys(findLibraryArtists, [byMbid, byArtist]),
};

/** Calls `onMatch(entry, { verdict, found, doubt })` for each entry, with what was `found` in the caller's library. */
export async function matchEntries(connection, caller, entries, onMatch) {
  for (const [subject, some] of groupBy(entries, entry => entry.subject)) {
    const match = await MATCHERS[subject](connection, caller, some);
    some.forEach(entry => onMatch(entry, match(entry.names)));
  }
}
