import { randomUUID } from 'node:crypto';
import { addTestLogin } from '../../../dev/addTestLogin.js';
import { openSession } from '../../src/accounts/sessions.js';
import { createApiCaller } from './apiCaller.js';

/** Makes people for the server at `url`. Each is their session together with an API caller. */
export function createTestPeople(url, getDatabase) {
  /** Signs another device in. */
  async function addSession(userId, options) {
    const session = await openSession(getDatabase(), { userId, ...options });
    const caller = createApiCaller(url, session.token);
    const { mediaKey } = (await caller.get('/api/auth/session')).body;
    return { ...session, mediaKey, ...caller };
  }

  /** A signed-in user with the main folder, or the demo folder for a guest. */
  async function addUser(
    role = 'member',
    { username = `${role}-${randomUUID().slice(0, 8)}`, folderIds } = {},
  ) {
    return addSession(
      await addTestLogin(getDatabase(), { username, role, folderIds }),
    );
  }

  return { nobody: createApiCaller(url), addSession, addUser };
}
