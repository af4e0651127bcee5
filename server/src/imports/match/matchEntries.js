import { groupBy } from '../../groupBy.js';
import { albumKey, artistKeys, exactKey } from './keys.js';
import { findLibraryAlbums, findLibraryArtists } from './matchQueries.js';
import { matchTracks } from './matchTracks.js';

const byMbid = ({ mbid }) => mbid;
const byArtist = ({ artist }) => artist && artistKeys(artist)[0];
const byTitle = keyOf => names =>
  names.title && `${byArtist(names)} ${keyOf(names.title)}`;

/** Albums and artists match by the first key that gives exactly one. None is ever unsure. */
const matchByKeys = (findAll, keys) => async (connection, caller, named) => {
  const all = await findAll(connection, caller);
  const indexes = keys.map(keyOf => groupBy(all.filter(keyOf), keyOf));
  return named.map(names => {
    const found = keys
      .map((keyOf, at) => indexes[at].get(keyOf(names)))
      .find(some => some?.length === 1);
    return { verdict: found ? 'matched' : 'missing', found: found ?? [] };
  });
};

const MATCHERS = {
  track: matchTracks,
  album: matchByKeys(findLibraryAlbums, [
    byMbid,
    byTitle(exactKey),
    byTitle(albumKey),
  ]),
  artist: matchByKeys(findLibraryArtists, [byMbid, byArtist]),
};

/** Gives each entry its `match`: a `verdict`, what was `found` in the caller's library, and any `doubt`. */
export async function matchEntries(connection, caller, entries) {
  for (const [subject, some] of groupBy(entries, entry => entry.subject)) {
    const named = some.map(({ names }) => names);
    const matches = await MATCHERS[subject](connection, caller, named);
    some.forEach((entry, at) => (entry.match = matches[at]));
  }
}
