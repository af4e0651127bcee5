import { tidyCode, usernameKey } from '../../../protocol/accounts.js';
import { notifyDevices } from '../database/notifyDevices.js';
import { Refusal, forbidden } from '../errors.js';
import { deleteAppSecrets } from './appSecretQueries.js';
import { LINK_CODE_LENGTH, createCode, hashSecret } from './codes.js';
import { hashNewPassword, passwordMatches } from './passwords.js';
import { deleteOtherSessions } from './sessionQueries.js';
import { openSession } from './sessions.js';
import {
  cancelReset,
  findReset,
  findUserByName,
  saveReset,
  setPasswordHash,
  spendReset,
} from './userQueries.js';

/** What wrong passwords count against. It changes with the password, so a reset lifts every lock-out. */
export async function passwordIdOf(db, username) {
  const user = await findUserByName(db, username);
  return `${usernameKey(username)} ${user?.passwordHash}`;
}

// Whoever knew the old password is signed out with it, also from the apps that they connected.
async function replacePassword(tx, { userId, sessionId }, passwordHash) {
  await setPasswordHash(tx, userId, passwordHash);
  await cancelReset(tx, userId);
  await deleteOtherSessions(tx, userId, sessionId);
  await deleteAppSecrets(tx, userId);
  await notifyDevices(tx, 'appSecrets', { userId });
}

export async function changePassword(
  db,
  caller,
  { currentPassword, password },
) {
  const user = await findUserByName(db, caller.username);
  if (!(await passwordMatches(user?.passwordHash, currentPassword))) {
    // Not a 401, which would sign the device out.
    throw forbidden('That is not your current password', 'wrong_password');
  }
  const passwordHash = await hashNewPassword(password);
  await db.transaction(tx => replacePassword(tx, caller, passwordHash));
}

export async function issueReset(db, userId, issuedBy = null) {
  const code = createCode(LINK_CODE_LENGTH);
  return {
    code,
    ...(await saveReset(db, { userId, codeHash: hashSecret(code), issuedBy })),
  };
}

const resetInvalid = () =>
  new Refusal(410, 'reset_invalid', 'This reset link is no longer valid');

/** Whose password the code sets, as `{ username }`. */
export async function checkReset(db, code) {
  const reset = await findReset(db, hashSecret(tidyCode(code)));
  if (!reset) {
    throw resetInvalid();
  }
  return reset;
}

export async function resetPassword(db, { code, password, device }) {
  const passwordHash = await hashNewPassword(password);
  return db.transaction(async tx => {
    const { userId } = (await spendReset(tx, hashSecret(tidyCode(code)))) ?? {};
    if (!userId) {
      throw resetInvalid();
    }
    const session = await openSession(tx, { userId, device });
    await replacePassword(
      tx,
      { userId, sessionId: session.deviceId },
      passwordHash,
    );
    return session;
  });
}
