import { createHash } from 'node:crypto';
import { addEntries } from '../../playlists/entries.js';
import { deleteEntries } from '../../playlists/playlistQueries.js';
import {
  changePlaylist,
  createPlaylist,
  removePlaylist,
} from '../../playlists/playlists.js';
import {
  deleteEntriesOnlyFrom,
  findImportPlaylists,
  findOutgrownPlaylist,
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

/** Tells devices of new entries. They are no edit of the listener's, so an undo still takes them back. */
const announce = (tx, caller, id) => changePlaylist(tx, caller, id, {});

async function refill(tx, caller, importId, playlist) {
  const found =
    !playlist.rules &&
    (await findOutgrownPlaylist(tx, caller, importId, playlist));
  if (!found) {
    return null;
  }
  await deleteEntries(tx, found.id);
  await addEntries(tx, caller, found.id, playlist);
  await announce(tx, caller, found.id);
  return { playlistId: found.id, isImported: true };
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
        })) ??
        (await refill(tx, caller, importId, playlist)) ??
        (await create(tx, caller, playlist));
      await linkPlaylist(tx, importId, playlist.number, { ...link, digest });
    }
  }
}

export async function undoPlaylists(tx, caller, importId) {
  for (const { id } of await findPlaylistsOnlyFrom(tx, caller, importId)) {
    await removePlaylist(tx, caller, id);
  }
  for (const { id } of await deleteEntriesOnlyFrom(tx, caller, importId)) {
    await announce(tx, caller, id);
  }
}
