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
export const countsAs = ({ kind = 'finish', addsPlay = true }) =>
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

function pairAlike(listens, known, windowMs, pairs) {
  const unclaimed = groupBy(known, ({ at }) => at);
  for (const listen of listens) {
    pairs.set(listen, unclaimed.get(listen.at)?.pop());
  }
  const byTime = (one, other) => one.at - other.at;
  const left = [...unclaimed.values()].flat().sort(byTime);
  let next = 0;
  for (const listen of listens.filter(one => !pairs.get(one)).sort(byTime)) {
    while (left[next]?.at <= listen.at - windowMs) {
      next += 1;
    }
    if (left[next]?.at < listen.at + windowMs) {
      pairs.set(listen, left[next++]);
    }
  }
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
  const pairs = new Map();
  const knownAs = groupBy(known, countsAs);
  for (const [kind, alike] of groupBy(listens, countsAs)) {
    pairAlike(
      alike,
      knownAs.get(kind) ?? [],
      durationMs + TIME_SLACK_MS,
      pairs,
    );
  }
  return {
    fresh: listens.filter(listen => !pairs.get(listen)),
    twins: [...pairs.values()].filter(Boolean),
  };
}

export const countOf = (kind, listens) =>
  listens.reduce((sum, listen) => sum + Number(countsAs(listen) === kind), 0);
