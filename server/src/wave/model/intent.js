import remove from 'lodash/remove.js';
import times from 'lodash/times.js';
import { INTENT, PRIOR } from '../parameters.js';

function normalise(weights) {
  let total = 0;
  for (let at = 0; at < weights.length; at++) {
    total += weights[at];
  }
  for (let at = 0; at < weights.length; at++) {
    weights[at] /= total;
  }
  return weights;
}

/** For each anchor, a decaying count of the finishes that it explains, what is `marked`, and a pseudo-count that skips wear down. */
function createPrior(size) {
  const { pseudoFinishes, pseudoLostPerSkip, decayPerFinish } = PRIOR;
  const counts = new Float64Array(size);
  const marked = new Float64Array(size);
  const pseudo = new Float64Array(size).fill(1);
  return {
    marked,

    probabilities() {
      const weights = counts.slice();
      for (let at = 0; at < size; at++) {
        weights[at] += marked[at] + (pseudoFinishes * pseudo[at]) / size;
      }
      return normalise(weights);
    },

    noteFinish(posterior) {
      for (let at = 0; at < size; at++) {
        counts[at] = counts[at] * decayPerFinish + posterior[at];
        pseudo[at] = 1 - (1 - pseudo[at]) * decayPerFinish;
      }
    },

    noteSkip(likelihoods) {
      for (let at = 0; at < size; at++) {
        const spare = pseudo[at] - PRIOR.minPseudoShare;
        pseudo[at] -= pseudoLostPerSkip * likelihoods[at] * spare;
      }
    },
  };
}

/**
 * What the listener wants now: for each anchor, the probability that it is "music like this".
 * A session starts from the prior, and every event updates the posterior by Bayes' rule.
 */
export function createIntent(index) {
  const { anchors } = index;
  const prior = createPrior(anchors.length);
  const posterior = prior.probabilities();
  const likelihoods = new Float64Array(anchors.length);
  // This session's updates, kept so that they can be replayed without a like that is undone.
  const updates = [];
  let needsReplay = false;
  let finishes = 0;

  function mixIn(other, share) {
    for (let at = 0; at < posterior.length; at++) {
      posterior[at] += share * (other[at] - posterior[at]);
    }
  }

  function observe({ row, kind }, odds) {
    const { likelihood } = index.similarity;
    let predicted = 0;
    for (let at = 0; at < anchors.length; at++) {
      const plain = likelihood(anchors[at], row);
      const adjusted = (plain * odds) / (plain * odds + 1 - plain);
      likelihoods[at] = plain;
      predicted += posterior[at] * plain;
      posterior[at] *= kind === 'skip' ? 1 - adjusted : adjusted;
    }
    normalise(posterior);
    return predicted;
  }

  // Left until the posterior is needed, since likes may be undone by the hundred.
  function replayIfNeeded() {
    if (needsReplay) {
      needsReplay = false;
      posterior.set(prior.probabilities());
      updates.slice(-INTENT.updatesReplayed).forEach(({ apply }) => apply());
    }
  }

  function update(apply, event) {
    replayIfNeeded();
    updates.push({ apply, event });
    return apply();
  }

  function anchorsLike(row) {
    anchors.forEach((anchor, at) => {
      likelihoods[at] =
        index.similarity.likelihood(anchor, row) ** PRIOR.favouriteSharpness;
    });
    return normalise(likelihoods);
  }

  return {
    prior: prior.probabilities,

    posterior() {
      replayIfNeeded();
      return posterior.slice();
    },

    startSession() {
      finishes = 0;
      updates.length = 0;
      posterior.set(prior.probabilities());
    },

    /** Starts again from the prior, less whatever is like the `skipped` rows. */
    resetAwayFrom(skipped) {
      finishes = 0;
      const away = (weight, at) =>
        weight * index.similarity.likelihoodOfSkipping(anchors[at], skipped);
      update(() =>
        mixIn(normalise(prior.probabilities().map(away)), INTENT.resetAtChange),
      );
    },

    /**
     * Returns the probability of a finish that it had predicted. The listener's `affinity`
     * for the track discounts the evidence: finishing an old favourite says little of today.
     */
    learn(event, affinity) {
      const predicted = update(() => observe(event, Math.exp(affinity)), event);
      if (event.kind === 'finish') {
        finishes += 1;
        prior.noteFinish(posterior);
        const { resetPerFinish, maxReset } = INTENT;
        const reset = Math.min(finishes * resetPerFinish, maxReset);
        update(() => mixIn(prior.probabilities(), reset));
      } else if (event.kind === 'skip') {
        prior.noteSkip(likelihoods);
      }
      return predicted;
    },

    /** Leans the prior towards music like a track, as `count` finishes would. */
    noteFavourite({ row, count }) {
      const shares = anchorsLike(row);
      times(count, () => prior.noteFinish(shares));
    },

    /** Like favourites, but these never fade, and replace those set before. */
    setMarked(favourites) {
      prior.marked.fill(0);
      for (const { row, count } of favourites) {
        anchorsLike(row).forEach((share, at) => {
          prior.marked[at] += count * share;
        });
      }
    },

    undoLike(row) {
      const isIt = ({ event }) => event?.kind === 'like' && event.row === row;
      needsReplay = remove(updates, isIt).length > 0 || needsReplay;
    },
  };
}
