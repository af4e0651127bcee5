export const FINISH_SHARE = 0.9;
const SKIP_BEFORE_MS = 30_000;
const SKIP_BEFORE_SHARE = 0.5;

/**
 * What has been heard of one track. `fromMs` is where a transition brought it
 * in; `spans` are sorted [startMs, endMs] pairs that do not touch.
 */
export const startListening = (fromMs = 0) => ({ fromMs, spans: [] });

export function hear(listening, startMs, endMs) {
  if (endMs <= startMs) {
    return listening;
  }
  const { spans } = listening;
  const touched = spans.filter(([from, to]) => to >= startMs && from <= endMs);
  const edges = [startMs, endMs, ...touched.flat()];
  return {
    ...listening,
    spans: [
      ...spans.filter(([, to]) => to < startMs),
      [Math.min(...edges), Math.max(...edges)],
      ...spans.filter(([from]) => from > endMs),
    ],
  };
}

/** What lies before a resume place was heard earlier, unless that already made a finish, which counts once. */
export const resumeListening = (placeMs, durationMs) =>
  hear(startListening(), 0, placeMs < FINISH_SHARE * durationMs ? placeMs : 0);

/** A passage that was heard twice counts once. */
export const heardMs = ({ spans }) =>
  spans.reduce((sum, [from, to]) => sum + to - from, 0);

/**
 * What leaving a track says about it: `finish`, `skip` or null. `untilMs` is
 * where its transition ends it, since what that cuts off is not owed.
 */
export function classifyPlay({
  listening,
  durationMs,
  untilMs,
  positionMs,
  pressedNext,
}) {
  const heard = heardMs(listening);
  if (heard > 0 && heard >= FINISH_SHARE * (untilMs - listening.fromMs)) {
    return 'finish';
  }
  const early =
    positionMs < SKIP_BEFORE_MS || positionMs < SKIP_BEFORE_SHARE * durationMs;
  return pressedNext && early ? 'skip' : null;
}
