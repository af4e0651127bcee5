import { measureRhythm } from './rhythm/rhythm.js';
import { createBlockCutter } from './sound/blocks.js';
import { findEdges } from './sound/edges.js';
import { createExcerptKeeper } from './sound/excerpts.js';
import { createOutlineMeter } from './sound/outline.js';
import { samplesToMs } from './sound/signal.js';
import { createTimbreMeter } from './sound/timbre.js';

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

/** Takes a track's decoded bytes as they come, then describes the music. */
export function createSoundAnalyser() {
  const timbre = createTimbreMeter();
  const outline = createOutlineMeter();
  const keeper = createExcerptKeeper();
  let sampleCount = 0;
  const cutter = createBlockCutter(samples => {
    sampleCount += samples.length;
    timbre.add(samples);
    outline.add(samples);
    keeper.add(samples);
  });

  function finish() {
    cutter.flush();
    const durationMs = samplesToMs(sampleCount);
    const excerpts = keeper.finish();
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
      outline: outline.finish(),
      features: { ...timbre.finish(), ...rhythm.features },
    };
  }

  return { add: cutter.add, finish };
}
