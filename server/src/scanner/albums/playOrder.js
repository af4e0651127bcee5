import { groupBy } from '../../groupBy.js';
import { nameKey } from '../names.js';

const UNNUMBERED = Number.MAX_SAFE_INTEGER;

const discOf = track => track.disc ?? 1;
// A disc's hidden first track has the number 0.
const isNumbered = track => Number.isInteger(track.number);

/** Equal for two tracks that cannot both be on one album. */
export const slotOf = track =>
  `${discOf(track)}/${track.side}/${track.number ?? nameKey(track.title)}`;

export const haveOwnSlots = tracks =>
  new Set(tracks.map(slotOf)).size === tracks.length;

/** Whether each disc counts 1, 2, 3… with no gap and no number twice. */
export const formOneRun = tracks =>
  haveOwnSlots(tracks) &&
  [...groupBy(tracks, discOf).values()].every(disc =>
    disc.every(({ number }) => number <= disc.length),
  );

let collator;
export function byName(one = '', other = '') {
  if (one === other) {
    return 0;
  }
  collator ??= new Intl.Collator('en', { numeric: true });
  return collator.compare(one, other);
}

export const inPlayOrder = tracks =>
  tracks.toSorted(
    (one, other) =>
      discOf(one) - discOf(other) ||
      isNumbered(other) - isNumbered(one) ||
      byName(one.side, other.side) ||
      (one.number ?? UNNUMBERED) - (other.number ?? UNNUMBERED) ||
      byName(one.path, other.path),
  );
