import { listPlaylists } from '../../playlists/playlistQueries.js';
import {
  addToPlaylist,
  changePlaylist,
  createPlaylist,
  getPlaylist,
  removeAtIndexes,
  removePlaylist,
} from '../../playlists/playlists.js';
import { coverArtOf, writeId } from '../ids.js';
import { toSeconds } from '../items/fields.js';
import { loadSongs } from '../items/songs.js';
import { commentIn } from '../params.js';
import { requireSelf } from './system.js';

const toPlaylist = (caller, playlist) => ({
  id: writeId('playlist', playlist.id),
  name: playlist.name,
  comment: playlist.comment,
  owner: playlist.ownerName,
  public: playlist.shared,
  readonly: playlist.ownerId !== caller.userId,
  songCount: playlist.trackCount,
  duration: toSeconds(playlist.durationMs),
  created: playlist.createdAt,
  changed: playlist.updatedAt,
  coverArt: coverArtOf(playlist.artworks[0]),
});

export function playlistEndpoints({ db, viewFor }) {
  async function withSongs(caller, found) {
    const playlist = await (await viewFor(caller)).describe(found);
    const entry = await loadSongs(db, caller, playlist.trackIds);
    return { playlist: { ...toPlaylist(caller, playlist), entry } };
  }

  return {
    async getPlaylists({ caller, params }) {
      requireSelf({ caller, params });
      const { describe } = await viewFor(caller);
      const playlist = [];
      for (const found of await listPlaylists(db, caller)) {
        playlist.push(
          toPlaylist(caller, await describe(found, { trackIds: false })),
        );
      }
      return { playlists: { playlist } };
    },

    getPlaylist: async ({ caller, params }) =>
      withSongs(
        caller,
        await getPlaylist(db, caller, params.id('id', 'playlist')),
      ),

    async createPlaylist({ caller, params }) {
      const trackIds = params.ids('songId', 'track');
      const saving = params.text('playlistId', null)
        ? changePlaylist(db, caller, params.id('playlistId', 'playlist'), {
            name: params.list('name')[0],
            trackIds,
          })
        : createPlaylist(db, caller, { name: params.text('name'), trackIds });
      return withSongs(caller, await saving);
    },

    updatePlaylist: ({ caller, params }) =>
      db.transaction(async tx => {
        const id = params.id('playlistId', 'playlist');
        const indexes = params.numbers('songIndexToRemove');
        const trackIds = params.ids('songIdToAdd', 'track');
        await changePlaylist(tx, caller, id, {
          name: params.list('name')[0],
          comment: commentIn(params),
          shared: params.flag('public', null),
        });
        if (indexes.length > 0) {
          await removeAtIndexes(tx, caller, id, indexes);
        }
        if (trackIds.length > 0) {
          await addToPlaylist(tx, caller, id, { trackIds });
        }
      }),

    async deletePlaylist({ caller, params }) {
      await removePlaylist(db, caller, params.id('id', 'playlist'));
    },
  };
}
