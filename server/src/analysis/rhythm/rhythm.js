import { best, mean, meanSquare } from '../sound/signal.js';
import { MIX_BEATS, findSteadyBarsMs } from './beats.js';
import { measureCurves } from './curves.js';
import { findTempo } from './tempo.js';
import { measureTexture } from './texture.js';

// Confidence from which beats lie on a grid, and from which they still give a tempo. Below that is free time.
const STEADY_PULSE = 0.1;
const LOOSE_PULSE = 0.025;
/** With fainter accents, a loose pulse is only the shimmer of held notes. */
const CLEAR_ACCENT = 0.02;
const NO_BEATS = { introBeatMs: null, outroBeatMs: null };
const NEAR_END_MS = 30_000;

function findEndBeats(opening, ending, bpm, edges) {
  const { soundStartMs, outroStartMs, soundEndMs } = edges;
  const lastMixMs = Math.max(
    soundStartMs,
    soundEndMs - (MIX_BEATS * 60_000) / bpm,
  );
  const exitMs = Math.min(outroStartMs, lastMixMs);
  const introBars = findSteadyBarsMs(opening, {
    ...edges,
    bpm,
    fromMs: soundStartMs,
    toMs: Math.min(soundStartMs + NEAR_END_MS, lastMixMs),
  });
  const outroBars = findSteadyBarsMs(ending, {
    ...edges,
    bpm,
    fromMs: Math.max(soundStartMs, exitMs - NEAR_END_MS),
    toMs: exitMs,
  });
  return {
    introBeatMs: introBars.at(0) ?? null,
    outroBeatMs: outroBars.at(-1) ?? null,
  };
}

/** A track's tempo, and the start of a bar near each end that a mix can begin on. */
export function measureRhythm(excerpts, edges) {
  const curves = excerpts.map(measureCurves);
  const { bpm, confidence, steadiest } = best(
    curves.map(each => ({ ...findTempo(each), steadiest: each })),
    tempo => tempo.confidence,
  );
  const features = {
    ...measureTexture(steadiest, bpm),
    tempo: bpm,
    pulse: confidence,
    attack: mean(curves.map(({ onsets }) => mean(onsets))),
  };
  if (confidence >= STEADY_PULSE) {
    return {
      features,
      bpm,
      ...findEndBeats(curves[0], curves.at(-1), bpm, edges),
    };
  }
  const isLoose =
    confidence >= LOOSE_PULSE &&
    meanSquare(steadiest.accents) >= CLEAR_ACCENT ** 2;
  return { features, bpm: isLoose ? bpm : null, ...NO_BEATS };
}
