import { best, mean, meanSquare, steps } from '../sound/signal.js';
import { hasBackbeatAtHalf } from './backbeat.js';
import {
  framesPerBeat,
  laggedProduct,
  meanOnGrid,
  valueAt,
} from './periods.js';

const SLOWEST_BPM = 60;
const FASTEST_BPM = 210;
// Listeners tap near 120 to music with drums, slower to gentle music, and
// rarely an octave away from that.
const LIVELY_BPM = 120;
const GENTLE_BPM = 80;
const LIVELY_ONSET = 0.08;
const TAPPING_SPREAD_OCTAVES = 0.9;
const TEMPOS = steps(-0.01, Math.log(FASTEST_BPM / SLOWEST_BPM), 0.001).map(
  step => SLOWEST_BPM * Math.exp(step),
);

/** Music with a beat repeats itself after each of these numbers of beats. */
const WHOLE_BEATS = [1, 2, 4, 8];
const METRE = [0.25, 0.5, ...WHOLE_BEATS];
const LONGEST_LAG = Math.ceil(8 * framesPerBeat(TEMPOS[0])) + 1;
/** Accents far below this are the ripple of a held note, however regular. */
const FAINTEST_ACCENT = 0.005;

/** How alike the accents are to themselves at each lag, from -1 to 1. */
function autocorrelate(accents) {
  const power = meanSquare(accents) + FAINTEST_ACCENT ** 2;
  const likeness = new Float64Array(LONGEST_LAG + 1);
  for (let lag = 0; lag <= Math.min(LONGEST_LAG, accents.length / 2); lag++) {
    likeness[lag] = laggedProduct(accents, lag) / power;
  }
  return likeness;
}

const repetition = (likeness, bpm, beatCounts) =>
  mean(beatCounts.map(beats => valueAt(likeness, beats * framesPerBeat(bpm))));

/** The strength of an unbroken pulse with this period in the accents. */
function pulseStrength(likeness, period) {
  let sum = likeness[0] / 2;
  for (let lag = 1; lag < likeness.length; lag++) {
    const taper = 1 - lag / likeness.length;
    sum += taper * likeness[lag] * Math.cos((2 * Math.PI * lag) / period);
  }
  return Math.sqrt(Math.max(0, sum));
}

// A dotted rhythm or an echo repeats as well as the beat does, but starts
// afresh in each bar. Only the beat, its halves and its quarters run on.
function plausibility(likeness, bpm, expectedBpm) {
  const unbroken = mean(
    [1, 2, 4].map(parts => pulseStrength(likeness, framesPerBeat(bpm) / parts)),
  );
  const oddness = Math.log2(bpm / expectedBpm) / TAPPING_SPREAD_OCTAVES;
  return (
    repetition(likeness, bpm, METRE) *
    Math.sqrt(unbroken) *
    Math.exp(-(oddness ** 2) / 2)
  );
}

function expectedTempo(onsets) {
  const liveliness = Math.sqrt(meanSquare(onsets)) / LIVELY_ONSET;
  return Math.max(GENTLE_BPM, LIVELY_BPM * Math.min(1, liveliness));
}

function roughTempo(likeness, expectedBpm) {
  const scores = TEMPOS.map(bpm => repetition(likeness, bpm, METRE));
  const peaks = TEMPOS.filter(
    (_, index) =>
      scores[index] > Math.max(0, scores[index - 1], scores[index + 1]),
  );
  const bpm =
    best(peaks, peak => plausibility(likeness, peak, expectedBpm)) ??
    expectedBpm;
  const everyOtherBeatIsEmpty =
    repetition(likeness, bpm, [1]) < repetition(likeness, bpm, [2]) / 4;
  return everyOtherBeatIsEmpty && bpm / 2 >= TEMPOS[0] ? bpm / 2 : bpm;
}

/** The nearby tempo at which all the beats, laid over each other, are sharpest. */
function sharpen(accents, roughBpm) {
  const phases = steps(0, 63 / 64, 1 / 64);
  const sharpness = bpm => {
    const period = framesPerBeat(bpm);
    return meanSquare(
      phases.map(phase => meanOnGrid(accents, phase * period, period)),
    );
  };
  const near = (bpm, reach, step) =>
    steps(1 - reach, 1 + reach, step).map(ratio => bpm * ratio);
  const closer = best(near(roughBpm, 0.005, 0.0001), sharpness);
  return best(near(closer, 0.0001, 0.00001), sharpness);
}

/** The likeliest tempo of an excerpt, and a confidence in it from 0 to 1. */
export function findTempo({ onsets, accents, ranges }) {
  const likeness = autocorrelate(accents);
  const bpm = sharpen(accents, roughTempo(likeness, expectedTempo(onsets)));
  // The best of many tempos reaches this much in noise, and more in a short clip.
  const chance = 2.5 / Math.sqrt(accents.length);
  const confidence = repetition(likeness, bpm, WHOLE_BEATS) - chance;
  return {
    bpm: hasBackbeatAtHalf(ranges, bpm) ? bpm / 2 : bpm,
    confidence: Math.min(1, Math.max(0, confidence)),
  };
}
