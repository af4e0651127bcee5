import remove from 'lodash/remove.js';
import { createHabits } from './habits.js';

// After each finish the listener may want something else, more so as a sitting goes on.
const CHANGE_PER_FINISH = 0.006;
const MOST_CHANGE = 0.12;
// What is left is enough for one finish to bring the old belief back.
const CHANGE_AT_TURN = 0.95;
// Earlier steps have long faded from the belief.
const STEPS_RETRACED = 100;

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

/**
 * A belief about what the listener wants now: a probability for each anchor,
 * meaning "music like this". Every play reweights it by Bayes' rule, and each
 * sitting starts again from the listener's habits.
 */
export function createIntent({ anchors, likeness }) {
  const habits = createHabits(anchors.length);
  const usual = () => normalise(habits.weights());
  const belief = usual();
  const chances = new Float64Array(anchors.length);
  // What has moved the belief in this sitting, kept so that it can be retraced without a like.
  const steps = [];
  let hasLostStep = false;
  let finishes = 0;

  function moveTowards(other, share) {
    for (let at = 0; at < belief.length; at++) {
      belief[at] += share * (other[at] - belief[at]);
    }
  }

  function reweigh({ slot, kind }, odds) {
    let expected = 0;
    for (let at = 0; at < anchors.length; at++) {
      const plain = likeness.chance(anchors[at], slot);
      const chance = (plain * odds) / (plain * odds + 1 - plain);
      chances[at] = plain;
      expected += belief[at] * plain;
      belief[at] *= kind === 'skip' ? 1 - chance : chance;
    }
    normalise(belief);
    return expected;
  }

  // Left until the belief is needed, since likes may be taken back by the hundred.
  function retraceIfNeeded() {
    if (hasLostStep) {
      hasLostStep = false;
      belief.set(usual());
      steps.slice(-STEPS_RETRACED).forEach(({ move }) => move());
    }
  }

  function takeStep(move, event) {
    retraceIfNeeded();
    steps.push({ move, event });
    return move();
  }

  function noteFinish() {
    finishes += 1;
    habits.noteFinish(belief);
    const change = Math.min(finishes * CHANGE_PER_FINISH, MOST_CHANGE);
    takeStep(() => moveTowards(usual(), change));
  }

  return {
    usual,

    current() {
      retraceIfNeeded();
      return belief.slice();
    },

    startSitting() {
      finishes = 0;
      steps.length = 0;
      belief.set(usual());
    },

    /** Starts again from the habits, less whatever is like the `skipped` slots. */
    turnFrom(skipped) {
      const unlike = (weight, at) =>
        weight * likeness.chanceOfNone(anchors[at], skipped);
      takeStep(() =>
        moveTowards(normalise(usual().map(unlike)), CHANGE_AT_TURN),
      );
    },

    /**
     * Returns the chance of a finish that it had expected. `leaning` is what is known
     * of the track and the listener: finishing an old favourite says little of today.
     */
    learn(event, leaning) {
      const expected = takeStep(() => reweigh(event, Math.exp(leaning)), event);
      if (event.kind === 'finish') {
        noteFinish();
      } else if (event.kind === 'skip') {
        habits.noteSkip(chances);
      }
      return expected;
    },

    takeLikeBack(slot) {
      const isItsLike = ({ event }) =>
        event?.kind === 'like' && event.slot === slot;
      if (remove(steps, isItsLike).length > 0) {
        hasLostStep = true;
      }
    },
  };
}
