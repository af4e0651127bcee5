import { randomBytes } from 'node:crypto';
import { notifyDevices } from '../database/notifyDevices.js';
import { Refusal } from '../errors.js';
import { findCallerBySecretId } from './appSecretQueries.js';
import { hashSecret } from './codes.js';
import { passwordMatches } from './passwords.js';
import {
  findCallerBySessionId,
  findCallerByTokenHash,
  insertSession,
  renewSession,
} from './sessionQueries.js';
import { findUserByName, holdPassword } from './userQueries.js';

const UNNAMED_DEVICE = { name: 'Unnamed device', kind: 'computer' };

/**
 * Who holds this token: `{ userId, username, role, sessionId, sharedScreen,
 * folderIds }`, or undefined. Using a token renews it.
 */
export async function callerForToken(db, token) {
  const caller = await findCallerByTokenHash(db, hashSecret(token));
  return caller?.renewalDue
    ? { ...caller, ...(await renewSession(db, caller.sessionId)) }
    : caller;
}

/** A caller as they are now, or undefined once their session or app secret has ended. */
export const findCallerAgain = (db, { sessionId, appSecretId }) =>
  appSecretId
    ? findCallerBySecretId(db, appSecretId)
    : findCallerBySessionId(db, sessionId);

export const describeSession = caller => ({
  expiresAt: caller.expiresAt,
  deviceId: caller.sessionId,
  sharedScreen: caller.sharedScreen,
  user: { id: caller.userId, username: caller.username, role: caller.role },
});

/** Signs a device in. Only the token's hash is stored. */
export async function openSession(
  db,
  { userId, device = UNNAMED_DEVICE, sharedScreen = false },
) {
  const token = randomBytes(32).toString('base64url');
  await insertSession(db, {
    userId,
    tokenHash: hashSecret(token),
    device,
    sharedScreen,
  });
  await notifyDevices(db, 'sessions', { userId });
  return { token, ...describeSession(await callerForToken(db, token)) };
}

const wrongLogin = () =>
  new Refusal(401, 'wrong_login', 'Wrong username or password');

export async function signInWithPassword(db, { username, password, device }) {
  const user = await findUserByName(db, username);
  if (!(await passwordMatches(user?.passwordHash, password))) {
    throw wrongLogin();
  }
  // The check takes a while, and a change of password meanwhile must not miss this session.
  return db.transaction(async tx => {
    if (!(await holdPassword(tx, user))) {
      throw wrongLogin();
    }
    return openSession(tx, { userId: user.id, device });
  });
}
