import { moodMisfit } from '../../../../protocol/waveFit.js';
import { OWN_MOOD } from '../parameters.js';

const { adoption } = OWN_MOOD;

/** Passes what fits the mood for this listener: not what they corrected, but near misses by those they keep finishing in it. */
export function moodFilter({
  index: { feels },
  model,
  settings: { mood },
  now,
}) {
  if (mood === 'any') {
    return () => true;
  }
  const fits = feels.filter({ mood, activity: 'any' });
  const { isCorrected, releaseLeaningOf } = model.ownMood(mood);
  const isAdopted = row =>
    releaseLeaningOf(row, now) >= adoption.leaning &&
    moodMisfit(feels.feelOf(row), mood) <= adoption.misfit;
  return row => (fits(row) || isAdopted(row)) && !isCorrected(row);
}

/** Passes what `isAllowed`, less the tracks that the listener has taken out of this mood. */
export function uncorrectedFilter({ model, settings, isAllowed }) {
  const { isCorrected } = model.ownMood(settings.mood);
  return row => isAllowed(row) && !isCorrected(row);
}

export const activityFilter = ({ index, settings: { activity } }) =>
  index.feels.filter({ mood: 'any', activity });

export function feelFilter(request) {
  const fitsActivity = activityFilter(request);
  const fitsMood = moodFilter(request);
  return row => fitsActivity(row) && fitsMood(row);
}
