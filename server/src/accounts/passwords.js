import { hash, verify } from '@node-rs/argon2';
import {
  PASSWORD_MAX,
  PASSWORD_MIN,
  passwordProblem,
} from '../../../protocol/accounts.js';
import { badRequest } from '../errors.js';

// The same letters can arrive composed or not, depending on the keyboard.
const canonical = password => password.normalize('NFKC');

/** Hashes a newly chosen password with Argon2id (19 MiB, two passes), or refuses it. */
export async function hashNewPassword(password) {
  const problem = passwordProblem(password);
  if (problem) {
    throw badRequest(
      `A password has ${PASSWORD_MIN} to ${PASSWORD_MAX} characters`,
      problem,
    );
  }
  return hash(canonical(password));
}

/** Takes as long without a hash, so that timing does not tell which usernames exist. */
export async function passwordMatches(passwordHash, password) {
  if (!passwordHash) {
    await hash(canonical(password));
    return false;
  }
  return verify(passwordHash, canonical(password));
}
