import sum from 'lodash/sum.js';
import { PRIOR, SESSION } from '../parameters.js';
import { drawWeighted, logit, sigmoid } from '../probability.js';
import { createAffinities } from './affinities.js';
import { createCalibration } from './calibration.js';
import { createHistory } from './history.js';
import { createIntent } from './intent.js';
import { createSession } from './session.js';

/**
 * All that the wave knows of one listener. It learns from each track's totals of
 * long ago, then from events `{ row, kind, at, teaches }` in the order they happened.
 */
export function createTasteModel(index) {
  const history = createHistory(index);
  const intent = createIntent(index);
  const calibration = createCalibration();
  const streak = { kind: 'finish', length: 0 };
  const affinities = createAffinities(index, history, streak);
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
    const predicted =
      calibration.scale(relevance) + affinity + affinities.contextBias(row, at);
    const error = finished - sigmoid(predicted);
    affinities.learn(row, at, error);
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

    /** Starts the prior from the totals, likes and ratings noted so far. Comes before the first event. */
    learnFavourites() {
      const rows = history.knownRows.filter(index.has);
      const fondness = row =>
        Math.max(
          Number(history.likedAt.has(row)),
          history.leanings.get(row) ?? 0,
        );
      const weights = rows.map(
        row =>
          (taughtFinishes.get(row) ?? 0) +
          PRIOR.finishesPerLike * fondness(row),
      );
      const count = Math.min(PRIOR.favouritesDrawn, Math.floor(sum(weights)));
      for (const { at, hits } of count > 0
        ? drawWeighted(weights, count, 0.5)
        : []) {
        intent.noteFavourite(rows[at], hits);
      }
      taughtFinishes.clear();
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
