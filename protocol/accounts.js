import { isBlank } from './blankText.js';

export const ROLES = ['owner', 'member', 'guest', 'visitor'];
export const DEVICE_KINDS = ['phone', 'tablet', 'computer', 'tv', 'watch'];

export const USERNAME_MAX = 64;
export const PASSWORD_MIN = 8;
export const PASSWORD_MAX = 256;
export const DEVICE_NAME_MAX = 60;
export const INVITE_DAYS = { min: 1, max: 30, default: 7 };
/** A request with a longer body counts as several. */
export const GUEST_LIMITS = {
  atOnce: 1000,
  requests: 30_000,
  bytesPerRequest: 100,
};

/** A username as it is shown: composed, with stray spaces removed. */
export const tidyUsername = typed =>
  typed.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Two usernames with the same key are the same account. */
export const usernameKey = typed =>
  tidyUsername(typed).normalize('NFKC').toLowerCase();

/** Codes are read aloud and retyped, so case, spaces and dashes do not count. */
export const tidyCode = typed =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');

const INVISIBLE = /[\p{Cc}\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/u;

/** The error code for a username that cannot be taken, or undefined. */
export function usernameProblem(typed) {
  const username = tidyUsername(typed);
  if (isBlank(username)) {
    return 'username_missing';
  }
  if ([...username].length > USERNAME_MAX) {
    return 'username_too_long';
  }
  return INVISIBLE.test(username) ? 'username_invisible' : undefined;
}

/** The error code for a password that cannot be chosen, or undefined. */
export function passwordProblem(password) {
  const length = [...password].length;
  if (length < PASSWORD_MIN) {
    return 'password_too_short';
  }
  return length > PASSWORD_MAX ? 'password_too_long' : undefined;
}
