import { DEVICE_NAME_MAX, tidyUsername } from './accounts.js';
import { nameProblem } from './nameProblem.js';

/** A transfer's target has this long to make sound, and must stay online for as long. */
export const TRANSFER_WINDOW_MS = 10_000;
export const TRANSFER_ITEMS_MAX = 5000;
const NEAR_ITEMS = 30;

/** The items of a transfer whose tracks are sent with it. The target asks for the others. */
export function nearItems({ items, currentId }) {
  const index = items.findIndex(item => item.id === currentId);
  return items.slice(Math.max(0, index - NEAR_ITEMS), index + 1 + NEAR_ITEMS);
}

/** What a target reports back. All but the first two are reasons for failure. */
export const TRANSFER_OUTCOMES = [
  'playing',
  'movedOn',
  'blocked',
  'unplayable',
  'hostingParty',
  'nothingPlaying',
  'busy',
  'tooLate',
];

export const SHOWN_TITLE_MAX = 200;

/** Of a TV's sign-in code and of a party's join code. */
export const SCREEN_CODE_LENGTH = 6;
export const TV_CODE_MINUTES = 10;

export const tidyDeviceName = tidyUsername;

export const deviceNameProblem = typed =>
  nameProblem(tidyDeviceName(typed), DEVICE_NAME_MAX);
