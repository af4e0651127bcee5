import {
  decibelsToPower,
  mean,
  msToSamples,
  powerOf,
  samplesToMs,
  steps,
} from './signal.js';

const STEP_MS = 20;
const STEP_SAMPLES = msToSamples(STEP_MS);
const stepsIn = ms => Math.round(ms / STEP_MS);

// Levels are against the body of the music near that end, not its loudest part.
const BODY_MS = 90_000;
const BODY_QUANTILE = 0.6;
const AUDIBLE = decibelsToPower(-40);
const NEARLY_FULL = decibelsToPower(-5);
/** Long enough to bridge the rests between notes. */
const SUSTAIN_MS = 2000;
/** A quiet passage longer than this is music in its own right. */
const LONGEST_INTRO_MS = 30_000;
const LONGEST_OUTRO_MS = 12_000;
/** An MP3 without a gapless header has up to this much silence added to it. */
const EDGE_MS = 60;
const RUNS_ON = decibelsToPower(-25);

/** The power of each step, going inwards from one end of the samples. */
function powersFrom(side, samples) {
  const length = Math.min(samples.length, msToSamples(BODY_MS));
  const inwards =
    side === 'start'
      ? samples.subarray(0, length)
      : samples.slice(-length).reverse();
  return Float64Array.from(steps(0, length - 1, STEP_SAMPLES), start =>
    powerOf(inwards.subarray(start, start + STEP_SAMPLES)),
  );
}

/**
 * How far in from one end of the file the music can be heard, and how far in
 * it is at full level. `silenceMs` lies between that end and the first power.
 */
function measureInwards(powers, silenceMs, longestMs) {
  const sustained = powers.map((_, step) =>
    mean(powers, step, step + stepsIn(SUSTAIN_MS)),
  );
  const sounding = sustained.filter(Boolean).sort();
  const body = sounding[Math.floor(sounding.length * BODY_QUANTILE)];
  const audibleStep = powers.findIndex(power => power >= body * AUDIBLE);
  const fullStep = powers.findIndex(
    (power, step) => Math.min(power, sustained[step]) >= body * NEARLY_FULL,
  );
  const audibleMs = silenceMs + audibleStep * STEP_MS;
  const riseMs = Math.max(0, fullStep - audibleStep) * STEP_MS;
  return {
    audibleMs,
    fullMs: audibleMs + Math.min(riseMs, longestMs),
    runsOn: mean(powers, 0, stepsIn(EDGE_MS - silenceMs)) >= body * RUNS_ON,
  };
}

/** Where a track's sound starts and ends, and where its intro and outro do. */
export function findEdges(excerpts, durationMs) {
  const opening = excerpts[0];
  const ending = excerpts.at(-1);
  const start = measureInwards(
    powersFrom('start', opening.samples),
    opening.startMs,
    LONGEST_INTRO_MS,
  );
  const end = measureInwards(
    powersFrom('end', ending.samples),
    durationMs - ending.startMs - samplesToMs(ending.samples.length),
    LONGEST_OUTRO_MS,
  );
  return {
    soundStartMs: start.audibleMs,
    introEndMs: start.fullMs,
    outroStartMs: Math.max(start.fullMs, durationMs - end.fullMs),
    soundEndMs: durationMs - end.audibleMs,
    soundAtStart: start.runsOn,
    soundAtEnd: end.runsOn,
  };
}
