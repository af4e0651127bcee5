import { randomBytes } from 'node:crypto';
import { tidyCode } from '../../../../protocol/accounts.js';
import { hashSecret } from '../../accounts/codes.js';
import { openSession } from '../../accounts/sessions.js';
import { Refusal } from '../../errors.js';
import { withFreeCode } from '../screenCodes.js';
import {
  deleteExpiredTvCodes,
  findLiveTvCode,
  insertTvCode,
  markTvCodeApproved,
  takeApprovedTvCode,
} from './tvCodeQueries.js';

/** The code is for the room to see. The secret stays in the TV. */
export async function issueTvCode(db, deviceName) {
  const secret = randomBytes(32).toString('base64url');
  await deleteExpiredTvCodes(db);
  const issued = await withFreeCode(code =>
    insertTvCode(db, { code, secretHash: hashSecret(secret), deviceName }),
  );
  return { ...issued, secret };
}

export async function approveTvCode(db, caller, typedCode) {
  if (!(await markTvCodeApproved(db, tidyCode(typedCode), caller.sessionId))) {
    throw new Refusal(404, 'tv_code_invalid', 'No TV is showing that code');
  }
}

/** Once its code is approved, gives the TV its session, and does so only once. */
export const collectTvSession = (db, secret) =>
  db.transaction(async tx => {
    const secretHash = hashSecret(secret);
    const approval = await takeApprovedTvCode(tx, secretHash);
    if (!approval) {
      const isLive = await findLiveTvCode(tx, secretHash);
      return { state: isLive ? 'waiting' : 'expired' };
    }
    const session = await openSession(tx, {
      userId: approval.userId,
      device: { name: approval.name, kind: 'tv' },
      sharedScreen: true,
    });
    return { state: 'approved', session };
  });
