import { tidyUsername, usernameProblem } from './accounts.js';

/** Someone with nothing waiting may add a track even to a full queue. */
export const PARTY_WAITING_MAX = { person: 20, visitor: 5, party: 200 };

export const waitingMaxFor = ({ role }) =>
  role === 'visitor' ? PARTY_WAITING_MAX.visitor : PARTY_WAITING_MAX.person;

/** A party at which nothing is added or played for this long ends by itself. */
export const PARTY_IDLE_HOURS = 12;

/** How often a device without a socket asks for its party. */
export const PARTY_POLL_MS = 3000;

/** What the device that hosts a party can say that it does. */
export const REPORTED_STATES = ['playing', 'paused', 'otherMusic'];

/** The server adds `away`, for a device that it does not hear from. */
export const HOST_STATES = [...REPORTED_STATES, 'away'];

export const VISITOR_LIMITS = { atOnce: 30, requestsPerMinute: 600, name: 24 };

/** The error code for a name that a visitor cannot have, or undefined. */
export function visitorNameProblem(typed) {
  if ([...tidyUsername(typed)].length > VISITOR_LIMITS.name) {
    return 'name_too_long';
  }
  return {
    username_missing: 'name_missing',
    username_invisible: 'name_invisible',
  }[usernameProblem(typed)];
}
