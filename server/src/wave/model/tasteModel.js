import memoize from 'lodash/memoize.js';
import sum from 'lodash/sum.js';
import { PRIOR, SESSION } from '../parameters.js';
import { drawWeighted, logit, sigmoid } from '../probability.js';
import { createAffinities } from './affinities.js';
import { createCalibration } from './calibration.js';
import { createFondness } from './fondness.js';
import { createHistory } from './history.js';
import { createIntent } from './intent.js';
import { NO_MOOD, createOwnMood } from './ownMood.js';
import { createSession } from './session.js';
import { sumOf } from './terms.js';

/** Draws `{ row, count }` from `[row, finishes]` pairs, worth `most` finishes at most. */
function drawFavourites(pairs, most) {
  const weights = pairs.map(([, finishes]) => Math.max(finishes, 0));
  const count = Math.min(most, Math.floor(sum(weights)));
  const drawn = count > 0 ? drawWeighted(weights, count, 0.5) : [];
  return drawn.map(({ at, hits }) => ({ row: pairs[at][0], count: hits }));
}

/**
 * All that the wave knows of one listener. It learns from each track's totals of
 * long ago, then from events `{ row, kind, at, teaches, mood }` in the order they happened.
 */
export function createTasteModel(index) {
  const history = createHistory(index);
  const intent = createIntent(index);
  const calibration = createCalibration();
  const streak = { kind: 'finish', length: 0 };
  const fondness = createFondness(index);
  const affinities = createAffinities(index, { history, fondness, streak });
  const ownMood = memoize(mood =>
    mood === 'any' ? NO_MOOD : createOwnMood(index),
  );
  const taughtFinishes = new Map();
  let session = createSession();
  let lastEventAt = -Infinity;

  const isInSession = at => at - lastEventAt <= SESSION.gapMs;

  function train(event, isRecent) {
    const { row, kind, at } = event;
    if (!isInSession(at)) {
      session = createSession();
      if (isRecent) {
        intent.startSession();
      }
    }
    lastEventAt = Math.max(lastEventAt, at);
    const affinity = affinities.total(row, at) + calibration.bias();
    const relevance =
      isRecent && index.has(row)
        ? logit(intent.learn(event, affinity))
        : undefined;
    if (kind === 'like') {
      session.noteLike();
      return;
    }
    const finished = Number(kind === 'finish');
    const moodTerms = ownMood(event.mood ?? 'any').terms;
    const predicted =
      calibration.scale(relevance) +
      affinity +
      affinities.contextBias(row, at) +
      sumOf(moodTerms, row, at);
    const error = finished - sigmoid(predicted);
    affinities.learn(row, at, error, moodTerms);
    calibration.learn({ finished, error, relevance });
    streak.length = kind === streak.kind ? streak.length + 1 : 1;
    streak.kind = kind;
    session.notePlay(event, sigmoid(relevance));
    if (isRecent && session.isChangeOfTaste(streak)) {
      const skipped = session.rowsOf('skip').slice(-streak.length);
      intent.resetAwayFrom(skipped.filter(index.has));
    }
  }

  return {
    history,
    affinities,
    calibration,
    fondness,
    /** Takes a mood's name. */
    ownMood,
    /** The prior and the posterior give a probability for each of these. */
    anchors: index.anchors,
    prior: intent.prior,
    posteriorAt: now => (isInSession(now) ? intent.posterior : intent.prior)(),
    sessionAt: now => (isInSession(now) ? session : createSession()),

    /** Takes what `history.notePlays` and `affinities.learnTotals` do. */
    learnTotals(totals) {
      history.notePlays(totals);
      affinities.learnTotals(totals);
      taughtFinishes.set(totals.row, totals.teachingFinishes);
    },

    /** Starts the prior from the totals and likes noted so far. Comes before the first event. */
    learnFavourites() {
      const pairs = history.knownRows
        .filter(index.has)
        .map(row => [
          row,
          (taughtFinishes.get(row) ?? 0) +
            PRIOR.finishesPerLike * Number(history.likedAt.has(row)),
        ]);
      drawFavourites(pairs, PRIOR.favouritesDrawn).forEach(
        intent.noteFavourite,
      );
      taughtFinishes.clear();
    },

    /** Leans the prior towards the ratings, and the liked albums and artists, as they now stand. */
    learnMarks() {
      const pairs = [...history.leanings, ...fondness.examples()]
        .filter(([row]) => index.has(row))
        .map(([row, leaning]) => [row, PRIOR.finishesPerLike * leaning]);
      intent.setMarked(drawFavourites(pairs, PRIOR.marksDrawn));
    },

    /** Intent costs a hundred times the rest, so retraining marks only the last events `isRecent`. */
    learn(event, isRecent = true) {
      const { row, kind, at, teaches } = event;
      const isRepeatedLike = kind === 'like' && history.likedAt.has(row);
      // A late event from an earlier session must not steer this one.
      const isStale = lastEventAt - at > SESSION.gapMs;
      if (kind === 'unlike') {
        intent.undoLike(row);
      } else if (teaches && !isRepeatedLike && !isStale) {
        train(event, isRecent);
      }
      history.note(event);
    },
  };
}
