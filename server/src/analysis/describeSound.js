import { measureRhythm } from './rhythm/rhythm.js';
import { findEdges } from './sound/edges.js';

const SILENCE = {
  bpm: null,
  bpmConfidence: 0,
  introBeatMs: null,
  outroBeatMs: null,
  introEndMs: null,
  outroStartMs: null,
  soundAtStart: false,
  soundAtEnd: false,
  outline: null,
  features: null,
};

const wholeMs = ms => (ms === null ? null : Math.round(ms));

/** Describes the music from what `createSoundCollector` kept of it. */
export function describeSound({ durationMs, excerpts, outline, timbre }) {
  if (excerpts.length === 0) {
    return { ...SILENCE, durationMs };
  }
  const edges = findEdges(excerpts, durationMs);
  const rhythm = measureRhythm(excerpts, edges);
  return {
    durationMs,
    bpm: rhythm.bpm,
    bpmConfidence: rhythm.features.pulse,
    introBeatMs: wholeMs(rhythm.introBeatMs),
    outroBeatMs: wholeMs(rhythm.outroBeatMs),
    introEndMs: wholeMs(edges.introEndMs),
    outroStartMs: wholeMs(edges.outroStartMs),
    soundAtStart: edges.soundAtStart,
    soundAtEnd: edges.soundAtEnd,
    outline,
    features: { ...timbre, ...rhythm.features },
  };
}
