import { isBlank } from './blankText.js';

export const APP_NAME_MAX = 60;

/** How many other apps one listener can have a secret for. */
export const APP_SECRETS_MAX = 50;

/** The error code for a name that an app cannot have, or undefined. */
export function appNameProblem(typed) {
  if (isBlank(typed)) {
    return 'name_missing';
  }
  return [...typed.trim()].length > APP_NAME_MAX ? 'name_too_long' : undefined;
}
