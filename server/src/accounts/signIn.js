import { Refusal } from '../errors.js';
import { passwordMatches } from './passwords.js';
import { openSession } from './sessions.js';
import { findUserByName, holdPassword } from './userQueries.js';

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
