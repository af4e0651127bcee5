import { chanceFromLogOdds, logOddsOf } from '../chance.js';
import { createEase } from './ease.js';
import { createHistory } from './history.js';
import { createIntent } from './intent.js';
import { DAY_MS, sumLeanings, teachLeanings } from './leaning.js';
import { createLeanings, likingFor } from './leanings.js';
import { createTemperament } from './temperament.js';

/** Older events have faded from the habits, so a rebuild spares itself their intent. */
export const RECENT_EVENTS = 1000;

// A longer silence than this ends a sitting.
const SITTING_GAP_MS = 60 * 60_000;
const SITTING_PLAYS_KEPT = 60;
const TURN = { skips: 3, afterFinishes: 4, afterFinishShare: 0.8 };

/** A few skips in a row, from someone who had been finishing nearly everything. */
function isChangeOfHeart(sitting, run) {
  if (run.kind !== 'skip' || run.length !== TURN.skips) {
    return false;
  }
  const before = sitting.slice(0, -run.length);
  const finishes = before.filter(play => play.kind === 'finish').length;
  return (
    finishes >=
    Math.max(TURN.afterFinishes, TURN.afterFinishShare * before.length)
  );
}

/**
 * All that the wave knows of one listener. It is taught events
 * `{ slot, kind, at, teaches }` in the order they happened, and nothing else.
 */
export function createTaste(survey) {
  const history = createHistory(survey.catalogue);
  const intent = createIntent(survey);
  const temperament = createTemperament();
  const run = { kind: 'finish', length: 0 };
  const leanings = createLeanings(survey.catalogue, history, run);
  const { track, album, artist, acquaintance, restlessness } = leanings;
  const ranking = [...track, ...album, ...artist, ...acquaintance];
  const all = [...ranking, ...restlessness];
  let sitting = [];
  let ease = createEase();
  let lastEventAt = -Infinity;

  const isSittingAt = at => at - lastEventAt <= SITTING_GAP_MS;
  const leaningFor = (slot, at) =>
    sumLeanings(ranking, slot, at / DAY_MS) +
    likingFor(survey.catalogue, history, slot);

  function noteInSitting(play) {
    run.length = play.kind === run.kind ? run.length + 1 : 1;
    run.kind = play.kind;
    if (sitting.push(play) > SITTING_PLAYS_KEPT) {
      sitting.shift();
    }
  }

  function teach(event, isRecent) {
    const { slot, kind, at } = event;
    const day = at / DAY_MS;
    const leaning = leaningFor(slot, at) + temperament.patience();
    const wanted =
      isRecent && survey.covers(slot)
        ? logOddsOf(intent.learn(event, leaning))
        : undefined;
    if (kind === 'like') {
      ease.noteLike();
      return;
    }
    const logOdds =
      temperament.weighWant(wanted) +
      leaning +
      sumLeanings(restlessness, slot, day);
    const finished = Number(kind === 'finish');
    const surprise = finished - chanceFromLogOdds(logOdds);
    teachLeanings(all, { slot, day, surprise });
    temperament.learn({ finished, surprise, wanted });
    noteInSitting(event);
    ease.notePlay(event, chanceFromLogOdds(wanted));
    if (isRecent && isChangeOfHeart(sitting, run)) {
      const skipped = sitting.slice(-run.length).map(play => play.slot);
      intent.turnFrom(skipped.filter(survey.covers));
    }
  }

  return {
    history,

    /** Intent costs a hundred times the rest, so a rebuild marks only the last events `isRecent`. */
    learn(event, isRecent = true) {
      if (event.kind === 'unlike') {
        intent.takeLikeBack(event.slot);
        history.noteUnlike(event);
        return;
      }
      const isRepeatedLike =
        event.kind === 'like' && history.likedAt.has(event.slot);
      if (event.teaches && !isRepeatedLike) {
        if (!isSittingAt(event.at)) {
          sitting = [];
          ease = createEase();
          if (isRecent) {
            intent.startSitting();
          }
        }
        lastEventAt = event.at;
        teach(event, isRecent);
      }
      if (event.kind === 'like') {
        history.noteLike(event);
      } else {
        history.notePlay(event);
      }
    },

    /** The plays of the sitting that is going on at `now`, oldest first. */
    sittingAt: now => (isSittingAt(now) ? sitting : []),
    isAtEase: now => isSittingAt(now) && ease.isAtEase(),
    beliefAt: now => (isSittingAt(now) ? intent.current() : intent.usual()),
    weighWant: temperament.weighWant,
    usualBelief: intent.usual,
    leaningFor,
    /** The part of that which is owed to plays of the `track`, the `album` or the `artist`. */
    leaningTo: (part, slot, now) =>
      sumLeanings(leanings[part], slot, now / DAY_MS),
  };
}
