import { nameProblem } from './nameProblem.js';

export const APP_NAME_MAX = 60;

/** How many other apps one listener can have a secret for. */
export const APP_SECRETS_MAX = 50;

export const appNameProblem = typed => nameProblem(typed.trim(), APP_NAME_MAX);
