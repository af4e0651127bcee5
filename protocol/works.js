import sortBy from 'lodash/sortBy.js';
import { activityMisfit } from './waveFit.js';

const SLEEP_ALLOWANCE = 0.15;

// Taggers also name a song's work, which "Song" and "Song (Live)" then share.
const isVersionOfSong = ({ title, work }) =>
  title.replace(/\s*[([].*/, '').toLowerCase() === work.toLowerCase();

export const isMovement = track =>
  Boolean(track.work) && (track.movementNumber > 0 || !isVersionOfSong(track));

/** Whether `track` comes later in the same recording of a work as the `movements`. */
function continuesWork(movements, track) {
  const last = movements.at(-1);
  const step = (track.movementNumber ?? NaN) - (last.movementNumber ?? NaN);
  // One album can hold two recordings.
  const startsAgain = step ? step < 0 : track.title === movements[0].title;
  return (
    isMovement(last) &&
    isMovement(track) &&
    track.work === last.work &&
    track.albumId === last.albumId &&
    track.albumPosition > last.albumPosition &&
    !startsAgain
  );
}

/** Splits a list of `{ track }` into runs: the movements of a work that follow each other, or any other entry alone. */
export function splitIntoWorks(entries) {
  const runs = [];
  let movements = [];
  for (const entry of entries) {
    if (runs.length === 0 || !continuesWork(movements, entry.track)) {
      runs.push([]);
      movements = [];
    }
    runs.at(-1).push(entry);
    movements.push(entry.track);
  }
  return runs;
}

/** The same for entries in any order. */
export const groupIntoWorks = entries =>
  splitIntoWorks(
    sortBy(entries, ['track.albumId', 'track.work', 'track.albumPosition']),
  );

/** A work plays whole in any mood, but a loud movement would wake a sleeper. */
export const movementComesAlong = (feel, pickedFeel, { activity }) =>
  activity !== 'sleep' ||
  activityMisfit(feel, activity) <=
    activityMisfit(pickedFeel, activity) + SLEEP_ALLOWANCE;
