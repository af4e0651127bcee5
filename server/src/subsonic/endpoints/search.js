import mapValues from 'lodash/mapValues.js';
import { SEARCH_MAX_CHARS } from '../../../../protocol/browsing.js';
import { badRequest } from '../../errors.js';
import { BY_DIRECTORY, BY_TAGS, loadAllKinds } from '../items/views.js';
import { wholeLibrary } from '../lists/listQueries.js';
import { inChosenFolders, wholePage } from '../lists/scope.js';

const PARAMETER_PREFIXES = {
  artists: 'artist',
  albums: 'album',
  tracks: 'song',
};
const MATCHES_MAX = 1_000_000;

/** Empty for a full sync, which Symfonium asks for with two quote marks. */
function queryIn(params) {
  const query = params.text('query', '').trim();
  if (query.length > SEARCH_MAX_CHARS) {
    throw badRequest(`A search has at most ${SEARCH_MAX_CHARS} characters`);
  }
  return query.replace(/^(["'])(.*)\1$/, '$2').replace(/\*$/, '');
}

export function searchEndpoints({ db, paging, match }) {
  async function find(view, request) {
    const { params } = request;
    const caller = inChosenFolders(request);
    const query = queryIn(params);
    const pages = mapValues(PARAMETER_PREFIXES, prefix => ({
      offset: params.count(`${prefix}Offset`, 0),
      limit: params.count(`${prefix}Count`, 20),
    }));
    const ends = Object.values(pages).map(
      ({ offset, limit }) => offset + limit,
    );
    const matches =
      query &&
      (await match(caller, query, Math.min(Math.max(...ends), MATCHES_MAX)));
    const idsOf = kind =>
      wholePage(pages[kind], ({ offset, limit }) =>
        matches
          ? matches[kind].slice(offset, offset + limit)
          : paging.idsAt(caller, wholeLibrary(caller)[kind], { offset, limit }),
      );
    const [artists, albums, tracks] = await Promise.all(
      Object.keys(pages).map(idsOf),
    );
    return loadAllKinds(db, caller, view, { artists, albums, tracks });
  }

  return {
    search2: async request => ({
      searchResult2: await find(BY_DIRECTORY, request),
    }),
    search3: async request => ({ searchResult3: await find(BY_TAGS, request) }),
  };
}
