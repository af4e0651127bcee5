import omit from 'lodash/omit.js';
import { tidyPlaylistName } from '../../../../protocol/playlists.js';
import { lockUser } from '../../accounts/userQueries.js';
import { forbidden } from '../../errors.js';
import { listPlaylists } from '../../playlists/playlistQueries.js';
import {
  addToPlaylist,
  changePlaylist,
  createPlaylist,
  getPlaylist,
  removeAtIndexes,
  removePlaylist,
} from '../../playlists/playlists.js';
import { coverArtOf, readId, writeId } from '../ids.js';
import { toSeconds } from '../items/fields.js';
import { findJustCreated } from '../items/playlistQueries.js';
import { loadSongs } from '../items/songs.js';
import { loadWavePlaylist, toWavePlaylist } from '../items/wavePlaylists.js';
import { commentIn } from '../params.js';
import { listWaves } from '../wave/wavePlaylists.js';
import { requireSelf } from './system.js';

const toPlaylist = (caller, playlist) => ({
  id: writeId('playlist', playlist.id),
  name: playlist.name,
  comment: playlist.comment,
  owner: playlist.ownerName,
  public: playlist.shared,
  readonly: playlist.ownerId !== caller.userId || Boolean(playlist.rules),
  songCount: playlist.trackCount,
  duration: toSeconds(playlist.durationMs),
  created: playlist.createdAt,
  // Apps fetch a playlist again only once this has moved.
  changed: playlist.rules ? new Date() : playlist.updatedAt,
  coverArt: coverArtOf(playlist.artworks[0]),
});

const playlistIn = (params, name) =>
  readId(params.text(name), ['playlist', 'wave']);

function idToEdit(params, name) {
  const { kind, id } = playlistIn(params, name);
  if (kind === 'wave') {
    throw forbidden('The wave fills this playlist by itself');
  }
  return id;
}

// The protocol has no key to know a repeated request by.
const createOnce = (db, caller, name, trackIds) =>
  db.transaction(async tx => {
    await lockUser(tx, caller.userId);
    const wanted = { name: tidyPlaylistName(name), trackIds };
    const same = await findJustCreated(tx, caller, wanted);
    return same
      ? getPlaylist(tx, caller, same.id)
      : createPlaylist(tx, caller, wanted);
  });

export function playlistEndpoints({ db, recommender, viewFor }) {
  const picking = { db, recommender };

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
      for (const wave of await listWaves(db, caller)) {
        playlist.push(
          omit(await toWavePlaylist(picking, caller, wave), 'entry'),
        );
      }
      for (const found of await listPlaylists(db, caller)) {
        playlist.push(
          toPlaylist(caller, await describe(found, { trackIds: false })),
        );
      }
      return { playlists: { playlist } };
    },

    async getPlaylist({ caller, params }) {
      const { kind, id } = playlistIn(params, 'id');
      return kind === 'wave'
        ? { playlist: await loadWavePlaylist(picking, caller, id) }
        : withSongs(caller, await getPlaylist(db, caller, id));
    },

    async createPlaylist({ caller, params }) {
      const trackIds = params.ids('songId', 'track');
      const saving = params.text('playlistId', null)
        ? changePlaylist(db, caller, idToEdit(params, 'playlistId'), {
            name: params.list('name')[0],
            trackIds,
          })
        : createOnce(db, caller, params.text('name'), trackIds);
      return withSongs(caller, await saving);
    },

    updatePlaylist: ({ caller, params }) =>
      db.transaction(async tx => {
        const id = idToEdit(params, 'playlistId');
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
      await removePlaylist(db, caller, idToEdit(params, 'id'));
    },
  };
}
