import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { bestMatches } from '../../protocol/bestMatches.js';
import { namesNobody } from '../../protocol/library.js';
import { searchText } from '../../protocol/textKeys.js';
import { ApiError } from '../api/ApiError.js';
import { LIKED } from '../downloads/subjects.js';
import { downloadedFilters } from './downloadedFilters.js';
import { offsetAfter } from '../../protocol/listPages.js';
import { hasOrder, listOf, orderOf } from './downloadedLists.js';

const wordsOf = memoize(searchText);

// Downloads keep no history, composers, labels or paths.
const SERVER_FILTERS = ['played', 'composer', 'work', 'label', 'musicFolderId'];
const SERVER_LISTS = ['composers', 'works', 'directories'];

const SUBJECTS = { albums: 'album', artists: 'artist' };

function initialOf(key) {
  if (key < 'a') {
    return '#';
  }
  return key[0] <= 'z' ? key[0].toUpperCase() : '…';
}

/** Answers as libraryApi.js does, from the tracks on this device alone. */
export function downloadedLibrary({ downloads, marks }) {
  /** Those of the offline wave too. What was liked since Liked was downloaded comes first. */
  function likedTracks() {
    const trackIds = downloads.collectionOf(LIKED)?.trackIds ?? [];
    const places = new Map(trackIds.map((id, place) => [id, place]));
    return sortBy(
      downloads.playable.get().filter(marks.track.liked.get),
      ({ id }) => places.get(id) ?? -1,
    );
  }

  const filters = downloadedFilters(marks);
  const canFilter = query =>
    !SERVER_FILTERS.some(filter => query[filter]) &&
    (!query.rules || filters.canApply(JSON.parse(query.rules)));

  async function list(kind, { liked, ...query } = {}) {
    if (SERVER_LISTS.includes(kind) || !canFilter(query)) {
      throw new ApiError('unreachable');
    }
    await downloads.ready;
    const passing = tracks =>
      query.rules ? filters.apply(JSON.parse(query.rules), tracks) : tracks;
    if (liked && kind === 'tracks') {
      return listOf(kind, passing(likedTracks()), query);
    }
    const all = listOf(kind, passing(downloads.tracks.get()), query);
    return liked ? all.filter(marks[SUBJECTS[kind]].liked.get) : all;
  }

  async function contentsOf(kind, { id, artistId, artistName }) {
    if (kind === 'artists') {
      return { albums: await list('albums', { artistId: id, sort: 'year' }) };
    }
    const tracks = downloads.tracks.get().filter(track => track.albumId === id);
    const byArtist = namesNobody(artistName)
      ? []
      : await list('albums', { artistId, own: true, sort: 'year' });
    return {
      tracks: sortBy(tracks, 'albumPosition'),
      moreByArtist: byArtist.filter(album => album.id !== id),
    };
  }

  return {
    name: 'downloads',
    canSort: sort =>
      sort === 'liked'
        ? Boolean(downloads.collectionOf(LIKED))
        : hasOrder(sort),

    canFilter,
    chips: async (kind, { rules }) => ({
      chips: filters.chips(kind, await list('tracks', { rules })),
    }),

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
        ...(kind === 'tracks' && { durationMs: sumBy(all, 'durationMs') }),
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
      return { ...item, ...(await contentsOf(kind, item)) };
    },

    soundAlikes: async () => [],

    lookUp: async ids =>
      downloads.tracks.get().filter(({ id }) => ids.includes(id)),

    async playlistTrackIds(id) {
      await downloads.ready;
      return downloads.tracksOf({ playlist: { id } }).map(track => track.id);
    },

    async search({ q: query, limit }) {
      const [tracks, albums, artists, genres] = await Promise.all(
        ['tracks', 'albums', 'artists', 'genres'].map(async kind =>
          bestMatches(await list(kind), query, wordsOf).slice(0, limit),
        ),
      );
      return { tracks, albums, artists, genres, corrected: false };
    },
  };
}
