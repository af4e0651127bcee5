import once from 'lodash/once.js';
import { misfit } from '../../../../protocol/waveFit.js';
import { SCORE } from '../parameters.js';
import { drawWeighted, logit } from '../probability.js';
import { lengthPenalty, repeatPenalty, spacingAfter } from './diversity.js';
import { characterOf } from './filters.js';

/** Whether a mixed wave keeps this position for a track that the listener has never played. */
export const isExploring = ({ character }, position) =>
  character === 'mixed' && (position + 1) % SCORE.newTrackEvery === 0;

/** Gives what the mood, activity and character add to a track's score. */
function settingsScorer(request) {
  const { index, settings, popularity } = request;
  const { feelOf } = index.feels;
  const fits = index.feels.filter(settings);
  const { isInCharacter } = characterOf(request);
  const { penalty, perUnit } = SCORE.misfit;
  const weight = SCORE.intensityWeight[settings.mood];
  return row =>
    (weight ? weight * ((feelOf(row).intensity ?? 0.5) - 0.5) : 0) -
    (fits(row) ? 0 : penalty + perUnit * misfit(feelOf(row), settings)) +
    (popularity ? Math.log1p(popularity.finishesOf(row)) : 0) -
    (isInCharacter(row) ? 0 : SCORE.outOfCharacterPenalty);
}

/** A candidate's score is its relevance to the `target` + affinity + settings − diversity penalties. */
export function createScorer(request, target, candidates) {
  const { index, model, settings, isOpening, now, random } = request;
  const settingsScore = settingsScorer(request);
  const baseScores = candidates.map(
    row => model.affinities.total(row, now) + settingsScore(row),
  );
  const penalties = candidates.map(
    row => repeatPenalty(model.history, row, now) + lengthPenalty(index, row),
  );
  // A seed or a drift says outright what is wanted, and needs no calibration.
  const isInferred = target.kind === 'intent';

  function relevanceTo(exemplars) {
    const sums = new Float64Array(candidates.length);
    for (const { row, weight } of exemplars) {
      index.similarity.addLikelihoods(row, weight, candidates, sums);
    }
    return sums.map(sum =>
      isInferred ? model.calibration.scale(logit(sum)) : logit(sum),
    );
  }

  function relevanceToOne() {
    const weights = target.exemplars.map(({ weight }) => weight);
    const [{ at }] = drawWeighted(weights, 1, random());
    return relevanceTo([{ ...target.exemplars[at], weight: 1 }]);
  }
  const relevanceToAll = once(() => relevanceTo(target.exemplars));

  return {
    /** The log-odds of a finish, with no regard for what plays before. */
    predict: () => relevanceToAll().map((value, at) => value + baseScores[at]),

    /** The `scores` for one position in the wave, and the `relevance` in each. */
    scoreAfter(recent, position) {
      const spacingPenalty = spacingAfter(request, recent);
      const wantsNew = isExploring(settings, position);
      // Thompson sampling until the listener has answered: each track tries a style of its own.
      const relevance =
        isOpening && isInferred ? relevanceToOne() : relevanceToAll();
      const scores = candidates.map(
        (row, at) =>
          relevance[at] +
          baseScores[at] +
          (wantsNew && model.history.isNew(row) ? SCORE.newTrackBonus : 0) +
          SCORE.jitter * random() -
          penalties[at] -
          spacingPenalty(row),
      );
      return { scores, relevance };
    },
  };
}
