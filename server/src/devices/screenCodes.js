import { SCREEN_CODE_LENGTH } from '../../../protocol/devices.js';
import { createCode } from '../accounts/codes.js';
import { createThrottle } from '../accounts/throttle.js';

/** Draws codes until `claim` finds one free, which it shows by giving a result. */
export async function withFreeCode(claim) {
  return (await claim(createCode(SCREEN_CODE_LENGTH))) ?? withFreeCode(claim);
}

/** Limits a person's wrong codes. Anyone can become a new guest, so guests count by address. */
export function createGuessLimit(db, name) {
  const guesses = createThrottle(db, { name, attempts: 10, minutes: 15 });
  return ({ caller, network }, attempt) =>
    guesses.countFailure(
      caller.role === 'guest' ? network : caller.userId,
      attempt,
    );
}
