import sortBy from 'lodash/sortBy.js';
import { activityMisfit } from '../../../../protocol/waveFit.js';
import { CANDIDATES, ROTATION } from '../parameters.js';
import { sampleOf } from '../probability.js';
import { activityFilter, uncorrectedFilter } from './ownFit.js';

/** A sleeper cannot skip, so Sleep never widens: it repeats what fits, or the nearest if nothing does. */
function gentleFilter(request, isAllowed) {
  const { index, heldRows } = request;
  const fits = activityFilter(request);
  const isGentle = row => fits(row) && isAllowed(row);
  if (heldRows.some(isGentle)) {
    return isGentle;
  }
  const misfitOf = row => activityMisfit(index.feels.feelOf(row), 'sleep');
  const sample = sampleOf(heldRows, CANDIDATES.fitting, isAllowed);
  const limit = Math.min(...sample.map(misfitOf)) + ROTATION.sleepNearMiss;
  return row => isAllowed(row) && misfitOf(row) <= limit;
}

/** Passes the tracks that this wave may play, however far it widens. */
export function playableFilter(request) {
  const mayPlay = uncorrectedFilter(request);
  return request.settings.activity === 'sleep'
    ? gentleFilter(request, mayPlay)
    : mayPlay;
}

/** Passes the tracks that have not come up since the wave began: not in its `sequence`, nor by hand or offline. */
export function unusedFilter({ model, startedAt, isAllowed }, sequence) {
  const used = new Set(sequence);
  return row =>
    !used.has(row) && model.history.playedAt(row) < startedAt && isAllowed(row);
}

/** Once every track has come up, the few that have rested longest, so that their order can still vary. */
export function longestRested({ heldRows, model, isAllowed }, sequence, most) {
  const { playedAt } = model.history;
  const places = new Map(sequence.map((row, place) => [row, place]));
  const placeOf = row =>
    places.get(row) ??
    sequence.findLastIndex(other => playedAt(other) < playedAt(row));
  const rows = heldRows.filter(isAllowed);
  const count = Math.ceil(rows.length * ROTATION.shuffledShare);
  return sortBy(rows, placeOf).slice(0, Math.min(count, most));
}
