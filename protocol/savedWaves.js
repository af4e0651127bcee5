import { sortKey } from './textKeys.js';

export const SAVED_WAVES_MAX = 30;

export const byWaveName = (one, other) =>
  sortKey(one.name) < sortKey(other.name) ? -1 : 1;
