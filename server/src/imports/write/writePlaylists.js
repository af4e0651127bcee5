import { createHash } from 'node:crypto';
import {
  changePlaylist,
  createPlaylist,
  removePlaylist,
} from '../../playlists/playlists.js';
import {
  findImportPlaylists,
  findPlaylistsOnlyFrom,
  findSamePlaylist,
  linkPlaylist,
} from './playlistQueries.js';

const digestOf = ({ name, rules, trackIds }) =>
  createHash('sha256')
    .update(JSON.stringify([name, rules, trackIds]))
    .digest('base64');

async function create(tx, caller, playlist) {
  const { id } = await createPlaylist(tx, caller, playlist);
  if (playlist.comment) {
    await changePlaylist(tx, caller, id, { comment: playlist.comment });
  }
  return { playlistId: id, isImported: true };
}

/** Makes each playlist that the listener lacks, unless none of its tracks was found. */
export async function writePlaylists(tx, caller, importId) {
  for (const playlist of await findImportPlaylists(tx, caller, importId)) {
    if (playlist.trackIds.length > 0 || !playlist.hasEntries) {
      const digest = digestOf(playlist);
      const link =
        (await findSamePlaylist(tx, caller, importId, {
          ...playlist,
          digest,
        })) ?? (await create(tx, caller, playlist));
      await linkPlaylist(tx, importId, playlist.number, { ...link, digest });
    }
  }
}

export async function undoPlaylists(tx, caller, importId) {
  for (const { id } of await findPlaylistsOnlyFrom(tx, caller, importId)) {
    await removePlaylist(tx, caller, id);
  }
}
