import { randomInt } from 'node:crypto';
import { badRequest } from '../../errors.js';
import { albumList } from '../../library/albumQueries.js';
import { artistList } from '../../library/artistQueries.js';
import { findTotals } from '../../library/totalsQueries.js';
import { trackList } from '../../library/trackListQueries.js';
import { nameKey } from '../../scanner/names.js';
import { loadSongs } from '../items/songs.js';
import { BY_DIRECTORY, BY_TAGS, loadAllKinds } from '../items/views.js';
import {
  albumsOfYears,
  findArtistByNameKey,
  lastPlayedAlbums,
  mostPlayedAlbums,
  shuffledAlbums,
  withinYears,
} from '../lists/listQueries.js';
import { idsOnPage, inChosenFolders } from '../lists/scope.js';

const drawSeed = () => randomInt(1_000_000);
const LIKED = { sort: 'liked', liked: true };

const ALBUM_LISTS = {
  newest: caller => albumList(caller, { sort: 'added' }),
  alphabeticalByName: caller => albumList(caller, { sort: 'title' }),
  alphabeticalByArtist: caller => albumList(caller, { sort: 'artist' }),
  starred: caller => albumList(caller, LIKED),
  highest: caller => albumList(caller, { sort: 'rating', minRating: 1 }),
  frequent: mostPlayedAlbums,
  recent: lastPlayedAlbums,
  random: caller => shuffledAlbums(caller, drawSeed()),
  byGenre: (caller, params) =>
    albumList(caller, { sort: 'title', genre: params.text('genre') }),
  byYear: (caller, params) =>
    albumsOfYears(caller, params.count('fromYear'), params.count('toYear')),
};

export function listEndpoints({ db, paging }) {
  async function albumsOfType(view, request) {
    const { params } = request;
    const caller = inChosenFolders(request);
    const type = params.text('type');
    if (!Object.hasOwn(ALBUM_LISTS, type)) {
      throw badRequest('There is no such type of album list');
    }
    const list = ALBUM_LISTS[type](caller, params);
    const ids = await idsOnPage(paging, caller, list, {
      offset: params.count('offset', 0),
      limit: params.count('size', 10),
    });
    return { album: await view.album(db, caller, ids) };
  }

  async function songsOf(caller, list, page) {
    const ids = await idsOnPage(paging, caller, list, page);
    return { song: await loadSongs(db, caller, ids) };
  }

  async function starred(view, request) {
    const caller = inChosenFolders(request);
    const [artists, albums, tracks] = await Promise.all(
      [artistList, albumList, trackList].map(list =>
        paging.idsAt(caller, list(caller, LIKED), { offset: 0, limit: null }),
      ),
    );
    return loadAllKinds(db, caller, view, { artists, albums, tracks });
  }

  return {
    getAlbumList: async request => ({
      albumList: await albumsOfType(BY_DIRECTORY, request),
    }),
    getAlbumList2: async request => ({
      albumList2: await albumsOfType(BY_TAGS, request),
    }),
    getStarred: async request => ({
      starred: await starred(BY_DIRECTORY, request),
    }),
    getStarred2: async request => ({
      starred2: await starred(BY_TAGS, request),
    }),

    async getSongsByGenre(request) {
      const { params } = request;
      const caller = inChosenFolders(request);
      const list = trackList(caller, {
        sort: 'album',
        genre: params.text('genre'),
      });
      return {
        songsByGenre: await songsOf(caller, list, {
          offset: params.count('offset', 0),
          limit: params.count('count', 10),
        }),
      };
    },

    async getRandomSongs(request) {
      const { params } = request;
      const caller = inChosenFolders(request);
      const list = withinYears(
        trackList(
          caller,
          {
            sort: 'shuffle',
            seed: drawSeed(),
            genre: params.text('genre', null),
          },
          await findTotals(db, caller),
        ),
        params.count('fromYear', null),
        params.count('toYear', null),
      );
      const limit = params.count('size', 10);
      return { randomSongs: await songsOf(caller, list, { limit }) };
    },

    async getTopSongs({ caller, params }) {
      const artist = params.text('id', null)
        ? { id: params.id('id', 'artist') }
        : await findArtistByNameKey(db, caller, nameKey(params.text('artist')));
      if (!artist) {
        return { topSongs: { song: [] } };
      }
      const list = trackList(caller, { sort: 'plays', artistId: artist.id });
      const limit = params.count('count', 50);
      return { topSongs: await songsOf(caller, list, { limit }) };
    },
  };
}
