import { bestMatches } from '../../../../protocol/bestMatches.js';
import { sortKey, withoutArticle } from '../../../../protocol/textKeys.js';
import { findAlbums } from '../albumQueries.js';
import { findArtists } from '../artistQueries.js';
import { findTracks } from '../trackQueries.js';
import { findMatches } from './searchQueries.js';
import { fuzzyQuery, mayHoldTypo } from './typos.js';
import { queryTerms, wordQuery } from './wordQuery.js';

const NOTHING = {
  tracks: [],
  albums: [],
  artists: [],
  tags: [],
  playlists: [],
};

const isEmpty = found => Object.values(found).every(ids => ids.length === 0);

export function createSearch({ db, vocabularies, playlistNames }) {
  async function findDespiteTypo(caller, terms, limit) {
    const words = fuzzyQuery(
      withoutArticle(terms),
      await vocabularies.wordsFor(caller),
    );
    return words
      ? findMatches(db, caller, { words, start: null, limit, playlistNames })
      : NOTHING;
  }

  /** The best matches, with tracks, albums and artists as ids. */
  async function match(caller, query, limit) {
    const terms = queryTerms(query);
    const exact =
      terms.length > 0
        ? await findMatches(db, caller, {
            words: wordQuery(terms),
            start: sortKey(query),
            limit,
            playlistNames,
          })
        : NOTHING;
    const playlists = bestMatches(exact.playlists, query).slice(0, limit);
    const isFuzzy = isEmpty({ ...exact, playlists }) && mayHoldTypo(terms);
    const found = isFuzzy ? await findDespiteTypo(caller, terms, limit) : exact;
    const matches = { ...found, playlists };
    return { ...matches, corrected: isFuzzy && !isEmpty(matches) };
  }

  async function search(caller, { q: query, limit }) {
    const { playlists, corrected, ...found } = await match(
      caller,
      query,
      limit,
    );
    const load = (find, ids) => (ids.length > 0 ? find(db, caller, ids) : []);
    const [tracks, albums, artists] = await Promise.all([
      load(findTracks, found.tracks),
      load(findAlbums, found.albums),
      load(findArtists, found.artists),
    ]);
    const tags = kind => found.tags.filter(tag => tag.kind === kind);
    return {
      tracks,
      albums,
      artists,
      composers: tags('composers'),
      works: tags('works'),
      labels: tags('labels'),
      genres: tags('genres'),
      playlists,
      corrected,
    };
  }

  return { match, search };
}
