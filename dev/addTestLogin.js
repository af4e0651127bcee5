import { hashNewPassword } from '../server/src/accounts/passwords.js';
import { insertUser } from '../server/src/accounts/userQueries.js';
import { findFolderId } from '../server/src/library/folderQueries.js';
import { TEST_PASSWORD } from './testLogins.js';

/** Returns the user's id, or undefined where the login is there already. */
export async function addTestLogin(db, { username, role, folderIds }) {
  return insertUser(db, {
    username,
    role,
    passwordHash: await hashNewPassword(TEST_PASSWORD),
    folderIds: folderIds ?? [
      await findFolderId(db, role === 'guest' ? 'demo' : 'main'),
    ],
  });
}
