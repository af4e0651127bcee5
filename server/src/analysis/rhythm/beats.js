import { best, mean, meanSquare, steps } from '../sound/signal.js';
import { findBarLines } from './bars.js';
import { framesPerBeat, meanOnGrid } from './periods.js';
import { FRAME_MS } from './spectrogram.js';

/** About as long as a mix lasts. */
export const MIX_BEATS = 16;
const PHASE_STEP_FRAMES = 0.25;
/** An edge of the sound often lies on a beat, which must not be missed by a hair. */
const LEEWAY_FRAMES = 50 / FRAME_MS;
/** Mean accent on the beats, in deviations. Eight beats of noise give 0 ± 0.35. */
const MIN_STEADINESS = 0.9;
// Music that opens on a beat mostly opens on the first of a bar, but sound at the
// very edge of a file may have been cut from something longer.
const OPENING_BONUS = { afterSilence: 1, atTheEdge: 0.15 };
/** A bar that begins with the file can be measured this much before it. */
const EARLIEST_MS = -20;

// The loudest notes often fall between beats (open hi-hats, a reggae guitar),
// but the bass drum keeps to them, and chords change on them. Below its
// `floor` a curve tells nothing, as chord changes do in a drum solo.
const SIGNS_OF_A_BEAT = [
  { curve: 'onsets', weight: 1, floor: Number.EPSILON },
  { curve: 'bassOnsets', weight: 0.5, floor: Number.EPSILON },
  { curve: 'chordChanges', weight: 6, floor: 1e-4 },
];

function beatEvidence(curves, first, period, count) {
  return SIGNS_OF_A_BEAT.reduce((sum, { curve, weight, floor }) => {
    const around = [-1, 0, 1].map(shift =>
      meanOnGrid(curves[curve], first + shift, period, count),
    );
    return sum + weight * Math.log(mean(around) + floor);
  }, 0);
}

/**
 * The one of `candidates` that best starts a grid over `span` frames. The whole
 * excerpt has a say that grows with its length; where the tempo drifts, its
 * evidence evens out.
 */
function bestGridStart(curves, candidates, period, span) {
  const wholeWeight = Math.sqrt(curves.onsets.length / span);
  return best(
    candidates,
    first =>
      beatEvidence(curves, first, period, Math.floor(span / period)) +
      wholeWeight * beatEvidence(curves, first % period, period),
  );
}

/** Moves a bar line by up to an eighth of a beat, onto the notes that follow it. */
const settle = (accents, barLine, period) =>
  best(
    steps(barLine - period / 8, barLine + period / 8, PHASE_STEP_FRAMES),
    first => meanOnGrid(accents, first, period, MIX_BEATS),
  );

function isSteady(accents, barLine, period) {
  const passage = accents.subarray(
    Math.max(0, barLine),
    barLine + MIX_BEATS * period,
  );
  const least = MIN_STEADINESS * Math.sqrt(meanSquare(passage));
  const half = MIX_BEATS / 2;
  return [barLine, barLine + half * period].every(
    first => meanOnGrid(accents, first, period, half) > least,
  );
}

/** The times from `fromMs` to `toMs` at which a bar starts and a steady beat follows. */
export function findSteadyBarsMs(
  curves,
  { bpm, fromMs, toMs, soundStartMs, soundAtStart },
) {
  const frameAt = ms => (ms - curves.startMs) / FRAME_MS;
  const period = framesPerBeat(bpm);
  const from = frameAt(fromMs) - LEEWAY_FRAMES;
  const to = frameAt(toMs) + LEEWAY_FRAMES;
  const span = to - from + MIX_BEATS * period;

  const phases = steps(from, from + period, PHASE_STEP_FRAMES);
  const firstBeat = bestGridStart(curves, phases, period, span);
  const beats = steps(firstBeat, from + span, period);
  const opensOnBeat = firstBeat < frameAt(soundStartMs) + LEEWAY_FRAMES;
  const bonus = OPENING_BONUS[soundAtStart ? 'atTheEdge' : 'afterSilence'];
  const firstBeatBonus = opensOnBeat ? bonus : 0;

  return findBarLines(curves, beats, { period, firstBeatBonus })
    .filter((barLine, bar) => bar === 0 || barLine <= to)
    .map(barLine => settle(curves.accents, barLine, period))
    .filter(barLine => isSteady(curves.accents, barLine, period))
    .map(barLine => curves.startMs + barLine * FRAME_MS)
    .filter(ms => ms > EARLIEST_MS)
    .map(ms => Math.max(0, ms));
}
