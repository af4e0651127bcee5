import { best, mean } from '../sound/signal.js';
import { MIX_BEATS, findSteadyBarsMs } from './beats.js';
import { measureCurves } from './curves.js';
import { findTempo } from './tempo.js';

/** Below this confidence, music is in free time. */
const MIN_PULSE = 0.1;
const NEAR_END_MS = 30_000;

function findEndBeats(opening, ending, bpm, edges) {
  const { soundStartMs, outroStartMs, soundEndMs } = edges;
  const lastMixMs = Math.max(
    soundStartMs,
    soundEndMs - (MIX_BEATS * 60_000) / bpm,
  );
  const exitMs = Math.min(outroStartMs, lastMixMs);
  const introBars = findSteadyBarsMs(opening, {
    bpm,
    soundStartMs,
    fromMs: soundStartMs,
    toMs: Math.min(soundStartMs + NEAR_END_MS, lastMixMs),
  });
  const outroBars = findSteadyBarsMs(ending, {
    bpm,
    soundStartMs,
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
  const { bpm, confidence } = best(
    curves.map(findTempo),
    tempo => tempo.confidence,
  );
  const features = {
    tempo: bpm,
    pulse: confidence,
    attack: mean(curves.map(({ onsets }) => mean(onsets))),
  };
  return confidence >= MIN_PULSE
    ? { features, bpm, ...findEndBeats(curves[0], curves.at(-1), bpm, edges) }
    : { features, bpm: null, introBeatMs: null, outroBeatMs: null };
}
