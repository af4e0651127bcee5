import { isBlank } from './blankText.js';

/** The error code for a tidied name that shows nothing or is too long, or undefined. */
export function nameProblem(name, maxChars) {
  if (isBlank(name)) {
    return 'name_missing';
  }
  return [...name].length > maxChars ? 'name_too_long' : undefined;
}
