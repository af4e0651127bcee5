import { best, mean } from '../sound/signal.js';
import { MIX_BEATS, findSteadyBarsMs } from './beats.js';
import { measureCurves } from './curves.js';
import { findTempo } from './tempo.js';
import { measureTexture } from './texture.js';

/** Below this confidence, music is in free time. */
const MIN_PULSE = 0.03;
/** Below this one, its beats are too loose to lay on a grid. */
const MIN_GRID_PULSE = 0.1;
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
  return {
    features,
    bpm: confidence >= MIN_PULSE ? bpm : null,
    ...(confidence >= MIN_GRID_PULSE
      ? findEndBeats(curves[0], curves.at(-1), bpm, edges)
      : NO_BEATS),
  };
}
