import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import { FOLDERS_CHANGED, publish } from '../database/bus.js';
import { HOUSEHOLD, OWNERS, notifyDevices } from '../database/notifyDevices.js';
import { badRequest, conflict, orNotFound } from '../errors.js';
import {
  cancelLinksIssuedBy,
  deleteUser,
  findGivableFolders,
  findMember,
  handOverSharedPlaylists,
  lockOwners,
  setFolders,
  setRole,
} from './memberQueries.js';

export async function checkFolders(db, folderIds) {
  if ((await findGivableFolders(db, folderIds)).length !== folderIds.length) {
    throw badRequest('There is no such music folder', 'unknown_folder');
  }
}

/** Runs `change` in a transaction. `requireOtherOwner` gives an owner who is not this member, or refuses. */
function withMember(db, id, change) {
  return db.transaction(async tx => {
    const otherOwner = (await lockOwners(tx)).find(owner => owner.id !== id);
    orNotFound(await findMember(tx, id), 'Member');
    await notifyDevices(tx, 'members', OWNERS);
    return change(tx, function requireOtherOwner() {
      if (!otherOwner) {
        throw conflict(
          'A server needs an owner. Make someone else an owner first',
          'last_owner',
        );
      }
      return otherOwner;
    });
  });
}

async function changeFolders(
  tx,
  id,
  { folderIds, giveFolderIds, withdrawFolderIds },
) {
  const kept = folderIds ?? (await findMember(tx, id)).folderIds;
  const wanted = difference(union(kept, giveFolderIds), withdrawFolderIds);
  await checkFolders(tx, wanted);
  await setFolders(tx, id, wanted);
  await publish(tx, FOLDERS_CHANGED, { userId: id });
  await notifyDevices(tx, 'library', { userId: id });
}

export const changeMember = (db, id, { role, ...folders }) =>
  withMember(db, id, async (tx, requireOtherOwner) => {
    if (Object.keys(folders).length > 0) {
      await changeFolders(tx, id, folders);
    }
    if (role === 'member') {
      requireOtherOwner();
      await cancelLinksIssuedBy(tx, id);
    }
    if (role) {
      await setRole(tx, id, role);
    }
    await notifyDevices(tx, 'account', { userId: id });
    return findMember(tx, id);
  });

/** Deletes the member and all that is theirs. Shared playlists that are kept go to the caller. */
export const removeMember = (db, caller, id, { sharedPlaylists }) =>
  withMember(db, id, async (tx, requireOtherOwner) => {
    const otherOwner = requireOtherOwner();
    if (sharedPlaylists === 'keep') {
      await handOverSharedPlaylists(
        tx,
        id,
        caller.userId === id ? otherOwner.id : caller.userId,
      );
    }
    await deleteUser(tx, id);
    await notifyDevices(tx, 'playlists', HOUSEHOLD);
  });
