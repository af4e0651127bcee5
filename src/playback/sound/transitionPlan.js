import { MIN_MIX_CONFIDENCE } from '../../../protocol/analysis.js';

export const TRANSITIONS = ['gapless', 'crossfade', 'smart', 'djmix'];
export const MAX_CROSSFADE_SEC = 12;

const MIN_SMART_OVERLAP_MS = 1000;
/** No blend starts further than this from a track's edge: a long coda is music too. */
const MAX_EDGE_MS = 30_000;
const MAX_TEMPO_DIFFERENCE = 0.08;
const BEATS_PER_BAR = 4;
const BEATS_PER_PHRASE = 8;

const CURVE_STEPS = 64;
const EQUAL_POWER_IN = Array.from({ length: CURVE_STEPS + 1 }, (_, step) =>
  Math.sin((step / CURVE_STEPS) * (Math.PI / 2)),
);
const EQUAL_POWER_OUT = [...EQUAL_POWER_IN].reverse();

const known = (...values) => values.every(Number.isFinite);

export const gaplessPlan = outgoing => ({
  kind: 'gapless',
  outAtMs: outgoing.durationMs,
  inAtMs: 0,
  overlapMs: 0,
  outRate: 1,
  outCurve: [],
  inCurve: [],
});

const blend = fields => ({
  inAtMs: 0,
  outRate: 1,
  outCurve: EQUAL_POWER_OUT,
  inCurve: EQUAL_POWER_IN,
  ...fields,
});

// Every blend keeps to the outgoing track's second half and the incoming
// track's first, so a short track's two blends never run into each other.
const halfOf = track => track.durationMs / 2;
const earliestExitMs = track =>
  Math.max(halfOf(track), track.durationMs - MAX_EDGE_MS);

function crossfade(outgoing, incoming, lengthMs) {
  const overlapMs = Math.min(lengthMs, halfOf(outgoing), halfOf(incoming));
  const outAtMs = outgoing.durationMs - overlapMs;
  return overlapMs > 0
    ? blend({ kind: 'crossfade', outAtMs, overlapMs })
    : null;
}

function smart(outgoing, incoming, lengthMs) {
  if (!known(outgoing.outroStartMs, incoming.introEndMs)) {
    return null;
  }
  const outAtMs = Math.max(
    earliestExitMs(outgoing),
    Math.min(outgoing.outroStartMs, outgoing.durationMs - MIN_SMART_OVERLAP_MS),
  );
  const overlapMs = Math.min(
    Math.max(incoming.introEndMs, lengthMs, MIN_SMART_OVERLAP_MS),
    MAX_CROSSFADE_SEC * 1000,
    outgoing.durationMs - outAtMs,
    halfOf(incoming),
  );
  return overlapMs > 0 ? blend({ kind: 'smart', outAtMs, overlapMs }) : null;
}

const hasSteadyBeat = track =>
  track.bpm > 0 && track.bpmConfidence >= MIN_MIX_CONFIDENCE;

const canMatchBeats = (outgoing, incoming) =>
  hasSteadyBeat(outgoing) &&
  hasSteadyBeat(incoming) &&
  known(outgoing.outroBeatMs, incoming.introBeatMs) &&
  incoming.introBeatMs <= MAX_EDGE_MS &&
  Math.abs(incoming.bpm - outgoing.bpm) / outgoing.bpm <=
    MAX_TEMPO_DIFFERENCE + Number.EPSILON;

function mixOverBeats(outgoing, incoming, beats) {
  const outBeatMs = 60_000 / outgoing.bpm;
  const barMs = BEATS_PER_BAR * outBeatMs;
  const barsFromOutro = positionMs =>
    (positionMs - outgoing.outroBeatMs) / barMs;
  const firstBar = Math.ceil(barsFromOutro(earliestExitMs(outgoing)));
  const lastBar = Math.floor(
    barsFromOutro(outgoing.durationMs - beats * outBeatMs),
  );
  const overlapMs = (beats * 60_000) / incoming.bpm;
  if (
    firstBar > lastBar ||
    incoming.introBeatMs + overlapMs > halfOf(incoming)
  ) {
    return null;
  }
  const barNearestOutro = Math.min(Math.max(0, firstBar), lastBar);
  return blend({
    kind: 'djmix',
    outAtMs: outgoing.outroBeatMs + barNearestOutro * barMs,
    inAtMs: incoming.introBeatMs,
    overlapMs,
    outRate: incoming.bpm / outgoing.bpm,
  });
}

function djMix(outgoing, incoming, lengthMs, capabilities) {
  if (!capabilities.tempo || !canMatchBeats(outgoing, incoming)) {
    return null;
  }
  const phraseMs = (BEATS_PER_PHRASE * 60_000) / incoming.bpm;
  const phrases = Math.max(1, Math.round(lengthMs / phraseMs));
  return (
    mixOverBeats(outgoing, incoming, phrases * BEATS_PER_PHRASE) ??
    mixOverBeats(outgoing, incoming, BEATS_PER_PHRASE)
  );
}

/** Album neighbours whose sound runs on across the join: a live set, a suite. */
function unbrokenJoin(outgoing, incoming) {
  const runsOn =
    outgoing.albumId === incoming.albumId &&
    outgoing.albumPosition + 1 === incoming.albumPosition &&
    outgoing.soundAtEnd &&
    incoming.soundAtStart;
  return runsOn ? { ...gaplessPlan(outgoing), runsOn } : null;
}

const ATTEMPTS = {
  gapless: [unbrokenJoin],
  crossfade: [crossfade],
  smart: [unbrokenJoin, smart, crossfade],
  djmix: [unbrokenJoin, djMix, smart, crossfade],
};

/**
 * How one track gives way to the next. At `outAtMs` of the outgoing track the
 * incoming one starts from its `inAtMs`. Both sound for `overlapMs`, the
 * outgoing one at `outRate`, with the curves' gains spread evenly over it.
 * `runsOn` marks a join at which the least gap would be heard.
 */
export function planTransition(
  outgoing,
  incoming,
  { transition, crossfadeSec },
  capabilities,
) {
  const attempts = capabilities.overlap ? ATTEMPTS[transition] : [];
  for (const attempt of attempts) {
    const plan = attempt(outgoing, incoming, crossfadeSec * 1000, capabilities);
    if (plan) {
      return plan;
    }
  }
  return gaplessPlan(outgoing);
}

/** Where the outgoing track falls silent. */
export const plannedEndMs = plan =>
  plan.outAtMs + plan.overlapMs * plan.outRate;

/** The stretch of the outgoing track in which both sound. Null where they only join. */
export const blendOf = plan =>
  plan.overlapMs > 0
    ? { kind: plan.kind, fromMs: plan.outAtMs, toMs: plannedEndMs(plan) }
    : null;
