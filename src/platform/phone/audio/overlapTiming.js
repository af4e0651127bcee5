/**
 * `openMs`: the least that the second player needs to open a track and fall in step.
 * `cueMs`: what track-player is given to start the next track behind it.
 */
const NEEDS = {
  ios: { openMs: 2500, cueMs: 2500 },
  android: { openMs: 5000, cueMs: 150 },
};
const AMPLE_OPEN_MS = 15_000;
const SHORTEST_OVERLAP_MS = 500;
const UNFADED = [1, 1];

// ExoPlayer joins tracks by itself. AVPlayer leaves a gap, which is worth
// closing only where the music runs on.
const needsSecondPlayer = (os, plan) =>
  plan.overlapMs > 0 || (os === 'ios' && plan.runsOn);

// The second player would open where the first says it is, and repeat or drop some music.
export const isPositionRough = play =>
  play.hasSought && play.audio.seeksRoughly;

function startingLater(plan, outAtMs, durationMs) {
  const overlapMs = Math.min(plan.overlapMs, durationMs - outAtMs);
  const kind = plan.kind === 'djmix' ? 'crossfade' : plan.kind;
  return overlapMs >= SHORTEST_OVERLAP_MS
    ? { ...plan, kind, outAtMs, overlapMs, outRate: 1 }
    : null;
}

/**
 * The plan as it can be carried out from the outgoing play's position, with the
 * moment at which the second player takes over. Null if it is too early to begin,
 * or if track-player's own advance has to do.
 */
export function overlapTiming(os, plan, outgoing) {
  const { openMs, cueMs } = NEEDS[os];
  const { durationMs } = outgoing.item;
  const asked =
    plan.overlapMs > 0
      ? plan
      : { ...plan, outAtMs: durationMs, outCurve: UNFADED, inCurve: UNFADED };
  const isEarly = outgoing.positionMs < asked.outAtMs - cueMs - AMPLE_OPEN_MS;
  if (isEarly || !needsSecondPlayer(os, plan) || isPositionRough(outgoing)) {
    return null;
  }
  const earliestMs = outgoing.positionMs + openMs + cueMs;
  const possible =
    asked.outAtMs >= earliestMs
      ? asked
      : startingLater(asked, earliestMs, durationMs);
  return possible && { ...possible, takeOverAtMs: possible.outAtMs - cueMs };
}
