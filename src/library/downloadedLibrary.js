import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { searchTerms, searchText, sortKey } from '../../protocol/textKeys.js';
import { ApiError } from '../api/ApiError.js';
import { listOf, offsetAfter, orderOf } from './downloadedLists.js';

const wordsOf = memoize(name => ` ${searchText(name)}`);

function initialOf(key) {
  if (key < 'a') {
    return '#';
  }
  return key[0] <= 'z' ? key[0].toUpperCase() : '…';
}

function bestMatches(items, query) {
  const terms = searchTerms(query);
  function holdsAll(...names) {
    const known = names.map(wordsOf).join('');
    const begins = word => known.includes(` ${word}`);
    return terms.every(
      ({ words, joined }) => words.every(begins) || (joined && begins(joined)),
    );
  }
  const nameOf = item => item.title ?? item.name;
  return sortBy(
    items.filter(
      item =>
        terms.length > 0 &&
        holdsAll(
          nameOf(item),
          item.artistName,
          item.albumTitle,
          item.albumArtistName,
        ),
    ),
    item => !sortKey(nameOf(item)).startsWith(sortKey(query)),
    item => !holdsAll(nameOf(item)),
  );
}

/** Answers as libraryApi.js does, from the tracks on this device alone. */
export function downloadedLibrary({ downloads, likes }) {
  async function list(kind, { liked, played, ...query } = {}) {
    if (played) {
      throw new ApiError('unreachable');
    }
    await downloads.ready;
    const tracks = downloads.tracks.get();
    return listOf(kind, liked ? tracks.filter(likes.isLiked) : tracks, query);
  }

  async function contentsOf(kind, id) {
    if (kind === 'artists') {
      return { albums: await list('albums', { artistId: id, sort: 'year' }) };
    }
    const tracks = downloads.tracks.get().filter(track => track.albumId === id);
    return { tracks: sortBy(tracks, 'albumPosition') };
  }

  return {
    name: 'downloads',

    async page(kind, { offset = 0, cursor = 0, after, limit, ...query }) {
      const all = await list(kind, query);
      const start = after
        ? offsetAfter(all, 'id', after.split(','))
        : Number(cursor);
      const end = start + offset + limit;
      return {
        items: all.slice(end - limit, end),
        nextCursor: end < all.length ? String(end) : null,
        total: all.length,
      };
    },

    async index(kind, query) {
      const [firstKey] = orderOf(query.sort);
      const labels = (await list(kind, query)).map(firstKey).map(initialOf);
      return {
        initials: uniq(labels).map(label => ({
          label,
          offset: labels.indexOf(label),
        })),
      };
    },

    async one(kind, id) {
      const item = (await list(kind)).find(each => each.id === id);
      if (!item) {
        throw new ApiError('not_found', { status: 404 });
      }
      return { ...item, ...(await contentsOf(kind, id)) };
    },

    lookUp: async ids =>
      downloads.tracks.get().filter(({ id }) => ids.includes(id)),

    async playlistTrackIds(id) {
      await downloads.ready;
      return downloads.tracksOf({ playlist: { id } }).map(track => track.id);
    },

    async search({ q: query, limit }) {
      const [tracks, albums, artists] = await Promise.all(
        ['tracks', 'albums', 'artists'].map(async kind =>
          bestMatches(await list(kind), query).slice(0, limit),
        ),
      );
      return { tracks, albums, artists, corrected: false };
    },
  };
}
