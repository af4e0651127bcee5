import once from 'lodash/once.js';
import { drawEvenly, logOddsOf } from '../chance.js';
import { createShaping, isPlaceForNew } from './shaping.js';
import { createSpacing, restPenalty } from './spacing.js';

// Enough to shuffle equals, and too little to overturn a preference.
const JITTER = 0.1;
// More than any favourite can make up, and less than playing an artist twice running costs.
const NEW_TRACK_BONUS = 18;

/**
 * Scores candidates, in log-odds of a finish less penalties. `request` is
 * `{ survey, taste, settings, aim, popularity, isOpening, now, random }`.
 */
export function createRanking(request, candidates) {
  const { survey, taste, settings, aim, isOpening, now, random } = request;
  const shape = createShaping(request);
  const standing = candidates.map(
    slot => taste.leaningFor(slot, now) + shape(slot),
  );
  const resting = candidates.map(slot => restPenalty(request, slot));
  // A seed or a drift says outright what is wanted.
  const isGuess = aim.kind === 'belief';

  function want(leads) {
    const wanted = new Float64Array(candidates.length);
    for (const { slot, weight } of leads) {
      survey.likeness.addChances(slot, weight, candidates, wanted);
    }
    for (let at = 0; at < wanted.length; at++) {
      const logOdds = logOddsOf(wanted[at]);
      wanted[at] = isGuess ? taste.weighWant(logOdds) : logOdds;
    }
    return wanted;
  }

  function wantOneCorner() {
    const weights = aim.leads.map(lead => lead.weight);
    const [{ at }] = drawEvenly(weights, 1, random());
    return want([{ ...aim.leads[at], weight: 1 }]);
  }

  const steadyWant = once(() => want(aim.leads));
  // Until the listener has answered, each track tries a corner of its own.
  const nextWant = isOpening && isGuess ? wantOneCorner : steadyWant;

  return {
    /** The plain best guess, with no regard for what plays before. */
    guess: () => steadyWant().map((wanted, at) => wanted + standing[at]),

    /** The `scores` for one place in the wave, and the part of each that is `wanted` now. */
    scoreAfter(recent, place) {
      const penaltyOf = createSpacing(request, recent);
      const newBonus = isPlaceForNew(settings, place) ? NEW_TRACK_BONUS : 0;
      const wanted = nextWant();
      const scores = new Float64Array(candidates.length);
      for (let at = 0; at < scores.length; at++) {
        const slot = candidates[at];
        scores[at] =
          wanted[at] +
          standing[at] +
          (newBonus && taste.history.isNew(slot) ? newBonus : 0) +
          JITTER * random() -
          resting[at] -
          penaltyOf(slot);
      }
      return { scores, wanted };
    },
  };
}
