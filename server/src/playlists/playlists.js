import {
  PLAYLISTS_MAX,
  PLAYLIST_NAME_MAX,
  playlistNameProblem,
  tidyPlaylistName,
} from '../../../protocol/playlists.js';
import { HOUSEHOLD, notifyDevices } from '../database/notifyDevices.js';
import { badRequest, forbidden, orNotFound } from '../errors.js';
import {
  addEntries,
  changedElsewhere,
  moveEntry,
  removeEntry,
  replaceEntries,
} from './entries.js';
import { deleteChosenEntries, deleteEntriesAt } from './entryEditQueries.js';
import { findTrackIds } from './entryQueries.js';
import {
  countOwnPlaylists,
  deleteEntries,
  deletePlaylist,
  findPlaylist,
  insertPlaylist,
  lockPlaylist,
  saveEdit,
} from './playlistQueries.js';

function checkFields(caller, { name, shared, rules, trackIds }) {
  const problem = name !== undefined && playlistNameProblem(name);
  if (problem) {
    throw badRequest(
      `A playlist's name has 1 to ${PLAYLIST_NAME_MAX} characters`,
      problem,
    );
  }
  if (shared && caller.role === 'guest') {
    throw forbidden('Guests cannot share playlists', 'members_only');
  }
  if (rules && trackIds?.length) {
    throw badRequest('A playlist takes rules or trackIds, not both');
  }
  return { name: name && tidyPlaylistName(name), shared, rules };
}

function refuseIfSmart({ rules }) {
  if (rules) {
    throw forbidden(
      'A smart playlist is filled by its rules alone',
      'playlist_is_smart',
    );
  }
}

export const getPlaylist = async (db, caller, id, find = findPlaylist) =>
  orNotFound(await find(db, caller, id), 'Playlist');

const notifyViewers = (tx, caller, isShared) =>
  notifyDevices(tx, 'playlists', isShared ? HOUSEHOLD : caller);

/** Runs `edit(tx, playlist)` on a playlist of the caller's own, and tells those who could see it. */
const withOwnPlaylist = (db, caller, id, edit) =>
  db.transaction(async tx => {
    const playlist = await getPlaylist(tx, caller, id, lockPlaylist);
    if (playlist.ownerId !== caller.userId) {
      throw forbidden(
        'Only its owner can change a playlist. Copy it to make your own',
      ).with({ kind: 'playlist' });
    }
    await notifyViewers(tx, caller, playlist.shared);
    return edit(tx, playlist);
  });

const withOwnEntries = (db, caller, id, edit) =>
  withOwnPlaylist(db, caller, id, (tx, playlist) => {
    refuseIfSmart(playlist);
    return edit(tx);
  });

/** Any `rules`, here and in `changePlaylist`, must come from the rule resolver's `accept`. */
export async function createPlaylist(
  db,
  caller,
  { name, shared = false, trackIds = [], rules },
) {
  const fields = checkFields(caller, { name, shared, rules, trackIds });
  const most = PLAYLISTS_MAX[caller.role] ?? PLAYLISTS_MAX.member;
  return db.transaction(async tx => {
    if ((await countOwnPlaylists(tx, caller)) >= most) {
      throw badRequest(
        `You can have at most ${most} playlists`,
        'too_many_playlists',
      ).with({ max: most });
    }
    const { id } = await insertPlaylist(tx, caller, fields);
    await addEntries(tx, caller, id, { trackIds });
    await notifyViewers(tx, caller, shared);
    return findPlaylist(tx, caller, id);
  });
}

/** Given the `revision` that the caller last saw, it refuses to overwrite a later one. */
export const changePlaylist = (
  db,
  caller,
  id,
  { revision, trackIds, comment, ...fields },
) =>
  withOwnPlaylist(db, caller, id, async (tx, playlist) => {
    if (revision !== undefined && revision !== playlist.revision) {
      throw changedElsewhere();
    }
    const { name, shared, rules } = checkFields(caller, {
      ...fields,
      trackIds,
    });
    if (rules) {
      await deleteEntries(tx, id);
    } else if (trackIds) {
      refuseIfSmart(playlist);
      await replaceEntries(tx, caller, id, trackIds);
    }
    if (shared) {
      await notifyViewers(tx, caller, shared);
    }
    await saveEdit(tx, id, {
      name,
      comment,
      shared,
      rules,
      edited: Boolean(name || trackIds || rules),
    });
    return findPlaylist(tx, caller, id);
  });

// These edits name entries, not places, so those from two devices merge. Each gives the new `revision`.
export const addToPlaylist = (db, caller, id, { trackIds, afterEntryId }) =>
  withOwnEntries(db, caller, id, async tx => ({
    entryIds: await addEntries(tx, caller, id, { trackIds, afterEntryId }),
    ...(await saveEdit(tx, id, { edited: true })),
  }));

export const moveInPlaylist = (db, caller, id, entryId, afterEntryId) =>
  withOwnEntries(db, caller, id, async tx => {
    await moveEntry(tx, id, entryId, afterEntryId);
    return saveEdit(tx, id, { edited: true, isMove: true });
  });

export const removeFromPlaylist = (db, caller, id, entryId) =>
  withOwnEntries(db, caller, id, async tx => {
    await removeEntry(tx, id, entryId);
    return saveEdit(tx, id, { edited: true });
  });

/** Passes over those that are gone already. */
export const removeAllFromPlaylist = (db, caller, id, entryIds) =>
  withOwnEntries(db, caller, id, async tx => ({
    removed: await deleteChosenEntries(tx, id, entryIds),
    ...(await saveEdit(tx, id, { edited: true })),
  }));

/** For apps that know entries only by their places, from 0, in the list as the caller sees it. */
export const removeAtIndexes = (db, caller, id, indexes) =>
  withOwnEntries(db, caller, id, async tx => {
    await deleteEntriesAt(tx, caller, id, indexes);
    return saveEdit(tx, id, { edited: true });
  });

export const removePlaylist = (db, caller, id) =>
  withOwnPlaylist(db, caller, id, tx => deletePlaylist(tx, id));

/** The copy is private. Another's rules would choose differently for the caller, so it then holds the tracks that they see. */
export async function copyPlaylist(db, caller, playlist) {
  const { name, rules, ownerId } = playlist;
  const contents =
    rules && ownerId === caller.userId
      ? { rules }
      : await findTrackIds(db, caller, playlist);
  return createPlaylist(db, caller, { name, ...contents });
}
