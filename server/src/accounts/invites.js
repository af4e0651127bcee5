import {
  INVITE_DAYS,
  USERNAME_MAX,
  tidyCode,
  usernameProblem,
} from '../../../protocol/accounts.js';
import { OWNERS, notifyDevices } from '../database/notifyDevices.js';
import { Refusal, badRequest, conflict, orNotFound } from '../errors.js';
import { findFolderId } from '../library/folderQueries.js';
import { LINK_CODE_LENGTH, createCode } from './codes.js';
import {
  dropOpenOwnerInvites,
  insertInvite,
  lockOpenInvite,
  markInviteRevoked,
  markInviteUsed,
} from './inviteQueries.js';
import { adoptImportedPlaylists } from './memberQueries.js';
import { checkFolders } from './members.js';
import { hashNewPassword } from './passwords.js';
import { openSession } from './sessions.js';
import { insertUser, ownerExists } from './userQueries.js';

/** One refusal for used, expired, revoked and unknown, so that a guess learns nothing. */
export async function getOpenInvite(db, code) {
  const invite = await lockOpenInvite(db, tidyCode(code));
  if (!invite) {
    throw new Refusal(410, 'invite_invalid', 'Invite no longer valid');
  }
  return invite;
}

/** While there is no owner, replaces the owner's invite and returns its code. */
export function renewOwnerInvite(db) {
  return db.transaction(async tx => {
    await dropOpenOwnerInvites(tx);
    if (await ownerExists(tx)) {
      return null;
    }
    const code = createCode(LINK_CODE_LENGTH);
    const folderIds = [await findFolderId(tx, 'main')];
    await insertInvite(tx, {
      code,
      role: 'owner',
      folderIds,
      days: INVITE_DAYS.max,
    });
    return code;
  });
}

export async function createInvite(
  db,
  caller,
  { expiresInDays = INVITE_DAYS.default, ...chosen },
) {
  const folderIds = chosen.folderIds ?? [await findFolderId(db, 'main')];
  await checkFolders(db, folderIds);
  const code = createCode(LINK_CODE_LENGTH);
  const invite = await insertInvite(db, {
    code,
    role: 'member',
    folderIds,
    createdBy: caller.userId,
    days: expiresInDays,
  });
  await notifyDevices(db, 'invites', OWNERS);
  return invite;
}

export async function revokeInvite(db, code) {
  orNotFound(await markInviteRevoked(db, tidyCode(code)), 'Invite');
  await notifyDevices(db, 'invites', OWNERS);
}

export async function acceptInvite(db, { code, username, password, device }) {
  const problem = usernameProblem(username);
  if (problem) {
    throw badRequest(
      `A username has 1 to ${USERNAME_MAX} visible characters`,
      problem,
    );
  }
  const passwordHash = await hashNewPassword(password);

  return db.transaction(async tx => {
    const invite = await getOpenInvite(tx, code);
    const userId = await insertUser(tx, { username, passwordHash, ...invite });
    if (!userId) {
      throw conflict('That username is taken', 'username_taken');
    }
    await markInviteUsed(tx, tidyCode(code), userId);
    await notifyDevices(tx, 'members', OWNERS);
    if (invite.role === 'owner') {
      await adoptImportedPlaylists(tx, userId);
    }
    return openSession(tx, { userId, device });
  });
}
