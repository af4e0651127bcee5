import maxBy from 'lodash/maxBy.js';
import {
  classifyPlay,
  hear,
  startListening,
} from '../../../protocol/listening.js';
import { groupBy } from '../groupBy.js';

// Some exports give only the minute.
const TIME_SLACK_MS = 60_000;
// What reached its end after more than this was a shorter edition. After less, it was wound forward.
const SHORTEST_EDITION_SHARE = 0.75;

/** What a listen counts as: a `play`, a `skip`, or one of Woodnote's other events. */
const countsAs = ({ kind = 'finish', addsPlay = true }) =>
  kind === 'finish' && addsPlay ? 'play' : kind;

/** Holds a listen that says how much was heard to Woodnote's own thresholds. It may be neither finish nor skip. */
export function classifyListen(listen, durationMs) {
  const { at, heardMs, reachedEnd, pressedNext } = listen;
  if (heardMs === undefined) {
    return listen;
  }
  const isWhole =
    reachedEnd && !(heardMs < SHORTEST_EDITION_SHARE * durationMs);
  const kind = classifyPlay({
    listening: hear(startListening(), 0, heardMs),
    durationMs,
    untilMs: isWhole ? heardMs : durationMs,
    positionMs: heardMs,
    pressedNext,
  });
  return kind && { at, kind, positionMs: heardMs };
}

const byTime = (one, other) => one.at - other.at;

/** Taking both in order of time makes as many `[listen, twin]` as there can be. */
function pairNear(listens, known, windowMs) {
  const left = known.toSorted(byTime);
  let next = 0;
  return listens.toSorted(byTime).flatMap(listen => {
    while (left[next]?.at <= listen.at - windowMs) {
      next += 1;
    }
    return left[next]?.at < listen.at + windowMs
      ? [[listen, left[next++]]]
      : [];
  });
}

/** Pairs equal times first, unless that makes fewer pairs: on repeat, one play's end is the next one's start. */
function pairAlike(listens, known, windowMs) {
  const equal = pairNear(listens, known, 1);
  const taken = new Set(equal.flat());
  const rest = some => some.filter(listen => !taken.has(listen));
  return maxBy(
    [
      equal.concat(pairNear(rest(listens), rest(known), windowMs)),
      pairNear(listens, known, windowMs),
    ],
    'length',
  );
}

/**
 * Sorts one track's listens into the `fresh` ones and those `known` already, of which it gives the `twins`. Sources
 * time a listen by its start or its end, so twins lie within a track's length. Each known listen stands
 * for one only, so a track that was played on repeat keeps its count.
 */
export function pairListens(listens, known, durationMs = 0) {
  if (known.length === 0) {
    return { fresh: listens, twins: [] };
  }
  const knownAs = groupBy(known, countsAs);
  const pairs = new Map(
    [...groupBy(listens, countsAs)].flatMap(([kind, alike]) =>
      pairAlike(alike, knownAs.get(kind) ?? [], durationMs + TIME_SLACK_MS),
    ),
  );
  return {
    fresh: listens.filter(listen => !pairs.has(listen)),
    twins: [...pairs.values()],
  };
}

export const countOf = (kind, listens) =>
  listens.reduce((sum, listen) => sum + Number(countsAs(listen) === kind), 0);
