import path from 'node:path';
import { findAlbumsOfArtist } from '../../library/albumQueries.js';
import { readId } from '../ids.js';
import { findTrackIdsOfAlbum } from '../items/itemQueries.js';
import { loadSongs } from '../items/songs.js';
import { BY_DIRECTORY, BY_TAGS, loadItem } from '../items/views.js';
import {
  findAlbumArtistsByInitial,
  findGenreCounts,
} from '../lists/listQueries.js';
import { inChosenFolders } from '../lists/scope.js';

export function browsingEndpoints({ db, folders }) {
  async function artistIndex(view, request) {
    const caller = inChosenFolders(request);
    const index = [];
    for (const { name, ids } of await findAlbumArtistsByInitial(db, caller)) {
      index.push({ name, artist: await view.artist(db, caller, ids) });
    }
    return { ignoredArticles: 'The', index };
  }

  // Apps cannot tell an artist's own albums from the others, so only one who has none shows those.
  async function albumsOf(view, caller, artistId) {
    const albums = await findAlbumsOfArtist(db, caller, artistId);
    const shown = albums.filter(({ own }) => own === albums[0].own);
    return view.album(
      db,
      caller,
      shown.map(({ id }) => id),
    );
  }

  /** The artist or album that `id` names, and what it holds. */
  function open(view, kinds, { caller, params }) {
    const { kind, id } = readId(params.text('id'), kinds);
    return Promise.all([
      loadItem(db, caller, { kind, id }),
      kind === 'artist'
        ? albumsOf(view, caller, id)
        : findTrackIdsOfAlbum(db, id).then(ids => loadSongs(db, caller, ids)),
    ]);
  }

  return {
    getMusicFolders: ({ caller }) => ({
      musicFolders: {
        musicFolder: folders
          .filter(({ id }) => caller.folderIds.includes(id))
          .map(folder => ({
            id: Number(folder.id),
            name: path.basename(folder.path),
          })),
      },
    }),

    getGenres: async ({ caller }) => ({
      genres: { genre: await findGenreCounts(db, caller) },
    }),

    getArtists: async request => ({
      artists: await artistIndex(BY_TAGS, request),
    }),

    async getArtist(request) {
      const [artist, album] = await open(BY_TAGS, ['artist'], request);
      return { artist: { ...artist, album } };
    },

    async getAlbum(request) {
      const [album, song] = await open(BY_TAGS, ['album'], request);
      return { album: { ...album, song } };
    },

    getSong: async ({ caller, params }) => ({
      song: await loadItem(db, caller, readId(params.text('id'), ['track'])),
    }),

    // A star or a newly shared folder changes it too, so it always counts as modified.
    getIndexes: async request => ({
      indexes: {
        lastModified: Date.now(),
        ...(await artistIndex(BY_DIRECTORY, request)),
      },
    }),

    async getMusicDirectory(request) {
      const [item, child] = await open(
        BY_DIRECTORY,
        ['artist', 'album'],
        request,
      );
      const {
        id,
        artistId: parent,
        name,
        starred,
        userRating,
        playCount,
      } = item;
      return {
        directory: { id, parent, name, starred, userRating, playCount, child },
      };
    },
  };
}
