import { GUEST_LIMITS } from '../../../protocol/accounts.js';
import { findFolderId } from '../library/folderQueries.js';
import { createCode } from './codes.js';
import { openSession } from './sessions.js';
import { createThrottle } from './throttle.js';
import { insertUser, keepNewestGuests } from './userQueries.js';

const LIFETIME_MINUTES = 24 * 60;

/** The oldest guest makes way for a new one, so that a crowd cannot close the demo. */
export async function signInAsGuest(db, { device }) {
  const userId = await insertUser(db, {
    username: `guest-${createCode(10).toLowerCase()}`,
    role: 'guest',
    folderIds: [await findFolderId(db, 'demo')],
    expiresAt: new Date(Date.now() + LIFETIME_MINUTES * 60_000),
  });
  await keepNewestGuests(db, GUEST_LIMITS.atOnce);
  return openSession(db, { userId, device });
}

/** Anyone can become a guest, so one allowance over every route bounds what a guest makes the server do and store. */
export function limitGuests(api, { db }) {
  const allowance = createThrottle(db, {
    name: 'guest-allowance',
    attempts: GUEST_LIMITS.requests,
    minutes: LIFETIME_MINUTES,
    advice: {
      kind: 'guest',
      message:
        'This guest account is used up. Sign out, and try the demo again',
    },
  });
  api.addHook('preValidation', async ({ caller, body = '' }) => {
    if (caller?.role === 'guest') {
      const bodyBytes = Buffer.byteLength(JSON.stringify(body));
      await allowance.count(
        caller.userId,
        Math.ceil(bodyBytes / GUEST_LIMITS.bytesPerRequest),
      );
    }
  });
}
