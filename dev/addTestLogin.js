import once from 'lodash/once.js';
import { hashNewPassword } from '../server/src/accounts/passwords.js';
import { insertUser } from '../server/src/accounts/userQueries.js';
import { findFolderId } from '../server/src/library/folderQueries.js';
import { TEST_PASSWORD } from './testLogins.js';

// Argon2 is slow on purpose, and tests add users by the hundred.
const hashTestPassword = once(() => hashNewPassword(TEST_PASSWORD));

/** Returns the user's id, or undefined where the login is there already. */
export async function addTestLogin(db, { username, role, folderIds }) {
  return insertUser(db, {
    username,
    role,
    passwordHash: await hashTestPassword(),
    folderIds: folderIds ?? [
      await findFolderId(db, role === 'guest' ? 'demo' : 'main'),
    ],
  });
}
