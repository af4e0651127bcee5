import memoize from 'lodash/memoize.js';
import sum from 'lodash/sum.js';
import { misfit } from '../../../../protocol/waveFit.js';
import { SCORE } from '../parameters.js';
import { drawWeighted, hashToUnit, logit } from '../probability.js';
import {
  genrePenalty,
  lengthPenalty,
  repeatPenalty,
  spacingAfter,
} from './diversity.js';
import { characterOf } from './filters.js';
import { feelFilter } from './ownFit.js';

/**
 * Whether a mixed wave keeps this position for a track that the listener has never played. Each run of
 * tracks has one such place. Its first track decides which, so picking the rest again does not move it.
 */
function isExploring({ character }, { recent, position }) {
  const place = position % SCORE.newTrackEvery;
  const draw = hashToUnit(recent.at(-place), position - place);
  return (
    character === 'mixed' &&
    place === 1 + Math.floor(draw * (SCORE.newTrackEvery - 1))
  );
}

function addScaled(sums, values, scale) {
  for (let at = 0; at < sums.length; at++) {
    sums[at] += scale * values[at];
  }
}

/** Gives what the mood, activity and character add to a track's score. */
function settingsScorer(request) {
  const { index, model, settings, popularity, now } = request;
  const { feelOf, depthIn } = index.feels;
  const fits = feelFilter(request);
  const { leaningOf } = model.ownMood(settings.mood);
  const { isInCharacter } = characterOf(request);
  const { penalty, perUnit } = SCORE.misfit;
  return row =>
    leaningOf(row, now) +
    SCORE.moodDepthWeight * depthIn(row, settings.mood) -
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

  const { exemplars } = target;
  const weights = exemplars.map(({ weight }) => weight);
  const likelihoodsOf = memoize(row => {
    const likelihoods = new Float64Array(candidates.length);
    index.similarity.addLikelihoods(row, 1, candidates, likelihoods);
    return likelihoods;
  });

  /** Each candidate's relevance, given a weight for each exemplar. */
  function relevanceBy(given) {
    const total = sum(given);
    const sums = new Float64Array(candidates.length);
    given.forEach((weight, place) => {
      if (weight > 0) {
        addScaled(sums, likelihoodsOf(exemplars[place].row), weight / total);
      }
    });
    return sums.map(chance =>
      isInferred ? model.calibration.scale(logit(chance)) : logit(chance),
    );
  }

  function weightsAfter(queued) {
    if (!isInferred) {
      return weights;
    }
    // Thompson sampling until the listener has answered: each track tries a style of its own.
    if (isOpening) {
      const [{ at }] = drawWeighted(weights, 1, random());
      return weights.map((_, place) => Number(place === at));
    }
    // A skip has the queue picked again, so this position is only reached if what leads up to it is finished.
    const finished = queued.filter(index.has).slice(0, -1);
    return exemplars.map(({ row, weight }) =>
      finished.reduce(
        (all, other) => all * index.similarity.likelihood(row, other),
        weight,
      ),
    );
  }

  return {
    /** The log-odds of a finish, with no regard for what plays before. */
    predict: () =>
      relevanceBy(weights).map((value, at) => value + baseScores[at]),

    /** The `scores` for one position in the wave, the `relevance` in each, and whether it `wantsNew`. */
    scoreAfter({ recent, queued, position }) {
      const spacingPenalty = spacingAfter(request, recent);
      const sameGenrePenalty = genrePenalty(request, isInferred ? recent : []);
      const wantsNew = isExploring(settings, { recent, position });
      const relevance = relevanceBy(weightsAfter(queued));
      const scores = candidates.map(
        (row, at) =>
          relevance[at] +
          baseScores[at] +
          (wantsNew && model.history.isNew(row) ? SCORE.newTrackBonus : 0) +
          SCORE.jitter * random() -
          penalties[at] -
          sameGenrePenalty(row) -
          spacingPenalty(row),
      );
      return { scores, relevance, wantsNew };
    },
  };
}
