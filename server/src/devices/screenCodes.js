import { SCREEN_CODE_LENGTH } from '../../../protocol/devices.js';
import { createCode } from '../accounts/codes.js';
import { createSenderThrottle } from '../accounts/senderLimits.js';
import { createThrottle } from '../accounts/throttle.js';

/** Draws codes until `claim` finds one free, which it shows by giving a result. */
export async function withFreeCode(claim) {
  return (await claim(createCode(SCREEN_CODE_LENGTH))) ?? withFreeCode(claim);
}

/** Limits a person's wrong codes. Anyone can become a new guest, so guests count by sender. */
export function createGuessLimit(db, name) {
  const limits = { name, attempts: 10, minutes: 15 };
  const members = createThrottle(db, limits);
  const guests = createSenderThrottle(db, limits);
  return ({ caller, sender }, attempt) =>
    caller.role === 'guest'
      ? guests.countFailure(sender, attempt)
      : members.countFailure(caller.userId, attempt);
}
